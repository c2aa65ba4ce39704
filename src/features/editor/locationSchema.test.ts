import fc from 'fast-check';

import {normalizePostcode} from './locationSchema';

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
