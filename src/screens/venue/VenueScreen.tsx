import {type ReactElement, useEffect} from 'react';

import {HeroPage} from '../../components/HeroPage';
import {useVenue} from '../../features/venues/venuesApi';
import {recordVenueView} from '../../features/venues/viewedVenuesSlice';
import type {ScreenProps} from '../../navigation/routes';
import {useAppDispatch} from '../../store/hooks';
import {LocationCard} from './LocationCard';
import {VenueActions} from './VenueActions';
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
          <VenueVisitSection venue={venue} />
        </>
      )}
    </HeroPage>
  );
}
