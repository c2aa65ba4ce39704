import demoVenues from '../../dev/demo/venues.json';
import {getDemoVenueId, UNKNOWN_ID} from '../../dev/testing/demoIds';
import {test} from '../support/fixtures';

test('verified venue', async ({app}) => {
  await app.launchInYork();
  await app.openPath(`/v/${getDemoVenueId('Foss Bank Gallery')}`);
  await app.captureScreen('venue-verified', app.getText('Today'));

  await app.getText('Blue Badge parking').scrollIntoViewIfNeeded();
  await app.captureScreen('venue-verified-scrolled', app.getText('Plan your visit'));
});

test('unclaimed venue', async ({app}) => {
  await app.openPath(`/v/${getDemoVenueId('The Old Observatory')}`);
  await app.captureScreen('venue-unclaimed', app.getText('Hours not known'));
});

test('venue with a long name', async ({app}) => {
  await app.openPath(`/v/${demoVenues.find(venue => venue.name.length > 80).id}`);
  await app.captureScreen('venue-long-name', app.getControl('Directions'));
});

test('venue that does not exist', async ({app}) => {
  await app.openPath(`/v/${UNKNOWN_ID}`);
  await app.captureScreen('venue-not-found', app.getText('No longer listed'));
});

test('venue while loading', async ({app, page}) => {
  await app.launchInYork();
  await app.setFault('pending', 'getVenue');
  await app.pressControl(/^Somewhere different/);
  await app.captureScreen('venue-loading', page.getByLabel('Loading'));
});
