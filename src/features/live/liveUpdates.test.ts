import {VISITOR_EMAIL} from '../../../dev/testing/accounts';
import {advanceTimers, closeSignIn, launchStore, signInAs} from '../../../dev/testing/launchStore';
import {baseApi} from '../../api/baseApi';
import {feedApi} from '../feed/feedApi';
import {selectCurrentUserId} from '../session/sessionSlice';
import {selectSignInPrompt} from '../session/signInPromptSlice';
import {signOut} from '../session/signOut';

const ABNORMAL_CLOSE = {type: 'close', code: 1006};

let environment;
let api;
let connection;
let store;

const getUserId = () => selectCurrentUserId(store.getState());

beforeEach(async () => {
  environment = await launchStore();
  ({api, store} = environment);
  connection = environment.services.liveConnection;
});

afterEach(() => jest.spyOn(Math, 'random').mockRestore());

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

describe('after close code 4401', () => {
  beforeEach(async () => {
    api.database.sessions = [];
    connection.emitEvent({type: 'close', code: 4401});
    await advanceTimers(120_000);
  });

  it('asks for a sign-in', () => {
    expect(selectSignInPrompt(store.getState())).toEqual({reason: 'Sign in again to continue'});
  });

  it('does not reconnect', () => {
    expect(connection.openCount).toBe(1);
  });

  it('ends the session when Sign in is closed', async () => {
    await closeSignIn(environment, false);

    expect(getUserId()).toBeNull();
  });
});

it('reconnects with the token of a renewed session', async () => {
  await signInAs(environment, VISITOR_EMAIL);

  expect(connection.sessionToken).toBe(api.database.sessions[1].token);
});

it('stays closed after sign-out', async () => {
  await store.dispatch(signOut(getUserId()));
  await advanceTimers(120_000);

  expect(connection).toMatchObject({sessionToken: null, openCount: 1});
});
