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

describe('the full name of a landmark', () => {
  const text = 'edinburgh castle';
  const landmark = {kind: 'landmark', label: 'Edinburgh Castle', lat: 55.949, lng: -3.2};
  const localVenue = {name: 'Edinburgh Castle', lat: 55.948, lng: -3.201};
  const distantVenue = {name: 'Edinburgh Castle Gallery', lat: 51.5, lng: -0.1};

  it.each([
    ['selects the landmark when no venue has the name', [], false, {place: landmark}],
    ['opens the venue at the landmark', [distantVenue, localVenue], false, {venue: localVenue}],
    ['ignores a distant venue with the name', [distantVenue], false, {place: landmark}],
    ['keeps the results in range', [localVenue], true, {}],
  ])('%s', (_description, venues, hasResults, expected) => {
    expect(resolveSubmission({text, hasResults, places: [landmark], venues})).toEqual(expected);
  });
});
