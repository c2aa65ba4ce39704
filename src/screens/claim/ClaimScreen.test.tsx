import {screen} from '@testing-library/react-native';

import {OWNER_EMAIL, submitPassword, VISITOR_EMAIL} from '../../../dev/testing/accounts';
import {enterText, pressControl} from '../../../dev/testing/launchApp';
import {
  callAsModerator,
  findVenue,
  launchVenuePage,
  triggerPageRefresh,
} from '../../../dev/testing/moderation';

async function openClaimForm() {
  const environment = await launchVenuePage('The Old Observatory', {signedInAs: VISITOR_EMAIL});
  await pressControl(/^Own this venue/);
  await enterText('Your role at the venue', 'Curator');
  await enterText('Work e-mail', 'curator@old-observatory.example');
  return environment;
}

async function submitClaim(environment) {
  await pressControl('Submit claim');
  await screen.findByText('Claim pending');
  return environment.api.database.claims.at(-1).id;
}

async function submitDecidedClaim(endpointName, arg = {}) {
  const environment = await openClaimForm();
  const claimId = await submitClaim(environment);
  callAsModerator(environment, endpointName, {claimId, ...arg});
  await triggerPageRefresh();
}

it.each(['Verified', 'Edit'])('omits "%s" while the claim is pending', async text => {
  await submitClaim(await openClaimForm());

  expect(screen.queryByText(text)).toBeNull();
});

it.each(['Claim approved', 'Verified', 'Edit'])('shows "%s" after approval', async text => {
  await submitDecidedClaim('approveClaim');

  expect(await screen.findByText(text)).toBeVisible();
});

it('shows the reason for a rejection', async () => {
  await submitDecidedClaim('rejectClaim', {claimRejection: {reason: 'No reply.'}});

  expect(await screen.findByText('No reply.')).toBeVisible();
});

it('prefills a new claim after a rejection', async () => {
  await submitDecidedClaim('rejectClaim', {claimRejection: {reason: 'No reply.'}});

  await pressControl('Claim again');

  expect(await screen.findByLabelText('Your role at the venue')).toHaveDisplayValue('Curator');
});

it('shows an invalid phone number at its field', async () => {
  await openClaimForm();

  await enterText('Phone (optional)', '123');
  await pressControl('Submit claim');

  expect(await screen.findByText('Enter a phone number, like 01632 960123.')).toBeVisible();
});

it('creates one claim when a lost response is retried', async () => {
  const environment = await openClaimForm();
  const {api} = environment;
  api.setFault('lostResponse');
  await pressControl('Submit claim');
  await screen.findByText(/^We can’t reach Portico/);

  api.setFault(null);
  await submitClaim(environment);

  expect(api.database.claims.filter(claim => claim.claimantEmail === VISITOR_EMAIL)).toHaveLength(
    1,
  );
});

it.each([
  ['opens the form', VISITOR_EMAIL, 'Submit claim'],
  ['recognises an existing owner', OWNER_EMAIL, 'You already manage this venue'],
])('%s after the sign-in that a claim requires', async (_description, email, expectedText) => {
  await launchVenuePage('Ouse River Museum');

  await pressControl(/^Own this venue/);
  await submitPassword(email);

  expect(await screen.findByText(expectedText)).toBeVisible();
});

it('removes Edit after a 403', async () => {
  const {api} = await launchVenuePage('Ouse River Museum', {signedInAs: OWNER_EMAIL});
  findVenue(api, 'Ouse River Museum').ownerEmails = [];

  await pressControl('Edit');
  await screen.findByText('No access');
  await pressControl('Back');

  expect(await screen.findByText('Own this venue?')).toBeVisible();
  expect(screen.queryByRole('button', {name: 'Edit'})).toBeNull();
});
