import {convertToMinutes, convertToTime} from '../time/ukTime';
import type {TimeRange, WeekdayInterval} from './hoursSchema';

export const DEFAULT_TIME_RANGE: TimeRange = {open: '10:00', close: '17:00'};
export const MAX_INTERVALS_PER_DAY = 4;
const MINUTES_PER_DAY = 24 * 60;
const BREAK_MINUTES = 60;
const ADDED_INTERVAL_MINUTES = 180;

type Week = readonly WeekdayInterval[];

export function updateAtIndex<Item>(
  items: readonly Item[],
  index: number,
  changes: Partial<Item>,
): Item[] {
  return items.map((item, itemIndex) => (itemIndex === index ? {...item, ...changes} : item));
}

export function removeAtIndex<Item>(items: readonly Item[], index: number): Item[] {
  return items.filter((_item, itemIndex) => itemIndex !== index);
}

export function sortByWeekday(week: Week): WeekdayInterval[] {
  return listOpenWeekdays(week).flatMap(weekday => listDayIntervals(week, weekday));
}

export function listDayIntervals(week: Week, weekday: number): WeekdayInterval[] {
  return week.filter(interval => interval.weekday === weekday);
}

export function listOpenWeekdays(week: Week): number[] {
  return [...new Set(week.map(({weekday}) => weekday))].sort((first, second) => first - second);
}

function copyIntervals(week: Week, sourceWeekday: number, weekday: number): WeekdayInterval[] {
  return listDayIntervals(week, sourceWeekday).map(interval => ({...interval, weekday}));
}

/** Opens `weekday` with the times of the previous open day, or else of the next. */
export function openDay(week: Week, weekday: number): WeekdayInterval[] {
  const openWeekdays = listOpenWeekdays(week);
  const sourceWeekday = openWeekdays.filter(day => day < weekday).at(-1) ?? openWeekdays[0];
  return sourceWeekday === undefined
    ? [{weekday, ...DEFAULT_TIME_RANGE}]
    : sortByWeekday([...week, ...copyIntervals(week, sourceWeekday, weekday)]);
}

export function closeDay(week: Week, weekday: number): WeekdayInterval[] {
  return week.filter(interval => interval.weekday !== weekday);
}

/** Adds an interval to an open day, after a break. */
export function addInterval(week: Week, weekday: number): WeekdayInterval[] {
  const lastClose = Math.max(
    ...listDayIntervals(week, weekday).map(({close}) => convertToMinutes(close)),
  );
  const openMinutes = Math.min(lastClose + BREAK_MINUTES, MINUTES_PER_DAY - BREAK_MINUTES);
  const closeMinutes = Math.min(openMinutes + ADDED_INTERVAL_MINUTES, MINUTES_PER_DAY);
  return sortByWeekday([
    ...week,
    {weekday, open: convertToTime(openMinutes), close: convertToTime(closeMinutes)},
  ]);
}

export function copyToOpenDays(week: Week, sourceWeekday: number): WeekdayInterval[] {
  return listOpenWeekdays(week).flatMap(weekday => copyIntervals(week, sourceWeekday, weekday));
}
