import {fireEvent, render, screen} from '@testing-library/react-native';
import {Text} from 'react-native';

import {GoogleMapView} from './GoogleMapView';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
  PROVIDER_GOOGLE: 'google',
}));

const props = {
  accessibilityLabel: 'Map',
  colorScheme: 'dark',
  initialRegion: {lat: 53.959, lng: -1.082, latDelta: 0.1, lngDelta: 0.2},
  isInteractive: true,
  markers: [{key: 'mill', lat: 54, lng: -1, accessibilityLabel: 'Mill', content: <Text>1</Text>}],
  onPress: jest.fn(),
  onRegionChangeComplete: jest.fn(),
};

function emitMapEvent(name, ...parameters) {
  return fireEvent(screen.getByLabelText('Map'), name, ...parameters);
}

beforeEach(async () => {
  jest.clearAllMocks();
  await render(<GoogleMapView {...props} />);
});

it('adds the markers once the map is ready', async () => {
  await emitMapEvent('mapReady');

  expect(screen.getByLabelText('Mill')).toHaveProp('coordinate', {latitude: 54, longitude: -1});
});

it('reports the region after a gesture', async () => {
  const region = {latitude: 54, longitude: -1, latitudeDelta: 0.3, longitudeDelta: 0.4};

  await emitMapEvent('regionChangeComplete', region, {isGesture: true});

  expect(props.onRegionChangeComplete).toHaveBeenCalledWith(
    {lat: 54, lng: -1, latDelta: 0.3, lngDelta: 0.4},
    true,
  );
});

it.each([
  ['press', 1],
  ['marker-press', 0],
])('on the action "%s", calls onPress %i times', async (action, expectedCount) => {
  await emitMapEvent('press', {nativeEvent: {action}});

  expect(props.onPress).toHaveBeenCalledTimes(expectedCount);
});
