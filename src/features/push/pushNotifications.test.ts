import {READY_EVENT} from '../../../dev/fakes/fakeLiveConnection';
import {VISITOR_EMAIL} from '../../../dev/testing/accounts';
import {advanceTimers, launchStore, signInAs} from '../../../dev/testing/launchStore';
import {signOut} from '../session/signOut';

let environment;
let api;
let push;

beforeEach(async () => {
  environment = await launchStore();
  api = environment.api;
  push = environment.services.push;
});

it('gives the same token to the device service and the server', () => {
  expect(api.database.sessions[0].pushToken).toBe(push.token);
});

it('repeats a failed registration when the connection is ready', async () => {
  api.setFault('unreachable', 'registerPushToken');
  await signInAs(environment, VISITOR_EMAIL);
  api.setFault(null, 'registerPushToken');

  environment.services.liveConnection.emitEvent(READY_EVENT);
  await advanceTimers();

  expect(api.database.sessions[1].pushToken).toBe(push.token);
});

it('unregisters at sign-out', async () => {
  await environment.store.dispatch(signOut(api.database.sessions[0].userId));

  expect(push.token).toBeNull();
});
