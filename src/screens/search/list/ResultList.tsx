import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {type ReactElement, useEffect, useMemo, useRef, useState} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';

import {Card} from '../../../components/Card';
import {FloatingButton} from '../../../components/FloatingButton';
import {Icon} from '../../../components/Icon';
import {ListRow} from '../../../components/ListRow';
import {OfflineBanner} from '../../../components/OfflineBanner';
import {SeparatorLabel} from '../../../components/SeparatorLabel';
import {useRefreshControl} from '../../../components/useRefreshControl';
import {countMatches} from '../../../features/search/matchVenues';
import {buildResultRows, type ResultRow} from '../../../features/search/resultRows';
import {setViewMode} from '../../../features/search/searchViewSlice';
import {useSearchCriteria} from '../../../features/search/useSearchCriteria';
import {useSuggestions} from '../../../features/search/useSuggestions';
import {useAppDispatch} from '../../../store/hooks';
import {SIZES, SPACING} from '../../../theme/tokens';
import {VenueListItem} from '../../venue/VenueListItem';
import {ResultFooter} from './ResultFooter';
import {ResultHeader, type ResultHeaderProps} from './ResultHeader';
import {BestSuggestions} from './SuggestionLists';

export function ResultList({area, query, onFocusField}: ResultHeaderProps): ReactElement {
  const dispatch = useAppDispatch();
  const criteria = useSearchCriteria();
  const suggestions = useSuggestions(criteria.text);
  const refreshControl = useRefreshControl(query.refetch);
  const listRef = useRef<FlashListRef<ResultRow>>(null);
  const [isExpandedByUser, setIsExpandedByUser] = useState<boolean | null>(null);
  const showsUnconfirmed = isExpandedByUser ?? query.data?.venues.length === 0;
  const rows = useMemo(
    () => (query.data ? buildResultRows(query.data, criteria, showsUnconfirmed) : []),
    [criteria, query.data, showsUnconfirmed],
  );

  useEffect(() => {
    listRef.current?.scrollToOffset({offset: 0, animated: false});
  }, [area.lat, area.lng, criteria]);

  function renderRow({item: row}: {item: ResultRow}): ReactElement {
    switch (row.kind) {
      case 'heading':
        return <SeparatorLabel label={row.label} />;
      case 'venue':
        return (
          <View style={styles.row}>
            <VenueListItem venue={row.venue} visitDate={criteria.visitDate} />
          </View>
        );
      case 'unconfirmedToggle':
        return (
          <Card style={[styles.row, styles.toggle]}>
            <ListRow
              icon="help-circle-outline"
              tone="neutral"
              title={row.label}
              subtitle={row.detail}
              aria-expanded={showsUnconfirmed}
              trailing={
                <Icon name={showsUnconfirmed ? 'chevron-up' : 'chevron-down'} color="neutral" />
              }
              onPress={() => setIsExpandedByUser(!showsUnconfirmed)}
            />
          </Card>
        );
    }
  }

  return (
    <View style={styles.container}>
      {query.isOffline && query.data && <OfflineBanner style={styles.banner} />}
      <FlashList
        ref={listRef}
        data={rows}
        keyExtractor={row => row.key}
        getItemType={row => row.kind}
        renderItem={renderRow}
        ListHeaderComponent={
          <>
            <ResultHeader area={area} query={query} onFocusField={onFocusField} />
            <BestSuggestions suggestions={suggestions} />
          </>
        }
        ListFooterComponent={<ResultFooter area={area} query={query} suggestions={suggestions} />}
        maintainVisibleContentPosition={{disabled: true}}
        keyboardShouldPersistTaps="handled"
        onScrollBeginDrag={Keyboard.dismiss}
        contentContainerStyle={styles.content}
        refreshControl={refreshControl}
      />
      {query.data && countMatches(query.data) > 0 && (
        <View style={styles.mapButton}>
          <FloatingButton
            label="Map"
            icon="map-outline"
            onPress={() => {
              Keyboard.dismiss();
              dispatch(setViewMode('map'));
            }}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1},
  banner: {marginHorizontal: SPACING.gutter, marginBottom: SPACING.sm},
  content: {paddingHorizontal: SPACING.gutter, paddingBottom: SIZES.touchTarget + 2 * SPACING.lg},
  row: {marginBottom: 10},
  toggle: {marginTop: SPACING.md},
  mapButton: {position: 'absolute', bottom: SPACING.lg, alignSelf: 'center'},
});
