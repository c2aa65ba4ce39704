import {FlashList} from '@shopify/flash-list';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {QueryView} from '../../components/QueryView';
import {useScrollContentStyle} from '../../components/Screen';
import {SectionHeader} from '../../components/SectionHeader';
import {RowSeparator} from '../../components/ThumbnailRow';
import {useRefreshControl} from '../../components/useRefreshControl';
import {type ActiveArea, getRangeParameters} from '../../features/area/areaSlice';
import {useDiscoverContent} from '../../features/discover/useDiscoverContent';
import {browseVenues} from '../../features/search/searchActions';
import {useAppNavigation} from '../../navigation/routes';
import {useAppDispatch} from '../../store/hooks';
import {SPACING} from '../../theme/tokens';
import {VenueListItem} from '../venue/VenueListItem';
import {WiderRangeButton} from '../venue/WiderRangeButton';
import {DiscoverEmptyState} from './DiscoverEmptyState';
import {DiscoverSkeleton} from './DiscoverSkeleton';
import {HighlightsSection} from './HighlightsSection';
import {LatestEventsSection} from './LatestEventsSection';
import {SomewhereDifferentCard} from './SomewhereDifferentCard';
import {SubjectsSection} from './SubjectsSection';

export function DiscoverList({area}: {area: ActiveArea}): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const contentStyle = useScrollContentStyle();
  const search = getRangeParameters(area);
  const query = useDiscoverContent(search);
  const refreshControl = useRefreshControl(query.refetch);

  function openSearch(): void {
    dispatch(browseVenues());
    navigation.navigate('Tabs', {screen: 'Search'});
  }

  return (
    <QueryView
      query={query}
      skeleton={<DiscoverSkeleton />}
      empty={{
        isEmpty: ({venues, areaEvents}) => venues.length === 0 && areaEvents.length === 0,
        view: <DiscoverEmptyState area={area} />,
      }}>
      {({venues, latestEvents, areaEvents}) => (
        <FlashList
          data={venues}
          keyExtractor={venue => venue.id}
          renderItem={({item}) => <VenueListItem venue={item} />}
          ItemSeparatorComponent={RowSeparator}
          ListHeaderComponent={
            <>
              <SomewhereDifferentCard venues={venues} />
              <LatestEventsSection latestEvents={latestEvents} areaEvents={areaEvents} />
              <HighlightsSection venues={venues} />
              <SubjectsSection venues={venues} />
              {venues.length > 0 && <SectionHeader title="Nearby" onSeeAll={openSearch} />}
            </>
          }
          ListFooterComponent={
            <WiderRangeButton search={search} resultCount={venues.length} style={styles.footer} />
          }
          maintainVisibleContentPosition={{disabled: true}}
          contentContainerStyle={contentStyle}
          refreshControl={refreshControl}
        />
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  footer: {marginTop: SPACING.lg},
});
