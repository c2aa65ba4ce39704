import fc from 'fast-check';

import {getCircleOf, getRegionAround} from './regions';

it('recovers the range of any area from its region', () => {
  fc.assert(
    fc.property(
      fc.integer({min: 50, max: 61}),
      fc.integer({min: 1, max: 50}),
      (lat, radiusMiles) => {
        const circle = {lat, lng: -2, radiusMiles};
        expect(getCircleOf(getRegionAround(circle))).toEqual(circle);
      },
    ),
    {seed: 1},
  );
});

it.each([
  [0.001, 1],
  [20, 50],
])('limits a region of %d degrees to a range of %d', (delta, expected) => {
  expect(getCircleOf({lat: 54, lng: -2, latDelta: delta, lngDelta: delta}).radiusMiles).toBe(
    expected,
  );
});
