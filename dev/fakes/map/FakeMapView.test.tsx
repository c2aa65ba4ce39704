import {act, render, screen, userEvent} from '@testing-library/react-native';
import {createRef} from 'react';
import {Text} from 'react-native';

import type {MapHandle} from '../../../src/services/map';
import {FakeMapView} from './FakeMapView';

const YORK = {lat: 53.959, lng: -1.082, latDelta: 0.02, lngDelta: 0.04};
const LEEDS = {...YORK, lat: 53.8, lng: -1.549};

function renderMap(props = {}) {
  const marker = {
    ...LEEDS,
    key: 'leeds',
    accessibilityLabel: 'Leeds',
    content: <Text>1</Text>,
    onPress: jest.fn(),
  };
  return render(
    <FakeMapView
      isInteractive
      accessibilityLabel="Map"
      colorScheme="dark"
      initialRegion={YORK}
      markers={[marker]}
      {...props}
    />,
  );
}

it('omits a marker outside the viewport', async () => {
  await renderMap();

  expect(screen.queryByRole('button', {name: 'Leeds'})).toBeNull();
});

it('shows a marker after animateToRegion moves to it', async () => {
  const ref = createRef<MapHandle>();
  await renderMap({ref});

  await act(() => ref.current.animateToRegion(LEEDS));

  expect(screen.getByRole('button', {name: 'Leeds'})).toBeOnTheScreen();
});

it('reports a zoom as a gesture that halves the span', async () => {
  const onRegionChangeComplete = jest.fn();
  await renderMap({onRegionChangeComplete});

  await userEvent.press(screen.getByRole('button', {name: 'Zoom in'}));

  expect(onRegionChangeComplete).toHaveBeenCalledWith(
    expect.objectContaining({lat: expect.closeTo(53.959, 6), lngDelta: expect.closeTo(0.02, 6)}),
    true,
  );
});

it('reports a press outside any marker', async () => {
  const onPress = jest.fn();
  await renderMap({onPress});

  await userEvent.press(screen.getByLabelText('Map'));

  expect(onPress).toHaveBeenCalledTimes(1);
});
