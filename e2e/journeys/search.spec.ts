import {expect, test} from '../support/fixtures';

test('finds a free, step-free venue that is open next Saturday', async ({app}) => {
  await app.launchInYork();
  await app.openTab('Search');

  await app.pressControl(/^When/);
  await app.pressControl(/^Saturday/, 'radio');
  await app.pressControl('Filters');
  await app.pressControl('Free admission', 'switch');
  await app.pressControl('Step-free access', 'switch');
  await app.pressControl('Show results');

  await expect(app.getControl(/^Holgate Carriage Works.*Free, Sat .*11am – 5pm/)).toBeVisible();
  await expect(app.getControl(/^The Lamplight Rooms/)).toBeHidden();
});
