import {act, screen, userEvent, within} from '@testing-library/react-native';

import type {InMemoryApi} from '../in-memory-api/createInMemoryApi';
import {handlers} from '../in-memory-api/handlers';
import {createSession} from '../in-memory-api/records/accounts';
import type {VenueRecord} from '../in-memory-api/records/venues';
import type {EndpointArg, EndpointName} from '../in-memory-api/types';
import {getDemoVenueId} from './demoIds';
import {launchAppAtPath, pressControl, type TestEnvironment} from './launchApp';

export const MODERATOR_EMAIL = 'moderator@example.com';

type LaunchOptions = Parameters<typeof launchAppAtPath>[1];

export function findVenue({database}: InMemoryApi, name: string): VenueRecord | undefined {
  return database.venues.find(venue => venue.name === name);
}

export async function launchVenuePage(
  name: string,
  options?: LaunchOptions,
): Promise<TestEnvironment> {
  const environment = await launchAppAtPath(`v/${getDemoVenueId(name)}`, options);
  await screen.findByRole('heading', {name});
  return environment;
}

export async function launchModeration(options?: LaunchOptions): Promise<TestEnvironment> {
  const environment = await launchAppAtPath('settings', {signedInAs: MODERATOR_EMAIL, ...options});
  await pressControl(/^Moderation/);
  return environment;
}

/** Calls an endpoint as a moderator on another device. */
export function callAsModerator<Name extends EndpointName>(
  {api: {database}}: TestEnvironment,
  name: Name,
  arg: EndpointArg<Name>,
): void {
  handlers[name](arg, {database, sessionToken: createSession(database, MODERATOR_EMAIL).token});
}

/** Presses a button on the queue's card that contains `cardText`. */
export async function pressCardButton(cardText: string | RegExp, name: string): Promise<void> {
  await screen.findByText(cardText);
  const card = screen
    .getAllByTestId('queueCard')
    .find(element => within(element).queryByText(cardText));
  if (card === undefined) {
    throw new Error(`no queue card contains ${cardText}`);
  }
  await userEvent.press(within(card).getByRole('button', {name}));
}

export async function triggerPageRefresh(): Promise<void> {
  const scrollViews = screen.container.queryAll(element => element.props.refreshControl);
  await act(() => scrollViews.at(-1)?.props.refreshControl.props.onRefresh());
}
