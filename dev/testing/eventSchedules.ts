import fc from 'fast-check';

import type {EventSchedule} from '../../src/features/events/schedule';
import {addDaysToDate, type UkDateTime} from '../../src/features/time/ukTime';

/** A scheduled event from 10:00 to 17:00 on every day of its range. */
export function buildSchedule(
  startDate: string,
  endDate = startDate,
  overrides: Partial<EventSchedule> = {},
): EventSchedule {
  return {
    startDate,
    endDate,
    weekdays: null,
    dailyStart: '10:00',
    dailyEnd: '17:00',
    status: 'scheduled',
    ...overrides,
  };
}

// Spans the spring clock changes of both the UK and the test process's time zone.
const arbitraryDate = fc.nat(45).map(dayCount => addDaysToDate('2027-03-01', dayCount));

export const arbitraryNow: fc.Arbitrary<UkDateTime> = fc.record({
  date: arbitraryDate,
  time: fc.constantFrom('00:00', '10:00', '16:59', '17:00', '23:59'),
});

export const arbitrarySchedule = fc
  .tuple(arbitraryDate, fc.nat(30), fc.option(fc.subarray([0, 1, 2, 3, 4, 5, 6], {minLength: 1})))
  .map(([startDate, dayCount, weekdays]) =>
    buildSchedule(startDate, addDaysToDate(startDate, dayCount), {weekdays}),
  );
