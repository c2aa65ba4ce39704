import type {ReactElement} from 'react';
import {View} from 'react-native';

import type {EventSummary} from '../../api/generated';
import {ArchCardList} from '../../components/ArchCardList';
import {SectionHeader} from '../../components/SectionHeader';
import {getEventOverline} from '../../features/events/eventStatus';
import {filterUnexpired} from '../../features/events/schedule';
import {useUkNow} from '../../features/time/useUkNow';
import {useAppNavigation} from '../../navigation/routes';

const MAX_CARD_COUNT = 20;

interface EventCarouselProps {
  title: string;
  events: readonly EventSummary[];
  getSubtitle?: (event: EventSummary) => string;
  onSeeAll?: () => void;
}

/** A titled row of event cards. Omitted when no event is left to show. */
export function EventCarousel({
  title,
  events,
  getSubtitle = event => event.locationText,
  onSeeAll,
}: EventCarouselProps): ReactElement | null {
  const navigation = useAppNavigation();
  const now = useUkNow();
  const listedEvents = filterUnexpired(events, now.date).slice(0, MAX_CARD_COUNT);
  if (listedEvents.length === 0) {
    return null;
  }
  const cards = listedEvents.map(event => {
    const {text, tone} = getEventOverline(event, now);
    return {
      cover: {id: event.id, subject: event.subject, url: event.cardImageUrl},
      overline: text,
      overlineTone: tone,
      title: event.title,
      subtitle: getSubtitle(event),
      onPress: () => navigation.push('Event', {eventId: event.id}),
    };
  });
  return (
    <View>
      <SectionHeader title={title} onSeeAll={onSeeAll} />
      <ArchCardList cards={cards} />
    </View>
  );
}
