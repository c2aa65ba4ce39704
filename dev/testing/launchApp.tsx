import {act, render, screen, userEvent} from '@testing-library/react-native';

import {createHttpClient} from '../../src/api/httpClient';
import {App} from '../../src/App';
import {type ActiveArea, persistedArea} from '../../src/features/area/areaSlice';
import {
  persistedSession,
  sessionSlice,
  startSession,
} from '../../src/features/session/sessionSlice';
import {writeSliceState} from '../../src/store/persistence';
import {createFakeServices, type FakeServices} from '../fakes/createFakeServices';
import {YORK_COORDINATES} from '../fakes/fakeLocation';
import {
  createInMemoryApi,
  IN_MEMORY_BASE_URL,
  type InMemoryApi,
} from '../in-memory-api/createInMemoryApi';
import {forwardDeliveries} from '../in-memory-api/forwardDeliveries';
import {createSession} from '../in-memory-api/records/accounts';

export const YORK_AREA: ActiveArea = {label: 'York', ...YORK_COORDINATES, radiusMiles: 5};

/** A phone and its server. Its storage survives `restartApp`. */
export interface TestEnvironment {
  api: InMemoryApi;
  services: FakeServices;
}

/** The demo accounts keep their feeds, and start without saves or areas: a test adds its own. */
export function createTestEnvironment(): TestEnvironment {
  const api = createInMemoryApi();
  for (const user of api.database.users) {
    user.saves = [];
    user.areas = [];
  }
  const services = createFakeServices({
    httpClient: createHttpClient(IN_MEMORY_BASE_URL, api.adapter),
  });
  forwardDeliveries(api, services);
  return {api, services};
}

export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Stores a session for `email` on the phone, as an earlier sign-in would have. */
export async function storeSession({api, services}: TestEnvironment, email: string): Promise<void> {
  const {token, user} = createSession(api.database, email);
  await services.tokenStore.setToken(token);
  await writeSliceState(
    services.storage,
    persistedSession,
    sessionSlice.reducer(undefined, startSession(user)),
  );
}

interface LaunchOptions {
  /** The e-mail address of a demo account or of a new user. */
  signedInAs?: string;
  /** Null for a first run. */
  area?: ActiveArea | null;
  /** Runs before the app starts. */
  arrange?: (environment: TestEnvironment) => unknown;
}

/** Renders the whole app, with its real store and navigator, on the in-memory API. */
export async function launchApp({
  area = YORK_AREA,
  signedInAs,
  arrange,
}: LaunchOptions = {}): Promise<TestEnvironment> {
  const environment = createTestEnvironment();
  await writeSliceState(environment.services.storage, persistedArea, {
    activeArea: area,
    followsDevice: false,
  });
  if (signedInAs !== undefined) {
    await storeSession(environment, signedInAs);
  }
  await arrange?.(environment);
  await render(<App services={environment.services} />);
  return environment;
}

export async function restartApp({services}: TestEnvironment): Promise<void> {
  await screen.unmount();
  await render(<App services={services} />);
}

export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  await userEvent.press(await screen.findByRole(role, {name}));
}

export async function openTab(name: string): Promise<void> {
  await userEvent.press(await screen.findByTestId(`tab-${name}`));
}

export async function enterText(label: string, text: string): Promise<void> {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

/** The names in the mounted venue rows, in order. */
export function listVenueNames(): unknown[] {
  return screen.queryAllByTestId('venueName').map(element => element.children[0]);
}

/** Starts the app from a deep link, such as `v/<id>`. */
export function launchAppAtPath(
  path: string,
  {arrange, ...options}: LaunchOptions = {},
): Promise<TestEnvironment> {
  return launchApp({
    ...options,
    arrange(environment) {
      environment.services.links.setInitialUrl(`portico://${path}`);
      return arrange?.(environment);
    },
  });
}
