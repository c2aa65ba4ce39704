import {getDemoVenueId} from '../../dev/testing/demoIds';
import {expect, test} from '../support/fixtures';
import {openModeration, scrollToQueueCard} from '../support/moderation';
import {MODERATOR_EMAIL} from '../support/signIn';

async function waitForToastDismissal(app) {
  await expect(app.getText(/^Signed in as/)).toBeHidden();
}

test('moderation queues', async ({app, page}) => {
  await app.launchInYork();
  await openModeration(app);
  await waitForToastDismissal(app);
  await app.captureScreen('moderation-claims', app.getText('Confirmed e-mail matches'));

  const card = await scrollToQueueCard(app, 'Ainsty Plough');
  await app.captureScreen('moderation-claim-mismatch', card);
  await card.getByRole('button', {name: 'Reject'}).click();
  await app.captureScreen('moderation-reject', app.getControl('Reject claim'));
  await app.pressControl('Close');

  await app.pressControl(/^Corrections/, 'tab');
  await app.captureScreen('moderation-hours', app.getText('Roath Chapel'));
  for (const [name, text] of Object.entries({
    website: 'Apply website',
    duplicate: 'Merge venues',
    'missing-venue': 'Missing venue',
    report: 'Hide it',
  })) {
    await app.captureScreen(`moderation-${name}`, await scrollToQueueCard(app, text));
  }

  await app.pressControl(/^Feedback/, 'tab');
  await app.captureScreen('moderation-feedback', app.getText('Anonymous'));

  await page.evaluate(() => porticoTestHooks.api.database.claims.splice(0));
  await app.pressControl(/^Claims/, 'tab');
  await app.captureScreen('moderation-empty', app.getText('No claims waiting'));
});

test('merge confirmation', async ({app}) => {
  await app.openPath('/settings');
  await openModeration(app);
  await app.pressControl(/^Corrections/, 'tab');
  await scrollToQueueCard(app, 'Merge venues');
  await app.pressControl('Merge venues');
  await app.captureScreen('moderation-merge', app.getControl('Yes, merge them'));
});

test('moderation while loading and after an error', async ({app, page}) => {
  await app.launchInYork();
  await app.setFault('pending', 'listPendingClaims');
  await app.setFault('unreachable', 'listFeedback');
  await app.signIn(MODERATOR_EMAIL);
  await waitForToastDismissal(app);
  await app.captureScreen('moderation-settings', app.getText('14 waiting'));

  await app.pressControl(/^Moderation/);
  await app.captureScreen('moderation-loading', page.getByRole('progressbar', {name: 'Loading'}));
  await app.pressControl(/^Feedback/, 'tab');
  await app.captureScreen('moderation-error', app.getControl('Try again'));
});

test('venue moderation and hidden content', async ({app}) => {
  await app.launchInYork();
  await app.signIn(MODERATOR_EMAIL);
  await app.openPath(`/v/${getDemoVenueId('Foss Bank Gallery')}`);
  await app.captureScreen('moderation-venue-page', app.getControl('Edit'));
  await app.getControl('Hide this venue').scrollIntoViewIfNeeded();
  await app.captureScreen('moderation-venue-actions', app.getControl('Hide this venue'));

  await app.pressControl(/^Moderate venue/);
  await app.captureScreen('moderation-venue', app.getText('owner@example.com'));
  await app.pressControl('Hide Linocut for Beginners');
  await app.pressControl('Hide Photo 1');
  await app.pressControl('Back');
  await app.pressControl('Back');
  await app.openTab('Settings');
  await app.pressControl(/^Moderation/);
  await app.pressControl('Hidden content');
  await app.captureScreen('moderation-hidden', app.getControl('Restore Photo'));
});
