import type {ReactElement} from 'react';
import {View} from 'react-native';

import {RADII, SPACING} from '../../theme/tokens';
import {createThemedStyles} from '../../theme/useTheme';
import {AppText} from '../AppText';
import {Icon} from '../Icon';
import {Touchable} from '../Touchable';

const SQUARE_SIZE = 28;

interface StepIndicatorProps {
  labels: readonly string[];
  currentIndex: number;
  onSelect: (index: number) => void;
}

/** Numbered squares joined by hairlines. */
export function StepIndicator({labels, currentIndex, onSelect}: StepIndicatorProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.steps}>
      {labels.map((label, index) => {
        const isCurrent = index === currentIndex;
        const isComplete = index < currentIndex;
        return (
          <Touchable
            key={label}
            role="tab"
            aria-label={`Step ${index + 1} of ${labels.length}: ${label}`}
            aria-selected={isCurrent}
            onPress={() => onSelect(index)}
            style={styles.step}>
            <View style={styles.marker}>
              <View style={[styles.line, index > 0 && styles.visibleLine]} />
              <View
                style={[styles.square, isComplete && styles.complete, isCurrent && styles.current]}>
                {isComplete ? (
                  <Icon name="check" size={16} color="accent" />
                ) : (
                  <AppText
                    variant="secondaryStrong"
                    color={isCurrent ? 'onFill' : 'neutral'}
                    maxFontSizeMultiplier={1.3}>
                    {index + 1}
                  </AppText>
                )}
              </View>
              <View style={[styles.line, index < labels.length - 1 && styles.visibleLine]} />
            </View>
            <AppText
              variant="caption"
              color={isCurrent ? 'text' : 'neutral'}
              maxFontSizeMultiplier={1.3}>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  steps: {flexDirection: 'row', marginHorizontal: SPACING.gutter, marginBottom: SPACING.lg},
  step: {flex: 1, alignItems: 'center', gap: SPACING.xs},
  marker: {alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
  line: {flex: 1, height: 1},
  visibleLine: {backgroundColor: colors.track},
  square: {
    width: SQUARE_SIZE,
    height: SQUARE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.badge,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  complete: {borderColor: colors.accentBorder, backgroundColor: colors.accentTint},
  current: {borderColor: colors.accentFill, backgroundColor: colors.accentFill},
}));
