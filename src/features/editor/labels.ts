import {formatDate, WEEKDAY_NAMES} from '../time/formatters';
import type {PinValues} from './locationSchema';

export const HIDDEN_LABEL = 'Hidden by a moderator';
export const SHORT_WEEKDAY_NAMES = WEEKDAY_NAMES.map(name => name.slice(0, 3));

/** "No followers", "1 follower", "1,204 followers" */
export function formatCount(count: number, noun: string): string {
  return count === 1
    ? `1 ${noun}`
    : `${count === 0 ? 'No' : count.toLocaleString('en-GB')} ${noun}s`;
}

/** "Every day", "Tue – Sun", "Sat, Sun" */
export function formatShortWeekdays(weekdays: readonly number[]): string {
  const names = SHORT_WEEKDAY_NAMES.filter((_name, weekday) => weekdays.includes(weekday));
  if (names.length === WEEKDAY_NAMES.length) {
    return 'Every day';
  }
  const isSpan = names.length > 2 && Math.max(...weekdays) - Math.min(...weekdays) < names.length;
  return isSpan ? `${names[0]} – ${names.at(-1)}` : names.join(', ');
}

/** "24 Dec 2027 – 26 Dec 2027", of the dates that are present. */
export function formatDates(...dates: (string | null)[]): string {
  return dates.flatMap(date => (date === null ? [] : formatDate(date, 'd MMM yyyy'))).join(' – ');
}

export function formatPin({lat, lng}: PinValues): string {
  return lat === null || lng === null ? '' : `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}
