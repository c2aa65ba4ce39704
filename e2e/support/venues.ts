import {randomUUID} from 'node:crypto';

import type {VenueCreate} from '../../src/api/generated';
import type {ApiClient} from './ApiClient';
import {MODERATOR_EMAIL} from './signIn';

/** Outside every area that a test searches or a demo account follows. */
const LERWICK = {town: 'Lerwick', lat: 60.155, lng: -1.149};

/** Signs in as the moderator, and adds an unclaimed venue that no other test uses. */
export async function createTestVenue(
  api: ApiClient,
  overrides: Partial<VenueCreate> = {},
): Promise<{moderator: ApiClient; venueId: string; venueName: string}> {
  const moderator = await api.signIn(MODERATOR_EMAIL);
  const id = randomUUID();
  const {status, body} = await moderator.callEndpoint('createVenue', {
    venueCreate: {
      id,
      name: `Collection ${id.slice(0, 8)}`,
      type: 'museum',
      ...LERWICK,
      ...overrides,
    },
  });
  if (status !== 201) {
    throw new Error(`createVenue returned status ${status}, expected 201`);
  }
  return {moderator, venueId: body.id, venueName: body.name};
}

export async function followVenue(user: ApiClient, venueId: string): Promise<void> {
  await user.callEndpoint('createSave', {saveTarget: {targetType: 'venue', targetId: venueId}});
}
