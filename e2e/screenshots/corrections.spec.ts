import {getDemoVenueId} from '../../dev/testing/demoIds';
import {test} from '../support/fixtures';

test('correction forms', async ({app}) => {
  await app.openPath(`/v/${getDemoVenueId('Holgate Carriage Works')}`);
  await app.pressControl(/^Suggest a correction/);
  await app.captureScreen('correction-menu', app.getText('What needs fixing?'));

  await app.pressControl(/^Opening hours/);
  await app.captureScreen('correction-hours', app.getText('Special dates'));
  await app.pressControl('Back');
  await app.pressControl(/^Website/);
  await app.captureScreen('correction-website', app.getText('Correct web address'));
  await app.pressControl('Back');
  await app.pressControl(/^Closed for good/);
  await app.captureScreen('correction-closed', app.getText('How do you know?'));
  await app.pressControl('Back');
  await app.pressControl(/^Duplicate/);
  await app.pressControl(/^Leeman Yard/, 'radio');
  await app.captureScreen('correction-duplicate', app.getText('Leeman Yard'));

  await app.pressControl('Send suggestion');
  await app.captureScreen('correction-sent', app.getText('Thank you'));
});

test('missing venue', async ({app}) => {
  await app.launchInYork();
  await app.openTab('Search');
  await app.enterText('Venue, town or postcode', 'Quagga Rooms');
  await app.pressControl('Add a missing venue');
  await app.captureScreen('correction-missing-venue', app.getText('Venue name'));
});

test('photo report', async ({app}) => {
  await app.openPath(`/v/${getDemoVenueId('Foss Bank Gallery')}`);
  await app.pressControl('Photo 2 of 4');
  await app.captureScreen('venue-photo-viewer', app.getControl('Report this photo'));

  await app.pressControl('Report this photo');
  await app.pressControl('Not this venue', 'radio');
  await app.captureScreen('correction-report', app.getControl('Send report'));
});
