import {randomUUID} from 'node:crypto';

import {expect, test as baseTest} from '../support/fixtures';
import {listDeliveredPushBodies, postEvent} from '../support/posts';
import {generateEmail} from '../support/signIn';
import {createTestVenue, followVenue} from '../support/venues';

const test = baseTest.extend({
  /** A new venue with an owner. The app shows the empty Activity tab of its one follower. */
  async venue({api, app, page}, provide) {
    const followerEmail = generateEmail();
    const {moderator, venueId} = await createTestVenue(api, {name: 'Harbour Net Loft'});
    await followVenue(await api.signIn(followerEmail), venueId);
    const owner = await api.signIn();
    const {body: claim} = await owner.callEndpoint('createClaim', {
      claimCreate: {venueId, role: 'Curator', workEmail: generateEmail()},
    });
    await moderator.callEndpoint('approveClaim', {claimId: claim.id});

    await app.openPath('/activity');
    await app.pressControl('Sign in');
    const registration = page.waitForResponse('**/me/push-tokens', {timeout: 0});
    await app.completeSignIn(followerEmail);
    await registration;
    await app.openTab('Activity');
    await expect(app.getText('Nothing here yet')).toBeVisible();
    await provide({owner, venueId});
  },
});

function postMessage({owner, venueId}, message) {
  return owner.callEndpoint('createMessage', {
    venueId,
    messageCreate: {id: randomUUID(), ...message},
  });
}

test('a new event reaches a follower’s feed', async ({app, venue: {owner, venueId}}) => {
  await postEvent(owner, venueId, 'Net Mending');

  await expect(app.getControl(/^Unread, New at Harbour Net Loft, Net Mending/)).toBeVisible();
});

test('a new event sends a push to a follower', async ({app, venue: {owner, venueId}}) => {
  await postEvent(owner, venueId, 'Net Mending');

  await expect(app.getControl('Notification: New at Harbour Net Loft, Net Mending')).toBeVisible();
  await expect.poll(() => listDeliveredPushBodies(venueId)).toEqual(['Net Mending']);
});

test('a new event sends no push when notifications are off', async ({
  app,
  page,
  venue: {owner, venueId},
}) => {
  await app.openTab('Settings');
  const update = page.waitForResponse(response => response.request().method() === 'PATCH');
  await app.pressControl(/^Notifications/, 'switch');
  await update;
  await app.openTab('Activity');

  await postEvent(owner, venueId, 'Knot Tying');
  await app.getControl(/^Unread, New at Harbour Net Loft, Knot Tying/).waitFor();

  expect(await app.getControl(/^Notification:/).count()).toBe(0);
  expect(await listDeliveredPushBodies(venueId)).toEqual([]);
});

test('a message opens its link', async ({app, page, venue}) => {
  await postMessage(venue, {text: 'Book now', link: 'https://example.org/book'});

  await app.pressControl(/^Unread, From Harbour Net Loft, Book now, opens example.org/);

  expect(await page.evaluate(() => porticoTestHooks.services.links.openedUrls)).toEqual([
    'https://example.org/book',
  ]);
});

test('a message without a link opens its venue', async ({app, venue}) => {
  await postMessage(venue, {text: 'Open late'});

  await app.pressControl(/^Unread, From Harbour Net Loft, Open late/);

  await expect(app.getControl('Remove Harbour Net Loft from Saved')).toBeVisible();
});
