import {type ReactElement, useState} from 'react';
import {View} from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';

import {RADII, SIZES} from '../theme/tokens';
import {createThemedStyles} from '../theme/useTheme';

const THUMB_SIZE = 24;
const DRAG_THRESHOLD_POINTS = 4;

interface SliderProps {
  value: number;
  minimumValue: number;
  maximumValue: number;
  accessibilityLabel: string;
  spokenValue: string;
  onValueChange: (value: number) => void;
}

/**
 * Selects an integer on a quadratic scale, which gives low values more of the track.
 * The platform sliders have a fixed height below the minimum touch target.
 */
export function Slider({
  value,
  minimumValue,
  maximumValue,
  accessibilityLabel,
  spokenValue,
  onValueChange,
}: SliderProps): ReactElement {
  const styles = useStyles();
  const [trackWidth, setTrackWidth] = useState(1);
  const span = maximumValue - minimumValue;
  const filledPercent = 100 * Math.sqrt((value - minimumValue) / span);

  function changeValue(nextValue: number): void {
    onValueChange(Math.min(maximumValue, Math.max(minimumValue, Math.round(nextValue))));
  }

  function moveThumb({x}: {x: number}): void {
    const ratio = Math.max(0, x - THUMB_SIZE / 2) / trackWidth;
    changeValue(minimumValue + span * ratio ** 2);
  }

  const gesture = useCompetingGestures(
    usePanGesture({
      runOnJS: true,
      activeOffsetX: [-DRAG_THRESHOLD_POINTS, DRAG_THRESHOLD_POINTS],
      onUpdate: moveThumb,
    }),
    useTapGesture({runOnJS: true, onActivate: moveThumb}),
  );

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="slider"
        aria-label={accessibilityLabel}
        aria-valuemin={minimumValue}
        aria-valuemax={maximumValue}
        aria-valuenow={value}
        aria-valuetext={spokenValue}
        accessibilityActions={[{name: 'increment'}, {name: 'decrement'}]}
        onAccessibilityAction={({nativeEvent}) =>
          changeValue(value + (nativeEvent.actionName === 'increment' ? 1 : -1))
        }
        style={styles.touchTarget}>
        <View
          onLayout={({nativeEvent}) => setTrackWidth(nativeEvent.layout.width)}
          style={styles.track}>
          <View style={[styles.fill, {width: `${filledPercent}%`}]} />
          <View style={[styles.thumb, {left: `${filledPercent}%`}]} />
        </View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles(colors => ({
  touchTarget: {
    height: SIZES.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: THUMB_SIZE / 2,
  },
  track: {
    height: 4,
    justifyContent: 'center',
    borderRadius: RADII.round,
    backgroundColor: colors.track,
  },
  fill: {height: 4, borderRadius: RADII.round, backgroundColor: colors.accentFill},
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginLeft: -THUMB_SIZE / 2,
    borderRadius: RADII.round,
    borderWidth: 2,
    borderColor: colors.accentFill,
    backgroundColor: colors.onFill,
  },
}));
