import type {ReactElement} from 'react';

import type {EventSummary} from '../../api/generated';
import {AppText} from '../../components/AppText';
import {ThumbnailRow, type ThumbnailRowProps} from '../../components/ThumbnailRow';
import {type EventLabel, getEventOverline} from '../../features/events/eventStatus';
import {useUkNow} from '../../features/time/useUkNow';

interface EventRowProps extends Omit<
  ThumbnailRowProps,
  'cover' | 'accessibilityLabel' | 'children'
> {
  event: EventSummary;
  /** Replaces the dates, where a heading above the row already gives them. */
  overline?: EventLabel;
  /** Replaces the location. */
  details?: string;
}

export function EventRow({
  event,
  overline,
  details = event.locationText,
  ...rowProps
}: EventRowProps): ReactElement {
  const now = useUkNow();
  const {text, tone} = overline ?? getEventOverline(event, now);
  return (
    <ThumbnailRow
      cover={{id: event.id, subject: event.subject, url: event.thumbnailUrl}}
      accessibilityLabel={`${event.title}, ${text}, ${details}`}
      {...rowProps}>
      <AppText variant="overline" color={tone}>
        {text}
      </AppText>
      <AppText testID="eventTitle" variant="rowTitle" numberOfLines={3}>
        {event.title}
      </AppText>
      <AppText variant="secondary" color="neutral" numberOfLines={2}>
        {details}
      </AppText>
    </ThumbnailRow>
  );
}
