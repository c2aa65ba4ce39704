import type {ReactElement} from 'react';

import {AppText} from '../../components/AppText';
import {useCorrectionSender} from '../../features/corrections/useCorrectionSender';
import {buildRulesFromIntervals} from '../../features/editor/hoursValues';
import {useHoursForm} from '../../features/editor/useHoursForm';
import {HoursForm} from '../editor/hours/HoursForm';
import {type CorrectionFormProps, SUBMIT_LABEL} from './correctionKinds';

export function HoursCorrectionForm({title, venue, onSent}: CorrectionFormProps): ReactElement {
  const form = useHoursForm(buildRulesFromIntervals(venue));
  const sendCorrection = useCorrectionSender();
  return (
    <HoursForm
      form={form}
      title={title}
      submitLabel={SUBMIT_LABEL}
      sendRules={openingRules => sendCorrection({kind: 'hours', venueId: venue.id, openingRules})}
      onSuccess={onSent}>
      <AppText color="neutral">
        {venue.hasOpeningHours
          ? `We’ve started from this week’s hours for ${venue.name}. Change whatever is wrong.`
          : `When is ${venue.name} open? Its door or website usually says.`}
      </AppText>
    </HoursForm>
  );
}
