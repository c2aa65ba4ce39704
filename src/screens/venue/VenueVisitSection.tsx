import type {ReactElement} from 'react';
import {View} from 'react-native';

import type {Availability, VenueResponse} from '../../api/generated';
import {AppText} from '../../components/AppText';
import {ListGroup} from '../../components/ListGroup';
import {ListRow} from '../../components/ListRow';
import {SectionHeader} from '../../components/SectionHeader';
import {
  ACCESS_FACILITIES,
  ADMISSION_LABELS,
  AVAILABILITY_LABELS,
} from '../../features/venues/access';
import type {ColorName} from '../../theme/colors';

const AVAILABILITY_COLORS: Record<Availability, ColorName> = {
  yes: 'success',
  no: 'text',
  unknown: 'neutral',
};

/** Admission and access. Omitted when nothing about either is known. */
export function VenueVisitSection({venue}: {venue: VenueResponse}): ReactElement | null {
  const hasAccessDetails = ACCESS_FACILITIES.some(({field}) => venue[field] !== 'unknown');
  if (!hasAccessDetails && venue.admission === 'unknown' && venue.priceNote === null) {
    return null;
  }
  return (
    <View>
      <SectionHeader title="Plan your visit" />
      <ListGroup>
        <ListRow
          icon="ticket-outline"
          title={ADMISSION_LABELS[venue.admission]}
          subtitle={venue.priceNote}
        />
        {hasAccessDetails &&
          ACCESS_FACILITIES.map(({field, label, icon}) => (
            <ListRow
              key={field}
              icon={icon}
              tone={venue[field] === 'yes' ? 'accent' : 'neutral'}
              title={label}
              trailing={
                <AppText variant="secondaryStrong" color={AVAILABILITY_COLORS[venue[field]]}>
                  {AVAILABILITY_LABELS[venue[field]]}
                </AppText>
              }
            />
          ))}
      </ListGroup>
    </View>
  );
}
