import type {ReactElement} from 'react';

import {KeyboardAvoidingScreen} from '../../components/KeyboardAvoidingScreen';
import {Screen} from '../../components/Screen';
import {type ActiveArea, selectActiveArea} from '../../features/area/areaSlice';
import {countMatches} from '../../features/search/matchVenues';
import {selectViewMode} from '../../features/search/searchViewSlice';
import {useSearchCriteria} from '../../features/search/useSearchCriteria';
import {useSearchResults} from '../../features/search/useSearchResults';
import {useAppSelector} from '../../store/hooks';
import {ResultList} from './list/ResultList';
import {ResultMap} from './map/ResultMap';
import {SearchLayout} from './SearchLayout';
import {SearchWithoutArea} from './SearchWithoutArea';

function AreaSearch({area}: {area: ActiveArea}): ReactElement {
  const viewMode = useAppSelector(selectViewMode);
  const query = useSearchResults(area, useSearchCriteria());
  return (
    <SearchLayout hasResults={query.data !== undefined && countMatches(query.data) > 0}>
      {focusField =>
        viewMode === 'map' ? (
          <ResultMap area={area} query={query} />
        ) : (
          <ResultList area={area} query={query} onFocusField={focusField} />
        )
      }
    </SearchLayout>
  );
}

export function SearchScreen(): ReactElement {
  const area = useAppSelector(selectActiveArea);
  if (area === null) {
    return (
      <KeyboardAvoidingScreen>
        <SearchWithoutArea />
      </KeyboardAvoidingScreen>
    );
  }
  return (
    <Screen>
      <AreaSearch area={area} />
    </Screen>
  );
}
