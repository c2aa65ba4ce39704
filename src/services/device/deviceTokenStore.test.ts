import {getGenericPassword, resetGenericPassword, setGenericPassword} from 'react-native-keychain';

import {createFakeStorage} from '../../../dev/fakes/fakeStorage';
import {createDeviceTokenStore} from './deviceTokenStore';

const mockKeychain = new Map();

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {},
  STORAGE_TYPE: {},
  getGenericPassword: jest.fn(async ({service}) => mockKeychain.get(service) ?? false),
  resetGenericPassword: jest.fn(async ({service}) => mockKeychain.delete(service)),
  setGenericPassword: jest.fn(async (_username, password, {service}) =>
    mockKeychain.set(service, {password}),
  ),
}));

let storage;

beforeEach(async () => {
  mockKeychain.clear();
  storage = createFakeStorage();
  await createDeviceTokenStore('session', storage).setToken('session-token');
});

it('returns the token after a restart', async () => {
  expect(await createDeviceTokenStore('session', storage).getToken()).toBe('session-token');
});

it('returns no token on the first run after a reinstall', async () => {
  expect(await createDeviceTokenStore('session', createFakeStorage()).getToken()).toBeNull();
});

it('clears the keychain on the first run after a reinstall', async () => {
  await createDeviceTokenStore('session', createFakeStorage()).getToken();

  expect(mockKeychain.size).toBe(0);
});

it('returns no token when the keychain cannot be read', async () => {
  getGenericPassword.mockRejectedValueOnce(new Error('Decryption failed'));

  expect(await createDeviceTokenStore('session', storage).getToken()).toBeNull();
});

it('stays signed out when the keychain entry cannot be deleted', async () => {
  const tokenStore = createDeviceTokenStore('session', storage);
  resetGenericPassword
    .mockRejectedValueOnce(new Error('Keychain unavailable'))
    .mockRejectedValueOnce(new Error('Keychain unavailable'));

  await tokenStore.clearToken();

  expect(await tokenStore.getToken()).toBeNull();
});

it('rejects when the keychain cannot be written', async () => {
  setGenericPassword.mockRejectedValueOnce(new Error('Keychain unavailable'));

  await expect(createDeviceTokenStore('session', storage).setToken('new-token')).rejects.toThrow(
    'Keychain unavailable',
  );
});

it('stores each entry under its own service name', async () => {
  await createDeviceTokenStore('revocation', createFakeStorage()).setToken('previous-token');

  expect(Object.fromEntries(mockKeychain)).toEqual({
    'uk.portico.app.session': {password: 'session-token'},
    'uk.portico.app.revocation': {password: 'previous-token'},
  });
});
