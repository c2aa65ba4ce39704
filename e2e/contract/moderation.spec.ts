import {randomUUID} from 'node:crypto';

import {expect, test} from '../support/fixtures';
import {MODERATOR_EMAIL} from '../support/signIn';
import {createTestVenue} from '../support/venues';

async function createPendingClaim(api) {
  const {moderator, venueId} = await createTestVenue(api);
  const claimant = await api.signIn();
  const claimCreate = {venueId, role: 'Curator', workEmail: 'curator@example.org'};
  const {body} = await claimant.callEndpoint('createClaim', {claimCreate});
  return {moderator, claimant, claimCreate, claimId: body.id, venueId};
}

test('a second pending claim answers 409', async ({api}) => {
  const {claimant, claimCreate} = await createPendingClaim(api);

  expect(await claimant.callEndpoint('createClaim', {claimCreate})).toMatchObject({
    status: 409,
    body: {code: 'claim_pending'},
  });
});

test('a claimant reads the reason for a rejection', async ({api}) => {
  const {moderator, claimant, claimId} = await createPendingClaim(api);

  await moderator.callEndpoint('rejectClaim', {claimId, claimRejection: {reason: 'No reply.'}});

  expect((await claimant.callEndpoint('listMyClaims')).body.items).toMatchObject([
    {state: 'rejected', reason: 'No reply.'},
  ]);
});

test('a rejected claim cannot be approved', async ({api}) => {
  const {moderator, claimId} = await createPendingClaim(api);
  await moderator.callEndpoint('rejectClaim', {claimId, claimRejection: {reason: 'No reply.'}});

  const response = await moderator.callEndpoint('approveClaim', {claimId});

  expect(response).toMatchObject({status: 409, body: {code: 'already_decided'}});
});

test('a venue is verified from an approval until its owner is removed', async ({api}) => {
  const {moderator, claimant, claimId, venueId} = await createPendingClaim(api);

  await moderator.callEndpoint('approveClaim', {claimId});
  expect((await api.callEndpoint('getVenue', {venueId})).body.verified).toBe(true);

  const [{userId}] = (await moderator.callEndpoint('listVenueOwners', {venueId})).body.items;
  await moderator.callEndpoint('removeVenueOwner', {venueId, userId});
  expect((await api.callEndpoint('getVenue', {venueId})).body.verified).toBe(false);
  expect((await claimant.callEndpoint('listMyClaims')).body.items).toEqual([]);
});

for (const [endpointName, expectedWebsite] of [
  ['applyCorrection', 'https://corrected.example'],
  ['dismissCorrection', null],
]) {
  test(`${endpointName} leaves the website as ${expectedWebsite}`, async ({api}) => {
    const {moderator, venueId} = await createTestVenue(api);
    const {body} = await api.callEndpoint('createCorrection', {
      correctionCreate: {
        id: randomUUID(),
        kind: 'website',
        venueId,
        website: 'https://corrected.example',
      },
    });

    await moderator.callEndpoint(endpointName, {correctionId: body.id});

    const queue = (await moderator.callEndpoint('listPendingCorrections')).body;
    expect(queue.items.map(({id}) => id)).not.toContain(body.id);
    expect((await api.callEndpoint('getVenue', {venueId})).body).toMatchObject({
      website: expectedWebsite,
      verified: false,
    });
  });
}

test('a hidden venue answers 404 until it is restored', async ({api}) => {
  const {moderator, venueId} = await createTestVenue(api);
  const contentTarget = {targetType: 'venue', targetId: venueId};

  await moderator.callEndpoint('hideContent', {contentTarget});
  expect((await api.callEndpoint('getVenue', {venueId})).status).toBe(404);
  expect((await moderator.callEndpoint('listHiddenContent')).body.items).toContainEqual(
    expect.objectContaining(contentTarget),
  );

  await moderator.callEndpoint('restoreContent', {contentTarget});
  expect((await api.callEndpoint('getVenue', {venueId})).status).toBe(200);
});

test('resolved feedback has no address without consent', async ({api}) => {
  const moderator = await api.signIn(MODERATOR_EMAIL);
  const sender = await api.signIn();
  const {body} = await sender.callEndpoint('createFeedback', {feedbackCreate: {text: 'Thanks'}});

  await moderator.callEndpoint('resolveFeedback', {feedbackId: body.id});

  expect(
    (await moderator.callEndpoint('listFeedback', {resolved: true})).body.items,
  ).toContainEqual(expect.objectContaining({id: body.id, email: null}));
});

test('only a moderator reads the queues', async ({api}) => {
  const moderator = await api.signIn(MODERATOR_EMAIL);
  const visitor = await api.signIn();

  for (const name of ['getModerationCounts', 'listPendingClaims', 'listFeedback']) {
    expect((await moderator.callEndpoint(name)).status).toBe(200);
    expect((await visitor.callEndpoint(name)).status).toBe(403);
  }
});
