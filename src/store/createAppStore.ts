import {configureStore, createListenerMiddleware, type Store} from '@reduxjs/toolkit';

import {baseApi} from '../api/baseApi';
import type {BaseQueryExtra} from '../api/baseQuery';
import {readCredentials, renewSession} from '../features/session/renewSession';
import type {Services} from '../services/services';
import {readSliceState, writeSliceState} from './persistence';
import {PERSISTED_SLICES, rootReducer} from './rootReducer';
import type {AppDispatch, RootState} from './types';

export type AppStore = Store<RootState> & {dispatch: AppDispatch};

async function readPersistedState({storage}: Services): Promise<Partial<RootState>> {
  const entries = await Promise.all(
    PERSISTED_SLICES.map(async slice => [slice.name, await readSliceState(storage, slice)]),
  );
  return Object.fromEntries(entries);
}

function persistChanges(store: AppStore, {storage, crashReporter}: Services): void {
  let previousState: Record<string, unknown> = store.getState();
  store.subscribe(() => {
    const state: Record<string, unknown> = store.getState();
    for (const slice of PERSISTED_SLICES) {
      if (state[slice.name] !== previousState[slice.name]) {
        writeSliceState(storage, slice, state[slice.name]).catch(crashReporter.captureError);
      }
    }
    previousState = state;
  });
}

/** Resolves once the persisted slices are restored. */
export async function createAppStore(services: Services): Promise<AppStore> {
  const extraArgument: BaseQueryExtra = {...services, readCredentials, renewSession};
  const listeners = createListenerMiddleware({onError: services.crashReporter.captureError});
  const store = configureStore({
    reducer: rootReducer,
    preloadedState: await readPersistedState(services),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument},
        // Both checks walk every cached search result on each action.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listeners.middleware)
        .concat(baseApi.middleware),
  });
  persistChanges(store, services);
  return store;
}
