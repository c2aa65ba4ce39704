import {READY_EVENT} from '../../dev/fakes/fakeLiveConnection';
import {VISITOR_EMAIL} from '../../dev/testing/accounts';
import {createTestEnvironment, storeSession} from '../../dev/testing/launchApp';
import {baseApi} from '../api/baseApi';
import {feedApi} from '../features/feed/feedApi';
import {selectCurrentUserId} from '../features/session/sessionSlice';
import {signInWithPassword} from '../features/session/signIn';
import {closeSignInPrompt, selectSignInPrompt} from '../features/session/signInPromptSlice';
import {signOut} from '../features/session/signOut';
import {createAppStore} from './createAppStore';
import {startBackgroundTasks} from './startBackgroundTasks';

const ABNORMAL_CLOSE = {type: 'close', code: 1006};

let api;
let connection;
let push;
let store;
let stopBackgroundTasks;

const advanceTimers = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);
const getUserId = () => selectCurrentUserId(store.getState());

async function renewSignIn() {
  await store.dispatch(
    signInWithPassword({email: VISITOR_EMAIL, password: 'demo-visitor-password'}),
  );
  await advanceTimers();
}

beforeEach(async () => {
  const environment = createTestEnvironment();
  ({
    api,
    services: {liveConnection: connection, push},
  } = environment);
  await storeSession(environment, VISITOR_EMAIL);
  store = await createAppStore(environment.services);
  stopBackgroundTasks = store.dispatch(startBackgroundTasks());
  await advanceTimers();
});

afterEach(() => {
  stopBackgroundTasks();
  jest.spyOn(Math, 'random').mockRestore();
});

describe('live updates', () => {
  it.each([
    [0, [500, 1000, 2000, 4000, 8000, 15_000, 15_000]],
    [1, [1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]],
  ])('backs off with a random value of %i', async (randomValue, expectedDelaysMs) => {
    jest.spyOn(Math, 'random').mockReturnValue(randomValue);
    connection.firstEvent = ABNORMAL_CLOSE;

    connection.emitEvent(ABNORMAL_CLOSE);

    for (const [index, delayMs] of expectedDelaysMs.entries()) {
      await advanceTimers(delayMs - 1);
      expect(connection.openCount).toBe(index + 1);
      await advanceTimers(1);
      expect(connection.openCount).toBe(index + 2);
    }
  });

  it.each(['onFocus', 'onOnline'])('reconnects at once on %s', async actionName => {
    connection.emitEvent(ABNORMAL_CLOSE);

    store.dispatch(baseApi.internalActions[actionName]());
    await advanceTimers();

    expect(connection.openCount).toBe(2);
  });

  it('keeps a socket that receives heartbeats', async () => {
    await advanceTimers(25_000);
    connection.emitEvent({type: 'heartbeat'});
    await advanceTimers(49_000);

    expect(connection.openCount).toBe(1);
  });

  it('replaces a socket that misses two heartbeats', async () => {
    await advanceTimers(51_000);

    expect(connection.openCount).toBe(2);
  });

  it('replaces a socket that never becomes ready', async () => {
    connection.firstEvent = null;
    connection.emitEvent(ABNORMAL_CLOSE);

    await advanceTimers(13_000);

    expect(connection.openCount).toBe(3);
  });

  it('refetches the feed after a reconnection', async () => {
    const {listFeedPages} = feedApi.endpoints;
    await store.dispatch(listFeedPages.initiate(getUserId()));
    connection.emitEvent(ABNORMAL_CLOSE);
    api.database.feedItems = [];

    await advanceTimers(1000);

    expect(listFeedPages.select(getUserId())(store.getState()).data.pages[0].items).toEqual([]);
  });

  it('asks for a sign-in after close code 4401, and ends the session without one', async () => {
    api.database.sessions = [];

    connection.emitEvent({type: 'close', code: 4401});
    await advanceTimers(120_000);
    expect(selectSignInPrompt(store.getState())).toEqual({reason: 'Sign in again to continue'});
    store.dispatch(closeSignInPrompt({hasSignedIn: false}));
    await advanceTimers();

    expect(getUserId()).toBeNull();
    expect(connection.openCount).toBe(1);
  });

  it('reconnects with the token of a renewed session', async () => {
    await renewSignIn();

    expect(connection.sessionToken).toBe(api.database.sessions[1].token);
  });

  it('stays closed after sign-out', async () => {
    await store.dispatch(signOut(getUserId()));
    await advanceTimers(120_000);

    expect(connection).toMatchObject({sessionToken: null, openCount: 1});
  });
});

describe('push registration', () => {
  it('gives the same token to the device service and the server', () => {
    expect(api.database.sessions[0].pushToken).toBe(push.token);
  });

  it('repeats a failed registration when the connection is ready', async () => {
    api.setFault('unreachable', 'registerPushToken');
    await renewSignIn();
    api.setFault(null, 'registerPushToken');

    connection.emitEvent(READY_EVENT);
    await advanceTimers();

    expect(api.database.sessions[1].pushToken).toBe(push.token);
  });

  it('unregisters at sign-out', async () => {
    await store.dispatch(signOut(getUserId()));

    expect(push.token).toBeNull();
  });
});
