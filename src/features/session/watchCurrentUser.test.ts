import {SLOW_RESPONSE_DELAY_MS} from '../../../dev/in-memory-api/createInMemoryApi';
import {advanceTimers, launchStore} from '../../../dev/testing/launchStore';
import {sessionApi} from './sessionApi';
import {selectCurrentUser} from './sessionSlice';

let api;
let store;

const getUser = () => selectCurrentUser(store.getState());

async function enterForeground() {
  store.dispatch(sessionApi.internalActions.onFocus());
  await advanceTimers();
}

beforeEach(async () => {
  ({api, store} = await launchStore());
});

it('refreshes the user after a 403', async () => {
  api.database.users[0].isModerator = true;
  api.setFault({status: 403, code: 'forbidden'}, 'listOwnedVenues');

  store.dispatch(sessionApi.endpoints.listOwnedVenues.initiate());
  await advanceTimers();

  expect(getUser().role).toBe('moderator');
});

it('refreshes the user when the app returns to the foreground', async () => {
  api.database.users[0].isModerator = true;

  await enterForeground();

  expect(getUser().role).toBe('moderator');
});

it('keeps a changed setting when an earlier refresh answers late', async () => {
  api.setFault('slowResponse', 'getMe');
  store.dispatch(sessionApi.util.invalidateTags(['Me']));
  await advanceTimers();
  api.setFault(null, 'getMe');

  await store.dispatch(
    sessionApi.endpoints.updateMe.initiate({userUpdate: {notificationsOn: false}}),
  );
  await advanceTimers(SLOW_RESPONSE_DELAY_MS);

  expect(getUser().notificationsOn).toBe(false);
});
