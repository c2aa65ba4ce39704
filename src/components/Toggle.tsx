import type {ReactElement} from 'react';
import {View} from 'react-native';
import Animated, {useReducedMotion} from 'react-native-reanimated';

import {RADII, SIZES} from '../theme/tokens';
import {createThemedStyles} from '../theme/useTheme';
import {Touchable} from './Touchable';

export interface ToggleProps {
  accessibilityLabel: string;
  value: boolean;
  onValueChange: (value: boolean) => void;
}

/** A switch with a full-size touch target, which the platforms' own switches lack. */
export function Toggle({accessibilityLabel, value, onValueChange}: ToggleProps): ReactElement {
  const styles = useStyles();
  const transitionDuration = useReducedMotion() ? 0 : 150;
  return (
    <Touchable
      role="switch"
      aria-label={accessibilityLabel}
      aria-checked={value}
      onPress={() => onValueChange(!value)}
      style={styles.touchTarget}>
      <View style={[styles.track, value && styles.checkedTrack]}>
        <Animated.View
          style={[
            styles.thumb,
            {
              transform: [{translateX: value ? 20 : 0}],
              transitionProperty: 'transform',
              transitionDuration,
            },
          ]}
        />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  touchTarget: {height: SIZES.touchTarget, justifyContent: 'center', marginVertical: -4},
  track: {width: 50, padding: 2, borderRadius: RADII.round, backgroundColor: colors.track},
  checkedTrack: {backgroundColor: colors.accentFill},
  thumb: {width: 26, height: 26, borderRadius: RADII.round, backgroundColor: colors.onFill},
}));
