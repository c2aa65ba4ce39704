import {TZDate} from '@date-fns/tz';
import {format} from 'date-fns';

beforeAll(() => {
  // An engine with no Intl constructors, so that every polyfill installs.
  globalThis.Intl = {};
  jest.requireActual('./intlPolyfills');
});

it.each([
  ['2027-03-28T00:59Z', '00:59'],
  ['2027-03-28T01:00Z', '02:00'],
  ['2027-10-31T00:59Z', '01:59'],
  ['2027-10-31T01:00Z', '01:00'],
])('converts %s to %s in London', (instant, expected) => {
  expect(format(new TZDate(instant, 'Europe/London'), 'HH:mm')).toBe(expected);
});
