import type {ReactElement} from 'react';

import {HeroPage} from '../../components/HeroPage';
import {HeroPhotos} from '../../components/HeroPhotos';
import {Notice} from '../../components/Notice';
import {Skeleton, SkeletonBlock} from '../../components/Skeleton';
import {refreshOwnership, useVenueOwnership} from '../../features/claims/claimsApi';
import {formatDailySchedule} from '../../features/events/scheduleLabels';
import {useIsModerator} from '../../features/moderation/moderationApi';
import {useSummaryFallback} from '../../features/venues/useSummaryFallback';
import {useVenuePage} from '../../features/venues/useVenuePage';
import type {ScreenProps} from '../../navigation/routes';
import {useAppDispatch} from '../../store/hooks';
import {RADII, SIZES} from '../../theme/tokens';
import {ClaimDecision} from '../claim/ClaimDecision';
import {ClaimPrompt} from '../claim/ClaimPrompt';
import {EventCarousel} from '../event/EventCarousel';
import {HeartButton} from '../saved/HeartButton';
import {EditVenueButton} from './EditVenueButton';
import {LocationCard} from './LocationCard';
import {ShareButton} from './ShareButton';
import {VenueActions} from './VenueActions';
import {VenueCorrectionSection} from './VenueCorrectionSection';
import {VenueFeaturesSection} from './VenueFeaturesSection';
import {VenueHeading} from './VenueHeading';
import {VenueHoursSection} from './VenueHoursSection';
import {VenueVisitSection} from './VenueVisitSection';

export function VenueScreen({navigation, route}: ScreenProps<'Venue'>): ReactElement {
  const {venueId} = route.params;
  const dispatch = useAppDispatch();
  const query = useSummaryFallback(venueId, useVenuePage(venueId));
  const ownership = useVenueOwnership(query.data?.id ?? venueId);
  const canEdit = useIsModerator() || ownership.isOwner;

  function refreshPage(): Promise<unknown> {
    dispatch(refreshOwnership());
    return query.refetch();
  }

  return (
    <HeroPage
      key={venueId}
      query={{...query, refetch: refreshPage}}
      getTitle={venue => venue.name}
      renderHero={({id, subject, photos}, height) => (
        <HeroPhotos
          id={id}
          subject={subject}
          urls={photos}
          height={height}
          onReport={photoUrl => navigation.navigate('Report', {photoUrl})}
        />
      )}
      renderActions={(venue, variant) => (
        <>
          {canEdit && <EditVenueButton venueId={venue.id} variant={variant} />}
          <ShareButton page={{type: 'venue', id: venue.id, title: venue.name}} variant={variant} />
          <HeartButton venue={venue} variant={variant} />
        </>
      )}
      renderBottomBar={venue => <VenueActions venue={venue} />}>
      {venue => (
        <>
          <VenueHeading venue={venue} />
          {query.isPartial && !query.isOffline && (
            <Skeleton>
              <SkeletonBlock height={SIZES.touchTarget} radius={RADII.button} />
            </Skeleton>
          )}
          {ownership.claim && <ClaimDecision claim={ownership.claim} />}
          <VenueHoursSection venue={venue} />
          {!venue.hasOpeningHours && !canEdit && (
            <Notice
              tone="accent"
              icon="clock-plus-outline"
              message="Know when it’s open?"
              action={{
                label: 'Add hours',
                onPress: () =>
                  navigation.navigate('Correction', {venueId: venue.id, kind: 'hours'}),
              }}
            />
          )}
          <LocationCard
            destination={venue}
            subject={venue.subject}
            addressLines={[venue.address, `${venue.town} ${venue.postcode}`]}
          />
          {!venue.verified && <ClaimPrompt venue={venue} {...ownership} />}
          <VenueFeaturesSection venue={venue} />
          <EventCarousel
            title="Upcoming events"
            events={venue.upcomingEvents}
            getSubtitle={formatDailySchedule}
          />
          <VenueVisitSection venue={venue} />
          {venue.verified && <ClaimPrompt venue={venue} {...ownership} />}
          <VenueCorrectionSection venue={venue} />
        </>
      )}
    </HeroPage>
  );
}
