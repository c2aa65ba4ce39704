import {type ReactElement, useEffect} from 'react';

import {HeroPage} from '../../components/HeroPage';
import {formatDailySchedule} from '../../features/events/scheduleLabels';
import {useVenue} from '../../features/venues/venuesApi';
import {recordVenueView} from '../../features/venues/viewedVenuesSlice';
import type {ScreenProps} from '../../navigation/routes';
import {useAppDispatch} from '../../store/hooks';
import {EventCarousel} from '../event/EventCarousel';
import {HeartButton} from '../saved/HeartButton';
import {LocationCard} from './LocationCard';
import {ShareButton} from './ShareButton';
import {VenueActions} from './VenueActions';
import {VenueFeaturesSection} from './VenueFeaturesSection';
import {VenueHeading} from './VenueHeading';
import {VenueHero} from './VenueHero';
import {VenueHoursSection} from './VenueHoursSection';
import {VenueVisitSection} from './VenueVisitSection';

export function VenueScreen({route}: ScreenProps<'Venue'>): ReactElement {
  const {venueId} = route.params;
  const dispatch = useAppDispatch();
  const query = useVenue(venueId);

  useEffect(() => {
    dispatch(recordVenueView({venueId, viewedAt: Date.now()}));
  }, [dispatch, venueId]);

  return (
    <HeroPage
      key={venueId}
      query={query}
      getTitle={venue => venue.name}
      renderHero={venue => <VenueHero venue={venue} />}
      renderActions={(venue, variant) => (
        <>
          <ShareButton page={{type: 'venue', id: venue.id, title: venue.name}} variant={variant} />
          <HeartButton venue={venue} variant={variant} />
        </>
      )}
      renderBottomBar={venue => <VenueActions venue={venue} />}>
      {venue => (
        <>
          <VenueHeading venue={venue} />
          <VenueHoursSection venue={venue} />
          <LocationCard
            destination={venue}
            subject={venue.subject}
            addressLines={[venue.address, `${venue.town} ${venue.postcode}`]}
          />
          <VenueFeaturesSection venue={venue} />
          <EventCarousel
            title="Upcoming events"
            events={venue.upcomingEvents}
            getSubtitle={formatDailySchedule}
          />
          <VenueVisitSection venue={venue} />
        </>
      )}
    </HeroPage>
  );
}
