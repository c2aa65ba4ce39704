import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import type {PlaceResponse, PlaceSearchResponse} from '../../api/generated';
import type {QueryState} from '../../api/queryState';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {QueryView} from '../../components/QueryView';
import {ScrollBody} from '../../components/ScrollBody';
import {Skeleton, SkeletonBlock} from '../../components/Skeleton';
import {RADII, SPACING} from '../../theme/tokens';
import {OutsideUkNotice} from './OutsideUkNotice';
import {PlaceList} from './PlaceList';
import {PopularCities} from './PopularCities';

interface PlaceResultsProps {
  query: QueryState<PlaceSearchResponse>;
  footer?: ReactNode;
  onSelect: (place: PlaceResponse) => void;
  onSearchVenues: () => void;
}

export function PlaceResults({
  query,
  footer,
  onSelect,
  onSearchVenues,
}: PlaceResultsProps): ReactElement {
  return (
    <QueryView
      query={query}
      skeleton={
        <Skeleton style={styles.skeleton}>
          <SkeletonBlock height={12} width={64} />
          <SkeletonBlock height={190} radius={RADII.card} />
        </Skeleton>
      }
      empty={{
        isEmpty: ({items, outsideUk}) => items.length === 0 && !outsideUk,
        view: (
          <EmptyState
            icon="map-search-outline"
            title="No places found"
            message="Check the spelling, or try a nearby town or a postcode.">
            <Button
              label="Search venues instead"
              icon="magnify"
              variant="secondary"
              onPress={onSearchVenues}
            />
          </EmptyState>
        ),
      }}>
      {({items, outsideUk}) => (
        <ScrollBody>
          {outsideUk && <OutsideUkNotice />}
          <PlaceList title="Places" places={items} onSelect={onSelect} />
          {outsideUk && <PopularCities onSelect={onSelect} />}
          {footer}
        </ScrollBody>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  skeleton: {alignItems: 'center', gap: SPACING.md, padding: SPACING.gutter},
});
