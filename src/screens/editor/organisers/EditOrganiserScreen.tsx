import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';

import type {EditorOrganiser, EditorVenue} from '../../../api/generated';
import {FormLoader} from '../../../components/form/FormLoader';
import {FormScreen} from '../../../components/form/FormScreen';
import {TextField} from '../../../components/form/TextField';
import {useFormSubmission} from '../../../components/form/useFormSubmission';
import {editorApi, useVenueEditor} from '../../../features/editor/editorApi';
import {MAX_DESCRIPTION_LENGTH} from '../../../features/editor/fieldSchemas';
import {
  buildOrganiserValues,
  ORGANISER_FIELD_GROUPS,
  organiserSchema,
} from '../../../features/editor/organiserSchema';
import {useVersionedUpdate} from '../../../features/editor/useVersionedUpdate';
import type {ScreenProps, StackRoutes} from '../../../navigation/routes';
import {ConflictSheet} from '../common/ConflictSheet';
import {useCloseWithToast} from '../common/useCloseWithToast';

type OrganiserFormProps = StackRoutes['EditOrganiser'] & {title: string; venue: EditorVenue};

function OrganiserForm({
  title,
  venue,
  venueId,
  organiserId,
  isNew,
}: OrganiserFormProps): ReactElement {
  const closeWithToast = useCloseWithToast();
  const [createOrganiser] = editorApi.useCreateOrganiserMutation();
  const [updateOrganiser] = editorApi.useUpdateOrganiserMutation();
  const findRow = ({organisers}: EditorVenue): EditorOrganiser | undefined =>
    organisers.find(({id}) => id === organiserId);
  const form = useForm({
    resolver: zodResolver(organiserSchema),
    defaultValues: buildOrganiserValues(findRow(venue)),
  });
  const {sendUpdate, conflict} = useVersionedUpdate(form, {
    venue,
    findRow,
    buildValues: row => buildOrganiserValues(row),
    fieldGroups: ORGANISER_FIELD_GROUPS,
  });
  const submission = useFormSubmission(form, {
    sendRequest: fields =>
      isNew
        ? createOrganiser({venueId, organiserCreate: {...fields, id: organiserId}}).unwrap()
        : sendUpdate(expectedVersion =>
            updateOrganiser({
              venueId,
              organiserId,
              organiserUpdate: {...fields, expectedVersion},
            }).unwrap(),
          ),
    onSuccess: () => closeWithToast('Organiser saved'),
  });
  return (
    <FormScreen title={title} submitLabel="Save organiser" submission={submission}>
      <TextField control={form.control} name="name" label="Name" autoCapitalize="words" />
      <TextField
        multiline
        control={form.control}
        name="about"
        label="About"
        placeholder="A sentence or two, shown on each of their events"
        characterLimit={MAX_DESCRIPTION_LENGTH}
      />
      <TextField
        control={form.control}
        name="website"
        label="Website"
        kind="url"
        placeholder="www.example.org"
      />
      {conflict && <ConflictSheet conflict={conflict} onMerged={submission.submitForm} />}
    </FormScreen>
  );
}

export function EditOrganiserScreen({route: {params}}: ScreenProps<'EditOrganiser'>): ReactElement {
  const title = params.isNew ? 'New organiser' : 'Edit organiser';
  return (
    <FormLoader title={title} query={useVenueEditor(params.venueId)}>
      {venue => <OrganiserForm title={title} venue={venue} {...params} />}
    </FormLoader>
  );
}
