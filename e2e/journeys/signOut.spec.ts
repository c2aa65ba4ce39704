import {API_BASE_URL} from '../support/addresses';
import {expect, test} from '../support/fixtures';

test('an offline sign-out revokes the session at the next launch', async ({api, app, page}) => {
  await app.openPath('/settings');
  await app.signIn();
  const token = await page.evaluate(() => porticoTestHooks.services.tokenStore.getToken());
  await page.route(`${API_BASE_URL}/**`, route => route.abort());
  await app.openTab('Settings');
  await app.pressControl('Sign out');
  await app.pressControl('Yes, sign out');
  await app.getText('You’ve signed out').waitFor();

  await page.unrouteAll();
  await app.openPath();

  const user = api.withSessionToken(token);
  await expect.poll(async () => (await user.callEndpoint('getMe')).status).toBe(401);
});
