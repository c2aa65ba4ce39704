import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';

import type {PendingClaim} from '../../api/generated';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {TextField} from '../../components/form/TextField';
import {useFormSubmission} from '../../components/form/useFormSubmission';
import {Notice} from '../../components/Notice';
import {Sheet} from '../../components/Sheet';
import {MAX_REJECTION_REASON_LENGTH, rejectionSchema} from '../../features/claims/schemas';
import {moderationApi} from '../../features/moderation/moderationApi';
import {awaitDecision} from '../../features/moderation/useModerationRequest';
import {showToast} from '../../features/toasts/toastSlice';
import {useAppDispatch} from '../../store/hooks';

interface RejectClaimSheetProps {
  claim: PendingClaim;
  isVisible: boolean;
  onClose: () => void;
}

export function RejectClaimSheet({claim, isVisible, onClose}: RejectClaimSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const [rejectClaim] = moderationApi.useRejectClaimMutation();
  const form = useForm({resolver: zodResolver(rejectionSchema), defaultValues: {reason: ''}});
  const {submitForm, isSubmitting} = useFormSubmission(form, {
    // The refreshed queue can unmount this sheet before `onSuccess`, so the toast is shown here.
    async sendRequest(claimRejection) {
      const response = rejectClaim({claimId: claim.id, claimRejection}).unwrap();
      const message = await awaitDecision(response, 'Rejected. We’re e-mailing them your reason.');
      dispatch(showToast({message}));
    },
    onSuccess: onClose,
  });
  const errorMessage = form.formState.errors.root?.message;
  return (
    <Sheet title="Reject this claim?" isVisible={isVisible} onClose={onClose}>
      <AppText color="neutral">
        {claim.claimantEmail} will see your reason, and can claim {claim.venue.name} again.
      </AppText>
      <TextField
        multiline
        control={form.control}
        name="reason"
        label="Reason"
        placeholder="What couldn’t you confirm, and what would help?"
        characterLimit={MAX_REJECTION_REASON_LENGTH}
      />
      {errorMessage !== undefined && <Notice tone="danger" message={errorMessage} />}
      <Button label="Reject claim" variant="danger" isBusy={isSubmitting} onPress={submitForm} />
    </Sheet>
  );
}
