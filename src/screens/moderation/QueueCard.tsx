import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Badge} from '../../components/Badge';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import type {IconName} from '../../components/Icon';
import {Notice} from '../../components/Notice';
import type {ModerationRequest} from '../../features/moderation/useModerationRequest';
import {formatDaysAgo} from '../../features/time/formatDaysAgo';
import {useUkNow} from '../../features/time/useUkNow';
import type {Tone} from '../../theme/colors';
import {SIZES, SPACING} from '../../theme/tokens';
import {createThemedStyles} from '../../theme/useTheme';

export interface QueueBadge {
  label: string;
  icon: IconName;
  tone: Tone;
}

interface QueueAction {
  label: string;
  variant: 'primary' | 'secondary';
  /** Absent where `onPress` opens a sheet. */
  request?: ModerationRequest;
  onPress: () => void;
}

interface QueueCardProps {
  badge: QueueBadge;
  createdAt: string;
  /** Full-width rows that name what the item is about. */
  header?: ReactNode;
  /** The sender's own words. */
  note?: string;
  actions: QueueAction[];
  children?: ReactNode;
}

export function QueueCard({
  badge,
  createdAt,
  header,
  note,
  actions,
  children,
}: QueueCardProps): ReactElement {
  const styles = useStyles();
  const today = useUkNow().date;
  const startedAction = actions.find(({request}) => request && request.status !== 'idle');
  const errorMessage = actions.find(({request}) => request?.errorMessage)?.request?.errorMessage;
  return (
    <Card testID="queueCard">
      <View style={styles.summary}>
        <Badge {...badge} />
        <AppText variant="secondary" color="neutral">
          Sent {formatDaysAgo(createdAt, today)}
        </AppText>
      </View>
      {header}
      <View style={[styles.body, !header && styles.bodyWithoutHeader]}>
        {children}
        {note ? (
          <View style={styles.note}>
            <AppText selectable>{note}</AppText>
          </View>
        ) : null}
        {errorMessage !== undefined && !startedAction && (
          <Notice tone="danger" message={errorMessage} />
        )}
        <View style={styles.actions}>
          {actions.map(({request, ...buttonProps}) => (
            <Button
              key={buttonProps.label}
              {...buttonProps}
              isBusy={request?.status === 'pending'}
              isDisabled={startedAction !== undefined && request?.status !== 'pending'}
              style={styles.action}
            />
          ))}
        </View>
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.lg,
  },
  body: {gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg},
  bodyWithoutHeader: {paddingTop: SPACING.md},
  note: {paddingLeft: SPACING.md, borderLeftWidth: 3, borderLeftColor: colors.track},
  actions: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, marginTop: SPACING.xs},
  action: {flexGrow: 1, minWidth: 96, minHeight: SIZES.touchTarget},
}));
