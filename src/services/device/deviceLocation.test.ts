import Geolocation from '@react-native-community/geolocation';
import {Platform} from 'react-native';

import {createDeviceLocation} from './deviceLocation';

jest.mock('@react-native-community/geolocation', () => ({
  getCurrentPosition: jest.fn(),
  requestAuthorization: jest.fn(),
  setRNConfiguration: jest.fn(),
}));

const LOCATED_RESULT = {status: 'located', coordinates: {lat: 53.959, lng: -1.082}};

beforeEach(() => {
  jest.restoreAllMocks();
  Geolocation.requestAuthorization.mockReset().mockImplementationOnce(onGranted => onGranted());
  Geolocation.getCurrentPosition
    .mockReset()
    .mockImplementation(onSuccess => onSuccess({coords: {latitude: 53.959, longitude: -1.082}}));
});

describe.each(['ios', 'android'])('on %s', os => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', os);
  });

  it('returns the coordinates', async () => {
    expect(await createDeviceLocation().getCurrentLocation()).toEqual(LOCATED_RESULT);
  });

  it.each([
    ['denied permission', 'denied', 1],
    ['disabled location services', 'unavailable', 2],
    ['a timeout', 'unavailable', 3],
  ])('reports %s as %s', async (_cause, status, code) => {
    Geolocation.getCurrentPosition.mockImplementation((_onSuccess, onError) => onError({code}));

    expect(await createDeviceLocation().getCurrentLocation()).toEqual({status});
  });
});

it('does not start the timeout while the iOS prompt is open', () => {
  Geolocation.requestAuthorization.mockReset();

  createDeviceLocation().getCurrentLocation();

  expect(Geolocation.getCurrentPosition).not.toHaveBeenCalled();
});

it('returns the coordinates after a denial is reversed in the iOS settings', async () => {
  Geolocation.requestAuthorization
    .mockReset()
    .mockImplementationOnce((_onGranted, onError) => onError({code: 1}));
  Geolocation.getCurrentPosition.mockImplementationOnce((_onSuccess, onError) =>
    onError({code: 1}),
  );
  const location = createDeviceLocation();
  await location.getCurrentLocation();

  expect(await location.getCurrentLocation()).toEqual(LOCATED_RESULT);
});
