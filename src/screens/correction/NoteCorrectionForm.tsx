import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';

import {FormScreen} from '../../components/form/FormScreen';
import {useFormSubmission} from '../../components/form/useFormSubmission';
import {optionalNoteSchema, requiredNoteSchema} from '../../features/corrections/schemas';
import {useCorrectionSender} from '../../features/corrections/useCorrectionSender';
import {CompactVenueCard} from '../venue/CompactVenueRow';
import {type CorrectionFormProps, SUBMIT_LABEL} from './correctionKinds';
import {NoteField} from './NoteField';

const FIELDS_BY_KIND = {
  closed: {
    schema: optionalNoteSchema,
    label: 'How do you know? (optional)',
    placeholder: 'A sign on the door, a news story…',
    hint: 'If it’s only closed for the season or for repairs, suggest its opening hours instead.',
  },
  other: {
    schema: requiredNoteSchema,
    label: 'What should we change?',
    placeholder: 'What’s wrong, and what should it say?',
  },
};

type NoteCorrectionFormProps = CorrectionFormProps & {kind: keyof typeof FIELDS_BY_KIND};

export function NoteCorrectionForm({
  kind,
  title,
  venue,
  onSent,
}: NoteCorrectionFormProps): ReactElement {
  const {schema, ...fieldProps} = FIELDS_BY_KIND[kind];
  const sendCorrection = useCorrectionSender();
  const form = useForm({resolver: zodResolver(schema), defaultValues: {text: ''}});
  const submission = useFormSubmission(form, {
    sendRequest: ({text}) => sendCorrection({kind, venueId: venue.id, text}),
    onSuccess: onSent,
  });
  return (
    <FormScreen title={title} submitLabel={SUBMIT_LABEL} submission={submission}>
      <CompactVenueCard venue={venue} />
      <NoteField control={form.control} name="text" {...fieldProps} />
    </FormScreen>
  );
}
