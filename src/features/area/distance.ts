import type {Coordinates} from '../../services/location';

const EARTH_RADIUS_MILES = 3958.7613;

function convertToRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Returns the haversine distance. */
export function getDistanceMiles(from: Coordinates, to: Coordinates): number {
  const latitudeTerm = Math.sin(convertToRadians(to.lat - from.lat) / 2) ** 2;
  const longitudeTerm =
    Math.cos(convertToRadians(from.lat)) *
    Math.cos(convertToRadians(to.lat)) *
    Math.sin(convertToRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_MILES * Math.asin(Math.sqrt(latitudeTerm + longitudeTerm));
}

/** "0.4 mi" */
export function formatDistanceMiles(miles: number): string {
  return `${miles.toFixed(1)}\u00A0mi`;
}

/** "5 miles" */
export function formatRadiusMiles(miles: number): string {
  return miles === 1 ? '1\u00A0mile' : `${miles}\u00A0miles`;
}
