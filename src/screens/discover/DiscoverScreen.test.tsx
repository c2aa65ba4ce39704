import {screen} from '@testing-library/react-native';

import {getDemoVenueId} from '../../../dev/testing/demoIds';
import {
  launchApp,
  listVenueNames,
  pressControl,
  restartApp,
  YORK_AREA,
} from '../../../dev/testing/launchApp';

const SUGGESTION = /^Somewhere different/;

function keepOnlyVenues(api, ...names) {
  api.database.venues = api.database.venues.filter(venue =>
    names.map(getDemoVenueId).includes(venue.id),
  );
}

async function viewOnlyVenue() {
  const environment = await launchApp({arrange: ({api}) => keepOnlyVenues(api, 'Aldwark House')});
  await pressControl(SUGGESTION);
  await screen.findByRole('heading', {name: 'Aldwark House'});
  return environment;
}

it('lists the nearest venues first after location is allowed', async () => {
  await launchApp({area: null});

  await pressControl('Use my location');

  await screen.findByText('Nearby');
  expect(listVenueNames().slice(0, 3)).toEqual([
    'Ouse River Museum',
    'Aldwark House',
    'The Lamplight Rooms',
  ]);
});

it('does not request the location before a press', async () => {
  const {services} = await launchApp({area: null});

  await screen.findByRole('button', {name: 'Use my location'});

  expect(services.location.requestCount).toBe(0);
});

it('lists major venues as highlights', async () => {
  await launchApp();

  expect(
    await screen.findByRole('button', {name: 'Ouse River Museum, Maritime, 0.2 mi'}),
  ).toBeVisible();
});

it('opens a single highlight', async () => {
  await launchApp({arrange: ({api}) => keepOnlyVenues(api, 'Ouse River Museum')});

  await pressControl('Ouse River Museum, Maritime, 0.2 mi');

  expect(await screen.findByRole('heading', {name: 'Ouse River Museum'})).toBeVisible();
});

it('omits the subjects of a short list', async () => {
  await launchApp({arrange: ({api}) => keepOnlyVenues(api, 'Ouse River Museum', 'Aldwark House')});

  await screen.findByText('Nearby');

  expect(screen.queryByText('Browse by subject')).toBeNull();
});

it('widens an empty range in one press', async () => {
  await launchApp({area: {...YORK_AREA, label: 'Harrogate', lat: 53.992, lng: -1.541}});

  await pressControl(/^Show \d+ within 20 miles/);

  expect(await screen.findByText('Nearby')).toBeVisible();
});

it('loads the venues on a retry after an error', async () => {
  const {api} = await launchApp({arrange: ({api}) => api.setFault('unreachable')});
  await screen.findByText('No connection');
  api.setFault(null);

  await pressControl('Try again');

  expect(await screen.findByText('Nearby')).toBeVisible();
});

describe('Somewhere different', () => {
  it('omits a viewed venue after a restart', async () => {
    const environment = await viewOnlyVenue();

    await restartApp(environment);

    await screen.findByText('Nearby');
    expect(screen.queryByRole('button', {name: SUGGESTION})).toBeNull();
  });

  it('suggests a venue again 30 days after its viewing', async () => {
    const environment = await viewOnlyVenue();
    jest.setSystemTime(new Date('2027-02-12T10:01:00Z'));

    await restartApp(environment);

    expect(await screen.findByRole('button', {name: SUGGESTION})).toBeVisible();
  });

  it('omits an unverified shop gallery', async () => {
    await launchApp({
      arrange({api}) {
        keepOnlyVenues(api, 'The Lamplight Rooms');
        api.database.venues[0].isShop = true;
      },
    });

    await screen.findByText('Nearby');

    expect(screen.queryByRole('button', {name: SUGGESTION})).toBeNull();
  });

  it('omits a venue that is closed for the season', async () => {
    await launchApp({
      area: {...YORK_AREA, radiusMiles: 20},
      arrange: ({api}) => keepOnlyVenues(api, 'Skelderby Hall'),
    });

    await screen.findByText('Nearby');

    expect(screen.queryByRole('button', {name: SUGGESTION})).toBeNull();
  });

  it('changes the venue on shuffle', async () => {
    await launchApp();
    const firstLabel = (await screen.findByRole('button', {name: SUGGESTION})).props
      .accessibilityLabel;

    await pressControl('Suggest somewhere else');

    expect(screen.getByRole('button', {name: SUGGESTION})).not.toHaveAccessibleName(firstLabel);
  });
});
