import {type ReactNode, useEffect, useState} from 'react';
import {Provider} from 'react-redux';

import type {Services} from '../services/services';
import {useServices} from '../services/ServicesProvider';
import type {AppStore} from './createAppStore';
import {startBackgroundTasks} from './startBackgroundTasks';

interface StoreProviderProps {
  createStore: (services: Services) => Promise<AppStore>;
  children: ReactNode;
}

/** Renders its children once the persisted state is restored. */
export function StoreProvider({createStore, children}: StoreProviderProps): ReactNode {
  const services = useServices();
  const [store, setStore] = useState<AppStore | null>(null);
  const [failure, setFailure] = useState<{error: unknown} | null>(null);

  useEffect(() => {
    createStore(services).then(setStore, error => setFailure({error}));
  }, [createStore, services]);
  useEffect(() => store?.dispatch(startBackgroundTasks()), [store]);

  if (failure !== null) {
    // An error boundary does not receive a rejected promise.
    throw failure.error;
  }
  return store && <Provider store={store}>{children}</Provider>;
}
