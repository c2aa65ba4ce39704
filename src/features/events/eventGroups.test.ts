import fc from 'fast-check';

import {arbitraryNow, arbitrarySchedule, buildSchedule} from '../../../dev/testing/eventSchedules';
import {groupEvents} from './eventGroups';
import {findNextOccurrence} from './schedule';

const EVENTS = [
  {title: 'Ended', ...buildSchedule('2027-01-02', '2027-01-12')},
  {title: 'Exhibition', ...buildSchedule('2026-10-01', '2027-03-14')},
  {title: 'Closing', ...buildSchedule('2027-01-02', '2027-01-15', {dailyStart: '11:00'})},
  {title: 'Saturdays', ...buildSchedule('2027-01-02', '2027-03-14', {weekdays: [5]})},
  {title: 'Breakfast', ...buildSchedule('2027-01-13', '2027-01-13', {dailyEnd: '11:00'})},
  {title: 'Talk', ...buildSchedule('2027-01-14')},
];

function listGroups(period, date = '2027-01-13') {
  return groupEvents(EVENTS, period, {date, time: '12:00'}).map(
    ({heading, events}) => `${heading}: ${events.map(event => event.title).join(', ')}`,
  );
}

it('lists what is left of today by start time', () => {
  expect(listGroups('today')).toEqual(['Today: Exhibition, Closing']);
});

it('lists each day of the weekend, honouring weekdays', () => {
  expect(listGroups('weekend')).toEqual([
    'Saturday 16 Jan: Exhibition, Saturdays',
    'Sunday 17 Jan: Exhibition',
  ]);
});

it('lists only Sunday as the weekend on a Sunday', () => {
  expect(listGroups('weekend', '2027-01-17')).toEqual(['Today: Exhibition']);
});

it('lists upcoming events by next date, before the daily runs that have started', () => {
  expect(listGroups('upcoming')).toEqual([
    'Tomorrow: Talk',
    'Saturday 16 Jan: Saturdays',
    'Already on: Exhibition, Closing',
  ]);
});

it('lists only started runs as ending soon', () => {
  expect(listGroups('endingSoon')).toEqual(['Ends Friday 15 Jan: Closing']);
});

it('lists an event today or as upcoming exactly when it has an occurrence left', () => {
  fc.assert(
    fc.property(arbitrarySchedule, arbitraryNow, (event, now) => {
      const groups = ['today', 'upcoming'].flatMap(period => groupEvents([event], period, now));

      expect(groups.length > 0).toBe(findNextOccurrence(event, now) !== null);
    }),
    {seed: 1},
  );
});
