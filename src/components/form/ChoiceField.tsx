import type {ReactElement} from 'react';
import {type FieldValues, useController} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';

import {SPACING} from '../../theme/tokens';
import {Chip} from '../Chip';
import {FieldFrame} from './FieldFrame';
import type {OptionFieldProps} from './options';

/** Chooses one of a few options, which are all in view as chips. */
export function ChoiceField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  options,
}: OptionFieldProps<Values, Output>): ReactElement {
  const {
    field: {value, onChange},
    fieldState,
  } = useController({control, name});
  return (
    <FieldFrame label={label} hint={hint} errorMessage={fieldState.error?.message}>
      <View role="radiogroup" aria-label={label} style={styles.chips}>
        {options.map(option => (
          <Chip
            key={option.value}
            role="radio"
            label={option.label}
            accessibilityLabel={`${label}: ${option.label}`}
            icon={option.value === value ? 'check' : option.icon}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  chips: {flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm},
});
