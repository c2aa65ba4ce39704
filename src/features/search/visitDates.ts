import type {OpenFilter} from '../../api/generated';
import {formatRelativeDate} from '../time/formatters';
import {addDaysToDate, getWeekday} from '../time/ukTime';
import type {SearchCriteria} from './criteria';

export const MAX_DAYS_AHEAD = 365;
const SATURDAY = 5;
const SUNDAY = 6;

export const OPEN_FILTER_LABELS: Record<OpenFilter, string> = {
  any: 'Any time',
  now: 'Open now',
  later: 'Open later today',
};

/** Returns `today` itself when it falls on `weekday`. */
function getNextDateOn(weekday: number, today: string): string {
  return addDaysToDate(today, (weekday - getWeekday(today) + 7) % 7);
}

export function listPresetDates(today: string): {label: string; date: string}[] {
  const tomorrow = {label: 'Tomorrow', date: addDaysToDate(today, 1)};
  const weekend = [
    {label: 'Saturday', date: getNextDateOn(SATURDAY, today)},
    {label: 'Sunday', date: getNextDateOn(SUNDAY, today)},
  ];
  const presets = weekend.some(({date}) => date === tomorrow.date)
    ? weekend
    : [tomorrow, ...weekend];
  const nextWeekend = weekend
    .filter(({date}) => date === today)
    .map(({label}) => ({label: `Next ${label}`, date: addDaysToDate(today, 7)}));
  return [...presets, ...nextWeekend].sort((first, second) =>
    first.date.localeCompare(second.date),
  );
}

/** "Open now", "Tomorrow", "Sat 16 Jan" */
export function formatHoursFilter({open, visitDate}: SearchCriteria, today: string): string {
  if (visitDate === null) {
    return OPEN_FILTER_LABELS[open];
  }
  return formatRelativeDate(visitDate, today, 'EEE d MMM');
}
