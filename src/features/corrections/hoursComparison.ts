import type {
  DayHours,
  OpeningHours,
  OpeningRules,
  PendingHours,
  Season,
  VenueSummary,
} from '../../api/generated';
import {formatDayHours, listCoveredDates} from '../hours/weekHours';
import {formatDate, formatTimeRange, WEEKDAY_NAMES} from '../time/formatters';
import {getWeekday} from '../time/ukTime';

const LEAP_YEAR = 2024;
const IMPORTED_RULES_TEXT = 'Any seasons or holidays imported from OpenStreetMap';
const SHORT_WEEKDAY_NAMES = WEEKDAY_NAMES.map(name => name.slice(0, 3));

export interface HoursComparison {
  days: {label: string; before: string; after: string}[];
  /** Seasons, bank holidays, special dates and last entry, where the two sides differ. */
  removedRules: string[];
  addedRules: string[];
}

/** Imported hours have no rules, so the current week's intervals represent them. */
function formatCurrentWeekday(venue: VenueSummary, weekday: number): string {
  if (!venue.hasOpeningHours) {
    return 'Not known';
  }
  return listCoveredDates(venue)
    .filter(date => getWeekday(date) === weekday)
    .flatMap(date => formatDayHours(venue, date))
    .join('\n');
}

function listTimeRanges(hours: OpeningHours[], weekday: number): string[] {
  return hours
    .filter(day => day.weekday === weekday && !day.closedAllDay)
    .flatMap(({open, close}) => (open && close ? formatTimeRange(open, close) : []));
}

function formatWeekday(hours: OpeningHours[], weekday: number): string {
  return listTimeRanges(hours, weekday).join('\n') || 'Closed';
}

function formatSpecialHours({closed, open, close}: DayHours): string {
  return !closed && open && close ? formatTimeRange(open, close) : 'closed';
}

function formatSeason({name, start, end, hours}: Season): string {
  const dates = [start, end].map(monthDay =>
    monthDay === 'easter' ? 'Easter' : formatDate(`${LEAP_YEAR}-${monthDay}`, 'd MMM'),
  );
  const openDays = SHORT_WEEKDAY_NAMES.flatMap((label, weekday) => {
    const ranges = listTimeRanges(hours, weekday);
    return ranges.length > 0 ? `${label} ${ranges.join(' and ')}` : [];
  });
  return `${name || 'Season'}, ${dates.join(' – ')}: ${openDays.join(', ') || 'closed'}`;
}

function describeOtherRules(rules: OpeningRules | null): string[] {
  const {seasons = [], bankHolidays, exceptions = [], lastEntryMinutes} = rules ?? {};
  return [
    ...seasons.map(formatSeason),
    ...(bankHolidays ? [`Bank holidays: ${formatSpecialHours(bankHolidays)}`] : []),
    ...exceptions.map(({date, endDate, ...hours}) => {
      const dates = (endDate ? [date, endDate] : [date]).map(day => formatDate(day, 'd MMM yyyy'));
      return `${dates.join(' – ')}: ${formatSpecialHours(hours)}`;
    }),
    ...(lastEntryMinutes ? [`Last entry ${lastEntryMinutes} minutes before closing`] : []),
  ];
}

export function compareHours({venue, before, after}: PendingHours): HoursComparison {
  const isImported = before === null && venue.hasOpeningHours;
  const currentRules = isImported ? [IMPORTED_RULES_TEXT] : describeOtherRules(before);
  const suggestedRules = describeOtherRules(after);
  return {
    days: SHORT_WEEKDAY_NAMES.map((label, weekday) => ({
      label,
      before: before ? formatWeekday(before.hours, weekday) : formatCurrentWeekday(venue, weekday),
      after: formatWeekday(after.hours, weekday),
    })),
    removedRules: currentRules.filter(rule => !suggestedRules.includes(rule)),
    addedRules: suggestedRules.filter(rule => !currentRules.includes(rule)),
  };
}
