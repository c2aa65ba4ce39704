import {getDemoVenueId} from '../../dev/testing/demoIds';
import {test} from '../support/fixtures';
import {openModeration} from '../support/moderation';

const VENUE_NAME = 'Ouse River Museum';

async function signInAsOwner(app) {
  await app.openPath('/settings');
  await app.signIn('owner@example.com');
  // The reload dismisses the toast.
  await app.openPath('/settings');
}

async function openEditor(app) {
  await signInAsOwner(app);
  await app.pressControl(/^My venues/);
  await app.pressControl(new RegExp(`^${VENUE_NAME}`));
}

function updateStoredVenue(page, changes) {
  return page.evaluate(
    ([name, values]) => {
      Object.assign(
        porticoTestHooks.api.database.venues.find(venue => venue.name === name),
        values,
      );
    },
    [VENUE_NAME, changes],
  );
}

test('editor details', async ({app, page}) => {
  await openEditor(app);
  await app.captureScreen('editor-manage', app.getControl('New event'));

  await app.pressControl(/^Details/);
  await app.captureScreen('editor-details', app.getControl('Save details'));

  await app.enterText('Price note', 'Adults £7, children free');
  await app.getControl('Blue Badge parking: Yes', 'radio').click();
  await app.captureScreen('editor-details-access', app.getText('Hearing loop'));

  await app.enterText('Postcode', 'YO1 7HH');
  await app.pressControl('Move the pin');
  await app.captureScreen('editor-details-pin', app.getControl('Put the pin here'));

  await app.pressControl('Close');
  await app.captureScreen('editor-details-location', app.getText('Pin moved to YO1 7HH.'));

  await updateStoredVenue(page, {priceNote: 'Adults £8', hearingLoop: 'no', version: 2});
  await app.pressControl('Save details');
  await app.captureScreen('editor-details-conflict', app.getText('Keep theirs'));
});

test('editor hours', async ({app}) => {
  await openEditor(app);
  await app.pressControl(/^Opening hours/);
  await app.pressControl('Seasons', 'tab');
  await app.captureScreen('editor-hours-no-seasons', app.getControl('Add a season'));

  await app.pressControl('Add a season');
  await app.captureScreen('editor-hours-season', app.getText('Season 1'));

  await app.pressControl('Special dates', 'tab');
  await app.pressControl('Add a special date');
  await app.pressControl('Closed all day', 'switch');
  await app.captureScreen('editor-hours-special-date', app.getText('One day only'));

  await app.pressControl('Weekly', 'tab');
  await app.pressControl('Open on Monday', 'switch');
  await app.pressControl('Add more hours on Tuesday');
  await app.pickDateTime('Wednesday closing time', '09:00');
  await app.captureScreen('editor-hours-week', app.getText('Closing time must be after'));
});

test('editor photos', async ({app, page}) => {
  await openEditor(app);
  await app.pressControl(/^Photos/);
  await app.captureScreen('editor-photos-empty', app.getText('No photos yet'));

  await page.evaluate(() => porticoTestHooks.services.photoPicker.setSelectionCount(3));
  await app.pressControl('Add photos');
  await app.getControl('Photo 3').waitFor();
  await app.setFault('unreachable', 'uploadVenuePhoto');
  await app.pressControl('Add photos');
  await app.getControl('Retry photo 6').waitFor();
  await app.setFault('pending', 'uploadVenuePhoto');
  await app.pressControl('Retry photo 4');
  await app.captureScreen('editor-photos', page.getByLabel('Uploading photo 4'));

  await app.pressControl('Photo 2');
  await app.captureScreen('editor-photos-actions', app.getControl('Use as cover'));
});

test('editor event form', async ({app}) => {
  await openEditor(app);
  await app.pressControl('New event');
  await app.pressControl('Next');
  await app.captureScreen('editor-event-invalid', app.getText('Use at least 3 characters.'));

  await app.enterText('Title', 'Model Boat Weekends');
  await app.pressControl(/^Add an image/);
  await app.captureScreen('editor-event-details', app.getControl('Remove image'));

  await app.pressControl('Next');
  await app.pickDateTime('Start date', '2027-02-06');
  await app.pickDateTime('End date', '2027-02-28');
  await app.pickDateTime('Start time', '11:00');
  await app.pressControl('Runs every day', 'switch');
  await app.captureScreen('editor-event-dates', app.getControl('Sunday', 'checkbox'));

  await app.pressControl('Next');
  await app.pressControl('Where: Elsewhere', 'radio');
  await app.pressControl('Publish');
  await app.captureScreen('editor-event-elsewhere', app.getText('Say where the event is.'));

  await app.pressControl('Where: At the venue', 'radio');
  await app.setFault('unreachable', 'uploadEventImage');
  await app.pressControl('Publish');
  await app.captureScreen('editor-event-image-failed', app.getControl('Skip image'));

  await app.pressControl('Skip image');
  await app.pressControl('Events, 4 upcoming');
  await app.captureScreen('editor-list-events', app.getText('Model Boat Weekends'));

  await app.pressControl('Options for Lanterns on the Quay');
  await app.pressControl('Cancel event');
  await app.captureScreen('editor-list-cancel-event', app.getControl('Keep it'));
});

test('editor lists and states', async ({app, page}) => {
  await signInAsOwner(app);
  await updateStoredVenue(page, {
    name: 'The Ouse and Foss Navigation Trust Museum of River Trade, Boatbuilding and Waterside Life',
  });
  await app.pressControl(/^My venues/);
  await app.captureScreen('editor-list-venues', app.getText('Foss Bank Gallery'));

  await app.pressControl(/^The Ouse and Foss/);
  await app.pressControl(/^Tours and exhibitions/);
  await app.captureScreen('editor-list-features', app.getText('Dredged Up'));

  await app.pressControl(/^Dredged Up/);
  await app.captureScreen('editor-feature', app.getControl('Save'));

  await app.pressControl('Back');
  await app.pressControl('Back');
  await app.pressControl(/^Organisers/);
  await app.captureScreen('editor-list-organisers', app.getText('Friends of the Ouse'));

  await app.pressControl('Back');
  await app.setConnected(false);
  await app.captureScreen('editor-manage-offline', app.getText('Offline – showing saved data'));

  await app.pressControl('Back');
  await app.setFault('pending', 'getVenueEditor');
  await app.pressControl(/^Foss Bank Gallery/);
  await app.captureScreen('editor-manage-loading', page.getByLabel('Loading'));
});

test('editor after the owner is removed', async ({app, page}) => {
  await openEditor(app);
  await app.pressControl(/^Details/);
  await page.evaluate(() => {
    porticoTestHooks.api.database.venues.forEach(venue => (venue.ownerEmails = []));
  });
  await app.pressControl('Save details');
  await app.captureScreen('editor-state-no-access', app.getText('No access'));

  await app.pressControl('Back');
  await app.pressControl('Back');
  await app.captureScreen('editor-state-no-venues', app.getText('No venues yet'));
});

test('editor for a moderator', async ({app, page}) => {
  await app.openPath('/settings');
  await openModeration(app);
  await app.pressControl('Add a venue');
  await app.captureScreen('editor-state-new-venue', app.getControl('Add venue'));

  await app.openPath(`/v/${getDemoVenueId(VENUE_NAME)}`);
  await app.getControl('Edit').waitFor();
  await updateStoredVenue(page, {isHidden: true});
  await app.pressControl('Edit');
  await app.captureScreen('editor-state-hidden-venue', app.getText('This venue is hidden'));
});
