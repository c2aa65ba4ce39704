import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';

import {normalizeError} from '../../api/apiError';
import type {VenueSummary} from '../../api/generated';
import {ConfirmationScreen} from '../../components/ConfirmationScreen';
import {FormScreen} from '../../components/form/FormScreen';
import {TextField} from '../../components/form/TextField';
import {useFormSubmission} from '../../components/form/useFormSubmission';
import {claimsApi, useVenueOwnership} from '../../features/claims/claimsApi';
import {claimSchema, MAX_CLAIM_NOTE_LENGTH} from '../../features/claims/schemas';
import {selectCurrentUser} from '../../features/session/sessionSlice';
import {useAppNavigation} from '../../navigation/routes';
import {useAppSelector} from '../../store/hooks';
import {CompactVenueCard} from '../venue/CompactVenueRow';
import {ClaimSteps} from './ClaimSteps';

export const CLAIM_TITLE = 'Claim this venue';

/** A 409 means that an earlier attempt arrived, and the venue's page shows its state. */
function ignoreConflict(error: unknown): void {
  if (normalizeError(error).status !== 409) {
    throw error;
  }
}

export function ClaimForm({venue}: {venue: VenueSummary}): ReactElement {
  const navigation = useAppNavigation();
  const accountEmail = useAppSelector(selectCurrentUser)?.email ?? '';
  const {claim, isOwner} = useVenueOwnership(venue.id);
  const [createClaim] = claimsApi.useCreateClaimMutation();
  const {role = '', workEmail = '', phone = '', note = ''} = claim ?? {};
  const form = useForm({
    resolver: zodResolver(claimSchema),
    defaultValues: {role, workEmail, phone, note},
  });
  const submission = useFormSubmission(form, {
    sendRequest: fields =>
      createClaim({claimCreate: {...fields, venueId: venue.id}})
        .unwrap()
        .catch(ignoreConflict),
    onSuccess: () => navigation.goBack(),
  });

  // A user who was signed out on the venue's page can turn out to have claimed it already.
  if (isOwner || claim?.state === 'pending') {
    return (
      <ConfirmationScreen
        title={CLAIM_TITLE}
        heading={isOwner ? 'You already manage this venue' : 'We already have your claim'}
        message={
          isOwner ? 'Choose Edit on its page to make changes.' : 'We’ll e-mail you our decision.'
        }
        onDone={navigation.goBack}
      />
    );
  }
  return (
    <FormScreen title={CLAIM_TITLE} submitLabel="Submit claim" submission={submission}>
      <CompactVenueCard venue={venue} />
      <TextField
        control={form.control}
        name="role"
        label="Your role at the venue"
        placeholder="Curator, trustee, volunteer…"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('workEmail')}
      />
      <TextField
        control={form.control}
        name="workEmail"
        label="Work e-mail"
        kind="email"
        placeholder="you@museum.org.uk"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('phone')}
      />
      <TextField
        control={form.control}
        name="phone"
        label="Phone (optional)"
        kind="phone"
        placeholder="The venue’s own number is best"
      />
      <TextField
        multiline
        control={form.control}
        name="note"
        label="Note (optional)"
        placeholder="How can we confirm your role?"
        characterLimit={MAX_CLAIM_NOTE_LENGTH}
      />
      <ClaimSteps accountEmail={accountEmail} />
    </FormScreen>
  );
}
