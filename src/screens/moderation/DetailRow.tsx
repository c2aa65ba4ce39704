import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Icon, type IconName} from '../../components/Icon';
import {Touchable} from '../../components/Touchable';
import {openExternalUrl} from '../../features/links/externalLinks';
import {useAppDispatch} from '../../store/hooks';
import type {Tone} from '../../theme/colors';
import {SIZES, SPACING} from '../../theme/tokens';

interface DetailRowProps {
  icon: IconName;
  label: string;
  value: string;
  tone?: Tone;
  /** Makes the row a link. */
  url?: string | null;
}

export function DetailRow({
  icon,
  label,
  value,
  tone = 'neutral',
  url,
}: DetailRowProps): ReactElement {
  const dispatch = useAppDispatch();
  const content = (
    <>
      <Icon name={icon} color={tone} />
      <View style={styles.text}>
        <AppText variant="secondary" color={tone}>
          {label}
        </AppText>
        <AppText color={url ? 'accent' : 'text'} style={styles.value}>
          {value}
        </AppText>
      </View>
    </>
  );
  return url ? (
    <Touchable
      role="link"
      aria-label={`${label}, ${value}`}
      onPress={() => dispatch(openExternalUrl(url))}
      style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View accessible style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  text: {flex: 1},
  value: {fontSize: 14, lineHeight: 19, fontWeight: '600'},
});
