import {signInWithPassword} from '../../src/features/session/signIn';
import {closeSignInPrompt} from '../../src/features/session/signInPromptSlice';
import {type AppStore, createAppStore} from '../../src/store/createAppStore';
import {startBackgroundTasks} from '../../src/store/startBackgroundTasks';
import {getDemoPassword, VISITOR_EMAIL} from './accounts';
import {createTestEnvironment, storeSession, type TestEnvironment} from './launchApp';

interface StoreEnvironment extends TestEnvironment {
  store: AppStore;
  stopBackgroundTasks: () => void;
}

/** The default runs only what is already due, such as a request to the in-memory API. */
export function advanceTimers(durationMs = 0): Promise<void> {
  return jest.advanceTimersByTimeAsync(durationMs);
}

async function startStore({api, services}: TestEnvironment): Promise<StoreEnvironment> {
  const store = await createAppStore(services);
  const stopBackgroundTasks = store.dispatch(startBackgroundTasks());
  await advanceTimers();
  return {api, services, store, stopBackgroundTasks};
}

/** Runs the store and its background tasks without any screen, signed in as `email`. */
export async function launchStore(email = VISITOR_EMAIL): Promise<StoreEnvironment> {
  const environment = createTestEnvironment();
  await storeSession(environment, email);
  return startStore(environment);
}

/** Replaces `environment.store` with one that is restored from storage. */
export async function restartStore(environment: StoreEnvironment): Promise<void> {
  environment.stopBackgroundTasks();
  jest.clearAllTimers();
  Object.assign(environment, await startStore(environment));
}

export async function closeSignIn({store}: StoreEnvironment, hasSignedIn: boolean): Promise<void> {
  store.dispatch(closeSignInPrompt({hasSignedIn}));
  await advanceTimers();
}

export async function signInAs(environment: StoreEnvironment, email: string): Promise<void> {
  await environment.store.dispatch(signInWithPassword({email, password: getDemoPassword(email)}));
  await closeSignIn(environment, true);
}
