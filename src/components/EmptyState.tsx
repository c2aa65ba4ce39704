import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {SPACING} from '../theme/tokens';
import {AppText} from './AppText';
import type {IconName} from './Icon';
import {IconDisc} from './IconDisc';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

export function EmptyState({icon, title, message, children}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <IconDisc icon={icon} />
      <AppText role="heading" variant="section" style={styles.title}>
        {title}
      </AppText>
      <AppText color="neutral" style={styles.message}>
        {message}
      </AppText>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.gutter,
  },
  title: {marginTop: SPACING.gutter, textAlign: 'center'},
  message: {maxWidth: 320, marginTop: SPACING.xs, textAlign: 'center'},
  actions: {minWidth: 248, maxWidth: '100%', gap: SPACING.sm, marginTop: SPACING.gutter},
});
