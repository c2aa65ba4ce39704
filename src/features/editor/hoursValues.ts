import type {DayHours, OpeningHours, OpeningRules} from '../../api/generated';
import {addDaysToDate} from '../time/ukTime';
import {
  type DayValues,
  type ExceptionValues,
  getLastDate,
  type HoursValues,
  type SeasonValues,
  type TimeRange,
  type WeekdayInterval,
} from './hoursSchema';
import {DEFAULT_TIME_RANGE, sortByWeekday} from './weekEdits';

export const MAX_SEASON_COUNT = 6;
export const MAX_EXCEPTION_COUNT = 100;
export const DEFAULT_SEASON_START = '04-01';
const DEFAULT_SEASON_END = '10-31';
const DEFAULT_SEASON_DAY_COUNT = 30;
export const LEAP_YEAR = '2028';

function buildWeekValues(hours: readonly OpeningHours[]): WeekdayInterval[] {
  return sortByWeekday(
    hours.flatMap(({weekday, open, close}) => (open && close ? [{weekday, open, close}] : [])),
  );
}

/** The times that a bank holiday or an exception starts from: the venue's first interval. */
export function getUsualTimeRange({
  hours,
  seasons,
}: Pick<HoursValues, 'hours' | 'seasons'>): TimeRange {
  return hours[0] ?? seasons.flatMap(season => season.hours)[0] ?? DEFAULT_TIME_RANGE;
}

export function buildDayValues({closed, open, close}: DayHours, usualRange: TimeRange): DayValues {
  return {closed, open: open ?? usualRange.open, close: close ?? usualRange.close};
}

/** Omits the exceptions that ended before `today`. */
export function buildHoursValues(rules: OpeningRules | null, today: string): HoursValues {
  const {
    hours = [],
    bankHolidays = null,
    lastEntryMinutes = null,
    seasons = [],
    exceptions = [],
  } = rules ?? {};
  const weeks = {
    hours: buildWeekValues(hours),
    seasons: seasons.map(season => ({name: '', ...season, hours: buildWeekValues(season.hours)})),
  };
  const usualRange = getUsualTimeRange(weeks);
  return {
    ...weeks,
    bankHolidays: bankHolidays && buildDayValues(bankHolidays, usualRange),
    lastEntryMinutes,
    exceptions: exceptions
      .filter(exception => getLastDate(exception) >= today)
      .sort((first, second) => first.date.localeCompare(second.date))
      .map(({date, endDate = null, ...day}) => ({
        ...buildDayValues(day, usualRange),
        date,
        endDate,
      })),
  };
}

/** A date that has the month and day of `MM-DD`, for a date picker or a formatter. */
export function convertMonthDayToDate(monthDay: string, today: string): string {
  return `${monthDay === '02-29' ? LEAP_YEAR : today.slice(0, 4)}-${monthDay}`;
}

export function getMonthDay(date: string): string {
  return date.slice(5);
}

/** A new season has the usual week, and follows the last season. */
export function createSeason({hours, seasons}: HoursValues, today: string): SeasonValues {
  const lastSeason = seasons.at(-1);
  if (lastSeason === undefined) {
    return {name: '', start: DEFAULT_SEASON_START, end: DEFAULT_SEASON_END, hours};
  }
  const lastDate = convertMonthDayToDate(lastSeason.end, today);
  return {
    name: '',
    start: getMonthDay(addDaysToDate(lastDate, 1)),
    end: getMonthDay(addDaysToDate(lastDate, DEFAULT_SEASON_DAY_COUNT)),
    hours,
  };
}

/** A new exception closes the day after the last exception, or else tomorrow. */
export function createException(values: HoursValues, today: string): ExceptionValues {
  const date = addDaysToDate(values.exceptions.map(getLastDate).at(-1) ?? today, 1);
  return {...buildDayValues({closed: true}, getUsualTimeRange(values)), date, endDate: null};
}
