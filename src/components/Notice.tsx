import type {ReactElement} from 'react';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';

import type {Tone} from '../theme/colors';
import {MAX_FONT_SCALES, RADII, SIZES, SPACING} from '../theme/tokens';
import {useFontScale} from '../theme/useFontScale';
import {useTheme} from '../theme/useTheme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

/** The action moves below a message that would be narrower. */
const MIN_MESSAGE_WIDTH = 110;

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: {label: string; onPress: () => void};
  /** Limits the text size of a notice that stays in view while the content scrolls. */
  isPinned?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A tinted line of status inside a screen. */
export function Notice({
  message,
  tone = 'warning',
  icon = 'alert-circle-outline',
  action,
  isPinned = false,
  style,
}: NoticeProps): ReactElement {
  const {colors} = useTheme();
  const flexBasis = MIN_MESSAGE_WIDTH * useFontScale();
  return (
    <View style={[styles.notice, {backgroundColor: colors[`${tone}Tint`]}, style]}>
      <Icon name={icon} size={18} color={tone} />
      <View style={styles.content}>
        <AppText
          role="alert"
          aria-live="polite"
          variant="secondaryStrong"
          color={tone}
          maxFontSizeMultiplier={isPinned ? MAX_FONT_SCALES.bar : MAX_FONT_SCALES.content}
          style={[styles.message, {flexBasis}]}>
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
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
  message: {flexGrow: 1, flexShrink: 1, paddingVertical: 10},
  action: {minHeight: SIZES.touchTarget, justifyContent: 'center'},
  actionLabel: {textDecorationLine: 'underline'},
});
