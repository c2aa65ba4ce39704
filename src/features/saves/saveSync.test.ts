import * as fc from 'fast-check';

import {
  addServerSaves,
  dumpStorage,
  listServerSaves,
  OWNER_EMAIL,
  setAirplaneMode,
  VISITOR_EMAIL,
} from '../../../dev/testing/accounts';
import {createTestEnvironment, storeSession} from '../../../dev/testing/launchApp';
import {baseApi} from '../../api/baseApi';
import {createAppStore} from '../../store/createAppStore';
import {startBackgroundTasks} from '../../store/startBackgroundTasks';
import {signInWithPassword} from '../session/signIn';
import {closeSignInPrompt} from '../session/signInPromptSlice';
import {deleteAccount, signOut} from '../session/signOut';
import {removeItem, saveItem} from './saveActions';
import {getItemName} from './savedItem';
import {requestSaveRefresh} from './saveSyncSlice';
import {selectSavedItems} from './selectors';

const NAMES = ['Aldwark House', 'Foss Bank Gallery', 'Ouse River Museum'];
const [HOUSE, GALLERY, MUSEUM] = NAMES;

let environment;
let store;
let stopBackgroundTasks;

const advanceTimers = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);
const listLocalSaves = () => selectSavedItems(store.getState()).map(getItemName);
const findVenue = name => environment.api.database.venues.find(venue => venue.name === name);
const countRequests = name =>
  environment.api.requests.filter(request => request.name === name).length;

async function restartStore() {
  stopBackgroundTasks?.();
  jest.clearAllTimers();
  store = await createAppStore(environment.services);
  stopBackgroundTasks = store.dispatch(startBackgroundTasks());
  await advanceTimers();
}

async function startSignedInStore() {
  environment = createTestEnvironment();
  await storeSession(environment, VISITOR_EMAIL);
  await restartStore();
}

function setSaved(name, isSaved) {
  const saveable = {kind: 'venue', value: {id: findVenue(name).id, name}};
  store.dispatch(isSaved ? saveItem(saveable) : removeItem(saveable));
}

async function saveVenue(name) {
  setSaved(name, true);
  await advanceTimers();
}

async function reconnectNetwork() {
  setAirplaneMode(environment, false);
  await advanceTimers();
}

async function closeSignIn(hasSignedIn) {
  store.dispatch(closeSignInPrompt({hasSignedIn}));
  await advanceTimers();
}

async function signInAs(role) {
  await store.dispatch(
    signInWithPassword({email: `${role}@example.com`, password: `demo-${role}-password`}),
  );
  await closeSignIn(true);
}

beforeEach(startSignedInStore);

it('ends saved after save, remove and save offline, a restart and a reconnection', async () => {
  setAirplaneMode(environment, true);
  [true, false, true].forEach(isSaved => setSaved(HOUSE, isSaved));

  await restartStore();
  await reconnectNetwork();

  expect(listServerSaves(environment)).toEqual([HOUSE]);
});

it('repeats a refresh once for the requests that arrive while it loads', async () => {
  environment.api.requests.length = 0;

  store.dispatch(requestSaveRefresh());
  store.dispatch(requestSaveRefresh());
  store.dispatch(requestSaveRefresh());
  await advanceTimers();

  expect(countRequests('listSaves')).toBe(2);
});

it.each([429, 503])('retries a save that gets status %i for ten minutes', async status => {
  environment.api.setFault({status, code: 'transient'}, 'createSave');
  await saveVenue(HOUSE);
  await advanceTimers(600_000);

  environment.api.setFault(null, 'createSave');
  await advanceTimers(60_000);

  expect(listServerSaves(environment)).toEqual([HOUSE]);
});

it('retries after 2, 4, 8 and 16 seconds', async () => {
  environment.api.setFault('unreachable');

  await saveVenue(HOUSE);
  await advanceTimers(30_000);

  expect(countRequests('createSave')).toBe(5);
});

it('replays when the app returns to the foreground', async () => {
  environment.api.setFault('unreachable');
  await saveVenue(HOUSE);
  environment.api.setFault(null);

  store.dispatch(baseApi.internalActions.onFocus());
  await advanceTimers();

  expect(listServerSaves(environment)).toEqual([HOUSE]);
});

it('drops the save of a hidden venue with a notice, and replays the rest in order', async () => {
  setAirplaneMode(environment, true);
  NAMES.forEach(name => setSaved(name, true));
  await advanceTimers();
  findVenue(HOUSE).isHidden = true;

  await reconnectNetwork();

  expect(listServerSaves(environment)).toEqual([MUSEUM, GALLERY]);
  expect(listLocalSaves()).not.toContain(HOUSE);
  expect(store.getState().toast.current.message).toMatch(/^Couldn’t save Aldwark House\./);
});

