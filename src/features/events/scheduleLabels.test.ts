import {buildSchedule} from '../../../dev/testing/eventSchedules';
import {formatFeatureDates} from './featureLabels';
import {formatDailySchedule, formatDateRange} from './scheduleLabels';

const TODAY = '2027-01-13';

it.each([
  ['2027-01-16', '2027-01-16', 'Saturday 16 January'],
  ['2028-01-15', '2028-01-15', 'Saturday 15 January 2028'],
  ['2027-01-16', '2027-01-17', '16 – 17 January'],
  ['2027-01-09', '2027-03-14', '9 January – 14 March'],
  ['2026-12-20', '2027-01-19', '20 Dec 2026 – 19 Jan 2027'],
  ['2026-12-20', '2027-12-22', '20 Dec 2026 – 22 Dec 2027'],
  ['2028-02-01', '2028-03-14', '1 Feb – 14 Mar 2028'],
])('formats the range %s to %s as %s', (startDate, endDate, expectedText) => {
  expect(formatDateRange({startDate, endDate}, TODAY).replace(/\s/g, ' ')).toBe(expectedText);
});

it('lets a range wrap only between its dates', () => {
  const text = formatDateRange({startDate: '2027-01-09', endDate: '2027-03-14'}, TODAY);

  expect(text).toBe('9\u00A0January – 14\u00A0March');
});

it.each([
  ['Daily, 10am – 5pm', {}],
  ['Daily, from 10am', {dailyEnd: null}],
  ['Saturdays and Sundays', {weekdays: [5, 6], dailyStart: null, dailyEnd: null}],
  ['Fridays, 10am – 5pm', {weekdays: [4]}],
  ['Tuesday to Sunday, 10am – 5pm', {weekdays: [1, 2, 3, 4, 5, 6]}],
  ['Mondays, Wednesdays and Fridays, 10am – 5pm', {weekdays: [4, 0, 2]}],
  ['10am – 5pm', {endDate: '2027-01-09'}],
  ['All day', {endDate: '2027-01-09', dailyStart: null, dailyEnd: null}],
])('formats the daily line %s', (expectedText, overrides) => {
  const event = buildSchedule('2027-01-09', '2027-03-14', overrides);

  expect(formatDailySchedule(event)).toBe(expectedText);
});

it.each([
  [null, null, null],
  ['2027-01-09', null, null],
  ['2027-01-09', '2027-03-14', 'Until 14 Mar'],
  ['2027-01-23', null, 'From 23 Jan'],
  ['2027-01-23', '2027-01-23', '23 Jan'],
  ['2027-01-23', '2027-03-14', '23 Jan – 14 Mar'],
])('formats a feature of %s to %s as %s', (startDate, endDate, expectedText) => {
  expect(formatFeatureDates({startDate, endDate}, TODAY)).toBe(expectedText);
});
