import {dumpStorage, OWNER_EMAIL, setAirplaneMode} from '../../../dev/testing/accounts';
import {advanceTimers, launchStore, restartStore, signInAs} from '../../../dev/testing/launchStore';
import {baseApi} from '../../api/baseApi';
import {selectCurrentUserId} from './sessionSlice';
import {signOut} from './signOut';

let environment;

const listServerTokens = () => environment.api.database.sessions.map(session => session.token);

async function signOutCurrentUser() {
  const {store} = environment;
  await store.dispatch(signOut(selectCurrentUserId(store.getState())));
  await advanceTimers();
}

async function signOutOffline() {
  setAirplaneMode(environment, true);
  await signOutCurrentUser();
}

async function enterForeground() {
  environment.store.dispatch(baseApi.internalActions.onFocus());
  await advanceTimers();
}

beforeEach(async () => {
  environment = await launchStore();
});

it('revokes the session at sign-out', async () => {
  await signOutCurrentUser();

  expect(listServerTokens()).toEqual([]);
});

it('revokes the session when the connection returns', async () => {
  await signOutOffline();

  setAirplaneMode(environment, false);
  await advanceTimers();

  expect(listServerTokens()).toEqual([]);
});

it('revokes the session after a restart', async () => {
  await signOutOffline();
  environment.stopBackgroundTasks();
  setAirplaneMode(environment, false);

  await restartStore(environment);

  expect(listServerTokens()).toEqual([]);
});

it('revokes only the previous session when another user signs in', async () => {
  await signOutOffline();
  environment.api.setFault(null);

  await signInAs(environment, OWNER_EMAIL);

  expect(listServerTokens()).toEqual([await environment.services.tokenStore.getToken()]);
});

it('revokes every session whose sign-out got status 503', async () => {
  environment.api.setFault({status: 503, code: 'unavailable'}, 'signOut');
  await signOutCurrentUser();
  await signInAs(environment, OWNER_EMAIL);
  await signOutCurrentUser();
  environment.api.setFault(null, 'signOut');

  await enterForeground();

  expect(listServerTokens()).toEqual([]);
});

it('deletes the token of a session that the server has already revoked', async () => {
  environment.api.setFault('lostResponse');
  await signOutCurrentUser();
  environment.api.setFault(null);

  await enterForeground();

  expect(await environment.services.revocationTokenStore.getToken()).toBeNull();
});

it('revokes the session when its token cannot be stored', async () => {
  const {revocationTokenStore} = environment.services;
  jest.spyOn(revocationTokenStore, 'setToken').mockRejectedValue(new Error('Keychain unavailable'));

  await signOutCurrentUser();

  expect(listServerTokens()).toEqual([]);
});

it('keeps the pending token out of storage', async () => {
  const [token] = listServerTokens();

  await signOutOffline();

  expect(await dumpStorage(environment)).not.toContain(token);
});
