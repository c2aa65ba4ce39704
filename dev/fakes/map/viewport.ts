import type {Coordinates} from '../../../src/services/location';
import type {MapRegion} from '../../../src/services/map';

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** A window on the Web Mercator plane, where the world is the unit square. */
export interface Viewport extends Size {
  center: Point;
  /** Pixels per world unit. */
  scale: number;
}

const MIN_SCALE = 2 ** 13;
const MAX_SCALE = 2 ** 28;
const RADIANS_PER_DEGREE = Math.PI / 180;

function clampScale(scale: number): number {
  return Math.min(MAX_SCALE, Math.max(MIN_SCALE, scale));
}

export function projectCoordinates({lat, lng}: Coordinates): Point {
  return {
    x: lng / 360 + 0.5,
    y: 0.5 - Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)) / (2 * Math.PI),
  };
}

function unprojectPoint({x, y}: Point): Coordinates {
  return {
    lat: Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE,
    lng: (x - 0.5) * 360,
  };
}

function getLatitudeDegreesPerUnit(lat: number): number {
  return 360 * Math.cos(lat * RADIANS_PER_DEGREE);
}

/** The closest viewport of `size` that contains all of `region`. */
export function fitViewport(region: MapRegion, {width, height}: Size): Viewport {
  const scale = Math.min(
    (width * 360) / region.lngDelta,
    (height * getLatitudeDegreesPerUnit(region.lat)) / region.latDelta,
  );
  return {width, height, center: projectCoordinates(region), scale: clampScale(scale)};
}

export function getVisibleRegion({center, scale, width, height}: Viewport): MapRegion {
  const {lat, lng} = unprojectPoint(center);
  return {
    lat,
    lng,
    latDelta: (height * getLatitudeDegreesPerUnit(lat)) / scale,
    lngDelta: (width * 360) / scale,
  };
}

/** Drags the map by `translation` pixels and magnifies it by `zoomFactor`. */
export function transformViewport(
  viewport: Viewport,
  translation: Point,
  zoomFactor: number,
): Viewport {
  const {center, scale} = viewport;
  return {
    ...viewport,
    center: {x: center.x - translation.x / scale, y: center.y - translation.y / scale},
    scale: clampScale(scale * zoomFactor),
  };
}

export function convertToPixels(point: Point, {center, scale, width, height}: Viewport): Point {
  return {
    x: (point.x - center.x) * scale + width / 2,
    y: (point.y - center.y) * scale + height / 2,
  };
}

/** Whether the bounding box of `pixels`, grown by `margin`, overlaps a viewport of `size`. */
export function overlapsViewport(pixels: Point[], size: Size, margin: number): boolean {
  return (
    pixels.some(({x}) => x > -margin) &&
    pixels.some(({y}) => y > -margin) &&
    pixels.some(({x}) => x < size.width + margin) &&
    pixels.some(({y}) => y < size.height + margin)
  );
}
