import {WEEKDAY_NAMES} from '../../src/features/time/formatters';
import {expect, test} from '../support/fixtures';
import {openModeration, scrollToQueueCard} from '../support/moderation';
import {createTestVenue} from '../support/venues';

const OAKHAM_COORDINATES = {lat: 52.67, lng: -0.73};

/** Midnight to midnight on every day, so that the venue is open whenever the test runs. */
async function enterContinuousHours(app) {
  await app.pressControl('Open on Monday', 'switch');
  await app.pickDateTime('Monday opening time', '00:00');
  await app.pickDateTime('Monday closing time', '00:00');
  for (const dayName of WEEKDAY_NAMES.slice(1)) {
    await app.pressControl(`Open on ${dayName}`, 'switch');
  }
}

test('a venue with unknown hours is listed under Open now after an applied suggestion', async ({
  api,
  app,
}) => {
  const {venueName} = await createTestVenue(api, {town: 'Oakham', ...OAKHAM_COORDINATES});
  await app.openPath();
  await app.setLocationResult({status: 'located', coordinates: OAKHAM_COORDINATES});
  await app.pressControl('Use my location');
  await app.getControl(/^Change area/).waitFor();
  await app.openTab('Search');

  await app.pressControl(new RegExp(`^${venueName}.*Hours not known`));
  await app.pressControl('Add hours');
  await enterContinuousHours(app);
  await app.pressControl('Send suggestion');
  await app.pressControl('Done');
  await app.pressControl('Back');

  await app.pressControl(/^When/);
  await app.pressControl('Open now', 'radio');
  await expect(app.getText('1 with hours not known')).toBeVisible();

  await openModeration(app);
  await app.pressControl(/^Corrections/, 'tab');
  const card = await scrollToQueueCard(app, venueName);
  await card.getByRole('button', {name: 'Apply hours'}).click();
  await app.getText('Opening hours updated').waitFor();
  await app.pressControl('Back');

  await app.openTab('Search');
  await expect(app.getControl('When: Open now')).toBeVisible();
  await expect(app.getControl(new RegExp(`^${venueName}, General interest.*Open`))).toBeVisible();
});
