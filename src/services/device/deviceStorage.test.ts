import AsyncStorage from '@react-native-async-storage/async-storage';

import {createDeviceStorage} from './deviceStorage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

it('lists only the keys of its own namespace', async () => {
  await createDeviceStorage('keychain').setItem('hasToken', 'true');
  const storage = createDeviceStorage('app');

  await storage.setItem('area', 'York');

  expect(await storage.getAllKeys()).toEqual(['area']);
});

it('rejects when a write fails', async () => {
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('Disk is full'));

  await expect(createDeviceStorage('app').setItem('area', 'York')).rejects.toThrow('Disk is full');
});
