import {screen, within} from '@testing-library/react-native';

import {getLatestLinkUrl, submitLinkRequest, VISITOR_EMAIL} from '../../../dev/testing/accounts';
import {getDemoVenueId, UNKNOWN_ID} from '../../../dev/testing/demoIds';
import {
  advanceTime,
  launchApp,
  launchAppAtPath,
  pressControl,
  restartApp,
} from '../../../dev/testing/launchApp';

async function openVenue(name) {
  const environment = await launchAppAtPath(`v/${getDemoVenueId(name)}`);
  await screen.findByRole('heading', {name});
  return environment;
}

it.each([
  ['its type, town and distance', 'Museum · York · 0.2 mi'],
  ['the verified badge', 'Verified'],
  ['the current status', 'Open · closes 5pm'],
  ['the last entry', 'Last entry 4.30pm'],
  ['the source of its hours', 'From the venue · updated 13 Jan 2027'],
  ['the price note', 'Adults £8, under-16s free'],
  ['a tour', 'Cellars and Hoists'],
])('shows %s', async (_description, expectedText) => {
  await openVenue('Ouse River Museum');

  expect(screen.getByText(expectedText)).toBeVisible();
});

it('lists the full week', async () => {
  await openVenue('Ouse River Museum');

  expect(screen.getAllByText('10am – 5pm')).toHaveLength(7);
});

it('updates the status as time passes', async () => {
  jest.setSystemTime(new Date('2027-01-13T10:59:00Z'));
  await openVenue('Holgate Carriage Works');

  await advanceTime(60_000);

  expect(screen.getByText('Open · closes 5pm')).toBeVisible();
});

it('says when the hours are not known', async () => {
  await openVenue('The Old Observatory');

  expect(screen.getByText('Hours not known')).toBeVisible();
});

it('shows the photos in a carousel', async () => {
  await openVenue('Foss Bank Gallery');

  expect(screen.getByLabelText('Photo 1 of 4')).toBeVisible();
});

it('opens the viewer at the pressed photo', async () => {
  await openVenue('Foss Bank Gallery');

  await pressControl('Photo 2 of 4');

  const viewer = within(screen.getByLabelText('Photos'));
  expect(viewer.getByText('2 / 4', {includeHiddenElements: true})).toBeOnTheScreen();
});

it('closes the photo viewer', async () => {
  await openVenue('Foss Bank Gallery');
  await pressControl('Photo 1 of 4');

  await pressControl('Close');

  expect(screen.queryByLabelText('Photos')).toBeNull();
});

it('opens directions in the maps app', async () => {
  const {services} = await openVenue('Ouse River Museum');

  await pressControl('Directions');

  expect(services.links.openedDestinations).toEqual([
    {name: 'Ouse River Museum', lat: 53.9561, lng: -1.0838},
  ]);
});

it('says when no maps app opens', async () => {
  const {services} = await openVenue('Ouse River Museum');
  services.links.openDirections = () => Promise.reject(new Error('no app handles the URL'));

  await pressControl('Directions');

  expect(await screen.findByText('We couldn’t open a maps app.')).toBeVisible();
});

it('opens the website', async () => {
  const {services} = await openVenue('Ouse River Museum');

  await pressControl('Website');

  expect(services.links.openedUrls).toEqual(['https://ouse-river-museum.example']);
});

it('searches the web for a venue that has no website', async () => {
  const {services} = await launchAppAtPath(`v/${getDemoVenueId('Ouse River Museum')}`, {
    arrange: ({api}) =>
      Object.assign(api.database.venues[0], {name: 'Bell & Anchor', website: null}),
  });

  await pressControl('Search the web');

  expect(services.links.openedUrls).toEqual([
    'https://duckduckgo.com/?q=Bell%20%26%20Anchor%20York',
  ]);
});

it('returns to Discover from a venue that does not exist', async () => {
  await launchAppAtPath(`v/${UNKNOWN_ID}`);
  await screen.findByText('No longer listed');

  await pressControl('Back');

  expect(await screen.findByRole('heading', {name: 'Discover'})).toBeVisible();
});

it('shares its link', async () => {
  const {services} = await openVenue('Aldwark House');

  await pressControl('Share');

  expect(services.links.sharedUrls).toEqual([
    {title: 'Aldwark House', url: `https://portico.example/v/${getDemoVenueId('Aldwark House')}`},
  ]);
});

it('opens from a shared link on a first run', async () => {
  const url = `https://portico.example/v/${getDemoVenueId('Aldwark House')}`;

  await launchApp({area: null, arrange: ({services}) => services.links.setInitialUrl(url)});

  expect(await screen.findByRole('heading', {name: 'Aldwark House'})).toBeVisible();
});

it('opens an upcoming event', async () => {
  await openVenue('Ouse River Museum');

  await pressControl(/^Lanterns on the Quay/);

  expect(await screen.findByRole('heading', {name: 'Lanterns on the Quay'})).toBeVisible();
});

it.each(['..%2Fhealth', 'truncated'])('treats the linked id %s as not found', async venueId => {
  const {api} = await launchAppAtPath(`v/${venueId}`);

  await screen.findByText('No longer listed');

  expect(api.requests.find(({name}) => name === 'getVenue').arg).toEqual({
    venueId: '00000000-0000-0000-0000-000000000000',
  });
});

it('omits the tours of an unverified venue', async () => {
  await launchAppAtPath(`v/${getDemoVenueId('Ouse River Museum')}`, {
    arrange: ({api}) => Object.assign(api.database.venues[0], {ownerEmails: []}),
  });

  await screen.findByRole('heading', {name: 'Ouse River Museum'});

  expect(screen.queryByText('Exhibitions and tours')).toBeNull();
});

it('returns to the open Venue page from one of its events', async () => {
  await openVenue('Ouse River Museum');
  await pressControl(/^Lanterns on the Quay/);
  await pressControl(/^Ouse River Museum/);

  await pressControl('Back');

  expect(await screen.findByRole('heading', {name: 'Discover'})).toBeVisible();
});

describe('opened from a list', () => {
  async function openWithFault(fault) {
    const {api} = await launchApp();
    api.setFault(fault, 'getVenue');
    await pressControl('Ouse River Museum, Maritime, 0.2 mi');
    await advanceTime(2000);
  }

  it.each(['unreachable', 'pending'])('offers directions while the page is %s', async fault => {
    await openWithFault(fault);

    expect(screen.getByRole('button', {name: 'Directions'})).toBeVisible();
  });

  it('shows no summary of a venue that is no longer listed', async () => {
    await openWithFault({status: 404, code: 'not_found'});

    expect(screen.getByText('No longer listed')).toBeVisible();
  });
});

it('returns to the venue being claimed when the sign-in link starts the app', async () => {
  const environment = await openVenue('The Old Observatory');
  await pressControl(/^Own this venue/);
  await submitLinkRequest(VISITOR_EMAIL);

  environment.services.links.setInitialUrl(getLatestLinkUrl(environment));
  await restartApp(environment);

  expect(await screen.findByRole('heading', {name: 'The Old Observatory'})).toBeVisible();
});
