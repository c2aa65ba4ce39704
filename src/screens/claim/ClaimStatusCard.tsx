import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import type {ClaimState} from '../../api/generated';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {SPACING} from '../../theme/tokens';
import {useTheme} from '../../theme/useTheme';

const APPEARANCE_BY_STATE = {
  pending: {title: 'Claim pending', tone: 'warning', icon: 'clock-outline'},
  approved: {title: 'Claim approved', tone: 'success', icon: 'check-decagram-outline'},
  rejected: {title: 'Claim rejected', tone: 'danger', icon: 'close-circle-outline'},
} as const;

interface ClaimStatusCardProps {
  state: ClaimState;
  message: string | null;
  /** The row that offers the next step. */
  children?: ReactNode;
}

export function ClaimStatusCard({state, message, children}: ClaimStatusCardProps): ReactElement {
  const {colors} = useTheme();
  const {title, tone, icon} = APPEARANCE_BY_STATE[state];
  return (
    <Card>
      <View aria-live="polite" style={[styles.status, {backgroundColor: colors[`${tone}Tint`]}]}>
        <View style={styles.heading}>
          <Icon name={icon} color={tone} />
          <AppText role="heading" variant="rowTitle" color={tone} style={styles.title}>
            {title}
          </AppText>
        </View>
        <AppText>{message}</AppText>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  status: {gap: SPACING.xs, padding: SPACING.lg},
  heading: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
  title: {flex: 1},
});
