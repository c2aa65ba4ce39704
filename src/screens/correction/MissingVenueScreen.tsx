import {zodResolver} from '@hookform/resolvers/zod';
import {type ReactElement, useState} from 'react';
import {FormProvider, useForm} from 'react-hook-form';

import {ConfirmationScreen} from '../../components/ConfirmationScreen';
import {ChoiceField} from '../../components/form/ChoiceField';
import {FormScreen} from '../../components/form/FormScreen';
import {buildOptions} from '../../components/form/options';
import {SelectField} from '../../components/form/SelectField';
import {TextField} from '../../components/form/TextField';
import {useFormSubmission} from '../../components/form/useFormSubmission';
import {missingVenueSchema} from '../../features/corrections/schemas';
import {useCorrectionSender} from '../../features/corrections/useCorrectionSender';
import {EMPTY_VENUE} from '../../features/editor/venueSchema';
import {SUBJECT_LABELS, VENUE_TYPE_LABELS} from '../../features/venues/labels';
import type {ScreenProps} from '../../navigation/routes';
import {LocationFields} from '../editor/location/LocationFields';
import {SUBMIT_LABEL} from './correctionKinds';
import {NoteField} from './NoteField';

const TITLE = 'Add a missing venue';

export function MissingVenueScreen({navigation, route}: ScreenProps<'MissingVenue'>): ReactElement {
  const [isSent, setIsSent] = useState(false);
  const sendCorrection = useCorrectionSender();
  const form = useForm({
    resolver: zodResolver(missingVenueSchema),
    defaultValues: {...EMPTY_VENUE, name: route.params.name, text: ''},
  });
  const {control} = form;
  const submission = useFormSubmission(form, {
    sendRequest: fields => sendCorrection({kind: 'missingVenue', ...fields}),
    onSuccess: () => setIsSent(true),
  });

  if (isSent) {
    return (
      <ConfirmationScreen
        title={TITLE}
        message="We’ll check the details, then add it for everyone to find."
        onDone={navigation.goBack}
      />
    );
  }
  return (
    <FormProvider {...form}>
      <FormScreen title={TITLE} submitLabel={SUBMIT_LABEL} submission={submission}>
        <TextField control={control} name="name" label="Venue name" autoCapitalize="words" />
        <ChoiceField
          control={control}
          name="type"
          label="Type"
          options={buildOptions(VENUE_TYPE_LABELS)}
        />
        <SelectField
          control={control}
          name="subject"
          label="Subject"
          options={buildOptions(SUBJECT_LABELS)}
        />
        <LocationFields />
        <TextField
          control={control}
          name="website"
          label="Website (optional)"
          kind="url"
          placeholder="www.example.org"
        />
        <NoteField control={control} name="text" label="Note (optional)" />
      </FormScreen>
    </FormProvider>
  );
}
