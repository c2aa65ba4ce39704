import {createEventInCalendarAsync, requestCalendarPermissionsAsync} from 'expo-calendar/legacy';
import {Platform} from 'react-native';

import {deviceCalendar} from './deviceCalendar';

jest.mock('expo-calendar/legacy', () => ({
  createEventInCalendarAsync: jest.fn(),
  requestCalendarPermissionsAsync: jest.fn(async () => ({granted: false})),
}));

const ENTRY = {
  title: 'Late opening',
  notes: 'Bring a torch',
  location: 'York',
  url: 'https://portico.test/e/1',
  startsAt: new Date('2027-07-01T17:00Z'),
  endsAt: new Date('2027-07-01T20:00Z'),
  isAllDay: false,
};

function setPlatform(os, version) {
  jest.replaceProperty(Platform, 'OS', os);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}

afterEach(() => jest.clearAllMocks());

it.each([
  ['ios', '17.0'],
  ['android', 34],
])('requests no permission on %s %s', async (os, version) => {
  setPlatform(os, version);

  await deviceCalendar.presentEntryForm(ENTRY);

  expect(requestCalendarPermissionsAsync).not.toHaveBeenCalled();
});

it('rejects when permission is denied on iOS 16', async () => {
  setPlatform('ios', '16.7');

  await expect(deviceCalendar.presentEntryForm(ENTRY)).rejects.toThrow('permission was denied');
});

it('appends the URL to the notes on Android', async () => {
  setPlatform('android', 34);

  await deviceCalendar.presentEntryForm(ENTRY);

  expect(createEventInCalendarAsync).toHaveBeenCalledWith(
    expect.objectContaining({notes: 'Bring a torch\n\nhttps://portico.test/e/1'}),
  );
});

it('rejects when no calendar app is installed', async () => {
  setPlatform('android', 34);
  createEventInCalendarAsync.mockRejectedValueOnce(new Error('No activity found'));

  await expect(deviceCalendar.presentEntryForm(ENTRY)).rejects.toThrow('No activity found');
});

it('resolves when the form is cancelled', async () => {
  setPlatform('ios', '17.0');
  createEventInCalendarAsync.mockResolvedValueOnce({action: 'canceled', id: null});

  await expect(deviceCalendar.presentEntryForm(ENTRY)).resolves.toBeUndefined();
});
