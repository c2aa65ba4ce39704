import {screen} from '@testing-library/react-native';

import {OWNER_EMAIL, submitPassword, VISITOR_EMAIL} from '../../../dev/testing/accounts';
import {
  advanceTime,
  enterText,
  launchApp,
  launchAppAtPath,
  openTab,
  pressControl,
} from '../../../dev/testing/launchApp';

const launchSettings = () => launchAppAtPath('settings', {signedInAs: VISITOR_EMAIL});

async function submitPasswordWithOldSession() {
  const {api} = await launchSettings();
  api.database.sessions[0].createdAt = 0;
  await pressControl(/^Change password/);
  await enterText('New password', 'a new password');
  await pressControl('Save password');
  return api.database;
}

it('changes the password after a fresh sign-in', async () => {
  const database = await submitPasswordWithOldSession();

  await submitPassword(VISITOR_EMAIL);

  expect(await screen.findByText('Password saved')).toBeVisible();
  expect(database.users[0].password).toBe('a new password');
});

it('does not resend an interrupted request as another user', async () => {
  const database = await submitPasswordWithOldSession();

  await submitPassword(OWNER_EMAIL);
  await advanceTime(1000);

  expect(database.users.map(user => user.password)).not.toContain('a new password');
});

it('completes a change of notifications that a 401 interrupted', async () => {
  const {api} = await launchSettings();
  await advanceTime(1000);
  api.database.sessions = [];

  await pressControl('Notifications', 'switch');
  await submitPassword(VISITOR_EMAIL);

  expect(await screen.findByRole('switch', {name: 'Notifications'})).not.toBeChecked();
  expect(api.database.users[0].notificationsOn).toBe(false);
});

it('restores the notification toggle when the change fails', async () => {
  const {api} = await launchSettings();
  api.setFault('unreachable');

  await pressControl('Notifications', 'switch');

  await screen.findByText(/^Couldn’t change notifications/);
  expect(screen.getByRole('switch', {name: 'Notifications'})).toBeChecked();
});

describe('with a queued save', () => {
  beforeEach(async () => {
    const {api} = await launchApp({signedInAs: VISITOR_EMAIL});
    await screen.findByText('Nearby');
    api.setFault('unreachable');
    await pressControl('Save Ouse River Museum');
    await openTab('Settings');
  });

  it('warns before signing out', async () => {
    await pressControl('Sign out');

    expect(screen.getByText(/^1 change to your saves/)).toBeVisible();
  });

  it('signs out offline once confirmed', async () => {
    await pressControl('Sign out');

    await pressControl('Sign out anyway');

    expect(await screen.findByRole('button', {name: 'Sign in'})).toBeVisible();
  });
});

it('deletes the account after confirmation', async () => {
  const {api} = await launchSettings();

  await pressControl('Delete account');
  await pressControl('Delete my account');

  await screen.findByText('Your account has been deleted');
  expect(api.database.users.map(user => user.email)).not.toContain(VISITOR_EMAIL);
});

async function enterFeedbackSignedOut() {
  const environment = await launchAppAtPath('settings');
  await pressControl(/^Send feedback/);
  await enterText('Your feedback', 'More windmills');
  return environment;
}

it('requires an address from a signed-out user who consents to a reply', async () => {
  await enterFeedbackSignedOut();

  await pressControl('You can e-mail me', 'switch');
  await pressControl('Send');

  expect(await screen.findByText(/^Enter an e-mail address/)).toBeVisible();
});

it('sends feedback signed out', async () => {
  const {api} = await enterFeedbackSignedOut();

  await pressControl('Send');

  await screen.findByText('Thank you');
  expect(api.database.feedback.slice(-1)).toMatchObject([
    {text: 'More windmills', contactOk: false, email: null},
  ]);
});

it('stores feedback once when a lost response is retried', async () => {
  const {api} = await enterFeedbackSignedOut();
  api.setFault('lostResponse', 'createFeedback');
  await pressControl('Send');
  await screen.findByText(/^We can’t reach Portico/);

  api.setFault(null, 'createFeedback');
  await pressControl('Send');

  await screen.findByText('Thank you');
  expect(api.database.feedback.filter(({text}) => text === 'More windmills')).toHaveLength(1);
});

it('opens the privacy policy from About', async () => {
  const {services} = await launchSettings();
  await pressControl(/^About Portico/);

  await pressControl('Privacy policy', 'link');

  expect(services.links.openedUrls).toEqual(['https://portico.example/privacy']);
});

it('keeps the typed feedback when Sign in opens for a 401 and is closed', async () => {
  const {api} = await launchSettings();
  await pressControl(/^Send feedback/);
  await enterText('Your feedback', 'More windmills');
  api.database.sessions = [];

  await pressControl('Send');
  await pressControl('Close');

  await screen.findByText('Sign in to continue.');
  expect(screen.getByLabelText('Your feedback')).toHaveDisplayValue('More windmills');
});
