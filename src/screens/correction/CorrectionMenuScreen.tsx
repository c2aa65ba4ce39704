import type {ReactElement} from 'react';

import {ListGroup} from '../../components/ListGroup';
import {ListRow} from '../../components/ListRow';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {ScrollBody} from '../../components/ScrollBody';
import {SeparatorLabel} from '../../components/SeparatorLabel';
import {StackHeader} from '../../components/StackHeader';
import {useVenue} from '../../features/venues/venuesApi';
import type {ScreenProps} from '../../navigation/routes';
import {CompactVenueCard} from '../venue/CompactVenueRow';
import {CORRECTION_KINDS, type CorrectionKind} from './correctionKinds';

const TITLE = 'Suggest a correction';
const KINDS = Object.keys(CORRECTION_KINDS) as CorrectionKind[];

export function CorrectionMenuScreen({
  navigation,
  route,
}: ScreenProps<'CorrectionMenu'>): ReactElement {
  const {venueId} = route.params;
  return (
    <Screen>
      <StackHeader title={TITLE} />
      <QueryView query={useVenue(venueId)}>
        {venue => (
          <ScrollBody>
            <CompactVenueCard venue={venue} />
            <SeparatorLabel label="What needs fixing?" />
            <ListGroup>
              {KINDS.map(kind => (
                <ListRow
                  key={kind}
                  {...CORRECTION_KINDS[kind]}
                  onPress={() => navigation.navigate('Correction', {venueId, kind})}
                />
              ))}
            </ListGroup>
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}
