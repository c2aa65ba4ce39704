import {act, screen} from '@testing-library/react-native';

import {addServerSaves, setAirplaneMode, VISITOR_EMAIL} from '../../../dev/testing/accounts';
import {getDemoVenueId} from '../../../dev/testing/demoIds';
import {
  advanceTime,
  launchApp,
  launchAppAtPath,
  listVenueNames,
  pressControl,
  restartApp,
} from '../../../dev/testing/launchApp';

const BANNER = 'Offline – showing saved data';

async function restartWithFault(fault) {
  const environment = await launchApp();
  await screen.findByText('Nearby');
  environment.api.setFault(fault);
  await restartApp(environment);
  await screen.findByText('Nearby');
}

it('draws cached results before any response', async () => {
  await restartWithFault('timeout');

  expect(listVenueNames()).toContain('Ouse River Museum');
});

it('shows no banner while the request is pending', async () => {
  await restartWithFault('timeout');

  expect(screen.queryByText(BANNER)).toBeNull();
});

it('shows the banner at the 10 s timeout', async () => {
  await restartWithFault('timeout');

  await advanceTime(10_000);

  expect(await screen.findByText(BANNER)).toBeVisible();
});

it('shows cached results with the banner when reopened with no connection', async () => {
  await restartWithFault('unreachable');

  expect(await screen.findByText(BANNER)).toBeVisible();
  expect(listVenueNames()).toContain('Ouse River Museum');
});

it('does not show cached results under another area', async () => {
  await restartWithFault('unreachable');

  await pressControl(/^Change area/);
  await pressControl(/^London/);

  expect(await screen.findByText('No connection')).toBeVisible();
  expect(listVenueNames()).toEqual([]);
});

it('does not show a cached page again after a 404', async () => {
  const venueId = getDemoVenueId('Aldwark House');
  const environment = await launchAppAtPath(`v/${venueId}`, {
    signedInAs: VISITOR_EMAIL,
    arrange: newEnvironment => addServerSaves(newEnvironment, [venueId]),
  });
  await screen.findByRole('heading', {name: 'Aldwark House'});
  environment.api.database.venues.find(({id}) => id === venueId).isHidden = true;
  await act(() => setAirplaneMode(environment, false));
  await screen.findByText('No longer listed');

  environment.api.setFault('unreachable');
  await restartApp(environment);

  expect(await screen.findByText('No connection')).toBeVisible();
});

it.each(['activity', 'saved'])(
  'shows the banner on %s when reopened with no connection',
  async path => {
    const environment = await launchAppAtPath(path, {signedInAs: VISITOR_EMAIL});
    await advanceTime(1000);
    environment.api.setFault('unreachable');

    await restartApp(environment);

    expect(await screen.findByText(BANNER)).toBeVisible();
  },
);
