import fc from 'fast-check';

import {addDaysToDate, convertToTime, getUkDateTime} from '../time/ukTime';
import {formatOpenStatus, getOpenStatus, getStatusOnDate} from './openStatus';

function buildDailyHours(startDate, ...timeRanges) {
  const openingIntervals = [0, 1, 2, 3, 4, 5, 6].flatMap(offset =>
    timeRanges.map(range => ({
      date: addDaysToDate(startDate, offset),
      open: range.slice(0, 5),
      close: range.slice(6),
    })),
  );
  return {
    hasOpeningHours: true,
    intervalsStartDate: startDate,
    openingIntervals,
    nextOpening: null,
    isClosedForSeason: false,
  };
}

function getLabelAt(venue, instant) {
  const status = getOpenStatus(venue, getUkDateTime(Date.parse(instant)));
  return status && formatOpenStatus(status);
}

it.each([
  [['11:00-17:00'], '2027-01-13T10:00Z', 'Opens 11am'],
  [['11:00-17:00'], '2027-01-13T11:00Z', 'Open · closes 5pm'],
  [['11:00-17:00'], '2027-01-13T16:15Z', 'Closes soon · 5pm'],
  [['11:00-17:00'], '2027-01-13T17:00Z', 'Closed · opens 11am tomorrow'],
  [['10:00-13:00', '14:00-17:00'], '2027-01-13T13:30Z', 'Opens 2pm'],
  [['10:00-16:30'], '2027-03-28T09:30Z', 'Open · closes 4.30pm'],
  [['10:00-17:00'], '2027-10-31T09:30Z', 'Opens 10am'],
  [['18:00-24:00'], '2027-01-13T23:59Z', 'Closes soon · midnight'],
  [['18:00-24:00'], '2027-01-13T09:00Z', 'Opens 6pm'],
  [['00:00-24:00'], '2027-01-13T23:30Z', 'Open 24 hours'],
])('labels %j at %s as "%s"', (timeRanges, instant, expectedLabel) => {
  const venue = buildDailyHours(instant.slice(0, 10), ...timeRanges);

  expect(getLabelAt(venue, instant)).toBe(expectedLabel);
});

it('uses UK time on a device in New York', () => {
  const instant = '2027-07-01T16:30Z';

  const label = getLabelAt(buildDailyHours('2027-07-01', '10:00-17:00'), instant);

  expect([new Date(instant).getHours(), label]).toEqual([12, 'Closed · opens 10am tomorrow']);
});

it('never labels unknown hours as closed', () => {
  const venue = {...buildDailyHours('2027-01-13'), hasOpeningHours: false};

  expect(getLabelAt(venue, '2027-01-13T12:00Z')).toBe('Hours not known');
});

it('names the date on which a long closure ends', () => {
  const nextOpening = {date: '2027-09-01', open: '10:00', close: '17:00'};

  expect(getLabelAt({...buildDailyHours('2027-08-25'), nextOpening}, '2027-08-25T12:00Z')).toBe(
    'Closed · opens 1 Sep',
  );
});

it('labels a seasonal closure', () => {
  const nextOpening = {date: '2027-03-27', open: '10:00', close: '17:00'};
  const venue = {...buildDailyHours('2027-01-13'), nextOpening, isClosedForSeason: true};

  expect(getLabelAt(venue, '2027-01-13T12:00Z')).toBe('Closed for the season · opens 27 Mar');
});

it('gives no label to a cached result that is older than its intervals', () => {
  expect(getLabelAt(buildDailyHours('2027-01-06', '10:00-17:00'), '2027-01-13T12:00Z')).toBeNull();
});

it('lists the intervals of a chosen date', () => {
  const venue = buildDailyHours('2027-01-16', '10:00-13:00', '14:00-17:00');

  expect(formatOpenStatus(getStatusOnDate(venue, '2027-01-16'))).toBe(
    'Sat 16 Jan · 10am – 1pm, 2pm – 5pm',
  );
});

it('is open exactly from the opening time until the closing time', () => {
  const minutes = fc.integer({min: 0, max: 1439});
  fc.assert(
    fc.property(minutes, minutes, minutes, (open, close, now) => {
      fc.pre(open < close);
      const venue = buildDailyHours('2027-01-13', `${convertToTime(open)}-${convertToTime(close)}`);

      const status = getOpenStatus(venue, {date: '2027-01-13', time: convertToTime(now)});

      expect(status.kind === 'open').toBe(open <= now && now < close);
    }),
    {seed: 1},
  );
});
