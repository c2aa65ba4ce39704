import {type ReactElement, useState} from 'react';
import {type FieldValues, useController} from 'react-hook-form';
import {View} from 'react-native';

import {OptionSheet} from '../OptionSheet';
import type {OptionFieldProps} from './options';
import {PickerBox} from './PickerBox';

/** Chooses one of many options in a sheet. */
export function SelectField<Values extends FieldValues, Output>({
  control,
  name,
  options,
  ...boxProps
}: OptionFieldProps<Values, Output>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const {
    field: {value, onChange},
    fieldState,
  } = useController({control, name});
  return (
    <View>
      <PickerBox
        text={options.find(option => option.value === value)?.label ?? null}
        icon="chevron-down"
        errorMessage={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
        {...boxProps}
      />
      <OptionSheet<string>
        title={boxProps.label}
        options={options}
        selectedValue={value}
        isVisible={isOpen}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </View>
  );
}
