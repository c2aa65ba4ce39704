import {type ReactElement, useState} from 'react';

import {ConfirmationScreen} from '../../components/ConfirmationScreen';
import {FormLoader} from '../../components/form/FormLoader';
import {useVenue} from '../../features/venues/venuesApi';
import type {ScreenProps} from '../../navigation/routes';
import {CORRECTION_KINDS, type CorrectionFormProps, type CorrectionKind} from './correctionKinds';
import {DuplicateCorrectionForm} from './DuplicateCorrectionForm';
import {HoursCorrectionForm} from './HoursCorrectionForm';
import {NoteCorrectionForm} from './NoteCorrectionForm';
import {WebsiteCorrectionForm} from './WebsiteCorrectionForm';

function renderForm(kind: CorrectionKind, props: CorrectionFormProps): ReactElement {
  switch (kind) {
    case 'hours':
      return <HoursCorrectionForm {...props} />;
    case 'website':
      return <WebsiteCorrectionForm {...props} />;
    case 'duplicate':
      return <DuplicateCorrectionForm {...props} />;
    default:
      return <NoteCorrectionForm kind={kind} {...props} />;
  }
}

export function CorrectionScreen({navigation, route}: ScreenProps<'Correction'>): ReactElement {
  const {venueId, kind} = route.params;
  const {title} = CORRECTION_KINDS[kind];
  const query = useVenue(venueId);
  const [isSent, setIsSent] = useState(false);
  if (isSent) {
    return (
      <ConfirmationScreen
        title={title}
        message="We’ll check your suggestion, then put the page right for the next visitor."
        onDone={() => navigation.popTo('Venue', {venueId})}
      />
    );
  }
  return (
    <FormLoader title={title} query={query}>
      {venue => renderForm(kind, {title, venue, onSent: () => setIsSent(true)})}
    </FormLoader>
  );
}
