import {act, screen} from '@testing-library/react-native';

import {getDemoEventId} from '../../../dev/testing/demoEventIds';
import {UNKNOWN_ID} from '../../../dev/testing/demoIds';
import {launchApp, launchAppAtPath, pressControl, restartApp} from '../../../dev/testing/launchApp';
import {chooseWhen, launchSearch} from '../../../dev/testing/searchScreen';

const LANTERNS = 'Lanterns on the Quay';
const LANTERNS_URL = `https://portico.example/e/${getDemoEventId(LANTERNS)}`;
const WALK = 'Ferries and Fords: a Riverside Walk';

async function openEvent(title, overrides = {}) {
  const environment = await launchAppAtPath(`e/${getDemoEventId(title)}`, {
    arrange: ({api}) =>
      Object.assign(
        api.database.events.find(event => event.title === title),
        overrides,
      ),
  });
  await screen.findByRole('heading', {name: title});
  return environment;
}

it('opens from a shared link on a first run', async () => {
  await launchApp({
    area: null,
    arrange: ({services}) => services.links.setInitialUrl(LANTERNS_URL),
  });

  expect(await screen.findByText('Saturday 16 January')).toBeVisible();
});

it('shares its link', async () => {
  const {services} = await openEvent(LANTERNS);

  await pressControl('Share');

  expect(services.links.sharedUrls).toEqual([{title: LANTERNS, url: LANTERNS_URL}]);
});

it('lists both of the organiser’s other events', async () => {
  await openEvent(LANTERNS);

  await screen.findByText('More from this organiser');

  expect(screen.getByRole('button', {name: /^Ferries and Fords/})).toBeVisible();
  expect(screen.getByRole('button', {name: /^High Water/})).toBeVisible();
  expect(screen.queryByRole('button', {name: /^Lanterns/})).toBeNull();
});

it('returns from another of the organiser’s events', async () => {
  await openEvent(LANTERNS);
  await pressControl(/^Ferries and Fords/);
  await screen.findByRole('heading', {name: WALK});

  await pressControl('Back');

  expect(await screen.findByRole('heading', {name: LANTERNS})).toBeVisible();
});

it('opens its venue', async () => {
  await openEvent(LANTERNS);

  await pressControl(/^Ouse River Museum/);

  expect(await screen.findByRole('heading', {name: 'Ouse River Museum'})).toBeVisible();
});

it('opens the booking link', async () => {
  const {services} = await openEvent(LANTERNS);

  await pressControl('Book');

  expect(services.links.openedUrls).toEqual(['https://example.org/tickets/lanterns-on-the-quay']);
});

it('gives directions to an event held elsewhere', async () => {
  const {services} = await openEvent(WALK, {bookingUrl: null});

  await pressControl('Directions');

  expect(services.links.openedDestinations).toEqual([
    {name: 'Millennium Bridge, York', lat: 53.9445, lng: -1.0822},
  ]);
});

it('adds the next day of a weekend run to the calendar', async () => {
  const {services} = await openEvent('Steam Weekends');

  await pressControl('Add to calendar');

  expect(services.calendar.presentedEntries).toMatchObject([
    {
      title: 'Steam Weekends',
      startsAt: new Date('2027-01-16T10:30Z'),
      endsAt: new Date('2027-01-16T16:00Z'),
    },
  ]);
});

it.each([
  [/^Sunday/, '2027-01-17T10:30Z'],
  [/^Tomorrow/, '2027-01-16T10:30Z'],
])('adds a weekend run to the calendar, after a search for %s, at %s', async (day, expected) => {
  const {services} = await launchSearch();
  await chooseWhen(day);
  await act(() => services.links.emitUrl(`portico://e/${getDemoEventId('Steam Weekends')}`));

  await pressControl('Add to calendar');

  expect(services.calendar.presentedEntries).toMatchObject([{startsAt: new Date(expected)}]);
});

it('says when the calendar does not open', async () => {
  const {services} = await openEvent(LANTERNS);
  services.calendar.presentEntryForm = () => Promise.reject(new Error('permission was denied'));

  await pressControl('Add to calendar');

  expect(await screen.findByText('We couldn’t open your calendar.')).toBeVisible();
});

it('marks a cancelled event', async () => {
  await openEvent(LANTERNS, {status: 'cancelled'});

  expect(screen.getByText('Cancelled')).toBeVisible();
});

it.each(['Book', 'Add to calendar'])('omits %s from a cancelled event', async name => {
  await openEvent(LANTERNS, {status: 'cancelled'});

  expect(screen.queryByRole('button', {name})).toBeNull();
});

it('opens offline from its cached page', async () => {
  const environment = await openEvent(LANTERNS);
  environment.api.setFault('unreachable');

  await restartApp(environment);

  expect(await screen.findByText(/^The warehouse opens after dark/)).toBeVisible();
});

it('opens offline from its summary in the area’s cached events', async () => {
  const environment = await launchApp();
  await screen.findByText(LANTERNS);
  environment.api.setFault('unreachable');
  await restartApp(environment);

  await pressControl(/^Lanterns on the Quay/);

  expect(await screen.findByText('Saturday 16 January')).toBeVisible();
});

it('returns to Discover from an event that does not exist', async () => {
  await launchAppAtPath(`e/${UNKNOWN_ID}`);
  await screen.findByText('No longer listed');

  await pressControl('Back');

  expect(await screen.findByText('Latest events here')).toBeVisible();
});
