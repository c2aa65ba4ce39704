import {buildSchedule} from '../../../dev/testing/eventSchedules';
import {getEventOverline, getEventStatus} from './eventStatus';

const NOW = {date: '2027-01-13', time: '12:00'};

it.each([
  ['Today', buildSchedule('2027-01-13')],
  ['Tomorrow', buildSchedule('2027-01-14')],
  ['Sat 16 Jan', buildSchedule('2027-01-16')],
  ['From 23 Jan', buildSchedule('2027-01-23', '2027-03-14')],
  ['From 16 Jan', buildSchedule('2027-01-14', '2027-03-14', {weekdays: [5]})],
  ['Until 14 Mar', buildSchedule('2027-01-09', '2027-03-14')],
  ['Until 14 Mar 2028', buildSchedule('2027-01-09', '2028-03-14')],
  ['Last day', buildSchedule('2027-01-09', '2027-01-13')],
  ['Ended', buildSchedule('2027-01-13', '2027-01-13', {dailyEnd: '12:00'})],
  ['Cancelled', buildSchedule('2027-01-16', '2027-01-16', {status: 'cancelled'})],
])('gives the overline %s', (expectedText, event) => {
  expect(getEventOverline(event, NOW).text).toBe(expectedText);
});

it.each([
  ['On now', buildSchedule('2027-01-13')],
  ['Starts today', buildSchedule('2027-01-13', '2027-01-13', {dailyStart: '14:00'})],
  ['Starts tomorrow', buildSchedule('2027-01-14', '2027-01-15')],
  ['Next: Sat 16 Jan', buildSchedule('2027-01-02', '2027-03-14', {weekdays: [5, 6]})],
  ['Ends in 6 days', buildSchedule('2027-01-02', '2027-01-19')],
  ['Ends today', buildSchedule('2027-01-02', '2027-01-13')],
  ['Ended', buildSchedule('2027-01-02', '2027-01-12')],
  ['Cancelled', buildSchedule('2027-01-02', '2027-01-19', {status: 'cancelled'})],
  [undefined, buildSchedule('2027-03-01')],
])('gives the status %s', (expectedText, event) => {
  expect(getEventStatus(event, NOW)?.text).toBe(expectedText);
});

it('reports a run of 7 to 28 July as on now on 8 July', () => {
  const event = buildSchedule('2027-07-07', '2027-07-28');

  expect(getEventStatus(event, {date: '2027-07-08', time: '08:00'}).text).toBe('On now');
});
