import {expect, test} from '../support/fixtures';
import {openModeration} from '../support/moderation';
import {MODERATOR_EMAIL} from '../support/signIn';
import {createTestVenue} from '../support/venues';

test('details, hours, a photo and an event reach the public page', async ({api, app}) => {
  const {venueId} = await createTestVenue(api);
  await app.openPath('/settings');
  await app.signIn(MODERATOR_EMAIL);
  await app.openPath(`/v/${venueId}`);
  await app.pressControl('Edit');

  await app.pressControl('Set your hours');
  await app.pressControl('Open on Saturday', 'switch');
  await app.pickDateTime('Saturday closing time', '00:00');
  await app.pressControl('Save hours');

  await app.pressControl(/^Photos/);
  await app.pressControl('Add photos');
  await app.getControl('Photo 1, Cover').waitFor();
  await app.pressControl('Back');

  await app.pressControl('Add a description');
  await app.enterText('Description', 'Six open boats.');
  await app.enterText('Website', 'www.example.org');
  await app.pressControl('Step-free access: Yes', 'radio');
  await app.pressControl('Save details');

  await app.pressControl('Publish an event');
  await app.enterText('Title', 'Launch Day');
  await app.pressControl(/^Add an image/);
  await app.pressControl('Next');
  await app.pickDateTime('Start date', '2099-08-27');
  await app.pressControl('Next');
  await app.pressControl('Publish');
  await app.pressControl('View public page');

  await expect(app.getText('Launch Day')).toBeVisible();
  expect((await api.callEndpoint('getVenue', {venueId})).body).toMatchObject({
    website: 'https://www.example.org',
    stepFree: 'yes',
    openingIntervals: [{open: '10:00', close: '24:00'}],
    photos: [expect.any(String)],
    upcomingEvents: [{startDate: '2099-08-27', thumbnailUrl: expect.any(String)}],
  });
});

test('a moderator adds a venue at a postcode, and drags its pin north', async ({app, page}) => {
  await app.openPath('/settings');
  await openModeration(app);
  await app.pressControl('Add a venue');
  await app.enterText('Name', 'Lodberry Net Loft');
  await app.enterText('Town or city', 'Lerwick');
  const lookup = page.waitForResponse(/\/places\?/);
  await app.enterText('Postcode', 'ze10el');
  const [postcode] = (await (await lookup).json()).items;

  await app.pressControl('Move the pin');
  const map = page.getByRole('dialog').getByLabel('Map around the pin');
  await map.dragTo(map, {
    sourcePosition: {x: 60, y: 40},
    targetPosition: {x: 60, y: 120},
    steps: 8,
  });
  await app.pressControl('Put the pin here');
  const creation = page.waitForResponse(response => response.status() === 201);
  await app.pressControl('Add venue');

  await expect(app.getText('0 of 4 essentials done')).toBeVisible();
  expect((await (await creation).json()).lat).toBeGreaterThan(postcode.lat + 0.0002);
});
