import {type ReactNode, useEffect, useState} from 'react';
import {Provider} from 'react-redux';

import {useServices} from '../services/ServicesProvider';
import {type AppStore, createAppStore} from './createAppStore';
import {startBackgroundTasks} from './startBackgroundTasks';

/** Renders its children once the persisted state is restored. */
export function StoreProvider({children}: {children: ReactNode}): ReactNode {
  const services = useServices();
  const [store, setStore] = useState<AppStore | null>(null);

  useEffect(() => {
    createAppStore(services).then(setStore);
  }, [services]);
  useEffect(() => store?.dispatch(startBackgroundTasks()), [store]);

  return store && <Provider store={store}>{children}</Provider>;
}
