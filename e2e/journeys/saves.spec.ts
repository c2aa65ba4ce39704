import {API_BASE_URL} from '../support/addresses';
import {expect, test} from '../support/fixtures';
import {generateEmail} from '../support/signIn';

async function listSavedNames(user) {
  return (await user.callEndpoint('listSaves')).body.items.map(save => save.venue.name);
}

test('a heart saves its venue after a sign-in by link', async ({api, app}) => {
  const email = generateEmail();
  await app.launchInYork();

  await app.pressControl('Save Ouse River Museum');
  await app.completeSignIn(email);

  const user = await api.signIn(email);
  await expect.poll(() => listSavedNames(user)).toEqual(['Ouse River Museum']);
});

test('an offline save reaches the server after a reload', async ({api, app, page}) => {
  const email = generateEmail();
  await app.launchInYork();
  await app.signIn(email);
  await page.route(`${API_BASE_URL}/**`, route => route.abort());
  await app.openPath();
  await app.pressControl('Save Aldwark House');
  await app.openPath('/saved');
  await app.getText('Offline – showing saved data').waitFor();

  await page.unrouteAll();
  await app.setConnected(true);

  const user = await api.signIn(email);
  await expect.poll(() => listSavedNames(user)).toEqual(['Aldwark House']);
});
