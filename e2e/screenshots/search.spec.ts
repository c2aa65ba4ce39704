import type {AppDriver} from '../support/AppDriver';
import {expect, test} from '../support/fixtures';

const SEARCH_FIELD = 'Venue, town or postcode';

async function openSearch(app: AppDriver): Promise<void> {
  await app.launchInYork();
  await app.openTab('Search');
}

async function dragHorizontally(
  {page}: AppDriver,
  x: number,
  y: number,
  distance: number,
): Promise<void> {
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + distance, y, {steps: 6});
  await page.mouse.up();
}

test('Search results and suggestions', async ({app}) => {
  await openSearch(app);
  await app.captureScreen('search', app.getText(/^Museums/));

  await app.enterText(SEARCH_FIELD, 'hall');
  await app.captureScreen('search-nationwide', app.getText('Across the UK'));

  await app.enterText(SEARCH_FIELD, 'car');
  await app.captureScreen('search-suggestions', app.getControl(/^Cardiff, /));

  await app.enterText(SEARCH_FIELD, 'Paris');
  await app.captureScreen('search-outside-uk', app.getText('Only UK places are covered.'));
});

test('Search filters', async ({app}) => {
  await openSearch(app);
  await app.pressControl(/^When/);
  await app.captureScreen('search-when', app.getControl('Pick a date', 'radio'));

  await app.pressControl(/^Sunday/, 'radio');
  await app.pressControl('Museum', 'checkbox');
  await app.pressControl(/with hours not known$/);
  await app.getControl(/^The Old Observatory, /).scrollIntoViewIfNeeded();
  await app.captureScreen('search-unknown-hours', app.getControl(/^The Old Observatory, /));

  await app.pressControl('Filters');
  await app.pressControl('Free admission', 'switch');
  await app.pressControl('Military', 'checkbox');
  await app.captureScreen('search-filters', app.getText('Subjects'));

  await app.pressControl('Show results');
  await app.captureScreen('search-empty', app.getControl('Clear filters'));
});

test('Search while offline, loading and failing', async ({app, page}) => {
  await openSearch(app);
  await app.setConnected(false);
  await app.captureScreen('search-offline', app.getText('Offline – showing saved data'));

  await app.setFault('pending', 'searchVenues');
  await app.pressControl('Widen range');
  await app.captureScreen('search-loading', app.getControl('Loading', 'progressbar'));

  await app.setFault('unreachable', 'searchVenues');
  await app.getControl('Range', 'slider').hover();
  await page.mouse.down();
  await page.mouse.move(389, 240, {steps: 6});
  await page.mouse.up();
  await expect(app.getControl('Area: York, 50 miles')).toBeVisible();
  await app.captureScreen('search-error', app.getControl('Try again'));
});

test('Search without an area', async ({app, page}) => {
  await app.openPath('/search');
  await app.captureScreen('search-no-area', app.getText('Popular cities'));

  await app.enterText(SEARCH_FIELD, 'london');
  await page.keyboard.press('Enter');
  await app.captureScreen('search-recent', app.getControl('Recent search: London'));
});

test('Browse by subject', async ({app}) => {
  await app.launchInYork();
  await app.getText('Nearby').scrollIntoViewIfNeeded();
  await app.captureScreen('discover-subjects', app.getText('Browse by subject'));

  await app.pressControl('Art, 2 venues');
  await app.captureScreen('search-subject', app.getControl('Remove Art filter'));
});

test('Map', async ({app}) => {
  await openSearch(app);
  await app.pressControl('Map');
  await app.captureScreen('map', app.getControl(/^Group of/).first());

  await app.pressControl('Haxby Brick and Tile Museum');
  await dragHorizontally(app, 30, 300, 40);
  await app.captureScreen('map-preview', app.getControl('Search this area'));

  await app.pressControl('Filters');
  await app.pressControl('Military', 'checkbox');
  await app.pressControl('Show results');
  await app.captureScreen('map-empty', app.getControl(/^Show \d+ within/));
});

test('Map while offline, loading and failing', async ({app}) => {
  await openSearch(app);
  await app.pressControl('Map');
  await app.setConnected(false);
  await app.captureScreen('map-offline', app.getText('Offline – showing saved data'));

  await app.setFault('pending', 'searchVenues');
  await app.enterText(SEARCH_FIELD, 'Cardiff');
  await app.pressControl(/^Cardiff, /);
  await app.captureScreen('map-loading', app.getText('Finding venues…'));

  await app.setFault('unreachable', 'searchVenues');
  await dragHorizontally(app, 30, 300, 40);
  await app.pressControl('Search this area');
  await app.captureScreen('map-error', app.getControl('Try again'));
});

test('Map with two venues at one point', async ({app, page}) => {
  await app.openPath('/search');
  await page.evaluate(() => {
    porticoTestHooks?.api.database.venues.forEach((venue, index) =>
      Object.assign(venue, {lat: 53.985, lng: -1.1, isHidden: index > 1}),
    );
  });
  await app.pressControl('Search near me');
  await app.pressControl('Map');
  await app.pressControl('Group of 2 venues');
  await app.captureScreen('map-shared-point', app.getControl(/^Holgate Carriage Works, /));
});

test('Search with a truncated response, and a map without tiles', async ({app, page}) => {
  await app.openPath('/search');
  await page.evaluate(() => {
    porticoTestHooks?.services.httpClient.interceptors.request.use(config => ({
      ...config,
      params: {...config.params, limit: 8},
    }));
    Object.assign(porticoTestHooks?.services ?? {}, {MapView: () => null});
  });
  await app.pressControl('Search near me');
  await app.captureScreen('search-truncated', app.getText(/nearest 8 of 10 venues/));

  await app.pressControl('Map');
  await page.clock.fastForward(8_000);
  await app.captureScreen('map-no-tiles', app.getControl('Show the list'));
});
