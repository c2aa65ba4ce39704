import {listPresetDates} from './visitDates';

it.each([
  ['a Wednesday', '2027-01-13', ['2027-01-14', '2027-01-16', '2027-01-17']],
  ['a Saturday', '2027-01-16', ['2027-01-16', '2027-01-17', '2027-01-23']],
  ['a Sunday', '2027-01-31', ['2027-01-31', '2027-02-01', '2027-02-06', '2027-02-07']],
])('lists tomorrow and the weekend in order on %s', (_weekday, today, expected) => {
  expect(listPresetDates(today).map(({date}) => date)).toEqual(expected);
});
