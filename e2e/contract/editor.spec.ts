import {randomUUID} from 'node:crypto';
import {readFileSync} from 'node:fs';

import {getDemoVenueId} from '../../dev/testing/demoIds';
import {createEditableVenue} from '../support/editor';
import {expect, test} from '../support/fixtures';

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

test('new hours make the version of the details stale', async ({api}) => {
  const {editor, venueId} = await createEditableVenue(api);
  const expectedVersion = (await editor.callEndpoint('getVenueEditor', {venueId})).body.version;
  const hours = [{weekday: 0, open: '18:00', close: '24:00'}];
  await editor.callEndpoint('updateVenueHours', {
    venueId,
    venueHoursUpdate: {hours, expectedVersion},
  });

  const response = await editor.callEndpoint('updateVenue', {
    venueId,
    venueUpdate: {admission: 'free', expectedVersion},
  });

  expect(response).toMatchObject({status: 409, body: {code: 'version_conflict'}});
});

test('photos follow retried uploads, a removal and a new order', async ({api}) => {
  const {editor, venueId} = await createEditableVenue(api);
  const [firstId, secondId, thirdId] = [randomUUID(), randomUUID(), randomUUID()];
  for (const id of [firstId, firstId, secondId, thirdId]) {
    await editor.callEndpoint('uploadVenuePhoto', {
      venueId,
      id,
      bodyUploadVenuePhoto: buildImageBody(),
    });
  }
  await editor.callEndpoint('deleteVenuePhoto', {venueId, photoId: secondId});

  const {body} = await editor.callEndpoint('reorderVenuePhotos', {
    venueId,
    photoOrder: {photoIds: [thirdId]},
  });

  expect(body.items).toMatchObject([
    {id: thirdId, isCover: true},
    {id: firstId, isCover: false},
  ]);
});

test('a feature is created, updated and deleted', async ({api}) => {
  const {editor, venueId} = await createEditableVenue(api);
  const featureId = randomUUID();
  await editor.callEndpoint('createFeature', {
    venueId,
    featureCreate: {id: featureId, kind: 'tour', title: 'Loft Tour'},
  });

  const update = await editor.callEndpoint('updateFeature', {
    venueId,
    featureId,
    featureUpdate: {title: 'Roof Tour'},
  });
  const deletion = await editor.callEndpoint('deleteFeature', {venueId, featureId});

  expect([update.body.title, deletion.status]).toEqual(['Roof Tour', 204]);
});

test('an organiser that has an event can be renamed but not deleted', async ({api}) => {
  const {editor, venueId} = await createEditableVenue(api);
  const organiserId = randomUUID();
  await editor.callEndpoint('createOrganiser', {
    venueId,
    organiserCreate: {id: organiserId, name: 'Friends'},
  });
  await editor.callEndpoint('createEvent', {venueId, eventCreate: buildEvent({organiserId})});

  const update = await editor.callEndpoint('updateOrganiser', {
    venueId,
    organiserId,
    organiserUpdate: {name: 'Rowers'},
  });
  const deletion = await editor.callEndpoint('deleteOrganiser', {venueId, organiserId});

  expect([update.body.name, deletion.body.code]).toEqual(['Rowers', 'organiser_in_use']);
});

test('an edited event keeps its edit when it is cancelled', async ({api}) => {
  const {editor, venueId} = await createEditableVenue(api);
  const eventId = randomUUID();
  await editor.callEndpoint('createEvent', {venueId, eventCreate: buildEvent({id: eventId})});
  await editor.callEndpoint('updateEvent', {eventId, eventUpdate: {title: 'Regatta'}});

  const {body} = await editor.callEndpoint('cancelEvent', {eventId});

  expect(body).toMatchObject({title: 'Regatta', status: 'cancelled', venueId});
});

test('a duplicate keeps its image when the original loses it', async ({api}) => {
  const {editor, venueId} = await createEditableVenue(api);
  const eventId = randomUUID();
  const duplicate = buildEvent({imageSourceEventId: eventId});
  await editor.callEndpoint('createEvent', {venueId, eventCreate: buildEvent({id: eventId})});
  await editor.callEndpoint('uploadEventImage', {eventId, bodyUploadEventImage: buildImageBody()});
  await editor.callEndpoint('createEvent', {venueId, eventCreate: duplicate});

  const original = await editor.callEndpoint('deleteEventImage', {eventId});

  const {body} = await api.callEndpoint('getEvent', {eventId: duplicate.id});
  expect([original.body.image, body.image]).toEqual([null, expect.any(String)]);
});
