import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import type {KeyValueStorage} from '../storage';
import type {TokenStore} from '../tokenStore';

const HAS_TOKEN_KEY = 'hasToken';

/**
 * The iOS keychain survives an uninstall and `storage` does not, so a flag in `storage` shows
 * whether the keychain entry belongs to this installation.
 */
export function createDeviceTokenStore(entryName: string, storage: KeyValueStorage): TokenStore {
  const entry = {service: `uk.portico.app.${entryName}`};

  /** A failure is harmless: an entry without its flag is never read, and `getToken` retries. */
  async function deleteKeychainEntry(): Promise<void> {
    await resetGenericPassword(entry).catch(() => undefined);
  }

  return {
    async getToken() {
      if ((await storage.getItem(HAS_TOKEN_KEY)) === null) {
        await deleteKeychainEntry();
        return null;
      }
      // An entry that the Android keystore can no longer decrypt is equivalent to signing out.
      const credentials = await getGenericPassword(entry).catch(() => null);
      return credentials ? credentials.password : null;
    },
    async setToken(token) {
      await setGenericPassword(entryName, token, {
        ...entry,
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      await storage.setItem(HAS_TOKEN_KEY, 'true');
    },
    async clearToken() {
      await storage.removeItem(HAS_TOKEN_KEY);
      await deleteKeychainEntry();
    },
  };
}
