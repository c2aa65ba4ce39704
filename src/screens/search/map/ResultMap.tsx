import {LinearGradient} from 'expo-linear-gradient';
import {type ReactElement, useEffect, useEffectEvent, useRef, useState} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {FloatingButton} from '../../../components/FloatingButton';
import {Notice} from '../../../components/Notice';
import type {ActiveArea} from '../../../features/area/areaSlice';
import {getCircleOf, getRegionAround, isSameCircle} from '../../../features/map/regions';
import {searchRegion} from '../../../features/map/searchRegion';
import {useTileTimeout} from '../../../features/map/useTileTimeout';
import {listBestMatches} from '../../../features/search/matchVenues';
import {setViewMode} from '../../../features/search/searchViewSlice';
import {useAndroidBack} from '../../../navigation/useAndroidBack';
import type {MapHandle, MapRegion} from '../../../services/map';
import {useServices} from '../../../services/ServicesProvider';
import {useAppDispatch} from '../../../store/hooks';
import {SPACING} from '../../../theme/tokens';
import {useTheme} from '../../../theme/useTheme';
import {FilterChips} from '../filters/FilterChips';
import {MapFooter} from './MapFooter';
import {MapPanel} from './MapPanel';
import {MapStatus, type MapStatusProps} from './MapStatus';
import {useVenueMarkers} from './useVenueMarkers';

/** Covers the search field and the chips. */
const SCRIM_HEIGHT = 132;

export function ResultMap({area, query}: MapStatusProps): ReactElement {
  const dispatch = useAppDispatch();
  const {MapView} = useServices();
  const {colors, colorScheme} = useTheme();
  const insets = useSafeAreaInsets();
  const {hasTimedOut, handleTilesLoaded} = useTileTimeout();
  const mapRef = useRef<MapHandle>(null);
  const [region, setRegion] = useState(() => getRegionAround(area));
  const [areaAtLastGesture, setAreaAtLastGesture] = useState<ActiveArea | null>(null);
  const [isSearching, setIsSearching] = useState(false);
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const venues = query.data && listBestMatches(query.data);
  const markers = useVenueMarkers({
    venues,
    region,
    selectedIds,
    onSelect: selectVenues,
    onZoom: nextRegion => mapRef.current?.animateToRegion(nextRegion),
  });

  const showArea = useEffectEvent((nextArea: ActiveArea) => {
    // After "Search this area", the camera is already where the user put it.
    if (!isSameCircle(nextArea, getCircleOf(region))) {
      mapRef.current?.animateToRegion(getRegionAround(nextArea));
    }
  });
  useEffect(() => showArea(area), [area]);
  useAndroidBack(showList);

  function selectVenues(venueIds: string[]): void {
    Keyboard.dismiss();
    setSelectedIds(venueIds);
  }

  function handleRegionChange(nextRegion: MapRegion, isGesture: boolean): void {
    setRegion(nextRegion);
    if (isGesture) {
      setAreaAtLastGesture(area);
    }
  }

  function searchVisibleRegion(): void {
    setIsSearching(true);
    dispatch(searchRegion(region)).finally(() => setIsSearching(false));
  }

  function showList(): void {
    dispatch(setViewMode('list'));
  }

  return (
    <>
      <MapView
        ref={mapRef}
        isInteractive
        accessibilityLabel={`Map of venues around ${area.label}`}
        initialRegion={getRegionAround(area)}
        markers={markers}
        colorScheme={colorScheme}
        style={StyleSheet.absoluteFill}
        onRegionChangeComplete={handleRegionChange}
        onPress={() => selectVenues([])}
        onTilesLoaded={handleTilesLoaded}
      />
      <LinearGradient
        colors={[colors.page, `${colors.page}E6`, `${colors.page}00`]}
        locations={[0, 0.75, 1]}
        style={[styles.scrim, {height: insets.top + SCRIM_HEIGHT}]}
      />
      <View style={styles.overlay}>
        <View style={styles.chips}>
          <FilterChips area={area} isCompact />
        </View>
        {hasTimedOut && (
          <MapPanel>
            <Notice
              icon="map-marker-off-outline"
              message="The map isn’t loading."
              action={{label: 'Show the list', onPress: showList}}
            />
          </MapPanel>
        )}
        <MapStatus area={area} query={query} />
        {areaAtLastGesture === area && (
          <FloatingButton
            label="Search this area"
            icon="magnify"
            isBusy={isSearching}
            onPress={searchVisibleRegion}
          />
        )}
        <MapFooter
          selectedVenues={venues?.filter(venue => selectedIds.includes(venue.id)) ?? []}
          onShowList={showList}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  scrim: {position: 'absolute', top: 0, right: 0, left: 0, pointerEvents: 'none'},
  overlay: {flex: 1, gap: SPACING.sm, pointerEvents: 'box-none'},
  chips: {paddingHorizontal: SPACING.gutter},
});
