import type {ReactElement} from 'react';

import {AppText} from '../../components/AppText';
import {HeroPage} from '../../components/HeroPage';
import {HeroPhotos} from '../../components/HeroPhotos';
import {ListGroup} from '../../components/ListGroup';
import {ListRow} from '../../components/ListRow';
import {useEventPage} from '../../features/events/useEventPage';
import {useIsModerator} from '../../features/moderation/moderationApi';
import type {ScreenProps} from '../../navigation/routes';
import {HidePageRow} from '../moderation/HidePageRow';
import {LocationCard} from '../venue/LocationCard';
import {ShareButton} from '../venue/ShareButton';
import {EventActions} from './EventActions';
import {EventFactsCard} from './EventFactsCard';
import {EventHeading} from './EventHeading';
import {OrganiserSection} from './OrganiserSection';

export function EventScreen({navigation, route}: ScreenProps<'Event'>): ReactElement {
  const {eventId} = route.params;
  const query = useEventPage(eventId);
  const isModerator = useIsModerator();
  return (
    <HeroPage
      key={eventId}
      query={query}
      getTitle={event => event.title}
      renderHero={({id, subject, image, cardImageUrl}, height) => {
        const url = image ?? cardImageUrl;
        return <HeroPhotos id={id} subject={subject} urls={url ? [url] : []} height={height} />;
      }}
      renderActions={({id, title}, variant) => (
        <ShareButton page={{type: 'event', id, title}} variant={variant} />
      )}
      renderBottomBar={event => <EventActions event={event} />}>
      {event => (
        <>
          <EventHeading event={event} />
          <EventFactsCard event={event} />
          {event.description ? <AppText color="neutral">{event.description}</AppText> : null}
          <LocationCard
            destination={{...event, name: event.locationText}}
            subject={event.subject}
            addressLines={(event.address || event.locationText).split(',')}
          />
          {event.organiser && (
            <OrganiserSection organiser={event.organiser} currentEventId={event.id} />
          )}
          <ListGroup>
            <ListRow
              icon="flag-outline"
              tone="neutral"
              title="Report this event"
              onPress={() => navigation.navigate('Report', {eventId})}
            />
            {isModerator && (
              <HidePageRow targetType="event" targetId={eventId} title={event.title} />
            )}
          </ListGroup>
        </>
      )}
    </HeroPage>
  );
}
