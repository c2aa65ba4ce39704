import type {EventSummary} from '../../api/generated';
import {addDaysToDate, getWeekday, type UkDateTime} from '../time/ukTime';

export const DAYS_PER_WEEK = 7;

export type EventSchedule = Pick<
  EventSummary,
  'startDate' | 'endDate' | 'weekdays' | 'dailyStart' | 'dailyEnd' | 'status'
>;

/** Drops the items that ended before `today`, which a cached response can still hold. */
export function filterUnexpired<Item extends {endDate: string | null}>(
  items: readonly Item[],
  today: string,
): Item[] {
  return items.filter(({endDate}) => endDate === null || endDate >= today);
}

/** The first date, on or after `minDate`, on which the event runs. */
export function findFirstOccurrence(
  {startDate, endDate, weekdays}: EventSchedule,
  minDate: string,
): string | null {
  let date = startDate > minDate ? startDate : minDate;
  if (weekdays !== null) {
    const firstWeekday = getWeekday(date);
    const dayOffsets = weekdays.map(day => (day - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK);
    date = addDaysToDate(date, Math.min(...dayOffsets));
  }
  return date <= endDate ? date : null;
}

/** The next date on which the event can be attended. Today counts until the daily end time. */
export function findNextOccurrence(event: EventSchedule, now: UkDateTime): string | null {
  const isPastDailyEnd = event.dailyEnd !== null && now.time >= event.dailyEnd;
  return findFirstOccurrence(event, isPastDailyEnd ? addDaysToDate(now.date, 1) : now.date);
}

export function isScheduledOn(event: EventSchedule, date: string): boolean {
  return findFirstOccurrence(event, date) === date;
}
