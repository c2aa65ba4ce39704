import {randomUUID} from 'node:crypto';

import type {PushPayload} from '../../src/api/generated';
import {addDaysToDate, getUkDateTime} from '../../src/features/time/ukTime';
import {API_BASE_URL} from './addresses';
import type {ApiClient} from './ApiClient';

export const POSTING_VENUE = {name: 'Harbour Net Loft', town: 'Falmouth', lat: 50.153, lng: -5.066};

/** Creates a venue that `follower` has saved, and returns its id. */
export async function createFollowedVenue(
  moderator: ApiClient,
  follower: ApiClient,
): Promise<string> {
  const id = randomUUID();
  await moderator.callEndpoint('createVenue', {
    venueCreate: {...POSTING_VENUE, id, type: 'museum'},
  });
  await follower.callEndpoint('createSave', {saveTarget: {targetType: 'venue', targetId: id}});
  return id;
}

/** Returns the event's id. */
export async function postEvent(
  editor: ApiClient,
  venueId: string,
  title: string,
): Promise<string> {
  const date = addDaysToDate(getUkDateTime(Date.now()).date, 7);
  const eventCreate = {id: randomUUID(), title, startDate: date, endDate: date};
  return (await editor.callEndpoint('createEvent', {venueId, eventCreate})).body.id;
}

/** The bodies of the pushes that the real server's dev entry recorded for `venueId`. */
export async function listDeliveredPushBodies(venueId: string): Promise<string[]> {
  const response = await fetch(`${API_BASE_URL}/dev/deliveries`);
  const {pushes}: {pushes: {payload: PushPayload}[]} = await response.json();
  return pushes.filter(push => push.payload.venueId === venueId).map(push => push.payload.body);
}
