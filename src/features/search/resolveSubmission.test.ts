import {resolveSubmission} from './resolveSubmission';

const CARDIFF = {kind: 'place', label: 'Cardiff'};
const CASTLE = {name: 'Cardiff Castle'};
const SUGGESTIONS = {places: [CARDIFF], venues: [CASTLE, {name: 'Museum of Cardiff'}]};

it.each([
  ['a town’s full name, despite results', 'cardiff', true, {place: CARDIFF}],
  ['a town’s alternate name', 'Caerdydd', false, {place: CARDIFF}],
  ['the name of one venue out of range', 'cardiff castle', false, {venue: CASTLE}],
  ['the name of a venue in range', 'cardiff castle', true, {}],
  ['a part of several names', 'cardi', false, {}],
])('resolves %s', (_description, text, hasResults, expected) => {
  expect(resolveSubmission({text, hasResults, ...SUGGESTIONS})).toEqual(expected);
});
