import fc from 'fast-check';

import {appendPostcode, normalizePostcode, splitPostcode} from './locationSchema';

it('normalises a postcode in any case, with any separators', () => {
  const arbitraryPostcode = fc.stringMatching(/^[A-Z]{1,2}\d[A-Z\d]? \d[A-Z]{2}$/);
  const arbitrarySeparator = fc.constantFrom('', ' ', '  ', '\u00A0', '-', ' – ', '.', ', ');

  fc.assert(
    fc.property(arbitraryPostcode, arbitrarySeparator, (postcode, separator) => {
      const text = ` ${postcode.toLowerCase().replace(' ', separator)}${separator}`;

      expect(normalizePostcode(text)).toBe(postcode);
    }),
    {seed: 1},
  );
});

it.each(['', 'YO1', 'YO1 7H', 'York', 'YÖ1 7HH'])('refuses the postcode "%s"', text => {
  expect(normalizePostcode(text)).toBeNull();
});

it.each([
  ['Guildhall', ' yo17hh', 'Guildhall, YO1 7HH'],
  ['Guildhall yo1 7hh', 'YO17HH', 'Guildhall yo1 7hh'],
  ['Guildhall', 'YO1', 'Guildhall'],
])('joins "%s" and the postcode "%s" as "%s"', (locationText, postcode, expected) => {
  expect(appendPostcode(locationText, postcode)).toBe(expected);
});

it.each([
  ['Guildhall, York, YO1 7HH', {locationText: 'Guildhall, York', postcode: 'YO1 7HH'}],
  ['Guildhall, York', {locationText: 'Guildhall, York', postcode: ''}],
  ['YO1 7HH', {locationText: 'YO1 7HH', postcode: ''}],
])('splits "%s" into %j', (text, expected) => {
  expect(splitPostcode(text)).toEqual(expected);
});
