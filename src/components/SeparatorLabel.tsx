import type {ReactElement} from 'react';
import {View} from 'react-native';

import {SPACING} from '../theme/tokens';
import {createThemedStyles} from '../theme/useTheme';
import {AppText} from './AppText';

/** A group heading between two hairlines. */
export function SeparatorLabel({label}: {label: string}): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.separator}>
      <View style={styles.line} />
      <AppText role="heading" variant="overline" color="neutral" style={styles.label}>
        {label}
      </AppText>
      <View style={styles.line} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  separator: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.md,
  },
  line: {flex: 1, height: 1, backgroundColor: colors.border},
  label: {flexShrink: 1, textAlign: 'center'},
}));
