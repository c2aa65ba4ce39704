import {act, screen, waitFor} from '@testing-library/react-native';

import {setAirplaneMode} from '../../../dev/testing/accounts';
import {getDemoEventId} from '../../../dev/testing/demoEventIds';
import {launchEditor} from '../../../dev/testing/editor';
import {advanceTime, enterText, pressControl} from '../../../dev/testing/launchApp';

async function openEditedDetails() {
  const environment = await launchEditor();
  await pressControl(/^Details/);
  await enterText('Price note', 'Adults £7');
  return environment;
}

it('says when the venue was last updated', async () => {
  await launchEditor('Ouse River Museum', venue => {
    venue.updatedAt = '2027-01-10T16:00:00Z';
  });

  expect(await screen.findByText('No followers · updated 3 days ago')).toBeOnTheScreen();
});

it('closes only its own form when a link opens during the save', async () => {
  const {services} = await openEditedDetails();
  services.httpClient.interceptors.response.use(
    response => new Promise(resolve => setTimeout(resolve, 500, response)),
  );
  await pressControl('Save details');

  await act(() => services.links.emitUrl(`portico://e/${getDemoEventId('Lanterns on the Quay')}`));
  await advanceTime(2000);
  await screen.findByText(/^The warehouse opens after dark/);
  await pressControl('Back');

  expect(await screen.findByText('Manage venue')).toBeOnTheScreen();
});

it('saves details beside an imported http website', async () => {
  const {venue} = await launchEditor('Ouse River Museum', record => {
    record.website = 'http://museum.example/';
  });
  await pressControl(/^Details/);

  await enterText('Price note', 'Adults £7');
  await pressControl('Save details');

  await screen.findByText('Details saved');
  expect(venue).toMatchObject({priceNote: 'Adults £7', website: 'http://museum.example/'});
});

it('moves the pin to a postcode as people type it', async () => {
  const {venue} = await openEditedDetails();

  await enterText('Postcode', 'ls13ad');
  await screen.findByText('Pin moved to LS1 3AD.');
  await pressControl('Save details');

  await screen.findByText('Details saved');
  expect(venue).toMatchObject({postcode: 'LS1 3AD', lat: expect.closeTo(53.8, 1)});
});

it('does not save a new postcode with the old pin', async () => {
  const {api, venue} = await openEditedDetails();
  api.setFault('pending', 'searchPlaces');

  await enterText('Postcode', 'LS1 3AD');
  await pressControl('Save details');

  await screen.findByText('Wait for the pin to move.');
  expect(venue.postcode).toBe('YO1 6DS');
});

it('keeps what was typed through an offline save and the refetch after it', async () => {
  const environment = await openEditedDetails();
  await act(() => setAirplaneMode(environment, true));
  await pressControl('Save details');
  await screen.findByText(/can’t reach Portico/);
  // A colleague's new hours advance the version, and change no field of this form.
  Object.assign(environment.venue, {openingRules: null, version: 2});

  await act(() => setAirplaneMode(environment, false));
  await advanceTime(100);
  await pressControl('Save details');

  await screen.findByText('Details saved');
  expect(environment.venue.priceNote).toBe('Adults £7');
});

it('combines a stale form with a colleague’s edit', async () => {
  const {venue} = await openEditedDetails();
  await enterText('Website', 'www.x.org');
  Object.assign(venue, {priceNote: 'Adults £8', hearingLoop: 'no', version: 2});

  await pressControl('Save details');
  await pressControl('Keep theirs, Adults £8', 'radio');
  await pressControl('Combine and save');

  await screen.findByText('Details saved');
  expect(venue).toMatchObject({priceNote: 'Adults £8', hearingLoop: 'no', website: 'www.x.org'});
});

it('hides the owner’s controls after a 403', async () => {
  const {venue} = await openEditedDetails();
  venue.ownerEmails = [];

  await pressControl('Save details');
  await screen.findByText('No access');
  await pressControl('Back');

  expect(await screen.findByText('Manage venue')).toBeOnTheScreen();
  expect(screen.queryByText('New event')).toBeNull();
});

it('adds a tour to the list', async () => {
  await launchEditor();
  await pressControl(/^Tours and exhibitions/);
  await pressControl('Add a tour or exhibition');

  await pressControl('Kind: Tour', 'radio');
  await enterText('Title', 'Roof Walk');
  await pressControl('Save');

  expect(await screen.findByLabelText('Roof Walk, Tour · Ongoing')).toBeOnTheScreen();
});

it('renames a tour', async () => {
  await launchEditor();
  await pressControl(/^Tours and exhibitions/);
  await pressControl(/^Cellars and Hoists/);

  await enterText('Title', 'Cellar Tour');
  await pressControl('Save');

  expect(await screen.findByLabelText(/^Cellar Tour, Tour/)).toBeOnTheScreen();
  expect(screen.queryByText('Cellars and Hoists')).toBeNull();
});

it('removes a tour once confirmed', async () => {
  await launchEditor();
  await pressControl(/^Tours and exhibitions/);

  await pressControl('Options for Cellars and Hoists');
  await pressControl('Remove tour');
  await screen.findByText('Remove this tour?');
  await pressControl('Remove tour');

  await screen.findByText('Tour removed');
  await waitFor(() => expect(screen.queryByText('Cellars and Hoists')).toBeNull());
});

it('renames an organiser, which keeps its events', async () => {
  await launchEditor();
  await pressControl(/^Organisers/);
  await pressControl(/^Friends of the Ouse/);

  await enterText('Name', 'Ouse Society');
  await pressControl('Save organiser');

  expect(await screen.findByLabelText('Ouse Society, 3 current events')).toBeOnTheScreen();
});

it('says why an organiser that has events cannot be removed', async () => {
  await launchEditor();
  await pressControl(/^Organisers/);

  await pressControl('Options for Friends of the Ouse');
  await pressControl('Remove organiser');
  await pressControl('Remove organiser');

  expect(await screen.findByText(/still has events/)).toBeOnTheScreen();
});
