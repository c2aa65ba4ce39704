import {format, parseISO} from 'date-fns';
import type {ReactElement} from 'react';
import {type FieldValues, useController} from 'react-hook-form';
import {View} from 'react-native';

import type {FieldProps} from './fieldProps';
import {PickerBox} from './PickerBox';
import {type DateTimeKind, useDateTimePicker} from './useDateTimePicker';

interface DateTimeOptions {
  kind: DateTimeKind;
  label: string;
  /** What the picker shows while the field is empty. */
  suggestedValue: string;
  /** A date-fns pattern. */
  datePattern?: string;
  placeholder?: string;
  hint?: string;
}

interface DateTimeInputProps extends DateTimeOptions {
  /** `YYYY-MM-DD` or `HH:MM`. */
  value: string | null;
  errorMessage?: string;
  onChange: (value: string) => void;
  onClear?: () => void;
}

export function DateTimeInput({
  kind,
  value,
  suggestedValue,
  datePattern = 'EEE d MMM yyyy',
  onChange,
  ...boxProps
}: DateTimeInputProps): ReactElement {
  const {picker, openPicker} = useDateTimePicker({
    kind,
    title: boxProps.label,
    value: value ?? suggestedValue,
    onConfirm: onChange,
  });
  const isDate = kind === 'date';
  return (
    <View>
      <PickerBox
        text={isDate && value !== null ? format(parseISO(value), datePattern) : value}
        icon={isDate ? 'calendar-blank-outline' : 'clock-outline'}
        onPress={openPicker}
        {...boxProps}
      />
      {picker}
    </View>
  );
}

type DateTimeFieldProps<Values extends FieldValues, Output> = DateTimeOptions &
  FieldProps<Values, Output, string | null> & {isOptional?: boolean};

export function DateTimeField<Values extends FieldValues, Output>({
  control,
  name,
  isOptional = false,
  ...options
}: DateTimeFieldProps<Values, Output>): ReactElement {
  const {
    field: {value, onChange},
    fieldState,
  } = useController({control, name});
  return (
    <DateTimeInput
      value={value}
      errorMessage={fieldState.error?.message}
      onChange={onChange}
      onClear={isOptional ? () => onChange(null) : undefined}
      {...options}
    />
  );
}
