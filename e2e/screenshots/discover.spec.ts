import {test} from '../support/fixtures';

const PLACE_FIELD = 'Town, city or postcode';

test('first run and Area picker', async ({app}) => {
  await app.openPath();
  await app.captureScreen('first-run', app.getControl('Use my location'));

  await app.setLocationResult({status: 'denied'});
  await app.pressControl('Use my location');
  await app.captureScreen('area-location-denied', app.getControl('Open settings'));

  await app.pressControl('Back');
  await app.pressControl('Choose a town or postcode');
  await app.enterText(PLACE_FIELD, 'newport');
  await app.captureScreen('area-results', app.getText('Isle of Wight'));

  await app.enterText(PLACE_FIELD, 'Paris');
  await app.captureScreen('area-outside-uk', app.getText('Only UK places are covered.'));

  await app.enterText(PLACE_FIELD, 'zzzz');
  await app.captureScreen('area-empty', app.getText('No places found'));

  await app.enterText(PLACE_FIELD, 'Harrogate');
  await app.pressControl(/^Harrogate/);
  await app.captureScreen('discover-empty', app.getControl(/^Show \d+ within/));

  await app.pressControl(/^Change area/);
  await app.pressControl('Cardiff, Wales');
  await app.pressControl(/^Change area/);
  await app.captureScreen('area-previous', app.getControl('Previous area', 'heading'));
});

test('Discover', async ({app, page}) => {
  await app.launchInYork();
  await app.captureScreen('discover', app.getText('Nearby'));

  await app.setConnected(false);
  await page.getByTestId('venueName').first().scrollIntoViewIfNeeded();
  await app.captureScreen('discover-offline', app.getText('Offline – showing saved data'));
});

test('Discover while loading', async ({app, page}) => {
  await app.openPath();
  await app.setFault('pending', 'searchVenues');
  await app.pressControl('Use my location');
  await app.captureScreen('discover-loading', page.getByLabel('Loading'));
});

test('Discover with no connection', async ({app}) => {
  await app.openPath();
  await app.setFault('unreachable');
  await app.pressControl('Use my location');
  await app.captureScreen('discover-error', app.getControl('Try again'));
});

test('About', async ({app}) => {
  await app.openPath('/settings');
  await app.pressControl(/^About Portico/);
  await app.captureScreen('about', app.getText('Your location'));
});

test('recovery from a crash', async ({app, page}) => {
  await app.launchInYork();
  await page.evaluate(() => {
    porticoTestHooks.services.MapView = () => {
      throw new Error('map failed to render');
    };
  });
  await app.pressControl(/^Somewhere different/);
  await app.captureScreen('recovery', app.getControl('Start again'));
});
