import type {VenueSummary} from '../../api/generated';
import {setOpenedVenue} from '../../features/venues/openedVenueSlice';
import {useAppNavigation} from '../../navigation/routes';
import {useAppDispatch} from '../../store/hooks';

export function useOpenVenue(): (venue: VenueSummary) => void {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  return venue => {
    dispatch(setOpenedVenue(venue));
    navigation.navigate('Venue', {venueId: venue.id});
  };
}
