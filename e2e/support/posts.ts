import {randomUUID} from 'node:crypto';

import type {PushPayload} from '../../src/api/generated';
import {addDaysToDate, getUkDateTime} from '../../src/features/time/ukTime';
import {API_BASE_URL} from './addresses';
import type {ApiClient} from './ApiClient';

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
