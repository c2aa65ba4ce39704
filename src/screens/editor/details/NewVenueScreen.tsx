import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement} from 'react';
import {FormProvider, useForm} from 'react-hook-form';

import {FormScreen} from '../../../components/form/FormScreen';
import {useFormSubmission} from '../../../components/form/useFormSubmission';
import {editorApi} from '../../../features/editor/editorApi';
import {useClientId} from '../../../features/editor/useClientId';
import {EMPTY_VENUE, venueSchema} from '../../../features/editor/venueSchema';
import {showToast} from '../../../features/toasts/toastSlice';
import type {ScreenProps} from '../../../navigation/routes';
import {useAppDispatch} from '../../../store/hooks';
import {VenueFields} from './VenueFields';

export function NewVenueScreen({navigation}: ScreenProps<'NewVenue'>): ReactElement {
  const dispatch = useAppDispatch();
  const id = useClientId();
  const [createVenue] = editorApi.useCreateVenueMutation();
  const form = useForm({resolver: zodResolver(venueSchema), defaultValues: EMPTY_VENUE});
  const submission = useFormSubmission(form, {
    sendRequest: fields => createVenue({venueCreate: {...fields, id}}).unwrap(),
    onSuccess() {
      dispatch(showToast({message: 'Venue added'}));
      navigation.replace('ManageVenue', {venueId: id});
    },
  });
  return (
    <FormScreen title="New venue" submitLabel="Add venue" submission={submission}>
      <FormProvider {...form}>
        <VenueFields />
      </FormProvider>
    </FormScreen>
  );
}
