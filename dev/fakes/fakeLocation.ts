import type {Coordinates, LocationResult, LocationService} from '../../src/services/location';

export const YORK_COORDINATES: Coordinates = {lat: 53.959, lng: -1.082};

export interface FakeLocation extends LocationService {
  requestCount: number;
  setResult(result: LocationResult): void;
}

export function createFakeLocation(): FakeLocation {
  let currentResult: LocationResult = {status: 'located', coordinates: YORK_COORDINATES};

  const location: FakeLocation = {
    requestCount: 0,
    async getCurrentLocation() {
      location.requestCount += 1;
      return currentResult;
    },
    getLocationIfPermitted: async () => currentResult,
    setResult(result) {
      currentResult = result;
    },
  };
  return location;
}
