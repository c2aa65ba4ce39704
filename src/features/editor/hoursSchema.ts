import {z} from 'zod';

import type {DayHours, OpeningRules} from '../../api/generated';
import {areDatesOrdered, createTextSchema, DATE_ORDER_ISSUE} from './fieldSchemas';

/** As a season's start, Good Friday. */
export const EASTER = 'easter';
const EARLIEST_GOOD_FRIDAY = '03-20';
const MAX_SEASON_NAME_LENGTH = 60;
const TIME_ORDER_ISSUE = {path: ['close'], error: 'Closing time must be after opening time.'};

export interface TimeRange {
  open: string;
  close: string;
}

/** Returns a check that reports, at `fieldName`, each item that conflicts with an earlier one. */
function rejectConflicts<Item>(
  isConflict: (first: Item, second: Item) => boolean,
  fieldName: string,
  message: string,
): (items: Item[], context: z.RefinementCtx) => void {
  return (items, context) =>
    items.forEach((item, index) => {
      if (items.slice(0, index).some(earlierItem => isConflict(earlierItem, item))) {
        context.addIssue({code: 'custom', path: [index, fieldName], message});
      }
    });
}

const intervalSchema = z
  .object({weekday: z.number(), open: z.string(), close: z.string()})
  .refine(({open, close}) => close > open, TIME_ORDER_ISSUE);
export type WeekdayInterval = z.input<typeof intervalSchema>;

function doIntervalsOverlap(first: WeekdayInterval, second: WeekdayInterval): boolean {
  return first.weekday === second.weekday && first.open < second.close && second.open < first.close;
}

const weekSchema = z
  .array(intervalSchema)
  .superRefine(
    rejectConflicts(doIntervalsOverlap, 'open', 'Opening times on the same day must not overlap.'),
  );

const seasonSchema = z.object({
  name: createTextSchema(MAX_SEASON_NAME_LENGTH),
  start: z.string(),
  end: z.string(),
  hours: weekSchema,
});
export type SeasonValues = z.input<typeof seasonSchema>;

function getEarliestStart({start}: SeasonValues): string {
  return start === EASTER ? EARLIEST_GOOD_FRIDAY : start;
}

function includesMonthDay(season: SeasonValues, monthDay: string): boolean {
  const start = getEarliestStart(season);
  return start <= season.end
    ? start <= monthDay && monthDay <= season.end
    : start <= monthDay || monthDay <= season.end;
}

function doSeasonsOverlap(first: SeasonValues, second: SeasonValues): boolean {
  return (
    includesMonthDay(first, getEarliestStart(second)) ||
    includesMonthDay(second, getEarliestStart(first))
  );
}

/** A closed day keeps its times in the form, so that reopening it restores them. */
const dayFields = {closed: z.boolean(), open: z.string(), close: z.string()};
export type DayValues = TimeRange & {closed: boolean};

function hasOrderedTimes({closed, open, close}: DayValues): boolean {
  return closed || close > open;
}

function convertToDayHours({closed, open, close}: DayValues): DayHours {
  return closed ? {closed, open: null, close: null} : {closed, open, close};
}

const exceptionSchema = z
  .object({...dayFields, date: z.string(), endDate: z.string().nullable()})
  .refine(hasOrderedTimes, TIME_ORDER_ISSUE)
  .refine(({date, endDate}) => areDatesOrdered(date, endDate), DATE_ORDER_ISSUE);
export type ExceptionValues = z.input<typeof exceptionSchema>;

export function getLastDate({date, endDate}: {date: string; endDate?: string | null}): string {
  return endDate ?? date;
}

function haveSameDates(first: ExceptionValues, second: ExceptionValues): boolean {
  return first.date === second.date && getLastDate(first) === getLastDate(second);
}

export const hoursSchema = z
  .object({
    hours: weekSchema,
    bankHolidays: z.object(dayFields).refine(hasOrderedTimes, TIME_ORDER_ISSUE).nullable(),
    lastEntryMinutes: z.number().nullable(),
    seasons: z
      .array(seasonSchema)
      .superRefine(rejectConflicts(doSeasonsOverlap, 'start', 'Seasons must not overlap.')),
    exceptions: z
      .array(exceptionSchema)
      .superRefine(
        rejectConflicts(haveSameDates, 'date', 'Each special date can be listed only once.'),
      ),
  })
  // An untouched empty form would turn "Hours not known" into "Closed".
  .refine(
    ({hours, seasons, exceptions, bankHolidays}) =>
      hours.length + seasons.length + exceptions.length > 0 || bankHolidays?.closed === false,
    {
      path: ['hours'],
      error: 'Switch on at least one day, or add a season or a special date.',
    },
  )
  .transform(({bankHolidays, exceptions, ...rules}): OpeningRules => ({
    ...rules,
    bankHolidays: bankHolidays && convertToDayHours(bankHolidays),
    exceptions: exceptions.map(exception => ({...exception, ...convertToDayHours(exception)})),
  }));

export type HoursValues = z.input<typeof hoursSchema>;
