import fc from 'fast-check';

import {createNameMatcher} from './searchText';

it.each([
  ['soanes', 'Sir John Soane’s Museum'],
  ['  MUSEUM   soane ', 'Sir John Soane’s Museum'],
  ['victoria and albert', 'Victoria & Albert Museum'],
  ['saint fagans', 'St. Fagans'],
  ['sain', 'Saint Nicholas Priory'],
  ['ty mawr', 'Tŷ Mawr'],
  ['V&A', 'Victoria and Albert Museum'],
  ['v & a', 'V&A Dundee'],
  ['The british museum', 'British Museum'],
])('matches %j to %j', (text, name) => {
  expect(createNameMatcher(text)({name})).toBe(true);
});

it.each(['%', '.*', '🙂', 'tate britain', 'ate'])('does not match %j to Tate Modern', text => {
  expect(createNameMatcher(text)({name: 'Tate Modern'})).toBe(false);
});

it('does not match initials to words that are apart', () => {
  expect(createNameMatcher('V&A')({name: 'Village Museum and Archive'})).toBe(false);
});

it('matches a name at every keystroke of it', () => {
  fc.assert(
    fc.property(fc.string(), fc.nat(12), (name, length) => {
      expect(createNameMatcher(name.slice(0, length))({name})).toBe(true);
    }),
    {seed: 1},
  );
});
