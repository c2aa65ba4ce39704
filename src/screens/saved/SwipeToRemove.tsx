import {type ReactElement, type ReactNode, useLayoutEffect, useRef} from 'react';
import {View} from 'react-native';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, {type SharedValue, useAnimatedStyle} from 'react-native-reanimated';

import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {RADII, SPACING} from '../../theme/tokens';
import {createThemedStyles} from '../../theme/useTheme';

const ACTION_WIDTH = 88;

interface SwipeToRemoveProps {
  /** Identifies the item, because a list recycles this component for other items. */
  itemKey: string;
  onRemove: () => void;
  children: ReactNode;
}

/** Removes its row when a swipe is released with the action fully revealed. */
export function SwipeToRemove({itemKey, onRemove, children}: SwipeToRemoveProps): ReactElement {
  const styles = useStyles();
  const swipeable = useRef<SwipeableMethods>(null);
  useLayoutEffect(() => swipeable.current?.reset(), [itemKey]);
  return (
    <ReanimatedSwipeable
      ref={swipeable}
      rightThreshold={ACTION_WIDTH}
      renderRightActions={progress => <RemoveAction progress={progress} />}
      onSwipeableWillOpen={onRemove}
      containerStyle={styles.container}>
      {children}
    </ReanimatedSwipeable>
  );
}

function RemoveAction({progress}: {progress: SharedValue<number>}): ReactElement {
  const styles = useStyles();
  // At rest, the fill would show around the row's rounded corners.
  const visibility = useAnimatedStyle(() => ({opacity: progress.get() > 0 ? 1 : 0}));
  return (
    <Animated.View aria-hidden style={[styles.action, visibility]}>
      <View style={styles.fill} />
      <Icon name="trash-can-outline" size={22} color="onFill" />
      <AppText variant="caption" color="onFill" maxFontSizeMultiplier={1.4}>
        Remove
      </AppText>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: {borderRadius: RADII.card},
  action: {width: ACTION_WIDTH, alignItems: 'center', justifyContent: 'center', gap: SPACING.xxs},
  fill: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: 1000,
    backgroundColor: colors.dangerFill,
  },
}));
