import type {ReactElement} from 'react';

import type {EventSummary, FeedItemResponse} from '../../api/generated';
import {AppText} from '../../components/AppText';
import {Badge} from '../../components/Badge';
import {getEventOverline} from '../../features/events/eventStatus';
import {getReasonLabel} from '../../features/feed/feedLabels';
import {useUkNow} from '../../features/time/useUkNow';
import {joinDetails} from '../../features/venues/labels';
import {FeedCard} from './FeedCard';

interface FeedEventCardProps {
  item: FeedItemResponse;
  event: EventSummary;
  age: string | null;
  onPress: () => void;
}

export function FeedEventCard({item, event, age, onPress}: FeedEventCardProps): ReactElement {
  const status = getEventOverline(event, useUkNow());
  const isCancelled = event.status === 'cancelled';
  const details = joinDetails(
    !isCancelled && status.text,
    item.reason !== 'savedVenue' && event.locationText,
    age,
  );
  return (
    <FeedCard
      cover={{id: event.id, subject: event.subject, url: event.thumbnailUrl}}
      reason={getReasonLabel(item)}
      spokenParts={[event.title, isCancelled && status.text, details]}
      isUnread={!item.read}
      onPress={onPress}>
      <AppText variant="rowTitle" numberOfLines={3}>
        {event.title}
      </AppText>
      {details !== '' && (
        <AppText variant="secondary" color="neutral" numberOfLines={2}>
          {details}
        </AppText>
      )}
      {isCancelled && <Badge label={status.text} tone={status.tone} />}
    </FeedCard>
  );
}
