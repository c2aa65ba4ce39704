import {API_BASE_URL} from '../support/addresses';
import {expect, test} from '../support/fixtures';
import {generateEmail} from '../support/signIn';

test('a heart survives a sign-in by link, and an offline save reaches the server', async ({
  api,
  app,
  page,
}) => {
  const email = generateEmail();
  await app.launchInYork();
  await app.pressControl('Save Ouse River Museum');
  await app.completeSignIn(email);

  await page.route(`${API_BASE_URL}/**`, route => route.abort());
  await app.openPath();
  await app.pressControl('Save Aldwark House');
  await app.openPath('/saved');
  await expect(app.getText('Offline – showing saved data')).toBeVisible();
  await page.unrouteAll();
  await app.setConnected(true);

  const user = await api.signIn(email);
  await expect
    .poll(async () =>
      (await user.callEndpoint('listSaves')).body.items.map(save => save.venue.name),
    )
    .toEqual(['Aldwark House', 'Ouse River Museum']);
});
