import {expect, test} from '../support/fixtures';

test('a first run with location allowed lists the nearest venue first', async ({app, page}) => {
  await app.launchInYork();

  await expect(page.getByTestId('venueName').first()).toContainText('Ouse River Museum');
});

test('with location denied, a postcode sets the area and lists venues', async ({app}) => {
  await app.openPath();
  await app.setLocationResult({status: 'denied'});
  await app.pressControl('Use my location');

  await app.enterText('Town, city or postcode', 'yo1 7hh');
  await app.pressControl(/^YO1 7HH/);

  await expect(app.getControl(/^Foss Bank Gallery, Verified/)).toBeVisible();
});
