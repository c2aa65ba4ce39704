import {fireEvent, screen} from '@testing-library/react-native';

import {
  advanceTime,
  enterText,
  launchApp,
  listVenueNames,
  pressControl,
  restartApp,
} from '../../../dev/testing/launchApp';

const PLACE_FIELD = 'Town, city or postcode';

async function requestLocation(result) {
  const environment = await launchApp({
    area: null,
    arrange: ({services}) => services.location.setResult(result),
  });
  await pressControl('Use my location');
  return environment;
}

async function searchPlaces(text) {
  const environment = await launchApp();
  await pressControl(/^Change area/);
  await enterText(PLACE_FIELD, text);
  return environment;
}

it('lists venues for a postcode after location is denied', async () => {
  await requestLocation({status: 'denied'});

  await enterText(PLACE_FIELD, 'yo1 7hh');
  await pressControl(/^YO1 7HH/);

  await screen.findByText('Nearby');
  expect(listVenueNames()).toContain('Ouse River Museum');
});

it('links to the system settings after a denial', async () => {
  const {services} = await requestLocation({status: 'denied'});

  await pressControl('Open settings');

  expect(services.links.systemSettingsOpenCount).toBe(1);
});

it.each([
  [{status: 'unavailable'}, /couldn’t find where you are/],
  [{status: 'located', coordinates: {lat: 48.857, lng: 2.352}}, /Only UK places are covered\./],
])('explains the location result %j', async (result, expectedMessage) => {
  await requestLocation(result);

  expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
});

it('sends coordinates rounded to three decimals', async () => {
  const {api} = await requestLocation({
    status: 'located',
    coordinates: {lat: 53.958712, lng: -1.081649},
  });

  await screen.findByText('Nearby');

  const sentPoints = api.requests
    .filter(({arg}) => 'lat' in arg)
    .map(({arg}) => `${arg.lat},${arg.lng}`);
  expect(new Set(sentPoints)).toEqual(new Set(['53.959,-1.082']));
});

it('follows the device to a new town on the next start', async () => {
  const environment = await requestLocation({
    status: 'located',
    coordinates: {lat: 53.959, lng: -1.082},
  });
  await screen.findByText('York · 5 miles');
  environment.services.location.setResult({
    status: 'located',
    coordinates: {lat: 60.155, lng: -1.145},
  });

  await restartApp(environment);

  expect(await screen.findByText('Lerwick · 5 miles')).toBeVisible();
});

it('keeps a chosen town after a restart', async () => {
  const environment = await searchPlaces('Caerdydd');
  await pressControl(/^Cardiff/);

  await restartApp(environment);

  await screen.findByText('Nearby');
  expect(screen.getByText('Cardiff · 5 miles')).toBeVisible();
});

it.each([
  ['Paris', 'Only UK places are covered.'],
  ['zzzz', 'No places found'],
])('answers a search for %s with "%s"', async (text, expectedMessage) => {
  await searchPlaces(text);

  expect(await screen.findByText(expectedMessage)).toBeVisible();
});

it('offers UK cities in place of a foreign one', async () => {
  await searchPlaces('Paris');
  await screen.findByText('Only UK places are covered.');

  await pressControl('Cardiff, Wales');

  expect(await screen.findByText('Cardiff · 5 miles')).toBeVisible();
});

it('searches the venues for text that names no place', async () => {
  await searchPlaces('Lamplight Rooms');

  await pressControl('Search venues instead');

  expect(await screen.findByText('Galleries · 1')).toBeVisible();
});

it('selects the best match on the return key', async () => {
  await searchPlaces('Caerdydd');

  await fireEvent(screen.getByLabelText(PLACE_FIELD), 'submitEditing');

  expect(await screen.findByText('Cardiff · 5 miles')).toBeVisible();
});

it('keeps a town that is chosen before the position arrives', async () => {
  const {services} = await launchApp({area: null});
  const result = await services.location.getCurrentLocation();
  services.location.getCurrentLocation = () =>
    new Promise(resolve => setTimeout(resolve, 5000, result));
  await pressControl('Choose a town or postcode');
  await pressControl('Use my location');

  await pressControl(/^Cardiff/);
  await advanceTime(6000);

  expect(screen.getByText('Cardiff · 5 miles')).toBeVisible();
});

describe('without a connection', () => {
  async function openPickerOffline() {
    const environment = await launchApp();
    await screen.findByText('Nearby');
    environment.api.setFault('unreachable');
    await pressControl(/^Change area/);
    return environment;
  }

  it('keeps the results of an area that contains the device', async () => {
    const {services} = await openPickerOffline();
    services.location.setResult({status: 'located', coordinates: {lat: 53.965, lng: -1.09}});

    await pressControl('Use my location');

    await screen.findByText('No connection, so we’ve kept your last area.');
    expect(listVenueNames()).toContain('Ouse River Museum');
  });

  it('leaves an area that does not contain the device', async () => {
    const {services} = await openPickerOffline();
    services.location.setResult({status: 'located', coordinates: {lat: 60.155, lng: -1.145}});

    await pressControl('Use my location');

    expect(await screen.findByText('Near you · 5 miles')).toBeVisible();
  });

  it('returns to the results of the previous area', async () => {
    await openPickerOffline();
    await pressControl(/^Cardiff/);
    await pressControl(/^Change area/);

    await pressControl(/^York, Within/);

    await screen.findByText('Nearby');
    expect(listVenueNames()).toContain('Ouse River Museum');
  });
});
