import type {ReactElement} from 'react';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';

import type {Tone} from '../theme/colors';
import {RADII, SIZES, SPACING} from '../theme/tokens';
import {useTheme} from '../theme/useTheme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: {label: string; onPress: () => void};
  style?: StyleProp<ViewStyle>;
}

/** A tinted line of status inside a screen. */
export function Notice({
  message,
  tone = 'warning',
  icon = 'alert-circle-outline',
  action,
  style,
}: NoticeProps): ReactElement {
  const {colors} = useTheme();
  return (
    <View style={[styles.notice, {backgroundColor: colors[`${tone}Tint`]}, style]}>
      <Icon name={icon} size={18} color={tone} />
      <AppText
        role="alert"
        aria-live="polite"
        variant="secondaryStrong"
        color={tone}
        style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <AppText variant="secondaryStrong" color={tone} style={styles.actionLabel}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.button,
  },
  message: {flex: 1, paddingVertical: 10},
  action: {minHeight: SIZES.touchTarget, maxWidth: '40%', justifyContent: 'center'},
  actionLabel: {textDecorationLine: 'underline'},
});
