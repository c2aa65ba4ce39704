import {TZDate} from '@date-fns/tz';
import fc from 'fast-check';

import {buildPickerOptions, formatPickerValue} from './pickerValues';

it('keeps the calendar date of an instant just after local midnight', () => {
  expect(formatPickerValue(new TZDate(2027, 7, 27, 0, 15, 'Europe/London'), 'date')).toBe(
    '2027-08-27',
  );
});

it.each([
  [{mode: 'date', value: '2027-08-27'}, '2027-08-27'],
  [{mode: 'date', value: '2027-08-27', minimumDate: '2027-09-01'}, '2027-09-01'],
  [{mode: 'date', value: '2027-08-27', maximumDate: '2027-08-01'}, '2027-08-01'],
  [{mode: 'time', value: '01:30'}, '01:30'],
  [{mode: 'time', value: '24:00'}, '00:00'],
])('opens %j at %s', (props, expected) => {
  expect(formatPickerValue(buildPickerOptions(props).value, props.mode)).toBe(expected);
});

it('returns any date or time unchanged when the picker is not moved', () => {
  const arbitraryInstant = fc.date({
    min: new Date('2027-01-01'),
    max: new Date('2029-01-01'),
    noInvalidDate: true,
  });

  fc.assert(
    fc.property(arbitraryInstant, fc.constantFrom('date', 'time'), (instant, mode) => {
      const [date, time] = instant.toISOString().split('T');
      const value = mode === 'date' ? date : time.slice(0, 5);

      expect(formatPickerValue(buildPickerOptions({mode, value}).value, mode)).toBe(value);
    }),
    {seed: 1},
  );
});
