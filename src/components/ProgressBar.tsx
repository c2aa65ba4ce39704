import type {ReactElement} from 'react';
import {View} from 'react-native';

import {RADII} from '../theme/tokens';
import {createThemedStyles} from '../theme/useTheme';

interface ProgressBarProps {
  /** From 0 to 1. */
  ratio: number;
  accessibilityLabel: string;
}

export function ProgressBar({ratio, accessibilityLabel}: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const percent = Math.round(ratio * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}>
      <View style={[styles.fill, {width: `${percent}%`}]} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {alignSelf: 'stretch', borderRadius: RADII.round, backgroundColor: colors.track},
  fill: {height: 4, borderRadius: RADII.round, backgroundColor: colors.accentFill},
}));
