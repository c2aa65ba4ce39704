import {randomUUID} from 'node:crypto';

import {expect, test as baseTest} from '../support/fixtures';
import {postEvent} from '../support/posts';
import {createTestVenue, followVenue} from '../support/venues';

const test = baseTest.extend({
  async venue({api}, provide) {
    const {moderator, venueId} = await createTestVenue(api);
    const follower = await api.signIn();
    await followVenue(follower, venueId);
    await provide({moderator, follower, venueId});
  },
});

const listFeedItems = async user => (await user.callEndpoint('listFeed', {})).body.items;

test('the demo visitor’s feed has an item for each reason', async ({api}) => {
  const items = await listFeedItems(await api.signIn('visitor@example.com'));

  expect(new Set(items.map(item => item.reason))).toEqual(
    new Set(['savedVenue', 'savedArea', 'savedEvent']),
  );
});

async function postMessageTwice({moderator, venueId}, message) {
  const request = {venueId, messageCreate: {id: randomUUID(), ...message}};
  await moderator.callEndpoint('createMessage', request);
  await moderator.callEndpoint('createMessage', request);
}

test('a repeated message reaches a follower once', async ({venue}) => {
  const message = {text: 'Late opening', link: 'https://example.org/late'};

  await postMessageTwice(venue, message);

  await expect.poll(() => listFeedItems(venue.follower)).toMatchObject([{message, read: false}]);
});

test('a repeated message counts once towards the daily limit', async ({venue}) => {
  await postMessageTwice(venue, {text: 'Late opening'});

  const {body} = await venue.moderator.callEndpoint('listVenueMessages', {venueId: venue.venueId});

  expect(body).toMatchObject({
    items: [{text: 'Late opening'}],
    followerCount: 1,
    dailyLimit: 5,
    remainingCount: 4,
  });
});

test('the sixth message of a day answers 429', async ({venue: {moderator, venueId}}) => {
  const statuses = [];
  for (let index = 0; index < 6; index += 1) {
    const messageCreate = {id: randomUUID(), text: `Post ${index}`};
    statuses.push((await moderator.callEndpoint('createMessage', {venueId, messageCreate})).status);
  }

  expect(statuses).toEqual([201, 201, 201, 201, 201, 429]);
});

test('a cancellation reaches a user who saved the event', async ({
  venue: {moderator, follower, venueId},
}) => {
  const eventId = await postEvent(moderator, venueId, 'Net Mending');
  await follower.callEndpoint('createSave', {saveTarget: {targetType: 'event', targetId: eventId}});

  await moderator.callEndpoint('cancelEvent', {eventId});

  await expect
    .poll(() => listFeedItems(follower))
    .toContainEqual(
      expect.objectContaining({kind: 'eventCancelled', reason: 'savedEvent', refId: eventId}),
    );
});

test('marking items read lowers the unread count', async ({
  venue: {moderator, follower, venueId},
}) => {
  await postEvent(moderator, venueId, 'Net Mending');
  await postEvent(moderator, venueId, 'Knot Tying');
  await expect.poll(() => listFeedItems(follower)).toHaveLength(2);
  const [{id}] = await listFeedItems(follower);

  const afterOne = await follower.callEndpoint('markFeedRead', {feedReadRequest: {ids: [id]}});
  const afterAll = await follower.callEndpoint('markFeedRead', {feedReadRequest: {}});

  expect([afterOne.body.unreadCount, afterAll.body.unreadCount]).toEqual([1, 0]);
});

test('registering a push token requires a session', async ({api}) => {
  const request = {pushTokenCreate: {token: randomUUID()}};
  const user = await api.signIn();

  expect((await api.callEndpoint('registerPushToken', request)).status).toBe(401);
  expect((await user.callEndpoint('registerPushToken', request)).status).toBe(204);
});
