import {readBuildSettings} from './buildSettings';

const originalEnvironment = {...process.env};

afterEach(() => {
  jest.restoreAllMocks();
  for (const name of Object.keys(process.env).filter(key => !(key in originalEnvironment))) {
    delete process.env[name];
  }
});

it('needs no settings in a debug build', () => {
  expect(readBuildSettings()).toEqual({
    apiBaseUrl: 'http://localhost:8000',
    hasMapsKey: false,
    sentryDsn: null,
  });
});

it('removes spaces and a trailing slash from the API address', () => {
  process.env.EXPO_PUBLIC_API_BASE_URL = ' https://api.portico.test/ ';

  expect(readBuildSettings().apiBaseUrl).toBe('https://api.portico.test');
});

it.each(['', 'http://api.portico.test'])('rejects the API address "%s" in a release build', url => {
  jest.replaceProperty(globalThis, '__DEV__', false);
  process.env.EXPO_PUBLIC_API_BASE_URL = url;

  expect(readBuildSettings).toThrow('EXPO_PUBLIC_API_BASE_URL must be an https URL');
});

it.each([
  ['EXPO_PUBLIC_GOOGLE_MAPS_IOS_KEY', true],
  ['EXPO_PUBLIC_GOOGLE_MAPS_ANDROID_KEY', false],
])('with only %s, hasMapsKey is %s on iOS', (name, expected) => {
  Object.assign(process.env, {[name]: 'key'});

  expect(readBuildSettings().hasMapsKey).toBe(expected);
});
