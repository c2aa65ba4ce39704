import {compareHours} from './hoursComparison';

const MONDAY_HOURS = [{weekday: 0, open: '10:00', close: '12:30'}];
const VENUE = {
  hasOpeningHours: true,
  intervalsStartDate: '2027-01-13',
  openingIntervals: [{date: '2027-01-18', open: '09:00', close: '17:00'}],
};

it('distinguishes unknown hours from a closed day', () => {
  const {days} = compareHours({
    venue: {...VENUE, hasOpeningHours: false},
    before: null,
    after: {hours: MONDAY_HOURS},
  });

  expect(days.slice(0, 2)).toEqual([
    {label: 'Mon', before: 'Not known', after: '10am – 12.30pm'},
    {label: 'Tue', before: 'Not known', after: 'Closed'},
  ]);
});

it('reads imported hours from the current week', () => {
  const {days} = compareHours({venue: VENUE, before: null, after: {hours: MONDAY_HOURS}});

  expect(days.slice(0, 2).map(day => day.before)).toEqual(['9am – 5pm', 'Closed']);
});

it('lists the other rules that a suggestion removes and adds', () => {
  const commonRules = {hours: MONDAY_HOURS, lastEntryMinutes: 30};

  const comparison = compareHours({
    venue: VENUE,
    before: {
      ...commonRules,
      seasons: [{name: 'Summer', start: 'easter', end: '10-31', hours: MONDAY_HOURS}],
    },
    after: {
      ...commonRules,
      bankHolidays: {closed: false, open: '11:00', close: '15:00'},
      exceptions: [{closed: true, date: '2027-12-24', endDate: '2027-12-26'}],
    },
  });

  expect(comparison).toMatchObject({
    removedRules: ['Summer, Easter – 31 Oct: Mon 10am – 12.30pm'],
    addedRules: ['Bank holidays: 11am – 3pm', '24 Dec 2027 – 26 Dec 2027: closed'],
  });
});
