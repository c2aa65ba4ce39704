import {act, screen} from '@testing-library/react-native';

import demoAccounts from '../demo/accounts.json';
import {findOrCreateUser, getLatestLinkPath} from '../in-memory-api/records/accounts';
import {enterText, pressControl, type TestEnvironment} from './launchApp';

export const VISITOR_EMAIL = 'visitor@example.com';
export const OWNER_EMAIL = 'owner@example.com';

export function getDemoPassword(email: string): string {
  return demoAccounts.find(account => account.email === email)?.password ?? '';
}

/** Completes an open Sign in screen. The default is the demo account's password. */
export async function submitPassword(
  email: string,
  password = getDemoPassword(email),
): Promise<void> {
  await pressControl('Use a password instead');
  await enterText('E-mail', email);
  await enterText('Password', password);
  await pressControl('Sign in');
}

export async function submitLinkRequest(email: string): Promise<void> {
  await enterText('E-mail', email);
  await pressControl('E-mail me a link');
  await screen.findByText('Check your e-mail');
}

export function getLatestLinkUrl({api}: TestEnvironment): string {
  return `portico://${getLatestLinkPath(api.database)}`;
}

export async function openLatestLink(environment: TestEnvironment): Promise<void> {
  await act(() => environment.services.links.emitUrl(getLatestLinkUrl(environment)));
}

export function addServerSaves({api}: TestEnvironment, venueIds: string[]): void {
  const {saves} = findOrCreateUser(api.database, VISITOR_EMAIL);
  const createdAt = new Date().toISOString();
  saves.push(...venueIds.map(id => ({id, targetType: 'venue' as const, targetId: id, createdAt})));
}

/** The names of the venues that the server holds as saved by `email`, newest first. */
export function listServerSaves(
  {api: {database}}: TestEnvironment,
  email = VISITOR_EMAIL,
): unknown[] {
  return findOrCreateUser(database, email).saves.map(
    save => database.venues.find(venue => venue.id === save.targetId)?.name,
  );
}

export function setAirplaneMode({api, services}: TestEnvironment, isEnabled: boolean): void {
  api.setFault(isEnabled ? 'unreachable' : null);
  services.network.setConnected(!isEnabled);
}

/** Every key and value in the device's storage, as one string. */
export async function dumpStorage({services: {storage}}: TestEnvironment): Promise<string> {
  const keys = await storage.getAllKeys();
  return [...keys, ...(await Promise.all(keys.map(key => storage.getItem(key))))].join('\n');
}
