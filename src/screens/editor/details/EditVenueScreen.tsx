import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement} from 'react';
import {FormProvider, useForm} from 'react-hook-form';

import type {EditorVenue} from '../../../api/generated';
import {FormLoader} from '../../../components/form/FormLoader';
import {FormScreen} from '../../../components/form/FormScreen';
import {useFormSubmission} from '../../../components/form/useFormSubmission';
import {editorApi, useVenueEditor} from '../../../features/editor/editorApi';
import {useVersionedUpdate} from '../../../features/editor/useVersionedUpdate';
import {
  buildVenueValues,
  createVenueUpdateSchema,
  VENUE_FIELD_GROUPS,
} from '../../../features/editor/venueSchema';
import type {ScreenProps} from '../../../navigation/routes';
import {ConflictSheet} from '../common/ConflictSheet';
import {useCloseWithToast} from '../common/useCloseWithToast';
import {VenueFields} from './VenueFields';

const TITLE = 'Details';

function DetailsForm({venue}: {venue: EditorVenue}): ReactElement {
  const closeWithToast = useCloseWithToast();
  const [updateVenue] = editorApi.useUpdateVenueMutation();
  const form = useForm({
    resolver: zodResolver(createVenueUpdateSchema(venue.website)),
    defaultValues: buildVenueValues(venue),
  });
  const {sendUpdate, conflict} = useVersionedUpdate(form, {
    venue,
    findRow: row => row,
    buildValues: buildVenueValues,
    fieldGroups: VENUE_FIELD_GROUPS,
  });
  const submission = useFormSubmission(form, {
    sendRequest: fields =>
      sendUpdate(expectedVersion =>
        updateVenue({venueId: venue.id, venueUpdate: {...fields, expectedVersion}}).unwrap(),
      ),
    onSuccess: () => closeWithToast('Details saved'),
  });
  return (
    <FormScreen title={TITLE} submitLabel="Save details" submission={submission}>
      <FormProvider {...form}>
        <VenueFields />
      </FormProvider>
      {conflict && <ConflictSheet conflict={conflict} onMerged={submission.submitForm} />}
    </FormScreen>
  );
}

export function EditVenueScreen({route}: ScreenProps<'EditVenue'>): ReactElement {
  return (
    <FormLoader title={TITLE} query={useVenueEditor(route.params.venueId)}>
      {venue => <DetailsForm venue={venue} />}
    </FormLoader>
  );
}
