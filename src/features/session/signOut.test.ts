import {addServerSaves, dumpStorage} from '../../../dev/testing/accounts';
import {getDemoVenueId} from '../../../dev/testing/demoIds';
import {advanceTimers, launchStore, restartStore} from '../../../dev/testing/launchStore';
import {saveItem} from '../saves/saveActions';
import {selectCurrentUserId} from './sessionSlice';
import {deleteAccount, signOut} from './signOut';

const HOUSE = {id: getDemoVenueId('Aldwark House'), name: 'Aldwark House'};

describe.each([signOut, deleteAccount])('%p', endAccess => {
  let environment;

  beforeEach(async () => {
    environment = await launchStore();
    addServerSaves(environment, [getDemoVenueId('Foss Bank Gallery')]);
    await restartStore(environment);
    const {api, store} = environment;
    api.setFault('unreachable', 'createSave');
    store.dispatch(saveItem({kind: 'venue', value: HOUSE}));
    await advanceTimers();

    await store.dispatch(endAccess(selectCurrentUserId(store.getState())));
    await advanceTimers();
  });

  it('leaves no user data on the device', async () => {
    const stateJson = JSON.stringify(environment.store.getState());

    expect((await dumpStorage(environment)) + stateJson).not.toMatch(/Aldwark|Foss Bank|visitor@/);
  });

  it('deletes the session token', async () => {
    expect(await environment.services.tokenStore.getToken()).toBeNull();
  });
});
