import {formatTimeRange} from '../time/formatters';
import type {DayValues} from './hoursSchema';

/** Null is a bank holiday that keeps the usual hours. */
export function formatDayValues(day: DayValues | null): string {
  if (day === null) {
    return 'Usual hours';
  }
  return day.closed ? 'Closed' : formatTimeRange(day.open, day.close);
}

export function formatLastEntryMinutes(minutes: number | null): string {
  return minutes ? `${minutes} minutes before closing` : 'Not set';
}
