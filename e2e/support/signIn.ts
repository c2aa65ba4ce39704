import {randomUUID} from 'node:crypto';

import {expect} from '@playwright/test';

import demoAccounts from '../../dev/demo/accounts.json';
import {API_BASE_URL} from './addresses';

export const MODERATOR_EMAIL = 'moderator@example.com';

/** An address that no other test uses. */
export function generateEmail(): string {
  return `${randomUUID()}@example.com`;
}

export function findDemoPassword(email: string): string | undefined {
  return demoAccounts.find(account => account.email === email)?.password;
}

/** Waits for the real server's dev entry to record a link for `email`, and returns its token. */
export async function readDeliveredLinkToken(email: string): Promise<string> {
  let token = '';
  await expect(async () => {
    const response = await fetch(`${API_BASE_URL}/dev/deliveries`);
    const {emails}: {emails: {to: string; text: string}[]} = await response.json();
    token = emails.findLast(({to}) => to === email)?.text.match(/token=([\w-]+)/)?.[1] ?? '';
    expect(token, `link token for ${email}`).not.toBe('');
  }).toPass({timeout: 10_000});
  return token;
}
