import {YORK_COORDINATES} from '../../dev/fakes/fakeLocation';
import {getDemoEventId} from '../../dev/testing/demoEventIds';
import {getDemoVenueId, UNKNOWN_ID} from '../../dev/testing/demoIds';
import {expect, test} from '../support/fixtures';

const LANTERNS = 'Lanterns on the Quay';
const WALK = 'Ferries and Fords: a Riverside Walk';
const HIGH_WATER = 'High Water: York’s Great Floods';
const OLD_EXHIBITION = 'Northern Light: Painting the Wolds';

function listTitles(items) {
  return items.map(item => item.title);
}

test('latest events start with the newest', async ({api}) => {
  const {body} = await api.callEndpoint('listLatestEvents', YORK_COORDINATES);

  expect(body.items[0]).toMatchObject({title: LANTERNS, locationText: 'Ouse River Museum'});
});

test('an event posted 60 days ago is among the area’s events, but not the latest', async ({
  api,
}) => {
  const areaEvents = await api.callEndpoint('listAreaEvents', YORK_COORDINATES);
  const latestEvents = await api.callEndpoint('listLatestEvents', YORK_COORDINATES);

  expect(listTitles(areaEvents.body.items)).toContain(OLD_EXHIBITION);
  expect(listTitles(latestEvents.body.items)).not.toContain(OLD_EXHIBITION);
});

test('an event held elsewhere has its own location', async ({api}) => {
  const {body} = await api.callEndpoint('getEvent', {eventId: getDemoEventId(WALK)});

  expect(body).toMatchObject({
    venueId: null,
    address: null,
    locationText: 'Millennium Bridge, York',
    postedByVenueName: 'Ouse River Museum',
  });
});

test('an unknown event answers 404', async ({api}) => {
  expect((await api.callEndpoint('getEvent', {eventId: UNKNOWN_ID})).status).toBe(404);
});

test('an organiser’s events are listed by start date', async ({api}) => {
  const event = await api.callEndpoint('getEvent', {eventId: getDemoEventId(LANTERNS)});

  const {body} = await api.callEndpoint('listOrganiserEvents', {
    organiserId: event.body.organiserId,
  });

  expect(listTitles(body.items)).toEqual([LANTERNS, WALK, HIGH_WATER]);
});

test('a venue page has the events held there', async ({api}) => {
  const {body} = await api.callEndpoint('getVenue', {venueId: getDemoVenueId('Ouse River Museum')});

  expect(listTitles(body.upcomingEvents)).toEqual([LANTERNS, HIGH_WATER]);
});

test('a verified venue’s page has its features', async ({api}) => {
  const {body} = await api.callEndpoint('getVenue', {venueId: getDemoVenueId('Ouse River Museum')});

  expect(listTitles(body.features)).toEqual(['Dredged Up', 'Cellars and Hoists']);
});
