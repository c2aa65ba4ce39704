import {format} from 'date-fns';

import {buildSchedule} from '../../../dev/testing/eventSchedules';
import {getCalendarPeriod} from './calendarEntry';

it.each([
  ['2027-01-16', '10:00', '17:00', '2027-01-16T10:00Z', '2027-01-16T17:00Z'],
  ['2027-03-14', '02:30', '17:00', '2027-03-14T02:30Z', '2027-03-14T17:00Z'],
  ['2027-03-28', '00:30', '17:00', '2027-03-28T00:30Z', '2027-03-28T16:00Z'],
  ['2027-08-27', '00:15', '24:00', '2027-08-26T23:15Z', '2027-08-27T23:00Z'],
  ['2027-08-27', '19:00', null, '2027-08-27T18:00Z', '2027-08-27T19:00Z'],
  ['2027-10-31', '00:30', '17:00', '2027-10-30T23:30Z', '2027-10-31T17:00Z'],
])('converts %s, %s to %s, from UK time', (date, dailyStart, dailyEnd, startsAt, endsAt) => {
  const event = buildSchedule('2027-01-01', '2027-12-31', {dailyStart, dailyEnd});

  expect(getCalendarPeriod(event, date)).toEqual({
    startsAt: new Date(startsAt),
    endsAt: new Date(endsAt),
    isAllDay: false,
  });
});

it.each([
  ['one day', '2027-07-10', null, '10 Jul'],
  ['a short run', '2027-07-12', null, '12 Jul'],
  ['a short run on chosen weekdays', '2027-07-12', [0, 5], '10 Jul'],
  ['a long run', '2027-10-01', null, '10 Jul'],
])(
  'puts the all-day entry of %s on the device’s dates',
  (_name, endDate, weekdays, expectedEnd) => {
    const event = buildSchedule('2027-07-10', endDate, {
      weekdays,
      dailyStart: null,
      dailyEnd: null,
    });

    const {startsAt, endsAt, isAllDay} = getCalendarPeriod(event, '2027-07-10');

    expect([format(startsAt, 'd MMM'), format(endsAt, 'd MMM'), isAllDay]).toEqual([
      '10 Jul',
      expectedEnd,
      true,
    ]);
  },
);
