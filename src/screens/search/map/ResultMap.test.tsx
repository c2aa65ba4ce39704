import {act, fireEvent, screen} from '@testing-library/react-native';
import {DeviceEventEmitter, Platform} from 'react-native';

import {FakeMapView} from '../../../../dev/fakes/map/FakeMapView';
import {advanceTime, listVenueNames, pressControl} from '../../../../dev/testing/launchApp';
import {
  chooseWhen,
  launchSearch,
  replicateFirstVenue,
  typeSearchText,
} from '../../../../dev/testing/searchScreen';

async function launchMap(arrange) {
  await launchSearch({arrange});
  await pressControl('Map');
}

function launchMapWithVenuePair(latitudeOffset) {
  return launchMap(environment => {
    replicateFirstVenue(environment, 2);
    const [first, second] = environment.api.database.venues;
    second.lat = first.lat - latitudeOffset;
  });
}

async function panMapTo(point) {
  const region = {...point, latDelta: 0.1, lngDelta: 0.1};
  await fireEvent(screen.getByLabelText(/^Map of venues/), 'regionChangeComplete', region, true);
}

it('opens the Venue page from the preview card of a pin', async () => {
  await launchMap();

  await pressControl('Naburn Palm House');
  await pressControl(/^Naburn Palm House, /);

  expect(await screen.findByRole('heading', {name: 'Naburn Palm House'})).toBeVisible();
});

it('shows the venues with unknown hours when none is known to be open', async () => {
  await launchSearch();
  await chooseWhen('Open now');
  await typeSearchText('observatory');

  await pressControl('Map');

  expect(screen.getByRole('button', {name: 'The Old Observatory'})).toBeVisible();
  expect(screen.getByText('1 with hours not known')).toBeVisible();
});

it('lists both venues of a cluster at one point', async () => {
  await launchMapWithVenuePair(0);

  await pressControl('Group of 2 venues');

  expect(listVenueNames()).toEqual(['Venue 0', 'Venue 1']);
});

it('zooms in until a cluster splits', async () => {
  await launchMapWithVenuePair(0.001);

  await pressControl('Group of 2 venues');

  expect(screen.getAllByRole('button', {name: /^Venue \d$/})).toHaveLength(2);
});

it('searches the visible region under the name of its nearest place', async () => {
  await launchMap();
  await panMapTo({lat: 53.992, lng: -1.541});

  await pressControl('Search this area');

  expect(await screen.findByRole('button', {name: 'Area: Harrogate, 2 miles'})).toBeVisible();
});

it('keeps the area when the visible region is outside the UK', async () => {
  await launchMap();
  await panMapTo({lat: 48.857, lng: 2.352});

  await pressControl('Search this area');

  expect(await screen.findByText('Only UK places are covered.')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Area: York, 5 miles'})).toBeVisible();
});

it('offers the list when no tile loads', async () => {
  await launchMap(({services}) => {
    services.MapView = function MapWithoutTiles(props) {
      return <FakeMapView {...props} onTilesLoaded={undefined} />;
    };
  });
  await advanceTime(8_000);

  await pressControl('Show the list');

  expect(await screen.findByText('Museums · 5')).toBeVisible();
});

it('moves the area to the device with the locate button', async () => {
  await launchMap(({services}) =>
    services.location.setResult({status: 'located', coordinates: {lat: 60.155, lng: -1.145}}),
  );

  await pressControl('Search near me');

  expect(await screen.findByRole('button', {name: 'Area: Lerwick, 5 miles'})).toBeVisible();
});

it('opens the Area picker when the locate button is denied', async () => {
  await launchMap(({services}) => services.location.setResult({status: 'denied'}));

  await pressControl('Search near me');

  expect(await screen.findByText(/^Location is off/)).toBeVisible();
});

if (Platform.OS === 'android') {
  it('returns to the list on the back button', async () => {
    await launchMap();

    await act(() => DeviceEventEmitter.emit('hardwareBackPress'));

    expect(await screen.findByText('Museums · 5')).toBeVisible();
  });
}
