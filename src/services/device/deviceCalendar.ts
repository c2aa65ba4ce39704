// Only the legacy entry can present the system form without access to the user's calendars.
import {createEventInCalendarAsync, requestCalendarPermissionsAsync} from 'expo-calendar/legacy';
import {Platform} from 'react-native';

import type {CalendarService} from '../calendar';

function isPermissionRequired(): boolean {
  return Platform.OS === 'ios' && Number.parseInt(Platform.Version, 10) < 17;
}

export const deviceCalendar: CalendarService = {
  async presentEntryForm({title, notes, location, url, startsAt, endsAt, isAllDay}) {
    if (isPermissionRequired() && !(await requestCalendarPermissionsAsync()).granted) {
      throw new Error('Calendar permission was denied');
    }
    await createEventInCalendarAsync({
      title,
      // Android's form has no URL field.
      notes: Platform.OS === 'android' ? `${notes}\n\n${url}`.trim() : notes,
      location,
      url,
      startDate: startsAt,
      endDate: endsAt,
      allDay: isAllDay,
    });
  },
};
