import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {useEffect, useEffectEvent, useState} from 'react';

import type {DateTimePickerProps} from '../../dateTimePicker';
import {buildPickerOptions, formatPickerValue} from './pickerValues';

/** Uses the imperative API, because the library's component resets its dialog when a callback changes. */
export function AndroidDateTimePicker(props: DateTimePickerProps): null {
  const [options] = useState(() => buildPickerOptions(props));
  const confirmDate = useEffectEvent((date: Date) =>
    props.onConfirm(formatPickerValue(date, options.mode)),
  );
  const cancelPicker = useEffectEvent(() => props.onCancel());

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...options,
      onValueChange: (_event, date) => confirmDate(date),
      onDismiss: () => cancelPicker(),
      onError: () => cancelPicker(),
    });
    return () => {
      DateTimePickerAndroid.dismiss(options.mode);
    };
  }, [options]);

  return null;
}
