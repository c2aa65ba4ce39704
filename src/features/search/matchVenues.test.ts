import fc from 'fast-check';

import {DEFAULT_FILTERS, VENUE_TYPES} from './criteria';
import {matchVenues} from './matchVenues';

const NOW = {date: '2027-01-13', time: '10:00'};

/** `open` is today's opening time, or null for unknown hours. */
function buildVenue({open, ...fields}) {
  return {
    ...fields,
    hasOpeningHours: open !== null,
    intervalsStartDate: NOW.date,
    openingIntervals: open === null ? [] : [{date: NOW.date, open, close: '17:00'}],
    nextOpening: null,
  };
}

const arbitraryVenues = fc.array(
  fc
    .record({
      name: fc.constantFrom('abbey', 'Barn', 'Écurie', 'forge', 'Mill'),
      type: fc.constantFrom(...VENUE_TYPES),
      distanceMiles: fc.nat(50),
      admission: fc.constantFrom('free', 'paid', 'unknown'),
      stepFree: fc.constantFrom('yes', 'no', 'unknown'),
      open: fc.constantFrom('10:00', '11:00', null),
    })
    .map(buildVenue),
  {maxLength: 40, size: 'max'},
);

function checkMatches(filters, assertMatches) {
  const criteria = {text: '', sort: 'distance', ...DEFAULT_FILTERS, ...filters};
  fc.assert(
    fc.property(arbitraryVenues, candidates =>
      assertMatches(matchVenues(candidates, criteria, NOW), candidates),
    ),
    {seed: 1},
  );
}

describe('with the free, step-free and open now filters', () => {
  const filters = {freeAdmission: true, stepFree: true, open: 'now'};
  const isConfirmed = ({admission, stepFree, openingIntervals: [interval]}) =>
    admission === 'free' && stepFree === 'yes' && interval?.open === '10:00';
  const isExcluded = ({admission, stepFree, openingIntervals: [interval]}) =>
    admission === 'paid' || stepFree === 'no' || interval?.open === '11:00';

  it('matches the venues that are known to pass every filter', () => {
    checkMatches(filters, ({venues}, candidates) => {
      expect(new Set(venues)).toEqual(new Set(candidates.filter(isConfirmed)));
    });
  });

  it('lists as unconfirmed the other venues that no known value excludes', () => {
    checkMatches(filters, ({unconfirmedVenues}, candidates) => {
      const expectedVenues = candidates.filter(venue => !isConfirmed(venue) && !isExcluded(venue));

      expect(new Set(unconfirmedVenues)).toEqual(new Set(expectedVenues));
    });
  });
});

it('sorts by distance, nearest first', () => {
  checkMatches({sort: 'distance'}, ({venues}, candidates) => {
    const expectedDistances = candidates
      .map(venue => venue.distanceMiles)
      .sort((first, second) => first - second);

    expect(venues.map(venue => venue.distanceMiles)).toEqual(expectedDistances);
  });
});

it('sorts by name, ignoring case and accents', () => {
  checkMatches({sort: 'name'}, ({venues}, candidates) => {
    const expectedNames = candidates.map(venue => venue.name).sort(new Intl.Collator('en').compare);

    expect(venues.map(venue => venue.name)).toEqual(expectedNames);
  });
});
