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
    await expect(app.getText('Save venues or areas to fill your feed.')).toBeVisible();
    await provide({owner, venueId});
  },
});

test('acceptance 7: a new event reaches a follower, with a push if enabled', async ({
  app,
  page,
  venue: {owner, venueId},
}) => {
  await postEvent(owner, venueId, 'Net Mending');

  await expect(app.getControl('Notification: New at Harbour Net Loft, Net Mending')).toBeVisible();
  await app.pressControl('Dismiss notification');
  await expect(app.getControl(/^Unread, New at Harbour Net Loft, Net Mending/)).toBeVisible();

  await app.openTab('Settings');
  const update = page.waitForResponse(response => response.request().method() === 'PATCH');
  await app.pressControl(/^Notifications/, 'switch');
  await update;
  await app.openTab('Activity');
  await postEvent(owner, venueId, 'Knot Tying');

  await expect(app.getControl(/^Unread, New at Harbour Net Loft, Knot Tying/)).toBeVisible();
  expect(await app.getControl(/^Notification:/).count()).toBe(0);
  expect(await listDeliveredPushBodies(venueId)).toEqual(['Net Mending']);
});

test('acceptance 8: a message opens its link, or else its venue', async ({
  app,
  page,
  venue: {owner, venueId},
}) => {
  for (const message of [
    {text: 'Book now', link: 'https://example.org/book'},
    {text: 'Open late'},
  ]) {
    await owner.callEndpoint('createMessage', {
      venueId,
      messageCreate: {id: randomUUID(), ...message},
    });
  }

  await app.pressControl(/^Unread, From Harbour Net Loft, Book now, opens example.org/);
  expect(await page.evaluate(() => porticoTestHooks.services.links.openedUrls)).toEqual([
    'https://example.org/book',
  ]);

  await app.pressControl(/^Unread, From Harbour Net Loft, Open late/);
  await expect(app.getControl('Remove Harbour Net Loft from Saved')).toBeVisible();
});
