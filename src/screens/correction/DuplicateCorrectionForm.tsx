import {zodResolver} from '@hookform/resolvers/zod';
import {type ReactElement, useState} from 'react';
import {useController, useForm} from 'react-hook-form';

import {AppText} from '../../components/AppText';
import {FormScreen} from '../../components/form/FormScreen';
import {useFormSubmission} from '../../components/form/useFormSubmission';
import {SearchField} from '../../components/SearchField';
import {duplicateCorrectionSchema} from '../../features/corrections/schemas';
import {useCorrectionSender} from '../../features/corrections/useCorrectionSender';
import {type CorrectionFormProps, SUBMIT_LABEL} from './correctionKinds';
import {DuplicateCandidates} from './DuplicateCandidates';

export function DuplicateCorrectionForm({title, venue, onSent}: CorrectionFormProps): ReactElement {
  const [searchText, setSearchText] = useState('');
  const sendCorrection = useCorrectionSender();
  const form = useForm({
    resolver: zodResolver(duplicateCorrectionSchema),
    defaultValues: {duplicateOfVenueId: ''},
  });
  const {
    field: {value: selectedId, onChange: setSelectedId},
    fieldState,
  } = useController({control: form.control, name: 'duplicateOfVenueId'});
  const submission = useFormSubmission(form, {
    sendRequest: fields => sendCorrection({kind: 'duplicate', venueId: venue.id, ...fields}),
    onSuccess: onSent,
  });
  const errorMessage = fieldState.error?.message ?? submission.errorMessage;
  return (
    <FormScreen title={title} submitLabel={SUBMIT_LABEL} submission={{...submission, errorMessage}}>
      <AppText color="neutral">
        Which listing is the same place as {venue.name}? We’ll keep the one you choose.
      </AppText>
      <SearchField
        placeholder="Search by name"
        value={searchText}
        onChangeText={text => {
          // The selected row may leave the list, and must not be sent unseen.
          setSelectedId('');
          setSearchText(text);
        }}
      />
      <DuplicateCandidates
        venue={venue}
        searchText={searchText}
        selectedId={selectedId}
        onSelect={setSelectedId}
      />
    </FormScreen>
  );
}
