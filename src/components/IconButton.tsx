import type {ReactElement} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';

import type {ColorName} from '../theme/colors';
import {RADII, SIZES} from '../theme/tokens';
import {createThemedStyles} from '../theme/useTheme';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

const ICON_COLORS = {surface: 'text', overlay: 'onFill', plain: 'neutral'} as const;

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  /** `overlay` is for use on a photo or cover. */
  variant?: keyof typeof ICON_COLORS;
  color?: ColorName;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = 'surface',
  color = ICON_COLORS[variant],
  style,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], style]}>
      <Icon name={icon} size={24} color={color} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
  },
  surface: {backgroundColor: colors.card, borderWidth: 1, borderColor: colors.cardBorder},
  overlay: {backgroundColor: colors.scrim, borderWidth: 1, borderColor: colors.scrimBorder},
  plain: {},
}));
