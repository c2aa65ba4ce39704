import {randomUUID} from 'node:crypto';

import {YORK_COORDINATES} from '../../dev/fakes/fakeLocation';
import {getDemoVenueId, UNKNOWN_ID} from '../../dev/testing/demoIds';
import {expect, test} from '../support/fixtures';

const saveTarget = {targetType: 'venue', targetId: getDemoVenueId('The Old Observatory')};

test('a repeated save lists its venue and its page once', async ({api}) => {
  const user = await api.signIn();

  await user.callEndpoint('createSave', {saveTarget});
  await user.callEndpoint('createSave', {saveTarget});

  expect((await user.callEndpoint('listSaves')).body.items).toMatchObject([saveTarget]);
  expect((await user.callEndpoint('listSavedVenuePages')).body.items).toMatchObject([
    {name: 'The Old Observatory'},
  ]);
});

test('removing an absent save succeeds', async ({api}) => {
  const user = await api.signIn();

  expect((await user.callEndpoint('deleteSave', saveTarget)).status).toBe(204);
});

test('saving an unknown venue answers 404', async ({api}) => {
  const user = await api.signIn();

  const {status} = await user.callEndpoint('createSave', {
    saveTarget: {...saveTarget, targetId: UNKNOWN_ID},
  });

  expect(status).toBe(404);
});

test('an area is updated and deleted by its id', async ({api}) => {
  const user = await api.signIn();
  const area = {id: randomUUID(), label: 'York', ...YORK_COORDINATES};

  await user.callEndpoint('createArea', {areaCreate: {...area, radiusMiles: 5}});
  await user.callEndpoint('createArea', {areaCreate: {...area, radiusMiles: 20}});
  expect((await user.callEndpoint('listAreas')).body.items).toMatchObject([{radiusMiles: 20}]);

  await user.callEndpoint('deleteArea', {areaId: area.id});
  expect((await user.callEndpoint('listAreas')).body.items).toEqual([]);
});
