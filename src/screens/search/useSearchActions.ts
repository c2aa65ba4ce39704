import {Keyboard} from 'react-native';

import type {VenueSummary} from '../../api/generated';
import type {AreaSelection} from '../../features/area/areaSlice';
import type {SearchCriteria} from '../../features/search/criteria';
import {updateCriteria} from '../../features/search/criteriaSlice';
import {addRecentSearch, type RecentSearch} from '../../features/search/recentSearchesSlice';
import {
  replaceTextWithFilters,
  searchAroundPlace,
  submitSearchText,
} from '../../features/search/searchActions';
import {finishTyping} from '../../features/search/searchViewSlice';
import {setOpenedVenue} from '../../features/venues/openedVenueSlice';
import {useAppNavigation} from '../../navigation/routes';
import {useAppDispatch} from '../../store/hooks';

interface SearchActions {
  choosePlace: (place: AreaSelection) => void;
  chooseFilters: (filters: Partial<SearchCriteria>) => void;
  openVenue: (venue: VenueSummary) => void;
  repeatSearch: (search: RecentSearch) => void;
  submitText: (hasResults: boolean) => Promise<void>;
}

export function useSearchActions(): SearchActions {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();

  function choosePlace(place: AreaSelection): void {
    Keyboard.dismiss();
    dispatch(searchAroundPlace(place));
  }

  function chooseFilters(filters: Partial<SearchCriteria>): void {
    Keyboard.dismiss();
    dispatch(replaceTextWithFilters(filters));
  }

  function openVenueById(venueId: string, label: string): void {
    Keyboard.dismiss();
    dispatch(addRecentSearch({kind: 'venue', label, venueId}));
    navigation.navigate('Venue', {venueId});
  }

  function openVenue(venue: VenueSummary): void {
    dispatch(setOpenedVenue(venue));
    openVenueById(venue.id, venue.name);
  }

  function repeatSearch(search: RecentSearch): void {
    if (search.kind === 'place') {
      choosePlace(search);
    } else if (search.kind === 'venue') {
      openVenueById(search.venueId, search.label);
    } else {
      dispatch(updateCriteria({text: search.label}));
      dispatch(finishTyping());
    }
  }

  async function submitText(hasResults: boolean): Promise<void> {
    const venue = await dispatch(submitSearchText(hasResults));
    if (venue !== undefined && navigation.isFocused()) {
      openVenue(venue);
    }
  }

  return {choosePlace, chooseFilters, openVenue, repeatSearch, submitText};
}
