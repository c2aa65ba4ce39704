import {randomUUID} from 'node:crypto';

import {expect, type Locator} from '@playwright/test';

import type {EditorVenue} from '../../src/api/generated';
import type {Coordinates} from '../../src/services/location';
import type {ApiClient} from './ApiClient';
import type {AppDriver} from './AppDriver';

export const MODERATOR_EMAIL = 'moderator@example.com';

const LINCOLN_COORDINATES: Coordinates = {lat: 53.234, lng: -0.538};

/** Signs in as the moderator and adds a venue that no other test uses. */
export async function createUnclaimedVenue(
  api: ApiClient,
  coordinates = LINCOLN_COORDINATES,
): Promise<{moderator: ApiClient; venue: EditorVenue}> {
  const moderator = await api.signIn(MODERATOR_EMAIL);
  const id = randomUUID();
  const {body: venue} = await moderator.callEndpoint('createVenue', {
    venueCreate: {
      id,
      name: `Collection ${id.slice(0, 8)}`,
      type: 'museum',
      town: 'Testwick',
      ...coordinates,
    },
  });
  return {moderator, venue};
}

/** Signs in as the moderator, from any tab. */
export async function openModeration(app: AppDriver): Promise<void> {
  await app.signIn(MODERATOR_EMAIL);
  await app.pressControl(/^Moderation/);
}

/** Scrolls a queue, whose list is virtualised, until the card that contains `text` is mounted. */
export async function scrollToQueueCard({page}: AppDriver, text: string): Promise<Locator> {
  const cards = page.getByTestId('queueCard');
  const card = cards.filter({hasText: text});
  await cards.first().waitFor();
  await page.mouse.move(160, 400);
  await expect(async () => {
    if ((await card.count()) === 0) {
      await page.mouse.wheel(0, 500);
    }
    await card.evaluate(element => element.scrollIntoView(), undefined, {timeout: 500});
  }).toPass({intervals: [0], timeout: 30_000});
  return card;
}
