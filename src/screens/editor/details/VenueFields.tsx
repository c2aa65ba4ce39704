import type {ReactElement} from 'react';
import {useFormContext} from 'react-hook-form';
import {StyleSheet} from 'react-native';

import {AppText} from '../../../components/AppText';
import {ChoiceField} from '../../../components/form/ChoiceField';
import {buildOptions} from '../../../components/form/options';
import {SelectField} from '../../../components/form/SelectField';
import {TextField} from '../../../components/form/TextField';
import {SUBJECT_ART} from '../../../components/subjectArt';
import {MAX_DESCRIPTION_LENGTH} from '../../../features/editor/fieldSchemas';
import {MAX_PRICE_NOTE_LENGTH, type VenueValues} from '../../../features/editor/venueSchema';
import {SUBJECTS} from '../../../features/search/criteria';
import {ACCESS_FACILITIES, AVAILABILITY_LABELS} from '../../../features/venues/access';
import {SUBJECT_LABELS, VENUE_TYPE_LABELS} from '../../../features/venues/labels';
import {SPACING} from '../../../theme/tokens';
import {LocationFields} from '../location/LocationFields';

const TYPE_OPTIONS = buildOptions(VENUE_TYPE_LABELS);
const ADMISSION_OPTIONS = buildOptions({free: 'Free', paid: 'Paid', unknown: 'Not known'});
const AVAILABILITY_OPTIONS = buildOptions(AVAILABILITY_LABELS);
const SUBJECT_OPTIONS = SUBJECTS.map(value => ({
  value,
  label: SUBJECT_LABELS[value],
  icon: SUBJECT_ART[value].icon,
}));

function SectionTitle({title}: {title: string}): ReactElement {
  return (
    <AppText role="heading" variant="section" style={styles.title}>
      {title}
    </AppText>
  );
}

/** The fields of `venueSchema`, for the form of the enclosing `FormProvider`. */
export function VenueFields(): ReactElement {
  const {control} = useFormContext<VenueValues>();
  return (
    <>
      <TextField control={control} name="name" label="Name" autoCapitalize="words" />
      <ChoiceField control={control} name="type" label="Type" options={TYPE_OPTIONS} />
      <SelectField control={control} name="subject" label="Subject" options={SUBJECT_OPTIONS} />
      <TextField
        multiline
        control={control}
        name="description"
        label="Description"
        placeholder="What will visitors see, and why is it worth the trip?"
        characterLimit={MAX_DESCRIPTION_LENGTH}
      />
      <TextField
        control={control}
        name="website"
        label="Website"
        kind="url"
        placeholder="www.example.org"
      />

      <SectionTitle title="Prices" />
      <ChoiceField
        control={control}
        name="admission"
        label="Admission"
        options={ADMISSION_OPTIONS}
      />
      <TextField
        control={control}
        name="priceNote"
        label="Price note"
        placeholder="Adults £6, children free"
        characterLimit={MAX_PRICE_NOTE_LENGTH}
      />

      <SectionTitle title="Access" />
      {ACCESS_FACILITIES.map(({field, label}) => (
        <ChoiceField
          key={field}
          control={control}
          name={field}
          label={label}
          options={AVAILABILITY_OPTIONS}
        />
      ))}

      <SectionTitle title="Location" />
      <LocationFields />
    </>
  );
}

const styles = StyleSheet.create({
  title: {marginTop: SPACING.sm, marginBottom: -SPACING.xs},
});
