import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import type {VenueResponse} from '../../api/generated';
import {AppText} from '../../components/AppText';
import {Badge} from '../../components/Badge';
import {useDistanceLabel} from '../../features/area/useDistanceLabel';
import {getKindLabel, joinDetails} from '../../features/venues/labels';
import {SPACING} from '../../theme/tokens';
import {PageTitle} from './PageTitle';

export function VenueHeading({venue}: {venue: VenueResponse}): ReactElement {
  const distanceLabel = useDistanceLabel(venue);
  const isFree = venue.admission === 'free';
  const isStepFree = venue.stepFree === 'yes';
  return (
    <>
      <View style={styles.title}>
        <AppText variant="overline" color="neutral">
          {joinDetails(getKindLabel(venue), venue.town, distanceLabel)}
        </AppText>
        <PageTitle title={venue.name} />
      </View>
      {(venue.verified || isFree || isStepFree) && (
        <View style={styles.badges}>
          {venue.verified && <Badge label="Verified" tone="accent" icon="check-decagram" />}
          {isFree && <Badge label="Free entry" tone="success" />}
          {isStepFree && <Badge label="Step-free" icon="wheelchair-accessibility" />}
        </View>
      )}
      {venue.description !== '' && <AppText color="neutral">{venue.description}</AppText>}
    </>
  );
}

const styles = StyleSheet.create({
  title: {gap: SPACING.xxs},
  badges: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
});
