import {createEventSchema} from './eventSchema';
import {EMPTY_EVENT} from './eventValues';

function parseEvent(values) {
  return createEventSchema('2027-01-13').safeParse({
    ...EMPTY_EVENT,
    title: 'Open Day',
    startDate: '2027-01-16',
    ...values,
  });
}

it.each([
  [{startDate: null}, ['startDate']],
  [{startDate: '2027-01-12'}, ['startDate']],
  [{dailyEnd: '16:00'}, ['dailyStart']],
  [{dailyStart: '16:00', dailyEnd: '16:00'}, ['dailyEnd']],
  [{endDate: '2027-01-17', weekdays: [2]}, ['weekdays']],
  [{locationKind: 'elsewhere'}, ['locationText', 'lat']],
])('refuses %j at %j', (values, expectedFields) => {
  expect(parseEvent(values).error.issues.flatMap(issue => issue.path)).toEqual(expectedFields);
});

it('ends a one-day event on its start date, without weekdays', () => {
  expect(parseEvent({weekdays: [2]}).data.fields).toMatchObject({
    endDate: '2027-01-16',
    weekdays: null,
  });
});

it('drops a chosen weekday that is outside the dates', () => {
  expect(parseEvent({endDate: '2027-01-18', weekdays: [0, 2]}).data.fields.weekdays).toEqual([0]);
});

it('sends no location for an event that has moved back to the venue', () => {
  const {fields} = parseEvent({locationText: 'Village Hall', lat: 54, lng: -1}).data;

  expect(fields).toMatchObject({locationText: null, lat: null, lng: null});
});
