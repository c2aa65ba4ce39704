import type {Season} from '../../api/generated';
import {formatDate, formatTimeRange} from '../time/formatters';
import type {FieldGroup} from './conflicts';
import {
  type DayValues,
  EASTER,
  type ExceptionValues,
  type HoursValues,
  type SeasonValues,
  type WeekdayInterval,
} from './hoursSchema';
import {LEAP_YEAR} from './hoursValues';
import {formatDates, SHORT_WEEKDAY_NAMES} from './labels';
import {listDayIntervals} from './weekEdits';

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

function formatWeek(week: readonly WeekdayInterval[]): string {
  return SHORT_WEEKDAY_NAMES.map((dayName, weekday) => {
    const ranges = listDayIntervals(week, weekday).map(({open, close}) =>
      formatTimeRange(open, close),
    );
    return `${dayName} ${ranges.join(', ') || 'closed'}`;
  }).join('\n');
}

/** "Summer, Easter – 31 Oct" */
export function formatSeasonTitle({name, start, end}: Season): string {
  const bounds = [start, end].map(bound =>
    bound === EASTER ? 'Easter' : formatDate(`${LEAP_YEAR}-${bound}`, 'd MMM'),
  );
  return `${name || 'Season'}, ${bounds.join(' – ')}`;
}

function formatSeason(season: SeasonValues): string {
  return `${formatSeasonTitle(season)}\n${formatWeek(season.hours)}`;
}

function formatException(exception: ExceptionValues): string {
  return `${formatDates(exception.date, exception.endDate)}: ${formatDayValues(exception)}`;
}

export const HOURS_FIELD_GROUPS: FieldGroup<HoursValues>[] = [
  {label: 'Weekly hours', fieldNames: ['hours'], formatValues: ({hours}) => formatWeek(hours)},
  {
    label: 'Bank holidays',
    fieldNames: ['bankHolidays'],
    formatValues: ({bankHolidays}) => formatDayValues(bankHolidays),
  },
  {
    label: 'Last entry',
    fieldNames: ['lastEntryMinutes'],
    formatValues: ({lastEntryMinutes}) => formatLastEntryMinutes(lastEntryMinutes),
  },
  {
    label: 'Seasons',
    fieldNames: ['seasons'],
    formatValues: ({seasons}) => seasons.map(formatSeason).join('\n\n'),
  },
  {
    label: 'Special dates',
    fieldNames: ['exceptions'],
    formatValues: ({exceptions}) => exceptions.map(formatException).join('\n'),
  },
];
