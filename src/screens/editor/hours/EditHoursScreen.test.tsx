import {screen} from '@testing-library/react-native';

import {launchEditor, pickDateTime} from '../../../../dev/testing/editor';
import {pressControl} from '../../../../dev/testing/launchApp';

const TIME_ORDER_MESSAGE = 'Closing time must be after opening time.';
const SUMMER_RULES = {
  hours: [],
  bankHolidays: null,
  seasons: [{start: 'easter', end: '10-31', hours: [{weekday: 5, open: '11:00', close: '16:00'}]}],
};

async function openHours(rules = {}) {
  const environment = await launchEditor('Ouse River Museum', record => {
    Object.assign(record.openingRules, rules);
  });
  await pressControl(/^Opening hours/);
  return environment;
}

it('copies a midnight close to every open day as 24:00', async () => {
  const {venue} = await openHours();

  await pressControl('Open on Monday', 'switch');
  await pickDateTime('Friday closing time', '00:00');
  await pressControl('Copy Friday to all open days');
  await pressControl('Save hours');

  await screen.findByText('Tue – Sun');
  expect(venue.openingRules.hours.map(({close}) => close)).toEqual(Array(6).fill('24:00'));
});

it('saves imported hours as the owner’s own', async () => {
  const {venue} = await launchEditor('Ouse River Museum', record => {
    record.hasImportedHours = true;
    record.openingRules.hours = [{weekday: 5, open: '11:00', close: '16:00'}];
  });
  await pressControl('Opening hours, Not confirmed yet');
  await screen.findByText(/^We’ve started from the hours/);

  await pressControl('Save hours');

  await screen.findByLabelText('Opening hours, Sat');
  expect(venue.openingRules.hours).toEqual([{weekday: 5, open: '11:00', close: '16:00'}]);
});

it('returns to the segment that has an error', async () => {
  await openHours();
  await pickDateTime('Thursday closing time', '09:00');
  await pressControl('Seasons', 'tab');

  await pressControl('Save hours');

  expect(await screen.findByText(TIME_ORDER_MESSAGE)).toBeOnTheScreen();
});

it('saves the edits of all three segments together', async () => {
  const {venue} = await openHours();

  await pressControl(/^Bank holidays/);
  await pressControl('Usual hours', 'radio');
  await pressControl('Seasons', 'tab');
  await pressControl('Add a season');
  await pressControl('Starts at Easter', 'switch');
  await pressControl('Special dates', 'tab');
  await pressControl('Add a special date');
  await pickDateTime('End date', '2027-01-20');
  await pressControl('Weekly', 'tab');
  await pressControl('Save hours');

  await screen.findByText('Every day · 1 season · 1 special date');
  expect(venue.openingRules).toMatchObject({
    bankHolidays: null,
    seasons: [{start: 'easter', end: '10-31'}],
    exceptions: [{date: '2027-01-14', endDate: '2027-01-20', closed: true, open: null}],
  });
});

it('does not conflict with the user’s own save while the refetch is pending', async () => {
  const {api} = await openHours();
  api.setFault('pending', 'getVenueEditor');
  await pressControl('Open on Monday', 'switch');
  await pressControl('Save hours');

  await pressControl('Opening hours, Tue – Sun');
  await pressControl('Open on Tuesday', 'switch');
  await pressControl('Save hours');

  expect(await screen.findByText('Wed – Sun')).toBeOnTheScreen();
});

it('moves the weekly hours into a season when the venue closes for the rest of the year', async () => {
  const hours = [{weekday: 5, open: '11:00', close: '16:00'}];
  const {venue} = await openHours({hours});

  await pressControl('Seasons', 'tab');
  await pressControl('Add a season');
  await pressControl('Closed for the rest of the year', 'switch');
  await pressControl('Save hours');

  await screen.findByText('1 season');
  expect(venue.openingRules).toMatchObject({hours: [], seasons: [{hours}]});
});

it('does not offer to close for the rest of the year when every season is closed', async () => {
  await openHours({seasons: [{start: '12-24', end: '12-26', hours: []}]});

  await pressControl('Seasons', 'tab');

  await screen.findByText('Season 1');
  expect(screen.queryByText('Closed for the rest of the year')).toBeNull();
});

it('opens on Seasons for a venue that has no weekly hours', async () => {
  await openHours(SUMMER_RULES);

  expect(await screen.findByRole('tab', {name: 'Seasons'})).toBeSelected();
});

it('starts bank holidays from the venue’s own times', async () => {
  await openHours(SUMMER_RULES);

  await pressControl('Weekly', 'tab');
  await pressControl(/^Bank holidays/);
  await pressControl('Open, with their own hours', 'radio');

  expect(await screen.findByLabelText('Bank holidays, 11am – 4pm')).toBeOnTheScreen();
});

it('starts a special date from the venue’s own times', async () => {
  await openHours(SUMMER_RULES);

  await pressControl('Special dates', 'tab');
  await pressControl('Add a special date');
  await pressControl('Closed all day', 'switch');

  expect(screen.getByLabelText('Special opening time: 11:00')).toBeOnTheScreen();
});
