import type {Coordinates} from '../../services/location';
import type {MapRegion} from '../../services/map';
import {type ActiveArea, MAX_RADIUS_MILES, MIN_RADIUS_MILES} from '../area/areaSlice';
import {roundCoordinates} from '../area/roundCoordinates';

export const TILE_SIZE = 256;
const MILES_PER_LATITUDE_DEGREE = 69.09;

type Circle = Omit<ActiveArea, 'label'>;

/** The length of a degree of longitude at `lat`, relative to a degree of latitude. */
function getLongitudeScale(lat: number): number {
  return Math.cos((lat * Math.PI) / 180);
}

export function getRegionAround({lat, lng, radiusMiles}: Circle): MapRegion {
  const latDelta = (2 * radiusMiles) / MILES_PER_LATITUDE_DEGREE;
  return {lat, lng, latDelta, lngDelta: latDelta / getLongitudeScale(lat)};
}

/** The searchable circle that spans the width of `region`, so that a pan alone keeps the range. */
export function getCircleOf({lat, lng, lngDelta}: MapRegion): Circle {
  const widthMiles = lngDelta * getLongitudeScale(lat) * MILES_PER_LATITUDE_DEGREE;
  const radiusMiles = Math.round(widthMiles / 2);
  return {
    ...roundCoordinates({lat, lng}),
    radiusMiles: Math.min(MAX_RADIUS_MILES, Math.max(MIN_RADIUS_MILES, radiusMiles)),
  };
}

export function isSameCircle(first: Circle, second: Circle): boolean {
  return (
    first.lat === second.lat && first.lng === second.lng && first.radiusMiles === second.radiusMiles
  );
}

/** The fractional Web Mercator zoom level at which `region` is `mapWidth` points wide. */
export function getZoomLevel(region: MapRegion, mapWidth: number): number {
  return Math.log2((360 * mapWidth) / (TILE_SIZE * region.lngDelta));
}

export function zoomRegion(
  region: MapRegion,
  {lat, lng}: Coordinates,
  levelCount: number,
): MapRegion {
  const scale = 2 ** levelCount;
  return {lat, lng, latDelta: region.latDelta / scale, lngDelta: region.lngDelta / scale};
}
