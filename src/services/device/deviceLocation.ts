import Geolocation from '@react-native-community/geolocation';
import {Platform} from 'react-native';

import type {LocationResult, LocationService} from '../location';

const POSITION_OPTIONS = {enableHighAccuracy: false, maximumAge: 60_000, timeout: 15_000};
const PERMISSION_DENIED_CODE = 1;

function waitForAuthorization(): Promise<void> {
  return new Promise(resolve => Geolocation.requestAuthorization(resolve, () => resolve()));
}

function requestPosition(): Promise<LocationResult> {
  return new Promise(resolve =>
    Geolocation.getCurrentPosition(
      ({coords}) =>
        resolve({status: 'located', coordinates: {lat: coords.latitude, lng: coords.longitude}}),
      ({code}) => resolve({status: code === PERMISSION_DENIED_CODE ? 'denied' : 'unavailable'}),
      POSITION_OPTIONS,
    ),
  );
}

export function createDeviceLocation(): LocationService {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: false,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
    // The library's Play services provider ignores `timeout`.
    locationProvider: 'android',
  });
  let authorization: Promise<void> | undefined;

  return {
    async getCurrentLocation() {
      // On iOS, `timeout` would include the time spent reading the permission prompt.
      // requestAuthorization calls back only on its first call there, so its result is reused.
      if (Platform.OS === 'ios') {
        authorization ??= waitForAuthorization();
        await authorization;
      }
      return requestPosition();
    },
  };
}
