import Supercluster from 'supercluster';

import type {VenueSummary} from '../../api/generated';
import type {Coordinates} from '../../services/location';
import type {MapRegion} from '../../services/map';
import {TILE_SIZE} from './regions';

const MAX_CLUSTER_ZOOM = 18;
const CLUSTER_RADIUS_POINTS = 40;
/** From the centre, as a ratio of the viewport: beyond 0.5, so that a pin on the edge stays. */
const MARKER_EXTENT_RATIO = 0.6;

type ClusterIndex = Supercluster<{venue: VenueSummary}, object>;

export interface Cluster extends Coordinates {
  clusterId: number;
  venueCount: number;
}

export function createClusterIndex(venues: readonly VenueSummary[]): ClusterIndex {
  const index: ClusterIndex = new Supercluster({
    extent: TILE_SIZE,
    radius: CLUSTER_RADIUS_POINTS,
    maxZoom: MAX_CLUSTER_ZOOM,
  });
  return index.load(
    venues.map(venue => ({
      type: 'Feature',
      geometry: {type: 'Point', coordinates: [venue.lng, venue.lat]},
      properties: {venue},
    })),
  );
}

/** The clusters and single venues in `region`. */
export function listMapItems(
  index: ClusterIndex,
  region: MapRegion,
  zoomLevel: number,
): (Cluster | VenueSummary)[] {
  const latExtent = region.latDelta * MARKER_EXTENT_RATIO;
  const lngExtent = region.lngDelta * MARKER_EXTENT_RATIO;
  const features = index.getClusters(
    [
      region.lng - lngExtent,
      region.lat - latExtent,
      region.lng + lngExtent,
      region.lat + latExtent,
    ],
    // Above `maxZoom`, venues at one point would become pins that cover each other.
    Math.min(zoomLevel, MAX_CLUSTER_ZOOM),
  );
  return features.map(({geometry, properties}) => {
    if ('venue' in properties) {
      return properties.venue;
    }
    const [lng, lat] = geometry.coordinates as [number, number];
    return {lat, lng, clusterId: properties.cluster_id, venueCount: properties.point_count};
  });
}

/** The zoom level that splits the cluster, or null when its venues share one point. */
export function getExpansionZoom(index: ClusterIndex, {clusterId}: Cluster): number | null {
  const zoomLevel = index.getClusterExpansionZoom(clusterId);
  return zoomLevel > MAX_CLUSTER_ZOOM ? null : zoomLevel;
}

export function listClusterVenueIds(index: ClusterIndex, {clusterId}: Cluster): string[] {
  return index.getLeaves(clusterId, Infinity).map(leaf => leaf.properties.venue.id);
}
