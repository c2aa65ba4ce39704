import {getDemoEventId} from '../../dev/testing/demoEventIds';
import {getDemoVenueId, UNKNOWN_ID} from '../../dev/testing/demoIds';
import {test} from '../support/fixtures';

const SEE_ALL = 'See all: Latest events here';

test('What’s on', async ({app}) => {
  await app.launchInYork();
  await app.captureScreen('discover-events', app.getControl(SEE_ALL));

  await app.pressControl(SEE_ALL);
  await app.captureScreen('whats-on-today', app.getControl('Today', 'radio'));

  await app.pressControl('Upcoming', 'radio');
  await app.captureScreen('whats-on-upcoming', app.getText('Tomorrow'));

  await app.setConnected(false);
  await app.pressControl('Ending soon', 'radio');
  await app.captureScreen('whats-on-offline', app.getText('Ends Friday'));

  await app.setConnected(true);
  await app.pressControl(/^Tea and Empire/);
  await app.captureScreen('event-ending', app.getText('Ends in 6 days'));
});

test('What’s on without events', async ({app, page}) => {
  await app.launchInYork();
  await app.pressControl(SEE_ALL);
  await app.setConnected(false);
  await page.evaluate(() => porticoTestHooks.api.database.events.splice(0));
  await app.setConnected(true);
  await app.captureScreen('whats-on-empty', app.getText('No events here yet'));
});

test('event held elsewhere', async ({app}) => {
  await app.openPath(`/e/${getDemoEventId('Ferries and Fords: a Riverside Walk')}`);
  await app.captureScreen('event-elsewhere', app.getControl('Book'));

  await app.getControl(/^High Water/).scrollIntoViewIfNeeded();
  await app.captureScreen('event-organiser', app.getText('More from this organiser'));
});

test('cancelled and unknown events', async ({app}) => {
  await app.openPath(`/e/${getDemoEventId('Night Photography in the Roundhouse')}`);
  await app.captureScreen('event-cancelled', app.getText('Cancelled'));

  await app.openPath(`/e/${UNKNOWN_ID}`);
  await app.captureScreen('event-not-found', app.getText('No longer listed'));
});

test('a venue’s exhibitions, tours and events', async ({app}) => {
  await app.openPath(`/v/${getDemoVenueId('Ouse River Museum')}`);
  await app.getText('Upcoming events').scrollIntoViewIfNeeded();
  await app.captureScreen('venue-events', app.getText('Exhibitions and tours'));
});

test('event while loading, failing and with a long title', async ({app, page}) => {
  await app.openPath();
  // The page would otherwise fall back to its summary in this response.
  await app.setFault('unreachable', 'listAreaEvents');
  await app.pressControl('Use my location');
  await app.setFault('pending', 'getEvent');
  await app.pressControl(/^Linocut for Beginners/);
  await app.captureScreen('event-loading', app.getControl('Loading', 'progressbar'));

  await app.pressControl('Back');
  await app.setFault('unreachable', 'getEvent');
  await app.pressControl(/^Lanterns on the Quay/);
  await app.captureScreen('event-error', app.getControl('Try again'));

  await page.evaluate(() => {
    porticoTestHooks.api.database.events[0].title =
      'Lanterns on the Quay: an Evening of River Songs, Storytelling and Candlelit Tours of the Bonded Warehouse for All Ages';
  });
  await app.setFault(null, 'getEvent');
  await app.pressControl('Try again');
  await app.captureScreen('event-long-title', app.getControl(/for All Ages$/, 'heading'));
});
