import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import type {PendingCorrection} from '../../api/generated';
import {AppText} from '../../components/AppText';
import {ListRow} from '../../components/ListRow';
import {CONTENT_TYPE_LABELS} from '../../features/moderation/contentItems';
import {joinDetails} from '../../features/venues/labels';
import {useAppNavigation} from '../../navigation/routes';
import {SPACING} from '../../theme/tokens';
import {CompactVenueRow} from '../venue/CompactVenueRow';
import {CONTENT_TYPE_ICONS} from './ContentRow';
import {VenueLinkRow} from './VenueLinkRow';

/** The venue or the content that a correction is about, linked to its page. */
export function CorrectionHeader({correction}: {correction: PendingCorrection}): ReactElement {
  const navigation = useAppNavigation();
  switch (correction.kind) {
    case 'duplicate':
      return (
        <>
          <AppText variant="overline" color="danger" style={[styles.label, styles.firstLabel]}>
            Removes
          </AppText>
          <VenueLinkRow venue={correction.venue} />
          <AppText variant="overline" color="success" style={styles.label}>
            Keeps
          </AppText>
          <VenueLinkRow venue={correction.duplicateOf} />
        </>
      );
    case 'missingVenue':
      return (
        <CompactVenueRow
          venue={{...correction.after, id: correction.id, thumbnailUrl: null, verified: false}}
        />
      );
    case 'report': {
      const {targetType, targetId, title, venueId, venueName, venueTown} = correction.target;
      return (
        <ListRow
          icon={CONTENT_TYPE_ICONS[targetType]}
          title={title ?? CONTENT_TYPE_LABELS[targetType]}
          subtitle={joinDetails(venueName, venueTown)}
          onPress={() =>
            targetType === 'event'
              ? navigation.navigate('Event', {eventId: targetId})
              : navigation.navigate('VenueModeration', {venueId})
          }
        />
      );
    }
    default:
      return <VenueLinkRow venue={correction.venue} />;
  }
}

const styles = StyleSheet.create({
  label: {marginHorizontal: SPACING.lg, marginBottom: -SPACING.sm},
  firstLabel: {marginTop: SPACING.md},
});
