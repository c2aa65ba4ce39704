import {addHours, parseISO} from 'date-fns';

import type {CalendarEntry} from '../../services/calendar';
import type {AppThunk} from '../../store/types';
import {buildShareUrl} from '../links/shareLinks';
import {convertToInstant, countDaysBetween} from '../time/ukTime';
import {showToast} from '../toasts/toastSlice';
import type {EventPage} from './eventsApi';
import {DAYS_PER_WEEK, type EventSchedule} from './schedule';

const DEFAULT_DURATION_HOURS = 1;

/**
 * iOS reads an all-day entry's date in the device's time zone, and Android stores it in UTC.
 * Halfway between the two noons is on `date` in both.
 */
function convertToAllDayInstant(date: string): Date {
  const localNoon = parseISO(`${date}T12:00`).getTime();
  const utcNoon = parseISO(`${date}T12:00Z`).getTime();
  return new Date((localNoon + utcNoon) / 2);
}

/** The occurrence on `date`. Only an all-day run with up to a week left becomes one block. */
export function getCalendarPeriod(
  {endDate, weekdays, dailyStart, dailyEnd}: EventSchedule,
  date: string,
): Pick<CalendarEntry, 'startsAt' | 'endsAt' | 'isAllDay'> {
  if (dailyStart === null) {
    const isShortRun = weekdays === null && countDaysBetween(date, endDate) < DAYS_PER_WEEK;
    return {
      startsAt: convertToAllDayInstant(date),
      endsAt: convertToAllDayInstant(isShortRun ? endDate : date),
      isAllDay: true,
    };
  }
  const startsAt = convertToInstant({date, time: dailyStart});
  const endsAt =
    dailyEnd === null
      ? addHours(startsAt, DEFAULT_DURATION_HOURS)
      : convertToInstant({date, time: dailyEnd});
  return {startsAt, endsAt, isAllDay: false};
}

export function addEventToCalendar(event: EventPage, date: string): AppThunk {
  return (dispatch, _getState, services) => {
    services.calendar
      .presentEntryForm({
        title: event.title,
        notes: event.description ?? '',
        location: [event.locationText, event.address].filter(Boolean).join(', '),
        url: buildShareUrl(services, {type: 'event', id: event.id}),
        ...getCalendarPeriod(event, date),
      })
      .catch(() => dispatch(showToast({message: 'We couldn’t open your calendar.'})));
  };
}
