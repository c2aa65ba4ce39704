import {randomUUID} from 'node:crypto';
import {readFileSync} from 'node:fs';

import {getDemoVenueId} from '../../dev/testing/demoIds';
import {expect, test} from '../support/fixtures';
import {createTestVenue} from '../support/venues';

function buildImageBody() {
  const body = new FormData();
  body.append('file', new Blob([readFileSync('dev/demo/images/mill.jpg')]), 'mill.jpg');
  return body;
}

function buildEvent(fields) {
  return {
    id: randomUUID(),
    title: 'Open Day',
    startDate: '2099-08-27',
    endDate: '2099-08-27',
    ...fields,
  };
}

test('an owner lists their venues by name', async ({api}) => {
  const owner = await api.signIn('owner@example.com');

  const {body} = await owner.callEndpoint('listOwnedVenues');

  expect(body.items.map(({name}) => name)).toEqual(['Foss Bank Gallery', 'Ouse River Museum']);
});

test('a visitor cannot open the editor', async ({api}) => {
  const visitor = await api.signIn();

  const {status} = await visitor.callEndpoint('getVenueEditor', {
    venueId: getDemoVenueId('Foss Bank Gallery'),
  });

  expect(status).toBe(403);
});

test('a new venue is public, without hours or an owner', async ({api}) => {
  const {venueId} = await createTestVenue(api, {name: 'Boat Store'});

  const {body} = await api.callEndpoint('getVenue', {venueId});

  expect(body).toMatchObject({name: 'Boat Store', hasOpeningHours: false, verified: false});
});

test('new hours make the version of the details stale', async ({api}) => {
  const {moderator, venueId} = await createTestVenue(api);
  const expectedVersion = (await moderator.callEndpoint('getVenueEditor', {venueId})).body.version;
  const hours = [{weekday: 0, open: '18:00', close: '24:00'}];
  await moderator.callEndpoint('updateVenueHours', {
    venueId,
    venueHoursUpdate: {hours, expectedVersion},
  });

  const response = await moderator.callEndpoint('updateVenue', {
    venueId,
    venueUpdate: {admission: 'free', expectedVersion},
  });

  expect(response).toMatchObject({status: 409, body: {code: 'version_conflict'}});
});

async function createVenueWithPhotos(api, photoIds) {
  const {moderator, venueId} = await createTestVenue(api);
  for (const id of photoIds) {
    await moderator.callEndpoint('uploadVenuePhoto', {
      venueId,
      id,
      bodyUploadVenuePhoto: buildImageBody(),
    });
  }
  return {moderator, venueId};
}

test('a retried upload stores one photo', async ({api}) => {
  const photoId = randomUUID();

  const {venueId} = await createVenueWithPhotos(api, [photoId, photoId]);

  expect((await api.callEndpoint('getVenue', {venueId})).body.photos).toHaveLength(1);
});

test('a deleted photo leaves the venue page', async ({api}) => {
  const photoId = randomUUID();
  const {moderator, venueId} = await createVenueWithPhotos(api, [photoId]);

  await moderator.callEndpoint('deleteVenuePhoto', {venueId, photoId});

  expect((await api.callEndpoint('getVenue', {venueId})).body.photos).toEqual([]);
});

test('the first photo of a partial order becomes the cover', async ({api}) => {
  const [firstId, secondId] = [randomUUID(), randomUUID()];
  const {moderator, venueId} = await createVenueWithPhotos(api, [firstId, secondId]);

  const {body} = await moderator.callEndpoint('reorderVenuePhotos', {
    venueId,
    photoOrder: {photoIds: [secondId]},
  });

  expect(body.items).toMatchObject([
    {id: secondId, isCover: true},
    {id: firstId, isCover: false},
  ]);
});

async function createTour(api) {
  const {moderator, venueId} = await createTestVenue(api);
  const featureCreate = {id: randomUUID(), kind: 'tour', title: 'Loft Tour'};
  await moderator.callEndpoint('createFeature', {venueId, featureCreate});
  return {moderator, venueId, featureId: featureCreate.id};
}

test('a feature can be renamed', async ({api}) => {
  const {moderator, venueId, featureId} = await createTour(api);

  const {body} = await moderator.callEndpoint('updateFeature', {
    venueId,
    featureId,
    featureUpdate: {title: 'Roof Tour'},
  });

  expect(body.title).toBe('Roof Tour');
});

test('a deleted feature leaves the editor', async ({api}) => {
  const {moderator, venueId, featureId} = await createTour(api);

  const {status} = await moderator.callEndpoint('deleteFeature', {venueId, featureId});

  expect(status).toBe(204);
  expect((await moderator.callEndpoint('getVenueEditor', {venueId})).body.features).toEqual([]);
});

async function createOrganiser(api) {
  const {moderator, venueId} = await createTestVenue(api);
  const organiserCreate = {id: randomUUID(), name: 'Friends'};
  await moderator.callEndpoint('createOrganiser', {venueId, organiserCreate});
  return {moderator, venueId, organiserId: organiserCreate.id};
}

test('an organiser can be renamed', async ({api}) => {
  const {moderator, venueId, organiserId} = await createOrganiser(api);

  const {body} = await moderator.callEndpoint('updateOrganiser', {
    venueId,
    organiserId,
    organiserUpdate: {name: 'Rowers'},
  });

  expect(body.name).toBe('Rowers');
});

test('an organiser that has an event cannot be deleted', async ({api}) => {
  const {moderator, venueId, organiserId} = await createOrganiser(api);
  await moderator.callEndpoint('createEvent', {venueId, eventCreate: buildEvent({organiserId})});

  const response = await moderator.callEndpoint('deleteOrganiser', {venueId, organiserId});

  expect(response).toMatchObject({status: 409, body: {code: 'organiser_in_use'}});
});

test('an edited event keeps its edit when it is cancelled', async ({api}) => {
  const {moderator, venueId} = await createTestVenue(api);
  const eventId = randomUUID();
  await moderator.callEndpoint('createEvent', {venueId, eventCreate: buildEvent({id: eventId})});
  await moderator.callEndpoint('updateEvent', {eventId, eventUpdate: {title: 'Regatta'}});

  const {body} = await moderator.callEndpoint('cancelEvent', {eventId});

  expect(body).toMatchObject({title: 'Regatta', status: 'cancelled', venueId});
});

test('a duplicate keeps its image when the original loses it', async ({api}) => {
  const {moderator, venueId} = await createTestVenue(api);
  const eventId = randomUUID();
  const duplicate = buildEvent({imageSourceEventId: eventId});
  await moderator.callEndpoint('createEvent', {venueId, eventCreate: buildEvent({id: eventId})});
  await moderator.callEndpoint('uploadEventImage', {
    eventId,
    bodyUploadEventImage: buildImageBody(),
  });
  await moderator.callEndpoint('createEvent', {venueId, eventCreate: duplicate});

  const original = await moderator.callEndpoint('deleteEventImage', {eventId});

  const {body} = await api.callEndpoint('getEvent', {eventId: duplicate.id});
  expect([original.body.image, body.image]).toEqual([null, expect.any(String)]);
});
