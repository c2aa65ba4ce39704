import type {ComponentProps, ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {FieldError} from '../../../components/form/FieldFrame';
import {SPACING} from '../../../theme/tokens';
import {TimeRangeInput} from './TimeRangeInput';

/** The times of a bank holiday or a special date, as a row of a `ListGroup`. */
export function DayTimesRow(props: ComponentProps<typeof TimeRangeInput>): ReactElement {
  const errorMessage = props.errors?.close?.message;
  return (
    <View style={styles.row}>
      <TimeRangeInput {...props} />
      {errorMessage !== undefined && <FieldError message={errorMessage} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md},
});
