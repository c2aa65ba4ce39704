import fc from 'fast-check';

import {createClusterIndex, getExpansionZoom, listClusterVenueIds, listMapItems} from './clusters';

const REGION = {lat: 54, lng: -1, latDelta: 1, lngDelta: 1};

it('puts each venue in exactly one pin or cluster at any zoom level', () => {
  const arbitraryOffset = fc.integer({min: -20, max: 20}).map(step => step / 1000);
  const arbitraryOffsets = fc.array(fc.tuple(arbitraryOffset, arbitraryOffset));

  fc.assert(
    fc.property(
      arbitraryOffsets,
      fc.double({min: 0, max: 22, noNaN: true}),
      (offsets, zoomLevel) => {
        const venues = offsets.map(([north, east], index) => ({
          id: `venue-${index}`,
          lat: REGION.lat + north,
          lng: REGION.lng + east,
        }));
        const index = createClusterIndex(venues);

        const listedIds = listMapItems(index, REGION, zoomLevel).flatMap(item =>
          'clusterId' in item ? listClusterVenueIds(index, item) : item.id,
        );

        expect(listedIds.sort()).toEqual(venues.map(venue => venue.id).sort());
      },
    ),
    {seed: 1},
  );
});

it('has no zoom level that separates two venues at one point', () => {
  const index = createClusterIndex(['mill', 'forge'].map(id => ({id, lat: 54, lng: -1})));

  const [cluster] = listMapItems(index, REGION, 21);

  expect(getExpansionZoom(index, cluster)).toBeNull();
});
