import type {KeyValueStorage} from '../../src/services/storage';
import type {TokenStore} from '../../src/services/tokenStore';
import {createFakeStorage} from './fakeStorage';

const TOKEN_KEY = 'fakeKeychain.token';

/** Pass a persistent `storage` to keep the session across reloads of the preview. */
export function createFakeTokenStore(storage: KeyValueStorage = createFakeStorage()): TokenStore {
  return {
    getToken: () => storage.getItem(TOKEN_KEY),
    setToken: token => storage.setItem(TOKEN_KEY, token),
    clearToken: () => storage.removeItem(TOKEN_KEY),
  };
}
