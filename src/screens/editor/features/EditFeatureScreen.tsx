import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement} from 'react';
import {useForm, useWatch} from 'react-hook-form';

import type {EditorFeature, EditorVenue} from '../../../api/generated';
import {ChoiceField} from '../../../components/form/ChoiceField';
import {DateTimeField} from '../../../components/form/DateTimeField';
import {FormLoader} from '../../../components/form/FormLoader';
import {FormScreen} from '../../../components/form/FormScreen';
import {TextField} from '../../../components/form/TextField';
import {useFormSubmission} from '../../../components/form/useFormSubmission';
import {Notice} from '../../../components/Notice';
import {editorApi, useVenueEditor} from '../../../features/editor/editorApi';
import {
  buildFeatureValues,
  FEATURE_FIELD_GROUPS,
  featureSchema,
} from '../../../features/editor/featureSchema';
import {MAX_DESCRIPTION_LENGTH, MAX_TITLE_LENGTH} from '../../../features/editor/fieldSchemas';
import {useClientId} from '../../../features/editor/useClientId';
import {useVersionedUpdate} from '../../../features/editor/useVersionedUpdate';
import {FEATURE_KINDS} from '../../../features/events/featureLabels';
import {useUkNow} from '../../../features/time/useUkNow';
import type {ScreenProps} from '../../../navigation/routes';
import {ConflictSheet} from '../common/ConflictSheet';
import {useCloseWithToast} from '../common/useCloseWithToast';

const TITLE = 'Tour or exhibition';
const KIND_OPTIONS = Object.entries(FEATURE_KINDS).map(([value, kind]) => ({value, ...kind}));

function FeatureForm({venue, featureId}: {venue: EditorVenue; featureId?: string}): ReactElement {
  const venueId = venue.id;
  const id = useClientId();
  const today = useUkNow().date;
  const closeWithToast = useCloseWithToast();
  const [createFeature] = editorApi.useCreateFeatureMutation();
  const [updateFeature] = editorApi.useUpdateFeatureMutation();
  const findRow = ({features}: EditorVenue): EditorFeature | undefined =>
    features.find(feature => feature.id === featureId);
  const form = useForm({
    resolver: zodResolver(featureSchema),
    defaultValues: buildFeatureValues(findRow(venue)),
  });
  const {control} = form;
  const startDate = useWatch({control, name: 'startDate'});
  const {sendUpdate, conflict} = useVersionedUpdate(form, {
    venue,
    findRow,
    buildValues: row => buildFeatureValues(row),
    fieldGroups: FEATURE_FIELD_GROUPS,
  });
  const submission = useFormSubmission(form, {
    sendRequest: fields =>
      featureId === undefined
        ? createFeature({venueId, featureCreate: {...fields, id}}).unwrap()
        : sendUpdate(expectedVersion =>
            updateFeature({
              venueId,
              featureId,
              featureUpdate: {...fields, expectedVersion},
            }).unwrap(),
          ),
    onSuccess: ({kind}) => closeWithToast(`${FEATURE_KINDS[kind].label} saved`),
  });
  return (
    <FormScreen title={TITLE} submitLabel="Save" submission={submission}>
      {!venue.verified && (
        <Notice message="Visitors will see this only once the venue has an owner." />
      )}
      <ChoiceField control={control} name="kind" label="Kind" options={KIND_OPTIONS} />
      <TextField control={control} name="title" label="Title" characterLimit={MAX_TITLE_LENGTH} />
      <TextField
        multiline
        control={control}
        name="description"
        label="Description"
        placeholder="What’s included, how long it takes and how to join"
        characterLimit={MAX_DESCRIPTION_LENGTH}
      />
      <DateTimeField
        isOptional
        kind="date"
        control={control}
        name="startDate"
        label="Start date"
        placeholder="Already running"
        suggestedValue={today}
      />
      <DateTimeField
        isOptional
        kind="date"
        control={control}
        name="endDate"
        label="End date"
        placeholder="No end date"
        suggestedValue={startDate ?? today}
      />
      {conflict && <ConflictSheet conflict={conflict} onMerged={submission.submitForm} />}
    </FormScreen>
  );
}

export function EditFeatureScreen({route}: ScreenProps<'EditFeature'>): ReactElement {
  const {venueId, featureId} = route.params;
  return (
    <FormLoader title={TITLE} query={useVenueEditor(venueId)}>
      {venue => <FeatureForm venue={venue} featureId={featureId} />}
    </FormLoader>
  );
}
