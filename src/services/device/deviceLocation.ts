import Geolocation from '@react-native-community/geolocation';
import {AppState, PermissionsAndroid, Platform} from 'react-native';

import type {LocationResult, LocationService} from '../location';

const POSITION_OPTIONS = {enableHighAccuracy: false, maximumAge: 60_000, timeout: 15_000};
const PERMISSION_DENIED_CODE = 1;
const TIMEOUT_CODE = 3;

function requestPosition({canPrompt}: {canPrompt: boolean}): Promise<LocationResult> {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: !canPrompt,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
    // The library's Play services provider ignores `timeout`, and does not check the permission.
    locationProvider: 'android',
  });

  return new Promise(resolve =>
    Geolocation.getCurrentPosition(
      ({coords}) =>
        resolve({status: 'located', coordinates: {lat: coords.latitude, lng: coords.longitude}}),
      ({code}) => {
        // On iOS, `timeout` also runs during the permission prompt, which makes the app inactive.
        if (code === TIMEOUT_CODE && AppState.currentState === 'inactive') {
          resolve(requestPosition({canPrompt}));
        } else {
          resolve({status: code === PERMISSION_DENIED_CODE ? 'denied' : 'unavailable'});
        }
      },
      POSITION_OPTIONS,
    ),
  );
}

async function hasAndroidPermission(): Promise<boolean> {
  return (
    Platform.OS === 'android' &&
    PermissionsAndroid.check('android.permission.ACCESS_COARSE_LOCATION')
  );
}

export const deviceLocation: LocationService = {
  // On Android, the library would prompt again a user who has granted only approximate location.
  getCurrentLocation: async () => requestPosition({canPrompt: !(await hasAndroidPermission())}),
  getLocationIfPermitted: () => requestPosition({canPrompt: false}),
};
