import fc from 'fast-check';

import {
  addServerSaves,
  dumpStorage,
  listServerSaves,
  OWNER_EMAIL,
  setAirplaneMode,
  VISITOR_EMAIL,
} from '../../../dev/testing/accounts';
import {YORK_AREA} from '../../../dev/testing/launchApp';
import {
  advanceTimers,
  closeSignIn,
  launchStore,
  restartStore,
  signInAs,
} from '../../../dev/testing/launchStore';
import {baseApi} from '../../api/baseApi';
import {editorApi} from '../editor/editorApi';
import {signOut} from '../session/signOut';
import {removeItem, saveItem} from './saveActions';
import {getItemName} from './savedItem';
import {refreshSaves, requestSaveRefresh} from './saveSyncSlice';
import {selectSavedItems} from './selectors';

const NAMES = ['Aldwark House', 'Foss Bank Gallery', 'Ouse River Museum'];
const [HOUSE, GALLERY, MUSEUM] = NAMES;

let environment;

const listLocalSaves = () => selectSavedItems(environment.store.getState()).map(getItemName);
const findVenue = name => environment.api.database.venues.find(venue => venue.name === name);
const countRequests = name =>
  environment.api.requests.filter(request => request.name === name).length;

function setSaved(name, isSaved) {
  const saveable = {kind: 'venue', value: {id: findVenue(name).id, name}};
  environment.store.dispatch(isSaved ? saveItem(saveable) : removeItem(saveable));
}

async function saveVenue(name) {
  setSaved(name, true);
  await advanceTimers();
}

async function reconnectNetwork() {
  setAirplaneMode(environment, false);
  await advanceTimers();
}

beforeEach(async () => {
  environment = await launchStore();
});

it('ends saved after save, remove and save offline, a restart and a reconnection', async () => {
  setAirplaneMode(environment, true);
  [true, false, true].forEach(isSaved => setSaved(HOUSE, isSaved));

  await restartStore(environment);
  await reconnectNetwork();

  expect(listServerSaves(environment)).toEqual([HOUSE]);
});

it('repeats a refresh once for the requests that arrive while it loads', async () => {
  environment.api.requests.length = 0;

  environment.store.dispatch(requestSaveRefresh());
  environment.store.dispatch(requestSaveRefresh());
  environment.store.dispatch(requestSaveRefresh());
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

  environment.store.dispatch(baseApi.internalActions.onFocus());
  await advanceTimers();

  expect(listServerSaves(environment)).toEqual([HOUSE]);
});

describe('when the venue of a queued save has been hidden', () => {
  beforeEach(async () => {
    setAirplaneMode(environment, true);
    NAMES.forEach(name => setSaved(name, true));
    await advanceTimers();
    findVenue(HOUSE).isHidden = true;
    await reconnectNetwork();
  });

  it('drops that save', () => {
    expect(listLocalSaves()).not.toContain(HOUSE);
  });

  it('names the venue in a notice', () => {
    expect(environment.store.getState().toast.current.message).toMatch(
      /^Couldn’t save Aldwark House\./,
    );
  });

  it('replays the other saves in order', () => {
    expect(listServerSaves(environment)).toEqual([MUSEUM, GALLERY]);
  });
});

it('keeps the queue when every cache is corrupt', async () => {
  await saveVenue(GALLERY);
  setAirplaneMode(environment, true);
  await saveVenue(HOUSE);
  const {storage} = environment.services;
  const cacheKeys = (await storage.getAllKeys()).filter(key => !/saveQueue|session/.test(key));
  await Promise.all(cacheKeys.map(key => storage.setItem(key, '{"truncated')));

  await restartStore(environment);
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
    await signInAs(environment, VISITOR_EMAIL);

    expect(listServerSaves(environment)).toEqual([HOUSE, GALLERY]);
  });

  it('does not reopen Sign in once it is closed', async () => {
    await closeSignIn(environment, false);

    environment.store.dispatch(baseApi.internalActions.onFocus());
    await advanceTimers(600_000);

    expect(environment.store.getState().signInPrompt.current).toBeNull();
  });

  it('sends nothing to the account of another user', async () => {
    await signInAs(environment, OWNER_EMAIL);

    expect(listServerSaves(environment, OWNER_EMAIL)).toEqual([]);
  });

  it('lists nothing for another user', async () => {
    await signInAs(environment, OWNER_EMAIL);

    expect(listLocalSaves()).toEqual([]);
  });

  it('removes the confirmed saves from storage when another user signs in', async () => {
    await signInAs(environment, OWNER_EMAIL);

    expect(await dumpStorage(environment)).not.toContain(GALLERY);
  });

  it('keeps the save through the session of another user', async () => {
    await closeSignIn(environment, false);
    await signInAs(environment, OWNER_EMAIL);

    await signInAs(environment, VISITOR_EMAIL);

    expect(listServerSaves(environment)).toEqual([HOUSE, GALLERY]);
  });
});

