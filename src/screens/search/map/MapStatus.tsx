import type {ReactElement} from 'react';

import {getErrorMessage} from '../../../api/apiError';
import type {QueryState} from '../../../api/queryState';
import {Notice} from '../../../components/Notice';
import {OfflineBanner} from '../../../components/OfflineBanner';
import type {ActiveArea} from '../../../features/area/areaSlice';
import {DEFAULT_FILTERS, hasFilters} from '../../../features/search/criteria';
import {updateCriteria} from '../../../features/search/criteriaSlice';
import {describeEmptySearch} from '../../../features/search/describeEmptySearch';
import {countMatches} from '../../../features/search/matchVenues';
import {describeUnconfirmed} from '../../../features/search/resultRows';
import {useSearchCriteria} from '../../../features/search/useSearchCriteria';
import type {SearchResults} from '../../../features/search/useSearchResults';
import {joinDetails} from '../../../features/venues/labels';
import {useAppDispatch} from '../../../store/hooks';
import {TruncationNotice} from '../TruncationNotice';
import {WiderSearchButton} from '../WiderSearchButton';
import {MapPanel} from './MapPanel';

export interface MapStatusProps {
  area: ActiveArea;
  query: QueryState<SearchResults>;
}

/** The loading, error, offline and empty states, as notices over the map. */
export function MapStatus({area, query}: MapStatusProps): ReactElement {
  const dispatch = useAppDispatch();
  const criteria = useSearchCriteria();
  const {data, error, isOffline, refetch} = query;

  if (data === undefined) {
    return (
      <MapPanel>
        {error ? (
          <Notice
            tone="danger"
            message={getErrorMessage(error)}
            action={error.isTransient ? {label: 'Try again', onPress: refetch} : undefined}
          />
        ) : (
          <Notice tone="neutral" icon="map-search-outline" message="Finding venues…" />
        )}
      </MapPanel>
    );
  }

  const unconfirmed = describeUnconfirmed(data, criteria);
  const clearAction = {
    label: 'Clear filters',
    onPress: () => dispatch(updateCriteria(DEFAULT_FILTERS)),
  };
  return (
    <>
      {isOffline && (
        <MapPanel>
          <OfflineBanner />
        </MapPanel>
      )}
      {data.truncation && (
        <MapPanel>
          <TruncationNotice {...data.truncation} />
        </MapPanel>
      )}
      {data.venues.length === 0 && data.unconfirmedVenues.length > 0 && (
        <MapPanel>
          <Notice
            tone="neutral"
            icon="help-circle-outline"
            message={joinDetails(unconfirmed.label, unconfirmed.detail)}
          />
        </MapPanel>
      )}
      {countMatches(data) === 0 && (
        <>
          <MapPanel>
            <Notice
              tone="neutral"
              icon="map-search-outline"
              message={describeEmptySearch(area, criteria).message}
              action={hasFilters(criteria) ? clearAction : undefined}
            />
          </MapPanel>
          <MapPanel>
            <WiderSearchButton area={area} resultCount={0} />
          </MapPanel>
        </>
      )}
    </>
  );
}
