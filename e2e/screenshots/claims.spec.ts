import {getDemoVenueId} from '../../dev/testing/demoIds';
import {test} from '../support/fixtures';

/** Decides the latest claim, then reconnects so that the app refetches. */
async function decideClaim(app, decision) {
  await app.page.evaluate(fields => {
    const {claims, venues} = porticoTestHooks.api.database;
    const claim = Object.assign(claims.at(-1), fields, {decidedAt: new Date().toISOString()});
    if (claim.state === 'approved') {
      venues.find(venue => venue.id === claim.venueId).ownerEmails.push(claim.claimantEmail);
    }
  }, decision);
  await app.setConnected(false);
  await app.setConnected(true);
}

async function captureStatus(app, state) {
  const heading = app.getText(`Claim ${state}`);
  await heading.evaluate(element => element.scrollIntoView({block: 'center'}));
  await app.captureScreen(`claim-${state}`, heading);
}

test('claim form and its states', async ({app}) => {
  await app.openPath(`/v/${getDemoVenueId('The Old Observatory')}`);
  await app
    .getText('Own this venue?')
    .evaluate(element => element.scrollIntoView({block: 'center'}));
  await app.captureScreen('claim-prompt', app.getText('Own this venue?'));

  await app.pressControl(/^Own this venue/);
  await app.completeSignIn('visitor@example.com');
  await app.getText(/^Signed in as/).waitFor({state: 'hidden'});
  await app.captureScreen('claim-form', app.getControl('Submit claim'));
  await app.enterText('Your role at the venue', 'Curator');
  await app.enterText('Work e-mail', 'curator@old-observatory.example');
  await app.getText('Once approved').scrollIntoViewIfNeeded();
  await app.captureScreen('claim-steps', app.getText('Once approved'));

  await app.pressControl('Submit claim');
  await captureStatus(app, 'pending');
  await decideClaim(app, {
    state: 'rejected',
    reason:
      'We rang the observatory twice and couldn’t confirm your role. Is there a better number?',
  });
  await captureStatus(app, 'rejected');
  await decideClaim(app, {state: 'approved'});
  await captureStatus(app, 'approved');
});
