import type {Coordinates} from '../../services/location';

/** Three decimals are about 100 m: enough for a search, too coarse to identify a home. */
export function roundCoordinates({lat, lng}: Coordinates): Coordinates {
  return {lat: Number(lat.toFixed(3)), lng: Number(lng.toFixed(3))};
}
