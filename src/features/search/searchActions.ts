import {generatedApi, type Subject, type VenueSummary} from '../../api/generated';
import type {AppThunk} from '../../store/types';
import {type AreaSelection, setActiveArea} from '../area/areaSlice';
import {DEFAULT_FILTERS, type SearchCriteria} from './criteria';
import {selectCriteria, updateCriteria} from './criteriaSlice';
import {findNamedFilter} from './namedFilters';
import {addRecentSearch} from './recentSearchesSlice';
import {resolveSubmission} from './resolveSubmission';
import {finishTyping, setViewMode} from './searchViewSlice';
import {findNamedSubjects} from './subjects';

export function searchAroundPlace({label, lat, lng}: AreaSelection): AppThunk {
  return dispatch => {
    dispatch(setActiveArea({label, lat, lng}));
    dispatch(updateCriteria({text: ''}));
    dispatch(addRecentSearch({kind: 'place', label, lat, lng}));
  };
}

export function replaceTextWithFilters(filters: Partial<SearchCriteria>): AppThunk {
  return dispatch => {
    dispatch(updateCriteria({...filters, text: ''}));
  };
}

/** Lists every venue in range, or those of `subjects`, whatever the previous search was. */
export function browseVenues(subjects: Subject[] = []): AppThunk {
  return dispatch => {
    dispatch(updateCriteria({...DEFAULT_FILTERS, text: '', subjects}));
    dispatch(setViewMode('list'));
  };
}

/** Handles the return key. Resolves to the venue to open, when the text identifies one. */
export function submitSearchText(hasResults: boolean): AppThunk<Promise<VenueSummary | undefined>> {
  return async (dispatch, getState) => {
    const getText = (): string => selectCriteria(getState()).text.trim();
    const q = getText();
    if (q === '') {
      return;
    }
    const subjects = findNamedSubjects(q);
    const filters = subjects.length > 0 ? {subjects} : findNamedFilter(q)?.criteria;
    if (filters !== undefined) {
      dispatch(replaceTextWithFilters(filters));
      return;
    }

    const {searchPlaces, suggestVenues} = generatedApi.endpoints;
    const [placeResult, venueResult] = await Promise.all([
      dispatch(searchPlaces.initiate({q}, {subscribe: false})),
      dispatch(suggestVenues.initiate({q}, {subscribe: false})),
    ]);
    if (getText() !== q || placeResult.data?.outsideUk) {
      return;
    }

    const {place, venue} = resolveSubmission({
      text: q,
      hasResults,
      places: placeResult.data?.items ?? [],
      venues: venueResult.data?.items ?? [],
    });
    if (place !== undefined) {
      dispatch(searchAroundPlace(place));
    } else if (hasResults) {
      dispatch(addRecentSearch({kind: 'text', label: q}));
      dispatch(finishTyping());
    }
    return venue;
  };
}
