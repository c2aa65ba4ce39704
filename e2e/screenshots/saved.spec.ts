import {expect, test} from '../support/fixtures';

/** Drags `row` to the left by touch. Returns the function that releases it. */
async function startSwipe(page, row, distance) {
  const devTools = await page.context().newCDPSession(page);
  const {y} = await row.boundingBox();
  // The card's right edge, outside its buttons: a browser keeps a button pressed during a drag.
  const x = page.viewportSize().width - 22;
  const sendTouch = (type, touchPoints) =>
    devTools.send('Input.dispatchTouchEvent', {type, touchPoints});
  await sendTouch('touchStart', [{x, y: y + 30}]);
  for (let offset = 20; offset <= distance; offset += 20) {
    await sendTouch('touchMove', [{x: x - offset, y: y + 30}]);
  }
  return () => sendTouch('touchEnd', []);
}

test('saved venues', async ({app, page}) => {
  await app.launchInYork();
  await app.pressControl('Save Ouse River Museum');
  await app.completeSignIn('moderator@example.com');
  await app.openPath();
  await app.pressControl('Save Aldwark House');
  await app.setFault('unreachable');
  await app.pressControl('Save Foss Bank Gallery');
  await app.openTab('Saved');

  const releaseSwipe = await startSwipe(page, app.getControl(/^Aldwark House, Verified/), 120);
  await app.captureScreen('saved-offline-swipe', app.getText('Offline – showing saved data'));

  await releaseSwipe();
  await expect(app.getControl(/^Aldwark House, Verified/)).toBeHidden();
  await app.captureScreen('saved-undo', app.getControl('Undo'));

  await app.openTab('Settings');
  await app.pressControl('Sign out');
  await app.captureScreen('settings-sign-out-warning', app.getControl('Sign out anyway'));
});

test('saved states and areas', async ({app}) => {
  await app.launchInYork();
  await app.openTab('Saved');
  await app.captureScreen('saved-signed-out', app.getControl('Sign in'));

  await app.setFault('unreachable', 'listSaves');
  await app.pressControl('Sign in');
  await app.completeSignIn('moderator@example.com');
  await app.captureScreen('saved-error', app.getControl('Try again'));

  await app.setFault(null, 'listSaves');
  await app.setConnected(true);
  await app.captureScreen('saved-empty', app.getText('No saved venues yet'));

  await app.pressControl('Areas', 'tab');
  await app.pressControl('Choose an area');
  await app.pressControl('Save area', 'switch');
  await app.captureScreen('saved-area-picker', app.getControl('Saved areas', 'heading'));

  await app.pressControl('Back');
  const areaRow = app.getControl('York, Within 5 miles');
  // In a browser, a list that mounts under another screen has zero width until its next layout.
  await expect(areaRow).toBeInViewport({ratio: 1});
  await app.captureScreen('saved-areas', areaRow);
});

test('saved events', async ({app, page}) => {
  await app.openPath('/saved');
  await page.evaluate(() => {
    const {events, users} = porticoTestHooks.api.database;
    users[0].saves = events
      .slice(0, 4)
      .map(({id, createdAt}) => ({id, targetType: 'event', targetId: id, createdAt}));
  });
  await app.setFault('pending', 'listSaves');
  await app.pressControl('Sign in');
  await app.completeSignIn('visitor@example.com');
  await app.captureScreen('saved-loading', page.getByLabel('Loading'));

  await app.openPath('/saved');
  await app.pressControl('Events', 'tab');
  await app.captureScreen('saved-events', app.getText('Lanterns on the Quay'));
});
