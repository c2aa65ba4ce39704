import type {FeedItemResponse, MessageResponse} from '../../../src/api/generated';
import {getUkDateTime} from '../../../src/features/time/ukTime';
import type {Database} from '../database';
import {HttpError} from '../HttpError';
import {findSession, requireUser} from '../records/accounts';
import {requireEditableVenue} from '../records/editor';
import {listEventSummaries} from '../records/events';
import type {MessageRecord} from '../records/feed';
import {listVisibleVenues} from '../records/venues';
import type {Handlers, RequestContext} from '../types';

const PAGE_SIZE = 20;
const DAILY_MESSAGE_LIMIT = 5;

/** Also the sort key. */
function getCursor({createdAt, id}: FeedItemResponse): string {
  return `${createdAt}_${id}`;
}

/** The caller's items, newest first, without hidden content and ended events. */
function listVisibleItems(context: RequestContext): FeedItemResponse[] {
  const {database} = context;
  const user = requireUser(context);
  const venues = listVisibleVenues(database);
  const events = listEventSummaries(database);
  return database.feedItems
    .flatMap(({userId, ...item}) => {
      const venue = venues.find(({id}) => id === item.venueId);
      const event = events.find(({id}) => id === item.refId) ?? null;
      const message = database.messages.find(({id, isHidden}) => id === item.refId && !isHidden);
      if (userId !== user.id || !venue || !(event || message)) {
        return [];
      }
      return {
        ...item,
        venueName: venue.name,
        venueSubject: venue.subject,
        venueThumbnailUrl: venue.photos[0] ?? null,
        event,
        message: message ? {text: message.text, link: message.link} : null,
      };
    })
    .sort((first, second) => (getCursor(first) < getCursor(second) ? 1 : -1));
}

function countUnreadItems(context: RequestContext): number {
  return listVisibleItems(context).filter(item => !item.read).length;
}

function countRemainingMessages({messages}: Database, venueId: string): number {
  const today = getUkDateTime(Date.now()).date;
  const sentToday = messages.filter(
    message =>
      message.venueId === venueId && getUkDateTime(Date.parse(message.createdAt)).date === today,
  );
  return Math.max(0, DAILY_MESSAGE_LIMIT - sentToday.length);
}

function buildMessageResponse({isHidden, ...message}: MessageRecord): MessageResponse {
  return {...message, visibility: isHidden ? 'hidden' : 'active'};
}

export const feedHandlers = {
  listFeed({cursor}, context) {
    const items = listVisibleItems(context).filter(item => !cursor || getCursor(item) < cursor);
    const lastItem = items.length > PAGE_SIZE ? items[PAGE_SIZE - 1] : undefined;
    return {
      items: items.slice(0, PAGE_SIZE),
      nextCursor: lastItem ? getCursor(lastItem) : null,
      unreadCount: countUnreadItems(context),
    };
  },
  markFeedRead({feedReadRequest: {ids}}, context) {
    const user = requireUser(context);
    for (const item of context.database.feedItems) {
      item.read ||= item.userId === user.id && (ids?.includes(item.id) ?? true);
    }
    return {unreadCount: countUnreadItems(context)};
  },
  listVenueMessages({venueId}, context) {
    const {database} = context;
    requireEditableVenue(context, venueId);
    const messages = database.messages.filter(message => message.venueId === venueId);
    const followers = database.users.filter(user =>
      user.saves.some(save => save.targetId === venueId),
    );
    return {
      items: messages.slice(0, PAGE_SIZE).map(buildMessageResponse),
      followerCount: followers.length,
      dailyLimit: DAILY_MESSAGE_LIMIT,
      remainingCount: countRemainingMessages(database, venueId),
    };
  },
  createMessage({venueId, messageCreate: {id, text, link = null}}, context) {
    const {database} = context;
    requireEditableVenue(context, venueId);
    const retriedMessage = database.messages.find(message => message.id === id);
    if (retriedMessage !== undefined) {
      return buildMessageResponse(Object.assign(retriedMessage, {text, link}));
    }
    if (countRemainingMessages(database, venueId) === 0) {
      throw new HttpError(429, 'rate_limited');
    }
    const message = {id, venueId, text, link, createdAt: new Date().toISOString(), isHidden: false};
    database.messages.unshift(message);
    return buildMessageResponse(message);
  },
  registerPushToken({pushTokenCreate: {token}}, context) {
    requireUser(context);
    for (const session of context.database.sessions) {
      if (session.token === context.sessionToken) {
        session.pushToken = token;
      } else if (session.pushToken === token) {
        delete session.pushToken;
      }
    }
  },
  unregisterPushToken(_arg, context) {
    requireUser(context);
    delete findSession(context)?.pushToken;
  },
  declareLiveFrames: () => undefined,
} satisfies Partial<Handlers>;
