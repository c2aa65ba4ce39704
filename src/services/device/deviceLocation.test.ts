import Geolocation from '@react-native-community/geolocation';
import {AppState, PermissionsAndroid, Platform} from 'react-native';

import {deviceLocation} from './deviceLocation';

jest.mock('@react-native-community/geolocation', () => ({
  getCurrentPosition: jest.fn(onSuccess =>
    onSuccess({coords: {latitude: 53.959, longitude: -1.082}}),
  ),
  setRNConfiguration: jest.fn(),
}));

const LOCATED_RESULT = {status: 'located', coordinates: {lat: 53.959, lng: -1.082}};

function failNextRequest(code) {
  Geolocation.getCurrentPosition.mockImplementationOnce((_onSuccess, onError) => onError({code}));
}

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  AppState.currentState = 'active';
});

it('returns the coordinates', async () => {
  expect(await deviceLocation.getCurrentLocation()).toEqual(LOCATED_RESULT);
});

it.each([
  ['denied permission', 'denied', 1],
  ['disabled location services', 'unavailable', 2],
  ['a timeout', 'unavailable', 3],
])('reports %s as %s', async (_cause, status, code) => {
  failNextRequest(code);

  expect(await deviceLocation.getCurrentLocation()).toEqual({status});
});

it('retries after a timeout while the iOS prompt is open', async () => {
  AppState.currentState = 'inactive';
  failNextRequest(3);

  expect(await deviceLocation.getCurrentLocation()).toEqual(LOCATED_RESULT);
});

it.each([
  ['getCurrentLocation', false],
  ['getLocationIfPermitted', true],
])('%s sets skipPermissionRequests to %s', async (methodName, skipPermissionRequests) => {
  await deviceLocation[methodName]();

  expect(Geolocation.setRNConfiguration).toHaveBeenLastCalledWith(
    expect.objectContaining({skipPermissionRequests}),
  );
});

it.each([
  ['skips the prompt on Android with', true],
  ['prompts on Android without', false],
])('%s permission for approximate location', async (_behavior, isGranted) => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(isGranted);

  await deviceLocation.getCurrentLocation();

  expect(Geolocation.setRNConfiguration).toHaveBeenLastCalledWith(
    expect.objectContaining({skipPermissionRequests: isGranted}),
  );
});
