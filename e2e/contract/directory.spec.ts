import {YORK_COORDINATES} from '../../dev/fakes/fakeLocation';
import {getDemoVenueId, UNKNOWN_ID} from '../../dev/testing/demoIds';
import {expect, test} from '../support/fixtures';

const PARIS_COORDINATES = {lat: 48.857, lng: 2.352};

test('health answers 200', async ({api}) => {
  expect(await api.callEndpoint('getHealth')).toEqual({status: 200, body: {status: 'ok'}});
});

test('search lists the nearest venue first', async ({api}) => {
  const {body} = await api.callEndpoint('searchVenues', YORK_COORDINATES);

  expect(body.items[0]).toMatchObject({name: 'Ouse River Museum', distanceMiles: 0.2});
});

test('search accepts a repeated type', async ({api}) => {
  const {body} = await api.callEndpoint('searchVenues', {
    ...YORK_COORDINATES,
    type: ['gallery', 'other'],
  });

  expect(new Set(body.items.map(venue => venue.type))).toEqual(new Set(['gallery', 'other']));
});

test('search refuses a range over 50 miles', async ({api}) => {
  const response = await api.callEndpoint('searchVenues', {...YORK_COORDINATES, miles: 80});

  expect(response).toMatchObject({status: 422, body: {fieldErrors: {miles: expect.any(String)}}});
});

for (const endpointName of ['searchVenues', 'getNearestPlace']) {
  test(`${endpointName} refuses a point outside the UK`, async ({api}) => {
    const response = await api.callEndpoint(endpointName, PARIS_COORDINATES);

    expect(response).toMatchObject({status: 422, body: {code: 'outside_uk'}});
  });
}

test('suggestions match part of a name', async ({api}) => {
  const {body} = await api.callEndpoint('suggestVenues', {q: 'aldwark'});

  expect(body.items[0].name).toBe('Aldwark House');
});

test('a venue page lists its photos', async ({api}) => {
  const {body} = await api.callEndpoint('getVenue', {venueId: getDemoVenueId('Aldwark House')});

  expect(body.photos).toHaveLength(3);
});

test('a venue’s hours include its seasons', async ({api}) => {
  const venueId = getDemoVenueId('Aldwark House');

  const {body} = await api.callEndpoint('getVenueHours', {venueId});

  expect(body.openingRules.seasons).toHaveLength(1);
});

test('unknown hours have no rules', async ({api}) => {
  const venueId = getDemoVenueId('The Old Observatory');

  const {body} = await api.callEndpoint('getVenueHours', {venueId});

  expect(body).toEqual({openingRules: null, importedRules: null});
});

test('an unknown venue is not found', async ({api}) => {
  const response = await api.callEndpoint('getVenue', {venueId: UNKNOWN_ID});

  expect(response).toMatchObject({status: 404, body: {code: 'not_found'}});
});

for (const [q, expectedPlace] of [
  ['Caerdydd', {label: 'Cardiff', kind: 'place'}],
  ['sw1a1aa', {label: 'SW1A 1AA', kind: 'postcode'}],
]) {
  test(`place search resolves ${q}`, async ({api}) => {
    const {body} = await api.callEndpoint('searchPlaces', {q});

    expect(body.items[0]).toMatchObject(expectedPlace);
  });
}

test('place search flags a foreign city', async ({api}) => {
  const {body} = await api.callEndpoint('searchPlaces', {q: 'Paris'});

  expect(body.outsideUk).toBe(true);
});

test('the nearest place labels a point', async ({api}) => {
  const {body} = await api.callEndpoint('getNearestPlace', YORK_COORDINATES);

  expect(body.label).toBe('York');
});
