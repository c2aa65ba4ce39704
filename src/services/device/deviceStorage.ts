import AsyncStorage from '@react-native-async-storage/async-storage';

import type {KeyValueStorage} from '../storage';

/** AsyncStorage, restricted to the keys in `namespace`. */
export function createDeviceStorage(namespace: string): KeyValueStorage {
  const prefix = `${namespace}/`;
  return {
    getItem: key => AsyncStorage.getItem(prefix + key),
    setItem: (key, value) => AsyncStorage.setItem(prefix + key, value),
    removeItem: key => AsyncStorage.removeItem(prefix + key),
    async getAllKeys() {
      const keys = await AsyncStorage.getAllKeys();
      return keys.filter(key => key.startsWith(prefix)).map(key => key.slice(prefix.length));
    },
  };
}
