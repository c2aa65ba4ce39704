import {act, screen} from '@testing-library/react-native';
import {DeviceEventEmitter} from 'react-native';

import {
  advanceTime,
  enterText,
  launchApp,
  openTab,
  pressControl,
  YORK_AREA,
} from '../../../../dev/testing/launchApp';
import {
  changeRangeBy,
  chooseWhen,
  flushDebounce,
  launchSearch,
  listResultNames,
  typeSearchText,
} from '../../../../dev/testing/searchScreen';

const OPENS_AT_ELEVEN = 'Holgate Carriage Works';

describe('range', () => {
  it('lists no venue beyond 2 miles', async () => {
    await launchSearch();

    await changeRangeBy(-3);

    expect(listResultNames()).toEqual([
      'Ouse River Museum',
      'Holgate Carriage Works',
      'The Old Observatory',
      'Leeman Yard Engine Shed',
      'The Lamplight Rooms',
      'Foss Bank Gallery',
      'Aldwark House',
      'Legion Road Bathhouse',
    ]);
  });

  it('narrows without a connection', async () => {
    const {api} = await launchSearch();
    api.setFault('unreachable');

    await changeRangeBy(-3);

    expect(await screen.findByText('Museums · 4')).toBeVisible();
  });

  it('adds venues when it widens from 2 to 10 miles', async () => {
    await launchSearch({area: {...YORK_AREA, radiusMiles: 2}});
    await screen.findByText('Museums · 4');

    await changeRangeBy(8);

    expect(screen.getByText('Museums · 7')).toBeVisible();
  });
});

describe('hours', () => {
  it('hides a venue that opens at 11:00 from Open now at 10:00', async () => {
    await launchSearch();

    await chooseWhen('Open now');

    expect(listResultNames()).toEqual([
      'Ouse River Museum',
      'Leeman Yard Engine Shed',
      'Foss Bank Gallery',
      'Naburn Palm House',
    ]);
  });

  it('shows a venue that opens at 11:00 under Open later at 10:00', async () => {
    await launchSearch();

    await chooseWhen('Open later today');

    expect(listResultNames()).toEqual([OPENS_AT_ELEVEN, 'The Lamplight Rooms', 'Aldwark House']);
  });

  it('adds a venue to Open now when its opening time passes', async () => {
    jest.setSystemTime(new Date('2027-01-13T10:59:00Z'));
    await launchSearch();
    await chooseWhen('Open now');

    await advanceTime(60_000);

    expect(listResultNames()).toContain(OPENS_AT_ELEVEN);
  });

  it('expands the venues whose hours are not known', async () => {
    await launchSearch();
    await chooseWhen('Open now');

    await pressControl('2 more with hours not known');

    expect(listResultNames().slice(-2)).toEqual([
      'The Old Observatory',
      'Haxby Brick and Tile Museum',
    ]);
  });

  it('shows the hours of a date beyond the current week', async () => {
    await launchSearch();

    await chooseWhen('Pick a date');
    await enterText('Date (YYYY-MM-DD)', '2027-06-05');
    await pressControl('Done');

    expect(
      await screen.findByRole('button', {name: /^Ouse River Museum.*Sat 5 Jun · 10am – 5pm/}),
    ).toBeVisible();
  });

  it('opens a venue at the week of a date beyond the current week', async () => {
    await launchSearch();
    await chooseWhen('Pick a date');
    await enterText('Date (YYYY-MM-DD)', '2027-06-05');
    await pressControl('Done');

    await pressControl(/^Ouse River Museum.*Sat 5 Jun/);

    expect(await screen.findByText('Sun 6 Jun')).toBeVisible();
  });

  it('counts a wider range’s venues as confirmed below those with unknown hours', async () => {
    await launchSearch({area: {label: 'Haxby', lat: 54.013, lng: -1.075, radiusMiles: 1}});

    await chooseWhen('Open now');

    expect(await screen.findByRole('button', {name: '3 confirmed within 5 miles'})).toBeVisible();
  });

  it('offers next Saturday on a Saturday', async () => {
    jest.setSystemTime(new Date('2027-01-16T18:00:00Z'));
    await launchSearch();

    await chooseWhen(/^Next Saturday/);

    expect(await screen.findByRole('button', {name: 'When: Sat 23 Jan'})).toBeVisible();
  });

  it('returns to Any time when the chosen date has passed', async () => {
    await launchSearch();
    await chooseWhen(/^Tomorrow/);

    jest.setSystemTime(new Date('2027-01-15T00:00:00Z'));
    await advanceTime(60_000);

    expect(screen.getByRole('button', {name: 'When: Any time'})).toBeVisible();
    expect(screen.getByText('Museums · 5')).toBeVisible();
  });
});

