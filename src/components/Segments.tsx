import type {ReactElement} from 'react';
import {View} from 'react-native';

import {SIZES, SPACING} from '../theme/tokens';
import {useIsCompactLayout} from '../theme/useIsCompactLayout';
import {createThemedStyles} from '../theme/useTheme';
import {AppText} from './AppText';
import {Touchable} from './Touchable';

interface SegmentsProps<Value> {
  options: readonly {value: Value; label: string}[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

/** Underlined tabs below a screen's header. */
export function Segments<Value extends string>({
  options,
  selectedValue,
  onSelect,
}: SegmentsProps<Value>): ReactElement {
  const styles = useStyles();
  const isCompact = useIsCompactLayout();
  return (
    <View role="tablist" style={styles.segments}>
      {options.map(({value, label}) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onSelect(value)}
            style={[styles.segment, isSelected && styles.selected]}>
            <AppText
              variant={isCompact ? 'secondaryStrong' : 'label'}
              color={isSelected ? 'accent' : 'neutral'}
              maxFontSizeMultiplier={1.3}
              style={styles.label}>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  segments: {
    flexDirection: 'row',
    marginHorizontal: SPACING.gutter,
    marginBottom: SPACING.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: SIZES.touchTarget,
    justifyContent: 'center',
    marginBottom: -1,
    paddingHorizontal: SPACING.xs,
    borderBottomWidth: 2,
    borderBottomColor: 'transparent',
  },
  selected: {borderBottomColor: colors.accent},
  label: {textAlign: 'center'},
}));