it('keeps the queue when every cache is corrupt', async () => {
  await saveVenue(GALLERY);
  setAirplaneMode(environment, true);
  await saveVenue(HOUSE);
  const {storage} = environment.services;
  const cacheKeys = (await storage.getAllKeys()).filter(key => !/saveQueue|session/.test(key));
  await Promise.all(cacheKeys.map(key => storage.setItem(key, '{"truncated')));

  await restartStore();
  await reconnectNetwork();

  expect(listServerSaves(environment)).toEqual([HOUSE, GALLERY]);
});

describe('when the session expires with a save queued', () => {
  beforeEach(async () => {
    await saveVenue(GALLERY);
    environment.api.database.sessions = [];
    await saveVenue(HOUSE);
  });

  it('completes the save after the same user signs in', async () => {
    await signInAs('visitor');

    expect(listServerSaves(environment)).toEqual([HOUSE, GALLERY]);
  });

  it('does not reopen Sign in once it is closed', async () => {
    await closeSignIn(false);

    store.dispatch(baseApi.internalActions.onFocus());
    await advanceTimers(600_000);

    expect(store.getState().signInPrompt.current).toBeNull();
  });

  it('gives and shows another user nothing', async () => {
    await signInAs('owner');

    expect(listServerSaves(environment, OWNER_EMAIL)).toEqual([]);
    expect(listLocalSaves()).toEqual([]);
    expect(await dumpStorage(environment)).not.toContain(GALLERY);
  });

  it('keeps the save through the session of another user', async () => {
    await closeSignIn(false);
    await signInAs('owner');

    await signInAs('visitor');

    expect(listServerSaves(environment)).toEqual([HOUSE, GALLERY]);
  });
});

it.each([signOut, deleteAccount])('leaves no user data on the device after %p', async endAccess => {
  await saveVenue(GALLERY);
  environment.api.setFault('unreachable', 'createSave');
  await saveVenue(HOUSE);

  await store.dispatch(endAccess(store.getState().session.user.id));
  await advanceTimers();

  const deviceData = (await dumpStorage(environment)) + JSON.stringify(store.getState());
  expect(deviceData).not.toMatch(/Aldwark|Foss Bank|visitor@/);
  expect(await environment.services.tokenStore.getToken()).toBeNull();
});

it('keeps the session token out of the store and the storage', async () => {
  await signInAs('owner');

  const deviceData = (await dumpStorage(environment)) + JSON.stringify(store.getState());
  expect(deviceData).not.toContain(await environment.services.tokenStore.getToken());
});

it('refreshes the user after a 403', async () => {
  environment.api.database.users[0].isModerator = true;
  environment.api.setFault({status: 403, code: 'forbidden'}, 'createSave');

  await saveVenue(HOUSE);

  expect(store.getState().session.user.role).toBe('moderator');
});

it('refreshes the user when the app returns to the foreground', async () => {
  environment.api.database.users[0].isModerator = true;

  store.dispatch(baseApi.internalActions.onFocus());
  await advanceTimers();

  expect(store.getState().session.user.role).toBe('moderator');
});

it('still refreshes the user after the query cache is reset', async () => {
  store.dispatch(baseApi.util.resetApiState());
  await advanceTimers();
  environment.api.database.users[0].isModerator = true;

  store.dispatch(baseApi.internalActions.onFocus());
  await advanceTimers();

  expect(store.getState().session.user.role).toBe('moderator');
});

it('fetches only the page of a newly saved venue', async () => {
  addServerSaves(environment, [findVenue(GALLERY).id]);
  await restartStore();

  await saveVenue(HOUSE);

  expect(['listSavedVenuePages', 'getVenue'].map(countRequests)).toEqual([1, 1]);
});

it('leaves the server with the last intent after any sequence of changes and faults', async () => {
  const operations = {
    disconnect: () => setAirplaneMode(environment, true),
    reconnect: () => setAirplaneMode(environment, false),
    loseResponses: () => environment.api.setFault('lostResponse'),
    restart: restartStore,
    wait: () => advanceTimers(3000),
  };
  const stepArbitrary = fc.oneof(
    fc.record({name: fc.constantFrom(...NAMES), isSaved: fc.boolean()}),
    fc.record({operation: fc.constantFrom(...Object.keys(operations))}),
  );

  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, {maxLength: 25, size: 'max'}), async steps => {
      await startSignedInStore();
      const intents = {};
      for (const {name, isSaved, operation} of steps) {
        if (operation === undefined) {
          intents[name] = isSaved;
          setSaved(name, isSaved);
        } else {
          await operations[operation]();
        }
      }
      environment.api.setFault(null);
      await advanceTimers(60_000);

      const expectedNames = NAMES.filter(name => intents[name]);
      expect(listServerSaves(environment).sort()).toEqual(expectedNames);
      expect(listLocalSaves().sort()).toEqual(expectedNames);
      expect(store.getState().saveQueue).toEqual([]);
    }),
    {seed: 4, numRuns: 30},
  );
});
