import type {ReactElement} from 'react';

import type {ScreenProps} from '../../navigation/routes';
import {VenueLoader} from '../venue/VenueLoader';
import {CLAIM_TITLE, ClaimForm} from './ClaimForm';

export function ClaimScreen({route}: ScreenProps<'Claim'>): ReactElement {
  return (
    <VenueLoader title={CLAIM_TITLE} venueId={route.params.venueId}>
      {venue => <ClaimForm venue={venue} />}
    </VenueLoader>
  );
}