describe('when the account already has an area', () => {
  const saveArea = fields =>
    environment.store.dispatch(saveItem({kind: 'area', value: {...YORK_AREA, ...fields}}));
  const listServerAreas = () => environment.api.database.users[0].areas;

  beforeEach(async () => {
    saveArea({id: 'first'});
    await advanceTimers();
  });

  it('does not duplicate it for a save that waited for a sign-in', async () => {
    await environment.store.dispatch(signOut(environment.api.database.users[0].id));
    saveArea({id: 'second'});

    await signInAs(environment, VISITOR_EMAIL);

    expect(listServerAreas()).toMatchObject([{id: 'first'}]);
  });

  it('saves a replacement for it while its removal is queued', async () => {
    setAirplaneMode(environment, true);
    setSaved(HOUSE, true);
    saveArea({id: 'second'});
    environment.store.dispatch(removeItem({kind: 'area', value: {id: 'first'}}));
    await advanceTimers();

    await reconnectNetwork();

    expect(listServerAreas()).toMatchObject([{id: 'second'}]);
  });

  it('changes its radius', async () => {
    saveArea({id: 'first', radiusMiles: 20});
    await advanceTimers();

    expect(listServerAreas()).toMatchObject([{radiusMiles: 20}]);
  });

  it('saves a distant area that has the same label', async () => {
    saveArea({id: 'second', lat: 53.8});
    await advanceTimers();

    expect(listServerAreas()).toMatchObject([{id: 'second'}, {id: 'first'}]);
  });
});

it('refreshes a saved venue when its owner removes the cover photo', async () => {
  await signInAs(environment, OWNER_EMAIL);
  await saveVenue(GALLERY);
  await environment.store.dispatch(refreshSaves());
  const {
    id: venueId,
    photoRecords: [cover, nextPhoto],
  } = findVenue(GALLERY);

  environment.store.dispatch(
    editorApi.endpoints.deleteVenuePhoto.initiate({venueId, photoId: cover.id}),
  );
  await advanceTimers();

  expect(selectSavedItems(environment.store.getState())[0].value.thumbnailUrl).toBe(nextPhoto.url);
});

it('fetches only the page of a newly saved venue', async () => {
  addServerSaves(environment, [findVenue(GALLERY).id]);
  await restartStore(environment);

  await saveVenue(HOUSE);

  expect(['listSavedVenuePages', 'getVenue'].map(countRequests)).toEqual([1, 1]);
});

it('leaves the server with the last intent after any sequence of changes and faults', async () => {
  const operations = {
    disconnect: () => setAirplaneMode(environment, true),
    reconnect: () => setAirplaneMode(environment, false),
    loseResponses: () => environment.api.setFault('lostResponse'),
    restart: () => restartStore(environment),
    wait: () => advanceTimers(3000),
  };
  const stepArbitrary = fc.oneof(
    fc.record({name: fc.constantFrom(...NAMES), isSaved: fc.boolean()}),
    fc.record({operation: fc.constantFrom(...Object.keys(operations))}),
  );

  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, {maxLength: 25, size: 'max'}), async steps => {
      environment.stopBackgroundTasks();
      environment = await launchStore();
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
      expect(environment.store.getState().saveQueue).toEqual([]);
    }),
    {seed: 4, numRuns: 30},
  );
});
