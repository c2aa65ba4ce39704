import type {ReactElement} from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

import {IconButton} from '../../components/IconButton';
import {type HeartTarget, useSaveToggle} from '../../features/saves/useSaveToggle';

const SPRING = {duration: 350, dampingRatio: 0.4};

type HeartButtonProps = HeartTarget & {variant?: 'plain' | 'overlay' | 'surface'};

export function HeartButton({variant = 'plain', ...target}: HeartButtonProps): ReactElement {
  const {name, isSaved, toggleSave} = useSaveToggle(target);
  const scale = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({transform: [{scale: scale.get()}]}));

  function toggleWithSpring(): void {
    // Reanimated skips these animations when Reduce Motion is on.
    scale.set(withSequence(withTiming(0.7, {duration: 70}), withSpring(1, SPRING)));
    toggleSave();
  }

  return (
    <Animated.View style={animatedStyle}>
      <IconButton
        icon={isSaved ? 'heart' : 'heart-outline'}
        color={isSaved ? 'heart' : undefined}
        variant={variant}
        accessibilityLabel={isSaved ? `Remove ${name} from Saved` : `Save ${name}`}
        onPress={toggleWithSpring}
      />
    </Animated.View>
  );
}
