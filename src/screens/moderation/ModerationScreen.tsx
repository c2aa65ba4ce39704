import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import type {
  FeedbackResponse,
  ModerationCounts,
  PendingClaim,
  PendingCorrection,
} from '../../api/generated';
import {Chip} from '../../components/Chip';
import {Screen} from '../../components/Screen';
import {Segments} from '../../components/Segments';
import {StackHeader} from '../../components/StackHeader';
import {moderationApi, QUEUE_QUERY_OPTIONS} from '../../features/moderation/moderationApi';
import type {ScreenProps} from '../../navigation/routes';
import {SPACING} from '../../theme/tokens';
import {ClaimCard} from './ClaimCard';
import {CorrectionCard} from './CorrectionCard';
import {FeedbackCard} from './FeedbackCard';
import {QueueView} from './QueueView';

type QueueName = 'Claims' | 'Corrections' | 'Feedback';

const QUEUES: {name: QueueName; countField: keyof ModerationCounts}[] = [
  {name: 'Claims', countField: 'claimCount'},
  {name: 'Corrections', countField: 'correctionCount'},
  {name: 'Feedback', countField: 'feedbackCount'},
];

function ClaimQueue(): ReactElement {
  const result = moderationApi.useListPendingClaimsQuery(undefined, QUEUE_QUERY_OPTIONS);
  return (
    <QueueView<PendingClaim>
      result={result}
      emptyTitle="No claims waiting"
      emptyMessage="Requests to manage a venue appear here. Pull down to check for new ones."
      renderItem={claim => <ClaimCard claim={claim} />}
    />
  );
}

function CorrectionQueue(): ReactElement {
  const result = moderationApi.useListPendingCorrectionsQuery(undefined, QUEUE_QUERY_OPTIONS);
  return (
    <QueueView<PendingCorrection>
      result={result}
      emptyTitle="No corrections waiting"
      emptyMessage="Visitors’ suggestions and reports appear here. Pull down to check for new ones."
      renderItem={correction => <CorrectionCard correction={correction} />}
    />
  );
}

function FeedbackQueue(): ReactElement {
  const result = moderationApi.useListFeedbackQuery({}, QUEUE_QUERY_OPTIONS);
  return (
    <QueueView<FeedbackResponse>
      result={result}
      emptyTitle="No feedback waiting"
      emptyMessage="Feedback sent from Settings appears here. Pull down to check for more."
      renderItem={feedback => <FeedbackCard feedback={feedback} />}
    />
  );
}

export function ModerationScreen({navigation}: ScreenProps<'Moderation'>): ReactElement {
  const [queueName, setQueueName] = useState<QueueName>('Claims');
  const counts = moderationApi.useGetModerationCountsQuery().currentData;
  const segments = QUEUES.map(({name, countField}) => ({
    value: name,
    label: counts?.[countField] ? `${name} ${counts[countField]}` : name,
  }));
  return (
    <Screen>
      <StackHeader title="Moderation" />
      <View style={styles.shortcuts}>
        <Chip icon="plus" label="Add a venue" onPress={() => navigation.navigate('NewVenue')} />
        <Chip label="Hidden content" onPress={() => navigation.navigate('HiddenContent')} />
      </View>
      <Segments options={segments} selectedValue={queueName} onSelect={setQueueName} />
      {queueName === 'Claims' && <ClaimQueue />}
      {queueName === 'Corrections' && <CorrectionQueue />}
      {queueName === 'Feedback' && <FeedbackQueue />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  shortcuts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.sm,
    marginTop: -SPACING.sm,
    marginBottom: SPACING.xs,
  },
});
