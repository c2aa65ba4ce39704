import type {ReactElement} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';

import {AppText} from '../../components/AppText';
import {Touchable} from '../../components/Touchable';
import {SIZES} from '../../theme/tokens';
import {useTheme} from '../../theme/useTheme';

interface RowActionProps {
  label: string;
  /** Follows `label` for a screen reader, since every row has the same `label`. */
  targetName: string;
  color: 'accent' | 'danger';
  isBusy?: boolean;
  onPress: () => void;
}

export function RowAction({
  label,
  targetName,
  color,
  isBusy = false,
  onPress,
}: RowActionProps): ReactElement {
  const {colors} = useTheme();
  return (
    <Touchable
      aria-label={`${label} ${targetName}`}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={() => onPress()}
      style={styles.action}>
      {isBusy ? (
        <ActivityIndicator color={colors[color]} aria-hidden />
      ) : (
        <AppText variant="label" color={color} maxFontSizeMultiplier={1.4}>
          {label}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  action: {
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