it('sorts by name within each type group', async () => {
  await launchSearch();

  await pressControl('Sort by: Distance');
  await pressControl(/^Name/, 'radio');

  expect(listResultNames().slice(0, 7)).toEqual([
    'Haxby Brick and Tile Museum',
    'Holgate Carriage Works',
    'Leeman Yard Engine Shed',
    'Ouse River Museum',
    'The Old Observatory',
    'Foss Bank Gallery',
    'The Lamplight Rooms',
  ]);
});

it('finds the free, step-free venues that open on Saturday', async () => {
  await launchSearch();

  await chooseWhen(/^Saturday/);
  await pressControl('Filters');
  await pressControl('Free admission', 'switch');
  await pressControl('Step-free access', 'switch');
  await pressControl('Show results');
  await flushDebounce();

  expect(listResultNames()).toEqual(['Holgate Carriage Works', 'Foss Bank Gallery']);
});

it('lists the venues that may match when none is known to be free and step-free', async () => {
  await launchSearch({
    arrange({api: {database}}) {
      const [venue] = database.venues;
      database.venues = ['unknown', 'paid'].map(admission => ({
        ...venue,
        id: admission,
        name: `Admission ${admission}`,
        admission,
        stepFree: 'unknown',
      }));
    },
  });

  await pressControl('Filters');
  await pressControl('Free admission', 'switch');
  await pressControl('Step-free access', 'switch');
  await pressControl('Show results');
  await flushDebounce();

  expect(screen.getByText('Not confirmed as free and step-free')).toBeVisible();
  expect(listResultNames()).toEqual(['Admission unknown']);
});

it('omits a venue that is known not to be step-free', async () => {
  await launchSearch({
    arrange({api: {database}}) {
      const [venue] = database.venues;
      database.venues = ['unknown', 'no'].map(stepFree => ({
        ...venue,
        id: stepFree,
        name: `Access ${stepFree}`,
        stepFree,
      }));
    },
  });

  await pressControl('Filters');
  await pressControl('Step-free access', 'switch');
  await pressControl('Show results');
  await flushDebounce();

  expect(listResultNames()).toEqual(['Access unknown']);
});

it('opens Search filtered by a subject on Discover', async () => {
  await launchApp();

  await pressControl('Art, 2 venues');

  await screen.findByText('Galleries · 2');
  expect(listResultNames()).toEqual(['The Lamplight Rooms', 'Foss Bank Gallery']);
});

it('keeps the sheet open when it closes the keyboard', async () => {
  await launchSearch();
  await act(() => DeviceEventEmitter.emit('keyboardDidShow', {endCoordinates: {height: 300}}));
  await typeSearchText('museum');
  await pressControl('Filters');

  await act(() => DeviceEventEmitter.emit('keyboardDidHide'));

  expect(screen.getByRole('button', {name: 'Show results'})).toBeVisible();
});

it('resets the filters on See all', async () => {
  await launchSearch();
  await pressControl('Gallery', 'checkbox');
  await openTab('Discover');

  await pressControl('See all: Nearby');

  expect(await screen.findByText('Museums · 5')).toBeVisible();
});
