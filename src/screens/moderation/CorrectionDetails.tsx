import type {ReactElement} from 'react';
import {View} from 'react-native';

import type {PendingCorrection} from '../../api/generated';
import {AppText} from '../../components/AppText';
import {SUBJECT_LABELS} from '../../features/venues/labels';
import {ReportedContent} from '../correction/ReportedContent';
import {LocationCard} from '../venue/LocationCard';
import {DetailRow} from './DetailRow';
import {HoursComparisonTable} from './HoursComparisonTable';

const BEFORE_ROW = {icon: 'history', label: 'Now'} as const;
const AFTER_ROW = {icon: 'arrow-right-circle', label: 'Suggested', tone: 'accent'} as const;

/** What applying a correction changes. */
export function CorrectionDetails({
  correction,
}: {
  correction: PendingCorrection;
}): ReactElement | null {
  switch (correction.kind) {
    case 'hours':
      return <HoursComparisonTable correction={correction} />;
    case 'website':
      return (
        <View>
          <DetailRow
            {...BEFORE_ROW}
            value={correction.before ?? 'No website'}
            url={correction.before}
          />
          <DetailRow {...AFTER_ROW} value={correction.after} url={correction.after} />
        </View>
      );
    case 'closed':
      return (
        <View>
          <DetailRow {...BEFORE_ROW} value="Listed in Portico" />
          <DetailRow
            {...AFTER_ROW}
            value="Hidden, with its events. You can restore it from Hidden content."
          />
        </View>
      );
    case 'duplicate':
      return (
        <AppText variant="secondary" color="neutral">
          The remaining page keeps its name, type, town and pin, and takes any details that it
          lacks. Other details and hours that someone entered replace imported ones.
        </AppText>
      );
    case 'missingVenue': {
      const {subject, address, town, postcode, website} = correction.after;
      return (
        <>
          <LocationCard
            destination={correction.after}
            subject={subject}
            addressLines={[address, `${town} ${postcode}`]}
          />
          <View>
            <DetailRow icon="tag-outline" label="Subject" value={SUBJECT_LABELS[subject]} />
            {website !== null && (
              <DetailRow icon="web" label="Website" value={website} url={website} />
            )}
          </View>
        </>
      );
    }
    case 'report':
      return <ReportedContent {...correction.target} />;
    case 'other':
      return null;
  }
}
