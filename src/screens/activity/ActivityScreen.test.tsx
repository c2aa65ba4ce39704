import {act, screen} from '@testing-library/react-native';

import {dumpStorage, setAirplaneMode, VISITOR_EMAIL} from '../../../dev/testing/accounts';
import {followMuseum, postMuseumMessage} from '../../../dev/testing/feed';
import {
  advanceTime,
  launchApp,
  launchAppAtPath,
  openTab,
  pressControl,
  restartApp,
} from '../../../dev/testing/launchApp';

const launchActivity = arrange => launchAppAtPath('activity', {signedInAs: VISITOR_EMAIL, arrange});

it('asks a signed-out user to sign in', async () => {
  await launchAppAtPath('activity');

  expect(await screen.findByRole('button', {name: 'Sign in'})).toBeVisible();
});

it('starts empty for a new user', async () => {
  await launchAppAtPath('activity', {signedInAs: 'new@example.com'});

  expect(await screen.findByText('Save venues or areas to fill your feed.')).toBeVisible();
});

it('stops asking for a save once a venue is saved', async () => {
  await launchApp({signedInAs: 'new@example.com'});
  await pressControl('Save Ouse River Museum');

  await openTab('Activity');

  expect(await screen.findByText(/^New events and messages from your saved/)).toBeVisible();
});

it('opens a message’s link', async () => {
  const {services} = await launchActivity();

  await pressControl(/^Unread, From Ouse River Museum.*opens ouse-river-museum.example, 2 h ago$/);

  expect(services.links.openedUrls).toEqual(['https://ouse-river-museum.example/boat-hall']);
});

it('marks an opened message read', async () => {
  await launchActivity();
  await screen.findByLabelText('Activity, 3 unread');

  await pressControl(/^Unread, From Ouse River Museum/);

  expect(await screen.findByLabelText('Activity, 2 unread')).toBeVisible();
});

it('opens the venue from a message without a link', async () => {
  await launchActivity();

  await pressControl(/^From Aldwark House/);

  expect(await screen.findByRole('button', {name: 'Save Aldwark House'})).toBeVisible();
});

it('opens a saved event from its cancellation', async () => {
  await launchActivity();

  await pressControl(/An event you saved, Night Photography in the Roundhouse, Cancelled/);

  expect(await screen.findByText(/^Three hours with the engines/)).toBeVisible();
});

it('marks every item read on the server', async () => {
  const {api} = await launchActivity();

  await pressControl('Mark all read');
  await advanceTime(100);

  expect(screen.queryByLabelText(/unread/i)).toBeNull();
  expect(api.database.feedItems.filter(item => !item.read)).toEqual([]);
});

describe('offline', () => {
  async function launchOfflineActivity() {
    const environment = await launchActivity(followMuseum);
    await screen.findByLabelText('Activity, 3 unread');
    await advanceTime(100);
    await act(() => setAirplaneMode(environment, true));
    return environment;
  }

  it('shows an opened item as read', async () => {
    await launchOfflineActivity();

    await pressControl(/^Unread, From Ouse River Museum/);
    await advanceTime(100);

    expect(screen.getByLabelText('Activity, 2 unread')).toBeVisible();
  });

  it('sends a read mark on reconnection', async () => {
    const environment = await launchOfflineActivity();
    await pressControl(/^Unread, From Ouse River Museum/);

    await act(() => setAirplaneMode(environment, false));
    await advanceTime(100);

    expect(environment.api.database.feedItems.filter(item => !item.read)).toHaveLength(2);
    expect(screen.getByLabelText('Activity, 2 unread')).toBeVisible();
  });

  async function openItemBetweenRestarts() {
    const environment = await launchOfflineActivity();
    await restartApp(environment);
    await pressControl(/^Unread, From Ouse River Museum/);
    await restartApp(environment);
    await advanceTime(100);
    return environment;
  }

  it('shows a read mark after a restart', async () => {
    await openItemBetweenRestarts();

    expect(screen.getByLabelText('Activity, 2 unread')).toBeVisible();
  });

  it('sends a read mark after a restart and a reconnection', async () => {
    const environment = await openItemBetweenRestarts();

    await act(() => setAirplaneMode(environment, false));
    await advanceTime(100);

    expect(environment.api.database.feedItems.filter(item => !item.read)).toHaveLength(2);
  });

  it('leaves an item unread that arrives after Mark all read', async () => {
    const environment = await launchOfflineActivity();
    await pressControl('Mark all read');
    await screen.findByText(/^We’ll mark these as read/);

    environment.api.setFault(null);
    await postMuseumMessage(environment, 'Late opening tonight');
    await advanceTime(100);

    expect(environment.api.database.feedItems.filter(item => !item.read)).toHaveLength(1);
    expect(screen.getByLabelText(/^Unread, .*Late opening tonight/)).toBeVisible();
  });
});

it('shows a new message without a refresh', async () => {
  const environment = await launchActivity(followMuseum);
  await screen.findByText('Today');

  await postMuseumMessage(environment, 'Late opening tonight');

  expect(
    await screen.findByLabelText('Unread, From Ouse River Museum, Late opening tonight, Just now'),
  ).toBeVisible();
});

it('shows the first page offline after a restart', async () => {
  const environment = await launchActivity();
  await screen.findByText('Lanterns on the Quay');

  await act(() => setAirplaneMode(environment, true));
  await restartApp(environment);

  expect(await screen.findByText('Lanterns on the Quay')).toBeVisible();
  expect(screen.getByText('Offline – showing saved data')).toBeVisible();
});

it('removes the stored page at sign-out', async () => {
  const environment = await launchActivity();
  await screen.findByText(/^The boat hall/);

  await openTab('Settings');
  await pressControl('Sign out');
  await pressControl('Yes, sign out');
  await advanceTime(100);

  expect(await dumpStorage(environment)).not.toContain('boat hall');
});

it('reports a message', async () => {
  const {api} = await launchActivity();

  await pressControl('Options for this message from Aldwark House');
  await pressControl('Report this message');
  await pressControl('Misleading', 'radio');
  await pressControl('Send report');

  expect(await screen.findByText(/^A moderator will look at this message/)).toBeVisible();
  const {arg} = api.requests.find(request => request.name === 'createCorrection');
  expect(Object.values(arg)).toMatchObject([{messageId: '0d5ef670-ef4b-4567-8f07-1fa3965b54b5'}]);
});
