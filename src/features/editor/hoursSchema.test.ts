import fc from 'fast-check';

import {hoursSchema} from './hoursSchema';
import {buildHoursValues} from './hoursValues';
import {addInterval, closeDay, copyToOpenDays, openDay} from './weekEdits';

const TODAY = '2027-01-13';
const MONDAY = {weekday: 0, open: '10:00', close: '17:00'};

function listIssuePaths(rules) {
  const {error} = hoursSchema.safeParse(buildHoursValues({hours: [MONDAY], ...rules}, TODAY));
  return error?.issues.map(issue => issue.path.join('.')) ?? [];
}

function buildSeasons(...bounds) {
  return {seasons: bounds.map(([start, end]) => ({start, end, hours: []}))};
}

it.each([
  ['a close before the opening', {hours: [{...MONDAY, close: '09:00'}]}, 'hours.0.close'],
  ['overlapping intervals', {hours: [MONDAY, {...MONDAY, open: '16:00'}]}, 'hours.1.open'],
  ['an empty form', {hours: []}, 'hours'],
  [
    'seasons that overlap at New Year',
    buildSeasons(['11-01', '02-29'], ['01-01', '01-31']),
    'seasons.1.start',
  ],
  [
    'a season that an early Easter overlaps',
    buildSeasons(['11-01', '03-31'], ['easter', '10-31']),
    'seasons.1.start',
  ],
  [
    'a reversed date range',
    {exceptions: [{closed: true, date: '2027-12-26', endDate: '2027-12-24'}]},
    'exceptions.0.endDate',
  ],
  [
    'reversed bank holiday times',
    {bankHolidays: {closed: false, open: '16:00', close: '11:00'}},
    'bankHolidays.close',
  ],
])('refuses %s', (_description, rules, expectedPath) => {
  expect(listIssuePaths(rules)).toEqual([expectedPath]);
});

it('accepts a venue that opens on bank holidays only', () => {
  const bankHolidays = {closed: false, open: '11:00', close: '16:00'};

  expect(listIssuePaths({hours: [], bankHolidays})).toEqual([]);
});

it('drops a past exception', () => {
  const exceptions = [{closed: true, date: '2027-01-01'}];

  expect(buildHoursValues({hours: [], exceptions}, TODAY).exceptions).toEqual([]);
});

it('keeps an exception whose range includes today', () => {
  const exceptions = [{closed: true, date: '2027-01-04', endDate: TODAY}];

  expect(buildHoursValues({hours: [], exceptions}, TODAY).exceptions).toMatchObject(exceptions);
});

it('keeps a week valid when any day is reopened and copied to the others', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(6)), weekdays => {
      const hours = weekdays.reduce(
        (week, weekday) => copyToOpenDays(openDay(closeDay(week, weekday), weekday), weekday),
        addInterval([MONDAY], 0),
      );
      expect(listIssuePaths({hours})).toEqual([]);
    }),
    {seed: 1},
  );
});
