import {Keyboard} from 'react-native';

import type {Subject, VenueSummary} from '../../api/generated';
import type {AreaSelection} from '../../features/area/areaSlice';
import {updateCriteria} from '../../features/search/criteriaSlice';
import {addRecentSearch, type RecentSearch} from '../../features/search/recentSearchesSlice';
import {
  filterBySubject,
  searchAroundPlace,
  submitSearchText,
} from '../../features/search/searchActions';
import {finishTyping} from '../../features/search/searchViewSlice';
import {useAppNavigation} from '../../navigation/routes';
import {useAppDispatch} from '../../store/hooks';

interface SearchActions {
  choosePlace: (place: AreaSelection) => void;
  chooseSubject: (subject: Subject) => void;
  openVenue: (venue: Pick<VenueSummary, 'id' | 'name'>) => void;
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

  function chooseSubject(subject: Subject): void {
    Keyboard.dismiss();
    dispatch(filterBySubject(subject));
  }

  function openVenue({id, name}: Pick<VenueSummary, 'id' | 'name'>): void {
    Keyboard.dismiss();
    dispatch(addRecentSearch({kind: 'venue', label: name, venueId: id}));
    navigation.navigate('Venue', {venueId: id});
  }

  function repeatSearch(search: RecentSearch): void {
    if (search.kind === 'place') {
      choosePlace(search);
    } else if (search.kind === 'venue') {
      openVenue({id: search.venueId, name: search.label});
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

  return {choosePlace, chooseSubject, openVenue, repeatSearch, submitText};
}
