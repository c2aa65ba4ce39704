import {tz, TZDate} from '@date-fns/tz';
import {addDays, differenceInCalendarDays, format, getISODay, parseISO, setMinutes} from 'date-fns';

const UK_TIME_ZONE = 'Europe/London';

const DATE_FORMAT = 'yyyy-MM-dd';

/** `YYYY-MM-DD` and `HH:MM`, as in the API. Both compare chronologically as strings. */
export interface UkDateTime {
  date: string;
  time: string;
}

export function getUkDateTime(timestamp: number): UkDateTime {
  const ukDate = new TZDate(timestamp, UK_TIME_ZONE);
  return {date: format(ukDate, DATE_FORMAT), time: format(ukDate, 'HH:mm')};
}

export function addDaysToDate(date: string, dayCount: number): string {
  return format(addDays(parseISO(date), dayCount), DATE_FORMAT);
}

export function countDaysBetween(startDate: string, endDate: string): number {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate));
}

/** 0 is Monday, as in the API. */
export function getWeekday(date: string): number {
  return getISODay(parseISO(date)) - 1;
}

export function convertToMinutes(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

export function convertToTime(minutes: number): string {
  return [Math.floor(minutes / 60), minutes % 60]
    .map(part => String(part).padStart(2, '0'))
    .join(':');
}

/** The instant at which UK clocks show `time` on `date`. `24:00` is the end of that day. */
export function convertToInstant({date, time}: UkDateTime): Date {
  const ukMidnight = parseISO(date, {in: tz(UK_TIME_ZONE)});
  return new Date(setMinutes(ukMidnight, convertToMinutes(time)).getTime());
}
