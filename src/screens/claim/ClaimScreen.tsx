import type {ReactElement} from 'react';

import {FormLoader} from '../../components/form/FormLoader';
import {useVenue} from '../../features/venues/venuesApi';
import type {ScreenProps} from '../../navigation/routes';
import {CLAIM_TITLE, ClaimForm} from './ClaimForm';

export function ClaimScreen({route}: ScreenProps<'Claim'>): ReactElement {
  return (
    <FormLoader title={CLAIM_TITLE} query={useVenue(route.params.venueId)}>
      {venue => <ClaimForm venue={venue} />}
    </FormLoader>
  );
}
