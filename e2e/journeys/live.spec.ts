import {expect, test} from '../support/fixtures';

test.beforeEach(async ({app, page}) => {
  const frames = [];
  page.on('websocket', socket => socket.on('framereceived', ({payload}) => frames.push(payload)));
  await app.openPath('/activity');
  await app.signIn();
  await expect.poll(() => frames.length).toBeGreaterThan(0);
});

test('a revoked session asks for a sign-in without any action', async ({api, app, page}) => {
  const token = await page.evaluate(() => porticoTestHooks.services.tokenStore.getToken());

  await api.withSessionToken(token).callEndpoint('signOut');

  await expect(app.getText('Sign in again to continue')).toBeVisible();
});

test('deleting the account does not ask for a sign-in when its socket closes', async ({app}) => {
  await app.openTab('Settings');

  await app.pressControl('Delete account');
  await app.pressControl('Delete my account');

  await expect(app.getText('Your account has been deleted')).toBeVisible();
  await app.openTab('Activity');
  await expect(app.getText('Hear what’s new')).toBeVisible();
});
