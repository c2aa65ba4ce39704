import fc from 'fast-check';

import {arbitraryNow, arbitrarySchedule, buildSchedule} from '../../../dev/testing/eventSchedules';
import {addDaysToDate, getUkDateTime, getWeekday} from '../time/ukTime';
import {filterUnexpired, findNextOccurrence} from './schedule';

it.each([
  ['2027-07-18T22:59:00Z', 1],
  ['2027-07-18T23:00:00Z', 0],
])('at %s lists %i event that ends on 18 July', (instant, expectedCount) => {
  const today = getUkDateTime(Date.parse(instant)).date;

  expect(filterUnexpired([buildSchedule('2027-07-18')], today)).toHaveLength(expectedCount);
});

it('keeps an item that has no end date', () => {
  expect(filterUnexpired([{endDate: null}], '2027-07-18')).toEqual([{endDate: null}]);
});

it.each([
  ['2027-01-13', '10:00', '2027-01-16'],
  ['2027-01-17', '16:59', '2027-01-17'],
  ['2027-01-17', '17:00', '2027-01-23'],
  ['2027-01-25', '10:00', null],
])('on %s at %s finds the next weekend occurrence %s', (date, time, expectedDate) => {
  const event = buildSchedule('2027-01-02', '2027-01-29', {weekdays: [5, 6]});

  expect(findNextOccurrence(event, {date, time})).toBe(expectedDate);
});

it('finds the same next occurrence as a scan of every date', () => {
  fc.assert(
    fc.property(arbitrarySchedule, arbitraryNow, (event, now) => {
      const dates = Array.from({length: 31}, (_, index) => addDaysToDate(event.startDate, index));
      const expectedDate = dates
        .filter(
          date => date <= event.endDate && (event.weekdays?.includes(getWeekday(date)) ?? true),
        )
        .find(date => `${date} ${event.dailyEnd}` > `${now.date} ${now.time}`);

      expect(findNextOccurrence(event, now)).toBe(expectedDate ?? null);
    }),
    {seed: 1},
  );
});
