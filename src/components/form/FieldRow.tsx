import {Children, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {SPACING} from '../../theme/tokens';
import {useFontScale} from '../../theme/useFontScale';

const MIN_FIELD_WIDTH = 116;

/** Short fields side by side, which stack when the text is enlarged. */
export function FieldRow({children}: {children: ReactNode}): ReactElement {
  const flexBasis = MIN_FIELD_WIDTH * useFontScale();
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        field => field && <View style={[styles.field, {flexBasis}]}>{field}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md},
  field: {flexGrow: 1},
});
