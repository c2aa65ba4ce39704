import {getListedWeek} from './weekHours';

const buildInterval = date => ({date, open: '11:00', close: '16:00'});
const buildWeek = date => ({intervalsStartDate: date, openingIntervals: [buildInterval(date)]});

const VENUE = buildWeek('2027-01-13');
const SEASONAL_VENUE = {...VENUE, reopeningIntervals: [buildInterval('2027-04-03')]};

it.each([
  ['2027-01-19', '2027-01-13'],
  ['2027-01-20', '2027-01-20'],
])('after a search for %s, lists the week from %s', (searchDate, expectedDate) => {
  expect(getListedWeek(VENUE, buildWeek(searchDate)).intervalsStartDate).toBe(expectedDate);
});

it('lists the first week of the next season', () => {
  expect(getListedWeek({...SEASONAL_VENUE, openingIntervals: []})).toEqual(buildWeek('2027-04-03'));
});

it('lists the current week when it has an opening out of season', () => {
  expect(getListedWeek(SEASONAL_VENUE).intervalsStartDate).toBe('2027-01-13');
});
