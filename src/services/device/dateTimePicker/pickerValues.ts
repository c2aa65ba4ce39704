import {clamp, format, parse} from 'date-fns';
import {maxTime} from 'date-fns/constants';

import type {DateTimePickerProps} from '../../dateTimePicker';

type PickerMode = DateTimePickerProps['mode'];

interface NativePickerOptions {
  mode: PickerMode;
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
}

const PATTERNS = {date: 'yyyy-MM-dd', time: 'HH:mm'};
/** A day without a daylight saving transition, so that every time of day exists. */
const REFERENCE_DATE = new Date(2001, 0, 15);

function parsePickerValue(value: string, mode: PickerMode): Date {
  return parse(value, PATTERNS[mode], REFERENCE_DATE);
}

/** Reads calendar fields in the device's time zone, which is the one that the picker displays. */
export function formatPickerValue(date: Date, mode: PickerMode): string {
  return format(date, PATTERNS[mode]);
}

export function buildPickerOptions(props: DateTimePickerProps): NativePickerOptions {
  const {mode, value} = props;
  const [minimumDate, maximumDate] = [props.minimumDate, props.maximumDate].map(limit =>
    mode === 'date' && limit ? parsePickerValue(limit, mode) : undefined,
  );
  // 24:00 is a valid closing time, which the native pickers display as 00:00.
  const date = value ? parsePickerValue(value.replace('24:00', '00:00'), mode) : new Date();
  return {
    mode,
    value: clamp(date, {start: minimumDate ?? date, end: maximumDate ?? maxTime}),
    minimumDate,
    maximumDate,
  };
}
