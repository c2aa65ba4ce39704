import {fireEvent, screen} from '@testing-library/react-native';

import {listEventSummaries} from '../../../dev/in-memory-api/records/events';
import {
  addServerSaves,
  listServerSaves,
  submitPassword,
  VISITOR_EMAIL,
} from '../../../dev/testing/accounts';
import {getDemoVenueId} from '../../../dev/testing/demoIds';
import {
  advanceTime,
  launchApp,
  launchAppAtPath,
  listVenueNames,
  openTab,
  pressControl,
  restartApp,
} from '../../../dev/testing/launchApp';
import * as saveToggleModule from '../../features/saves/useSaveToggle';

const launchSaved = arrange => launchAppAtPath('saved', {signedInAs: VISITOR_EMAIL, arrange});
const addSavedHouse = environment => addServerSaves(environment, [getDemoVenueId('Aldwark House')]);

it('lists a venue after a press on its heart', async () => {
  await launchApp({signedInAs: VISITOR_EMAIL});

  await pressControl('Save Ouse River Museum');
  await openTab('Saved');

  expect(listVenueNames()).toEqual(['Ouse River Museum']);
});

it('removes a saved venue after a press on its heart', async () => {
  const environment = await launchSaved(addSavedHouse);

  await pressControl('Remove Aldwark House from Saved');

  await screen.findByText('No saved venues yet');
  expect(listServerSaves(environment)).toEqual([]);
});

it('renders only the row whose heart is pressed', async () => {
  await launchApp({signedInAs: VISITOR_EMAIL});
  await screen.findByText('Nearby');
  await advanceTime(1000);
  const renderSpy = jest.spyOn(saveToggleModule, 'useSaveToggle');

  await pressControl('Save Ouse River Museum');
  await advanceTime(1000);

  expect(renderSpy.mock.calls.map(([{venue}]) => venue.name)).toEqual(['Ouse River Museum']);
});

it('removes a row by its accessibility action, and restores it with Undo', async () => {
  const environment = await launchSaved(addSavedHouse);

  await fireEvent(await screen.findByLabelText(/^Aldwark House/), 'accessibilityAction');
  await screen.findByText('No saved venues yet');
  await pressControl('Undo');

  expect(await screen.findByLabelText(/^Aldwark House/)).toBeVisible();
  expect(listServerSaves(environment)).toEqual(['Aldwark House']);
});

it('opens a saved venue offline that was never viewed', async () => {
  const environment = await launchSaved(addSavedHouse);
  await advanceTime(1000);
  environment.api.setFault('unreachable');
  await restartApp(environment);

  await pressControl(/^Aldwark House/);

  expect(await screen.findByRole('heading', {name: 'Aldwark House'})).toBeVisible();
});

function addSavedEvent({api: {database}}) {
  const [{id, createdAt}] = listEventSummaries(database);
  database.events.find(event => event.id === id).title = 'Lantern Walk';
  database.users[0].saves.push({id, targetType: 'event', targetId: id, createdAt});
}

it('lists a saved event', async () => {
  await launchSaved(addSavedEvent);

  await pressControl('Events', 'tab');

  expect(await screen.findByText('Lantern Walk')).toBeVisible();
});

it('omits a saved event that has ended while offline', async () => {
  const environment = await launchSaved(addSavedEvent);
  await screen.findByText('No saved venues yet');
  environment.api.setFault('unreachable');
  jest.setSystemTime(new Date('2028-01-13T10:00:00Z'));
  await restartApp(environment);

  await pressControl('Events', 'tab');

  expect(await screen.findByText('No saved events yet')).toBeVisible();
});

it('saves the current area with its radius after sign-in', async () => {
  const {api} = await launchApp();
  await pressControl(/^Change area/);
  await pressControl(/^Range/);
  await pressControl('20 miles', 'radio');

  await pressControl('Save area', 'switch');
  await submitPassword(VISITOR_EMAIL);

  expect(await screen.findByLabelText('York, Within 20 miles')).toBeVisible();
  expect(api.database.users[0].areas).toMatchObject([{label: 'York', radiusMiles: 20}]);
});

it('shows a saved area in Discover', async () => {
  const area = {id: 'area', label: 'Cardiff', lat: 51.48, lng: -3.18, radiusMiles: 10};
  await launchSaved(({api}) =>
    api.database.users[0].areas.push({...area, createdAt: '2027-01-01T00:00:00Z'}),
  );

  await pressControl('Areas', 'tab');
  await pressControl(/^Cardiff/);

  expect(await screen.findByText('Cardiff · 10 miles')).toBeVisible();
});

it.each([10, 1000])('starts on Saved with seven requests for %i saves', async saveCount => {
  const {api} = await launchSaved(environment => {
    const {venues} = environment.api.database;
    const venueIds = Array.from({length: saveCount}, (_, index) => `venue-${index}`);
    venues.push(...venueIds.map(id => ({...venues[0], id, name: id})));
    addServerSaves(environment, venueIds);
  });

  await screen.findByLabelText(/^venue-0,/);
  await advanceTime(1000);

  expect(api.requests.map(({name}) => name).sort()).toEqual([
    'getMe',
    'getMe',
    'listAreas',
    'listFeed',
    'listSavedVenuePages',
    'listSaves',
    'registerPushToken',
  ]);
});
