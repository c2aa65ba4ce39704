export interface Coordinates {
  lat: number;
  lng: number;
}

export type LocationResult =
  {status: 'located'; coordinates: Coordinates} | {status: 'denied'} | {status: 'unavailable'};

export interface LocationService {
  /** Requests the system permission if necessary. Never rejects. */
  getCurrentLocation(): Promise<LocationResult>;
  /** Never prompts: a permission that is not granted yet gives no location. Never rejects. */
  getLocationIfPermitted(): Promise<LocationResult>;
}
