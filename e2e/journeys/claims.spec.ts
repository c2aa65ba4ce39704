import {expect, test} from '../support/fixtures';
import {openModeration, scrollToQueueCard} from '../support/moderation';
import {generateEmail} from '../support/signIn';
import {createTestVenue} from '../support/venues';

const DESCRIPTION = 'Three centuries of weathervanes, in a former chapel.';

async function signOut(app) {
  await app.openPath('/settings');
  await app.pressControl('Sign out');
  await app.pressControl('Yes, sign out');
  await app.getControl('Sign in').waitFor();
}

test('a visitor sees the edit of an owner whose claim was approved', async ({api, app}) => {
  const {venueId, venueName} = await createTestVenue(api);
  const venuePath = `/v/${venueId}`;
  const ownerEmail = generateEmail();
  await app.openPath('/settings');
  await app.signIn(ownerEmail);

  await app.openPath(venuePath);
  await app.pressControl(/^Own this venue/);
  await app.enterText('Your role at the venue', 'Curator');
  await app.enterText('Work e-mail', ownerEmail);
  await app.pressControl('Submit claim');
  await expect(app.getText('Claim pending')).toBeVisible();
  await signOut(app);

  await openModeration(app);
  const card = await scrollToQueueCard(app, venueName);
  await card.getByRole('button', {name: 'Approve'}).click();
  await app.getText(/^Approved/).waitFor();
  await signOut(app);

  await app.signIn(ownerEmail);
  await app.openPath(venuePath);
  await expect(app.getText('Claim approved')).toBeVisible();
  await app.pressControl('Edit');
  await app.pressControl(/^Details/);
  await app.enterText('Description', DESCRIPTION);
  await app.pressControl('Save details');
  await app.getText('Details saved').waitFor();
  await signOut(app);

  await app.openPath(venuePath);
  await expect(app.getText(DESCRIPTION)).toBeVisible();
  await expect(app.getText('Verified')).toBeVisible();
  await expect(app.getControl('Edit')).toBeHidden();
});
