import {clearCacheEntries} from '../features/offline/cacheIndexSlice';
import {clearConfirmedSaves} from '../features/saves/confirmedSavesSlice';
import type {Services} from '../services/services';
import {type AppStore, createAppStore} from './createAppStore';

/**
 * Creates the store after a crash, without the stored data that could repeat it: a slice that
 * storage still cannot read, and the server's responses, which no schema validates.
 */
export async function recoverAppStore(services: Services): Promise<AppStore> {
  const {storage} = services;
  const store = await createAppStore({
    ...services,
    storage: {...storage, getItem: key => storage.getItem(key).catch(() => null)},
  });
  store.dispatch(clearCacheEntries());
  store.dispatch(clearConfirmedSaves());
  return store;
}
