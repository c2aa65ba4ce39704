import {screen} from '@testing-library/react-native';

import {
  getLatestLinkUrl,
  listServerSaves,
  openLatestLink,
  submitLinkRequest,
  submitPassword,
  VISITOR_EMAIL,
} from '../../../dev/testing/accounts';
import {
  advanceTime,
  launchApp,
  launchAppAtPath,
  pressControl,
  restartApp,
} from '../../../dev/testing/launchApp';

const SIGNED_IN_MESSAGE = 'Signed in as visitor@example.com';

async function pressHeartSignedOut() {
  const environment = await launchApp();
  await pressControl('Save Ouse River Museum');
  await screen.findByText('Sign in to save Ouse River Museum');
  return environment;
}

it('completes the save after sign-in', async () => {
  const environment = await pressHeartSignedOut();

  await submitPassword(VISITOR_EMAIL);

  expect(await screen.findByLabelText('Remove Ouse River Museum from Saved')).toBeVisible();
  expect(listServerSaves(environment)).toEqual(['Ouse River Museum']);
});

it('completes the save when the link starts the app, however the address was typed', async () => {
  const environment = await pressHeartSignedOut();
  await submitLinkRequest(' Visitor@Example.COM ');

  environment.services.links.setInitialUrl(getLatestLinkUrl(environment));
  await restartApp(environment);

  expect(await screen.findByLabelText('Remove Ouse River Museum from Saved')).toBeVisible();
  expect(listServerSaves(environment)).toEqual(['Ouse River Museum']);
});

it('abandons the save when Sign in is closed', async () => {
  const environment = await pressHeartSignedOut();
  await submitLinkRequest(VISITOR_EMAIL);

  await pressControl('Close');
  await openLatestLink(environment);

  await screen.findByText(SIGNED_IN_MESSAGE);
  expect(listServerSaves(environment)).toEqual([]);
});

it('shows a wrong password inline', async () => {
  await launchAppAtPath('sign-in', {area: null});

  await submitPassword(VISITOR_EMAIL, 'incorrect');

  expect(await screen.findByRole('alert')).toHaveTextContent(/don’t match/);
});

it('does not open Sign in again after a wrong password', async () => {
  await launchAppAtPath('sign-in', {area: null});
  await submitPassword(VISITOR_EMAIL, 'incorrect');
  await screen.findByRole('alert');

  await pressControl('Close');
  await advanceTime(1000);

  expect(screen.queryByLabelText('E-mail')).toBeNull();
});

it('signs in with a resent link', async () => {
  const environment = await launchAppAtPath('sign-in', {area: null});
  await submitLinkRequest(VISITOR_EMAIL);

  await pressControl('Send it again');
  await screen.findByText(/^Sent again/);
  await openLatestLink(environment);

  await screen.findByText(SIGNED_IN_MESSAGE);
  expect(environment.api.database.magicLinks.map(link => link.isUsed)).toEqual([false, true]);
});

it.each([
  [{expiresAt: 0}, 'That link has expired'],
  [{isUsed: true}, 'That link has been used'],
  [{token: null}, 'That link doesn’t work'],
])('offers a new link in place of one with %j', async (linkFields, expectedTitle) => {
  const environment = await launchAppAtPath('sign-in', {area: null});
  await submitLinkRequest(VISITOR_EMAIL);
  Object.assign(environment.api.database.magicLinks[0], linkFields);

  await openLatestLink(environment);
  await screen.findByText(expectedTitle);
  await pressControl('Get a new link');

  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(VISITOR_EMAIL);
});

it('names the account and asks before it uses a link that another device requested', async () => {
  const environment = await launchApp({area: null});
  await environment.services.httpClient.post('/auth/magic-link', {email: VISITOR_EMAIL});

  await openLatestLink(environment);
  await screen.findByText(/signs in as visitor@example.com/);
  expect(await environment.services.tokenStore.getToken()).toBeNull();
  await pressControl('Yes, sign me in');

  expect(await screen.findByText(SIGNED_IN_MESSAGE)).toBeVisible();
});
