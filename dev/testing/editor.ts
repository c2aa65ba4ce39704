import {findByIdOrThrow} from '../in-memory-api/HttpError';
import type {VenueRecord} from '../in-memory-api/records/venues';
import {OWNER_EMAIL} from './accounts';
import {getDemoVenueId} from './demoIds';
import {enterText, launchAppAtPath, pressControl, type TestEnvironment} from './launchApp';

/** Opens Manage venue as the demo owner. `venue` is the in-memory server's record. */
export async function launchEditor(
  venueName = 'Ouse River Museum',
  arrange?: (venue: VenueRecord) => void,
): Promise<TestEnvironment & {venue: VenueRecord}> {
  const environment = await launchAppAtPath('settings', {signedInAs: OWNER_EMAIL});
  const venue = findByIdOrThrow(environment.api.database.venues, getDemoVenueId(venueName));
  arrange?.(venue);
  await pressControl(/^My venues/);
  await pressControl(new RegExp(`^${venueName}`));
  return {...environment, venue};
}

/** Sets the field `label` to a `YYYY-MM-DD` date or an `HH:MM` time. */
export async function pickDateTime(label: string, value: string): Promise<void> {
  await pressControl(new RegExp(`^${label}: `));
  await enterText(value.includes(':') ? 'Time (HH:MM)' : 'Date (YYYY-MM-DD)', value);
  await pressControl('Done');
}
