import {format, parseISO} from 'date-fns';

import {countDaysBetween} from './ukTime';

const MAX_DAY_COUNT_WITHOUT_YEAR = 120;

/** Indexed by the API's weekday. */
export const WEEKDAY_NAMES = [
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
] as const;

/** "10am", "4.30pm", "midnight" */
export function formatTime(time: string): string {
  if (time === '00:00' || time === '24:00') {
    return 'midnight';
  }
  const hour = Number(time.slice(0, 2));
  const minutes = time.endsWith(':00') ? '' : `.${time.slice(3)}`;
  return `${hour % 12 || 12}${minutes}${hour < 12 ? 'am' : 'pm'}`;
}

/** "10am – 5pm" */
export function formatTimeRange(start: string, end: string): string {
  return start === '00:00' && end === '24:00'
    ? '24 hours'
    : `${formatTime(start)} – ${formatTime(end)}`;
}

/** Formats a `YYYY-MM-DD` date with a date-fns `pattern`. */
export function formatDate(date: string, pattern = 'EEE d MMM'): string {
  return format(parseISO(date), pattern);
}

/** A date in another year needs that year, unless it is within four months of `today`. */
export function isYearAmbiguous(date: string, today: string): boolean {
  return (
    date.slice(0, 4) !== today.slice(0, 4) &&
    Math.abs(countDaysBetween(today, date)) > MAX_DAY_COUNT_WITHOUT_YEAR
  );
}

export function formatDateWithOptionalYear(date: string, today: string, pattern: string): string {
  return formatDate(date, isYearAmbiguous(date, today) ? `${pattern} yyyy` : pattern);
}

/** "Today", "Tomorrow", or else `date` in `pattern`. */
export function formatRelativeDate(date: string, today: string, pattern: string): string {
  const relativeName = ['Today', 'Tomorrow'][countDaysBetween(today, date)];
  return relativeName ?? formatDateWithOptionalYear(date, today, pattern);
}
