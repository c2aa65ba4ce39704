import type {ReactElement} from 'react';

import type {FeedbackResponse} from '../../api/generated';
import {AppText} from '../../components/AppText';
import {buildEmailUrl} from '../../features/moderation/contactUrls';
import {moderationApi} from '../../features/moderation/moderationApi';
import {useModerationRequest} from '../../features/moderation/useModerationRequest';
import {DetailRow} from './DetailRow';
import {QueueCard} from './QueueCard';

const CONTACT_BADGE = {label: 'Reply welcome', icon: 'email-outline', tone: 'accent'} as const;
const ANONYMOUS_BADGE = {label: 'Anonymous', icon: 'email-off-outline', tone: 'neutral'} as const;

export function FeedbackCard({feedback}: {feedback: FeedbackResponse}): ReactElement {
  const {id: feedbackId, email} = feedback;
  const [resolveFeedback] = moderationApi.useResolveFeedbackMutation();
  const request = useModerationRequest(() => resolveFeedback({feedbackId}), 'Feedback resolved');
  return (
    <QueueCard
      badge={email === null ? ANONYMOUS_BADGE : CONTACT_BADGE}
      createdAt={feedback.createdAt}
      actions={[{label: 'Resolve', variant: 'secondary', request, onPress: request.sendRequest}]}>
      <AppText selectable>{feedback.text}</AppText>
      {email !== null && (
        <DetailRow icon="reply-outline" label="Reply to" value={email} url={buildEmailUrl(email)} />
      )}
    </QueueCard>
  );
}
