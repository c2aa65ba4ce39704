import type {
  DayHours,
  OpeningHours,
  OpeningRules,
  PendingHours,
  Season,
  VenueSummary,
} from '../../api/generated';
import {formatSeasonTitle} from '../editor/hoursLabels';
import {formatDates, SHORT_WEEKDAY_NAMES} from '../editor/labels';
import {formatDayHours, listCoveredDates} from '../hours/weekHours';
import {formatTimeRange} from '../time/formatters';
import {getWeekday} from '../time/ukTime';

const IMPORTED_RULES_TEXT = 'Any seasons or holidays imported from OpenStreetMap';

interface HoursComparison {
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

function formatSeason(season: Season): string {
  const openDays = SHORT_WEEKDAY_NAMES.flatMap((label, weekday) => {
    const ranges = listTimeRanges(season.hours, weekday);
    return ranges.length > 0 ? `${label} ${ranges.join(' and ')}` : [];
  });
  return `${formatSeasonTitle(season)}: ${openDays.join(', ') || 'closed'}`;
}

function describeOtherRules(rules: OpeningRules | null): string[] {
  const {seasons = [], bankHolidays, exceptions = [], lastEntryMinutes} = rules ?? {};
  return [
    ...seasons.map(formatSeason),
    ...(bankHolidays ? [`Bank holidays: ${formatSpecialHours(bankHolidays)}`] : []),
    ...exceptions.map(
      ({date, endDate = null, ...hours}) =>
        `${formatDates(date, endDate)}: ${formatSpecialHours(hours)}`,
    ),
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
