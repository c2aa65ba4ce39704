import {getDemoVenueId} from '../../dev/testing/demoIds';
import {expect, test} from '../support/fixtures';

const MUSEUM_ID = getDemoVenueId('Ouse River Museum');
const TOAST_DURATION_MS = 6000;

test('activity feed', async ({app, page}) => {
  await app.openPath('/activity');
  await app.captureScreen('activity-signed-out', app.getControl('Sign in'));

  await app.pressControl('Sign in');
  await app.completeSignIn('visitor@example.com');
  await page.clock.fastForward(TOAST_DURATION_MS);
  await app.captureScreen('activity-feed', app.getControl('Mark all read'));

  await app.pressControl('Options for this message from Aldwark House');
  await app.captureScreen('activity-message-options', app.getControl('Report this message'));

  await app.pressControl('Close');
  await app.getControl('Report this message').waitFor({state: 'hidden'});
  await page.evaluate(push => porticoTestHooks.services.push.emitMessage(push), {
    title: 'Ouse River Museum',
    body: 'The boat hall reopens on Saturday. First 50 visitors get a river trip.',
    venueId: MUSEUM_ID,
    eventId: null,
    link: 'https://ouse-river-museum.example/boat-hall',
  });
  await app.captureScreen('activity-push-banner', app.getControl('Dismiss notification'));
});

test('activity paging and offline', async ({app, page}) => {
  await app.openPath('/activity');
  await page.evaluate(() => {
    const {feedItems} = porticoTestHooks.api.database;
    feedItems.push(
      ...feedItems
        .slice(0, 6)
        .map(item => ({...item, id: `${item.id}-copy`, createdAt: '2026-01-01T00:00:00Z'})),
    );
  });
  await app.pressControl('Sign in');
  await app.completeSignIn('visitor@example.com');
  await app.getControl('Mark all read').waitFor();
  await page.clock.fastForward(TOAST_DURATION_MS);
  await app.setFault('unreachable');
  await app.setConnected(false);

  await page.mouse.move(160, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(app.getControl('Try again')).toBeInViewport({ratio: 1, timeout: 500});
  }).toPass({timeout: 20_000});
  await app.captureScreen(
    'activity-offline-page-error',
    app.getText('Offline – showing saved data'),
  );
});

test('activity states', async ({app, page}) => {
  await app.openPath('/activity');
  await app.setFault('timeout', 'listFeed');
  await app.pressControl('Sign in');
  await app.completeSignIn('owner@example.com');
  await app.captureScreen('activity-loading', page.getByLabel('Loading'));

  await page.clock.fastForward(10_000);
  await app.captureScreen('activity-error', app.getControl('Try again'));

  await app.setFault(null, 'listFeed');
  await app.setConnected(true);
  await app.captureScreen('activity-empty', app.getText('Save venues or areas to fill your feed.'));
});

test('message to followers', async ({app, page}) => {
  await app.openPath(`/v/${MUSEUM_ID}/message`);
  await app.captureScreen('message-signed-out', app.getControl('Sign in'));

  await app.pressControl('Sign in');
  await app.completeSignIn('owner@example.com');
  await page.clock.fastForward(TOAST_DURATION_MS);
  await app.enterText('Message', 'We’re open until 9pm on Friday, with music in the boat hall.');
  await app.enterText('Link (optional)', 'www.ouseriver.example/lates');
  await app.captureScreen('message-form', app.getText('1 follower'));

  await app.getText(/^Thank you to everyone/).scrollIntoViewIfNeeded();
  await app.captureScreen('message-recent', app.getText('Recent messages'));

  await app.enterText('Message', 'Open late. '.repeat(26));
  await app.enterText('Link (optional)', 'http://ouseriver.example');
  await app.pressControl('Send message');
  await app.getText('1 follower').scrollIntoViewIfNeeded();
  await app.captureScreen('message-errors', app.getText('Some details need another look.'));
});

test('message states', async ({app, page}) => {
  await app.openPath(`/v/${MUSEUM_ID}/message`);
  await app.pressControl('Sign in');
  await page.evaluate(() => {
    const {messages} = porticoTestHooks.api.database;
    messages.unshift(...[1, 2, 3, 4].map(id => ({...messages[0], id, isHidden: id === 1})));
  });
  await app.setFault('timeout', 'listVenueMessages');
  await app.completeSignIn('owner@example.com');
  await page.clock.fastForward(10_000);
  await app.captureScreen('message-error', app.getControl('Try again'));

  await app.setFault(null, 'listVenueMessages');
  await app.setConnected(true);
  await app.captureScreen('message-daily-limit', app.getText('0 of 5 daily messages left'));

  await app.getText('Hidden by a moderator').scrollIntoViewIfNeeded();
  await app.captureScreen('message-hidden', app.getText('Hidden by a moderator'));

  await app.setFault('pending', 'listVenueMessages');
  await page.evaluate(
    path => {
      history.pushState(null, '', path);
      dispatchEvent(new PopStateEvent('popstate'));
    },
    `/v/${getDemoVenueId('Foss Bank Gallery')}/message`,
  );
  await app.captureScreen('message-loading', page.getByLabel('Loading').filter({visible: true}));
});
