import {useMemo} from 'react';
import {useWindowDimensions} from 'react-native';

import type {VenueSummary} from '../../../api/generated';
import {MapPin} from '../../../components/MapPin';
import {
  type Cluster,
  createClusterIndex,
  getExpansionZoom,
  listClusterVenueIds,
  listMapItems,
} from '../../../features/map/clusters';
import {getZoomLevel, zoomRegion} from '../../../features/map/regions';
import type {MapMarker, MapRegion} from '../../../services/map';
import {ClusterPin} from './ClusterPin';

/** The map fits a region only approximately, and must not stop short of the expansion zoom. */
const ZOOM_MARGIN_LEVELS = 0.5;

interface VenueMarkerOptions {
  venues: readonly VenueSummary[] | undefined;
  region: MapRegion;
  selectedIds: readonly string[];
  onSelect: (venueIds: string[]) => void;
  onZoom: (region: MapRegion) => void;
}

/** The pins and count clusters of the venues in `region`. */
export function useVenueMarkers({
  venues,
  region,
  selectedIds,
  onSelect,
  onZoom,
}: VenueMarkerOptions): MapMarker[] {
  const zoomLevel = getZoomLevel(region, useWindowDimensions().width);
  const index = useMemo(() => createClusterIndex(venues ?? []), [venues]);
  const items = useMemo(() => listMapItems(index, region, zoomLevel), [index, region, zoomLevel]);

  function expandCluster(cluster: Cluster): void {
    const expansionZoom = getExpansionZoom(index, cluster);
    if (expansionZoom === null) {
      onSelect(listClusterVenueIds(index, cluster));
    } else {
      onSelect([]);
      onZoom(zoomRegion(region, cluster, expansionZoom + ZOOM_MARGIN_LEVELS - zoomLevel));
    }
  }

  function buildClusterMarker(cluster: Cluster): MapMarker {
    const {lat, lng, venueCount} = cluster;
    return {
      key: `${lat},${lng}:${venueCount}`,
      lat,
      lng,
      accessibilityLabel: `Group of ${venueCount} venues`,
      content: <ClusterPin venueCount={venueCount} />,
      onPress: () => expandCluster(cluster),
    };
  }

  function buildVenueMarker({id, name, subject, lat, lng}: VenueSummary): MapMarker {
    const isSelected = selectedIds.includes(id);
    return {
      key: `${id}:${subject}:${isSelected}`,
      lat,
      lng,
      accessibilityLabel: name,
      content: <MapPin subject={subject} isSelected={isSelected} />,
      zIndex: isSelected ? 1 : 0,
      onPress: () => onSelect([id]),
    };
  }

  return items.map(item =>
    'clusterId' in item ? buildClusterMarker(item) : buildVenueMarker(item),
  );
}
