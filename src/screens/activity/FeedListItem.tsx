import type {ReactElement} from 'react';

import type {FeedItemResponse} from '../../api/generated';
import {SeparatorLabel} from '../../components/SeparatorLabel';
import {RowSeparator} from '../../components/ThumbnailRow';
import type {FeedRow} from '../../features/feed/feedLabels';
import {markItemRead} from '../../features/feed/readActions';
import {useAppDispatch} from '../../store/hooks';
import {FeedEventCard} from './FeedEventCard';
import {MessageCard} from './MessageCard';
import {useOpenPost} from './useOpenPost';

interface FeedListItemProps extends FeedRow {
  onOpenOptions: (item: FeedItemResponse) => void;
}

export function FeedListItem({
  item,
  heading,
  age,
  time,
  onOpenOptions,
}: FeedListItemProps): ReactElement {
  const dispatch = useAppDispatch();
  const openPost = useOpenPost();
  const {event, message, venueId} = item;

  function openItem(): void {
    dispatch(markItemRead(item));
    openPost({eventId: event?.id ?? null, link: message?.link ?? null, venueId});
  }

  return (
    <>
      {heading === null ? <RowSeparator /> : <SeparatorLabel label={heading} />}
      {event && <FeedEventCard item={item} event={event} age={age} onPress={openItem} />}
      {message && (
        <MessageCard
          venue={{
            id: venueId,
            name: item.venueName,
            subject: item.venueSubject,
            thumbnailUrl: item.venueThumbnailUrl,
          }}
          message={message}
          timeLabel={age ?? time}
          isUnread={!item.read}
          onPress={openItem}
          onOpenOptions={() => onOpenOptions(item)}
        />
      )}
    </>
  );
}
