import type {PushPayload} from '../../src/api/generated';
import {getDistanceMiles} from '../../src/features/area/distance';
import type {Coordinates} from '../../src/services/location';
import {generateFakeUuid} from '../fakes/generateFakeUuid';
import type {Database} from './database';
import {findByIdOrThrow} from './HttpError';
import type {UserRecord} from './records/accounts';
import {listEventSummaries} from './records/events';
import {type FeedItemRecord, resolveHourOffset} from './records/feed';

const DEMO_CANCELLATION_HOUR_OFFSET = -20;
const DEMO_LAST_READ_HOUR_OFFSET = -22;

interface Post extends Pick<FeedItemRecord, 'kind' | 'refId' | 'createdAt'> {
  payload: PushPayload;
  /** Set for a new event, which also reaches the areas that contain it. */
  point?: Coordinates;
}

export interface Delivery {
  user: UserRecord;
  payload: PushPayload;
}

function listMessagePosts({messages, venues}: Database): Post[] {
  return venues.flatMap(({id: venueId, name}) =>
    messages
      .filter(message => message.venueId === venueId)
      .map(({id, text, link, createdAt}) => ({
        kind: 'message',
        refId: id,
        createdAt,
        payload: {title: name, body: text, venueId, eventId: null, link},
      })),
  );
}

function listEventPosts(database: Database, cancelledAt: string): Post[] {
  return listEventSummaries(database).flatMap(event => {
    const {id: refId, postedByVenueId: venueId} = event;
    const {name} = findByIdOrThrow(database.venues, venueId);
    const payload = {body: event.title, venueId, eventId: refId, link: null};
    const creation: Post = {
      kind: 'newEvent',
      refId,
      createdAt: event.createdAt,
      payload: {...payload, title: `New ${event.venueId ? 'at' : 'from'} ${name}`},
      point: event,
    };
    const cancellation: Post = {
      kind: 'eventCancelled',
      refId,
      createdAt: cancelledAt,
      payload: {...payload, title: `Cancelled by ${name}`},
    };
    return event.status === 'cancelled' ? [creation, cancellation] : [creation];
  });
}

/** Returns undefined when `user` is not a recipient of the post. */
function findReason(
  user: UserRecord,
  {kind, refId, payload, point}: Post,
): Pick<FeedItemRecord, 'reason' | 'areaLabel'> | undefined {
  const isCancellation = kind === 'eventCancelled';
  if (user.saves.some(save => save.targetId === (isCancellation ? refId : payload.venueId))) {
    return {reason: isCancellation ? 'savedEvent' : 'savedVenue', areaLabel: null};
  }
  if (point === undefined) {
    return undefined;
  }
  const [nearestArea] = user.areas
    .filter(area => getDistanceMiles(area, point) <= area.radiusMiles)
    .sort((first, second) => getDistanceMiles(first, point) - getDistanceMiles(second, point));
  return nearestArea && {reason: 'savedArea', areaLabel: nearestArea.label};
}

/** The worker's job: adds the feed items of each post that is new since the last call. */
export function deliverNewPosts(
  database: Database,
  cancelledAt = new Date().toISOString(),
): Delivery[] {
  const getKey = ({kind, refId}: Post): string => `${kind}:${refId}`;
  const posts = [...listMessagePosts(database), ...listEventPosts(database, cancelledAt)].filter(
    post => !database.deliveredPostKeys.includes(getKey(post)),
  );
  const deliveries: Delivery[] = [];
  for (const post of posts) {
    const {kind, refId, createdAt, payload} = post;
    database.deliveredPostKeys.push(getKey(post));
    for (const user of database.users) {
      const reason = findReason(user, post);
      if (reason !== undefined) {
        const item = {kind, refId, createdAt, venueId: payload.venueId, read: false, ...reason};
        database.feedItems.push({...item, id: generateFakeUuid(), userId: user.id});
        deliveries.push({user, payload});
      }
    }
  }
  return deliveries;
}

export function seedDemoFeed(database: Database): void {
  deliverNewPosts(database, resolveHourOffset(DEMO_CANCELLATION_HOUR_OFFSET));
  const lastReadAt = resolveHourOffset(DEMO_LAST_READ_HOUR_OFFSET);
  for (const item of database.feedItems) {
    item.read = item.createdAt < lastReadAt;
  }
}
