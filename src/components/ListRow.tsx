import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import type {Tone} from '../theme/colors';
import {SPACING} from '../theme/tokens';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {IconTile} from './IconTile';
import {type AccessibilityActionProps, Touchable, type TouchableProps} from './Touchable';

interface ListRowProps
  extends
    AccessibilityActionProps,
    Pick<TouchableProps, 'role' | 'aria-checked' | 'aria-expanded'> {
  title: ReactNode;
  /** The text of `title` for a screen reader, where `title` is not a string. */
  spokenTitle?: string;
  subtitle?: string | null;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon tile. */
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  spokenTitle = String(title),
  subtitle,
  icon,
  tone,
  onPress,
  leading = icon && <IconTile icon={icon} tone={tone} />,
  trailing = onPress && <Icon name="chevron-right" color="neutral" />,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <AppText variant="label" color={tone === 'danger' ? 'danger' : 'text'}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="secondary" color="neutral">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing}
    </>
  );
  return onPress ? (
    <Touchable
      aria-label={subtitle ? `${spokenTitle}, ${subtitle}` : spokenTitle}
      onPress={() => onPress()}
      style={styles.row}
      {...accessibilityProps}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  text: {flex: 1},
});
