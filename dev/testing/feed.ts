import {act, screen} from '@testing-library/react-native';
import {subMinutes} from 'date-fns';

import {buildAuthorizationHeaders} from '../../src/api/httpClient';
import {generateFakeUuid} from '../fakes/generateFakeUuid';
import {deliverNewPosts} from '../in-memory-api/fanOut';
import {createSession} from '../in-memory-api/records/accounts';
import {addServerSaves, OWNER_EMAIL} from './accounts';
import {getDemoVenueId} from './demoIds';
import type {TestEnvironment} from './launchApp';

export const MUSEUM_ID = getDemoVenueId('Ouse River Museum');

export function followMuseum(environment: TestEnvironment): void {
  addServerSaves(environment, [MUSEUM_ID]);
}

/** Posts as the museum's owner, from another device. */
export async function postMuseumMessage(
  {api, services}: TestEnvironment,
  text: string,
): Promise<void> {
  const headers = buildAuthorizationHeaders(createSession(api.database, OWNER_EMAIL).token);
  const message = {id: generateFakeUuid(), text};
  await act(() => services.httpClient.post(`/venues/${MUSEUM_ID}/messages`, message, {headers}));
}

/** Replaces the visitor's feed with "Post 0", the newest, to "Post <count - 1>". */
export function replaceFeed(environment: TestEnvironment, count: number): void {
  const {database} = environment.api;
  followMuseum(environment);
  database.feedItems = [];
  database.messages = Array.from({length: count}, (_, index) => ({
    id: generateFakeUuid(),
    venueId: MUSEUM_ID,
    text: `Post ${index}`,
    link: null,
    isHidden: false,
    createdAt: subMinutes('2027-01-12T12:00:00Z', index).toISOString(),
  }));
  deliverNewPosts(database);
}

export function listPostTexts(): unknown[] {
  return screen.queryAllByText(/^Post /).map(element => element.children[0]);
}
