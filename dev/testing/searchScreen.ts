import {fireEvent, screen} from '@testing-library/react-native';
import {StyleSheet} from 'react-native';
import type {TestInstance} from 'test-renderer';

import {advanceTime, launchAppAtPath, pressControl, type TestEnvironment} from './launchApp';

export const SEARCH_FIELD = 'Venue, town or postcode';

/** Lets the debounce delay pass, and then the requests that it starts. */
export async function flushDebounce(): Promise<void> {
  await advanceTime(300);
  await advanceTime(100);
}

export async function launchSearch(
  options?: Parameters<typeof launchAppAtPath>[1],
): Promise<TestEnvironment> {
  const environment = await launchAppAtPath('search', options);
  await screen.findByLabelText(SEARCH_FIELD);
  await flushDebounce();
  return environment;
}

/** Types each value in turn with no pause between them, then pauses. */
export async function typeSearchText(...values: string[]): Promise<void> {
  for (const value of values) {
    await fireEvent.changeText(screen.getByLabelText(SEARCH_FIELD), value);
    await advanceTime(50);
  }
  await flushDebounce();
}

/** Moves the slider a mile at a time with no pause between steps, then pauses. */
export async function changeRangeBy(deltaMiles: number): Promise<void> {
  const actionName = deltaMiles > 0 ? 'increment' : 'decrement';
  for (let stepIndex = 0; stepIndex < Math.abs(deltaMiles); stepIndex += 1) {
    await fireEvent(screen.getByLabelText('Range'), 'accessibilityAction', {
      nativeEvent: {actionName},
    });
    await advanceTime(50);
  }
  await flushDebounce();
}

export async function chooseWhen(option: string | RegExp): Promise<void> {
  await pressControl(/^When: /);
  await pressControl(option, 'radio');
}

function getTopOffset(element: TestInstance | null): number {
  return element === null
    ? 0
    : (StyleSheet.flatten(element.props.style)?.top ?? getTopOffset(element.parent));
}

/** The mounted results from top to bottom. FlashList's recycling leaves the tree in another order. */
export function listResultNames(): unknown[] {
  return screen
    .queryAllByTestId('venueName')
    .sort((first, second) => getTopOffset(first) - getTopOffset(second))
    .map(element => element.children[0]);
}

export function listRequestArguments({api}: TestEnvironment, endpointName: string): unknown[] {
  return api.requests.filter(({name}) => name === endpointName).map(({arg}) => arg);
}

/** Replaces the directory with `venueCount` numbered copies of its first venue. */
export function replicateFirstVenue({api}: TestEnvironment, venueCount: number): void {
  api.database.venues = api.database.venues.slice(0, 1).flatMap(venue =>
    Array.from({length: venueCount}, (_, index) => ({
      ...venue,
      id: `venue-${index}`,
      name: `Venue ${index}`,
      lat: venue.lat - index * 0.00002,
    })),
  );
}
