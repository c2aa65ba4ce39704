import {type ReactNode, useState} from 'react';
import {Keyboard} from 'react-native';

import type {DateTimePickerProps} from '../../services/dateTimePicker';
import {useServices} from '../../services/ServicesProvider';

/** An `endTime` is a time whose midnight is 24:00, the end of the day. */
export type DateTimeKind = 'date' | 'time' | 'endTime';

interface PickerOptions extends Pick<DateTimePickerProps, 'title' | 'value' | 'onConfirm'> {
  kind: DateTimeKind;
}

/** Returns the platform's picker, which the caller renders, and the function that opens it. */
export function useDateTimePicker({kind, title, value, onConfirm}: PickerOptions): {
  picker: ReactNode;
  openPicker: () => void;
} {
  const {DateTimePicker} = useServices();
  const [isOpen, setIsOpen] = useState(false);
  const picker = isOpen && (
    <DateTimePicker
      mode={kind === 'date' ? 'date' : 'time'}
      title={title}
      value={value === '24:00' ? '00:00' : value}
      onConfirm={pickedValue => {
        setIsOpen(false);
        onConfirm(kind === 'endTime' && pickedValue === '00:00' ? '24:00' : pickedValue);
      }}
      onCancel={() => setIsOpen(false)}
    />
  );

  function openPicker(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return {picker, openPicker};
}
