import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';

import {FormScreen} from '../../components/form/FormScreen';
import {TextField} from '../../components/form/TextField';
import {useFormSubmission} from '../../components/form/useFormSubmission';
import {websiteCorrectionSchema} from '../../features/corrections/schemas';
import {useCorrectionSender} from '../../features/corrections/useCorrectionSender';
import {CompactVenueCard} from '../venue/CompactVenueRow';
import {type CorrectionFormProps, SUBMIT_LABEL} from './correctionKinds';
import {NoteField} from './NoteField';

export function WebsiteCorrectionForm({title, venue, onSent}: CorrectionFormProps): ReactElement {
  const sendCorrection = useCorrectionSender();
  const form = useForm({
    resolver: zodResolver(websiteCorrectionSchema),
    defaultValues: {website: '', text: ''},
  });
  const submission = useFormSubmission(form, {
    sendRequest: fields => sendCorrection({kind: 'website', venueId: venue.id, ...fields}),
    onSuccess: onSent,
  });
  return (
    <FormScreen title={title} submitLabel={SUBMIT_LABEL} submission={submission}>
      <CompactVenueCard venue={venue} />
      <TextField
        control={form.control}
        name="website"
        label="Correct web address"
        kind="url"
        placeholder="www.example.org"
        hint={venue.website === null ? 'We don’t have one yet.' : `We have ${venue.website}`}
      />
      <NoteField control={form.control} name="text" label="Note (optional)" />
    </FormScreen>
  );
}
