import {expect, type Locator} from '@playwright/test';

import type {AppDriver} from './AppDriver';
import {MODERATOR_EMAIL} from './signIn';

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
