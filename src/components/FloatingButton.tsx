import type {ReactElement} from 'react';
import {ActivityIndicator} from 'react-native';

import {FLOATING_SHADOW, MAX_FONT_SCALES, RADII, SIZES, SPACING} from '../theme/tokens';
import {createThemedStyles, useTheme} from '../theme/useTheme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

interface FloatingButtonProps {
  label: string;
  icon: IconName;
  isBusy?: boolean;
  onPress: () => void;
}

/** A pill in inverted colours, for use over a list or a map. */
export function FloatingButton({
  label,
  icon,
  isBusy = false,
  onPress,
}: FloatingButtonProps): ReactElement {
  const styles = useStyles();
  const {colors} = useTheme();
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={() => onPress()}
      style={styles.button}>
      {isBusy ? (
        <ActivityIndicator color={colors.page} aria-hidden />
      ) : (
        <Icon name={icon} size={18} color="page" />
      )}
      <AppText variant="label" color="page" maxFontSizeMultiplier={MAX_FONT_SCALES.bar}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    minHeight: SIZES.touchTarget,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.gutter,
    borderRadius: RADII.round,
    backgroundColor: colors.text,
    boxShadow: FLOATING_SHADOW,
  },
}));
