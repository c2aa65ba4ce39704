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

async function createArea(api) {
  const user = await api.signIn();
  const areaCreate = {id: randomUUID(), label: 'York', ...YORK_COORDINATES, radiusMiles: 5};
  await user.callEndpoint('createArea', {areaCreate});
  return {user, areaCreate};
}

test('a repeated id updates its area', async ({api}) => {
  const {user, areaCreate} = await createArea(api);

  await user.callEndpoint('createArea', {areaCreate: {...areaCreate, radiusMiles: 20}});

  expect((await user.callEndpoint('listAreas')).body.items).toMatchObject([{radiusMiles: 20}]);
});

test('a deleted area leaves the list', async ({api}) => {
  const {user, areaCreate} = await createArea(api);

  await user.callEndpoint('deleteArea', {areaId: areaCreate.id});

  expect((await user.callEndpoint('listAreas')).body.items).toEqual([]);
});
