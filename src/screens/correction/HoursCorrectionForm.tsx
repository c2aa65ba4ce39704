import type {ReactElement} from 'react';

import type {OpeningRules} from '../../api/generated';
import {AppText} from '../../components/AppText';
import {FormLoader} from '../../components/form/FormLoader';
import {useCorrectionSender} from '../../features/corrections/useCorrectionSender';
import {useVenueHours} from '../../features/corrections/useVenueHours';
import {useHoursForm} from '../../features/editor/useHoursForm';
import {HoursForm} from '../editor/hours/HoursForm';
import {type CorrectionFormProps, SUBMIT_LABEL} from './correctionKinds';

interface SuggestionFormProps extends CorrectionFormProps {
  currentRules: OpeningRules | null;
}

function SuggestionForm({title, venue, currentRules, onSent}: SuggestionFormProps): ReactElement {
  const form = useHoursForm(currentRules);
  const sendCorrection = useCorrectionSender();
  return (
    <HoursForm
      form={form}
      title={title}
      submitLabel={SUBMIT_LABEL}
      sendRules={openingRules => sendCorrection({kind: 'hours', venueId: venue.id, openingRules})}
      onSuccess={onSent}>
      <AppText color="neutral">
        {currentRules
          ? `We’ve started from the hours we have for ${venue.name}. Change whatever is wrong.`
          : `When is ${venue.name} open? Its door or website usually says.`}
      </AppText>
    </HoursForm>
  );
}

export function HoursCorrectionForm(props: CorrectionFormProps): ReactElement {
  return (
    <FormLoader title={props.title} query={useVenueHours(props.venue.id)}>
      {({openingRules, importedRules}) => (
        <SuggestionForm {...props} currentRules={openingRules ?? importedRules} />
      )}
    </FormLoader>
  );
}
