import {addBreadcrumb, init, setContext, setUser} from '@sentry/react-native';

import {createDeviceCrashReporter} from './deviceCrashReporter';

const mockSendEnvelope = jest.fn(async () => ({}));

// The real SDK, with a transport that records envelopes in place of sending them.
// Its Promise polyfill is off, because that never settles under fake timers.
jest.mock('@sentry/react-native', () => {
  jest.useFakeTimers({now: new Date('2027-07-01T12:00Z')});
  const sentry = jest.requireActual('@sentry/react-native');
  const transport = () => ({send: mockSendEnvelope, flush: async () => true});
  return {
    ...sentry,
    init: jest.fn(options => sentry.init({...options, transport, patchGlobalPromise: false})),
  };
});

const DSN = 'https://key@sentry.invalid/1';
const REQUEST_URL = 'https://portico.test/venues?lat=53.959&lng=-1.082&q=dinosaurs&token=s3cret';
const PERSONAL_DATA = /ann@example\.com|s3cret|53\.959|-1\.082|dinosaurs/;

async function captureEnvelope(error) {
  const crashReporter = createDeviceCrashReporter(DSN);
  setUser({email: 'ann@example.com'});
  setContext('search', {query: 'dinosaurs'});
  addBreadcrumb({type: 'http', data: {url: REQUEST_URL}});
  crashReporter.captureError(error);
  await jest.advanceTimersByTimeAsync(0);
  return mockSendEnvelope.mock.lastCall[0];
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(globalThis, '__DEV__', false);
});

it.each([
  ['an error message', new Error(`ann@example.com found no dinosaurs at ${REQUEST_URL}`)],
  ['the cause of an error', new Error('Request failed', {cause: new Error(REQUEST_URL)})],
  ['a thrown object', {url: REQUEST_URL, headers: {Authorization: 'Bearer s3cret'}}],
  ['a thrown string', REQUEST_URL],
])('sends no e-mail address, token, coordinates or search text from %s', async (_source, error) => {
  const envelope = await captureEnvelope(error);

  expect(JSON.stringify(envelope)).not.toMatch(PERSONAL_DATA);
});

it('sends the type and stack trace of an error', async () => {
  const [, [[, event]]] = await captureEnvelope(new RangeError('Invalid time value'));

  expect(event.exception.values).toMatchObject([
    {type: 'RangeError', stacktrace: {frames: expect.any(Array)}},
  ]);
});

it('does not start Sentry without a DSN', () => {
  createDeviceCrashReporter(null);

  expect(init).not.toHaveBeenCalled();
});
