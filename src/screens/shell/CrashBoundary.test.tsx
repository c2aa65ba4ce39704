import {act, screen} from '@testing-library/react-native';

import {listServerSaves, setAirplaneMode, VISITOR_EMAIL} from '../../../dev/testing/accounts';
import {getDemoVenueId} from '../../../dev/testing/demoIds';
import {
  advanceTime,
  launchApp,
  launchAppAtPath,
  pressControl,
  restartApp,
} from '../../../dev/testing/launchApp';

const RECOVERY_TITLE = 'Something went wrong';
const CRASH_ERROR = new Error('native module is unavailable');

function throwCrashError() {
  throw CRASH_ERROR;
}

async function crashVenuePage() {
  const environment = await launchAppAtPath(`v/${getDemoVenueId('Aldwark House')}`, {
    arrange({services}) {
      services.MapView = throwCrashError;
    },
  });
  await screen.findByText(RECOVERY_TITLE);
  return environment;
}

async function launchWithQueuedSave() {
  const environment = await launchApp({signedInAs: VISITOR_EMAIL});
  await screen.findByText('Nearby');
  await act(() => setAirplaneMode(environment, true));
  await pressControl('Save Ouse River Museum');
  return environment;
}

/** The banner throws on `link`. */
async function emitMalformedPush({services}) {
  await act(() => services.push.emitMessage({title: 'News', body: 'Open late', link: 'not a URL'}));
}

beforeEach(() => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
});

it('reports a rendering error', async () => {
  const {services} = await crashVenuePage();

  expect(services.crashReporter.capturedErrors).toEqual([CRASH_ERROR]);
});

it('restarts on Discover, not on the linked page that crashed', async () => {
  await crashVenuePage();

  await pressControl('Start again');

  expect(await screen.findByText('Nearby')).toBeVisible();
});

it('shows the recovery screen when a background task fails to start', async () => {
  await launchApp({
    arrange({services}) {
      services.network.subscribe = throwCrashError;
    },
  });

  expect(await screen.findByText(RECOVERY_TITLE)).toBeVisible();
});

it('restarts without the state in memory that caused the crash', async () => {
  const environment = await launchApp({signedInAs: VISITOR_EMAIL});
  await screen.findByText('Nearby');
  await emitMalformedPush(environment);

  await pressControl('Start again');

  expect(await screen.findByText('Nearby')).toBeVisible();
});

it('restarts without the cached response that caused the crash', async () => {
  const environment = await launchApp();
  await screen.findByText('Nearby');
  const {storage} = environment.services;
  const key = (await storage.getAllKeys()).find(storedKey => storedKey.includes('searchVenues'));
  await storage.setItem(key, (await storage.getItem(key)).replace('"items"', '"itemz"'));
  environment.api.setFault('unreachable');
  await restartApp(environment);

  await pressControl('Start again');

  expect(await screen.findByText('No connection')).toBeVisible();
});

it('sends a save that was queued before the crash', async () => {
  const environment = await launchWithQueuedSave();
  await emitMalformedPush(environment);
  await pressControl('Start again');

  await act(() => setAirplaneMode(environment, false));
  await advanceTime(1000);

  expect(listServerSaves(environment)).toEqual(['Ouse River Museum']);
});

it('keeps the save queue when storage fails to read it once', async () => {
  const environment = await launchWithQueuedSave();
  const getItem = jest
    .spyOn(environment.services.storage, 'getItem')
    .mockRejectedValue(CRASH_ERROR);
  await restartApp(environment);
  await screen.findByText(RECOVERY_TITLE);
  getItem.mockRestore();
  setAirplaneMode(environment, false);

  await pressControl('Start again');
  await advanceTime(1000);

  expect(listServerSaves(environment)).toEqual(['Ouse River Museum']);
});

it('restarts as a first run when storage stays unreadable', async () => {
  await launchApp({
    arrange: ({services}) => jest.spyOn(services.storage, 'getItem').mockRejectedValue(CRASH_ERROR),
  });

  await pressControl('Start again');

  expect(await screen.findByText('Welcome to Portico')).toBeVisible();
});
