import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import type {VenueResponse} from '../../api/generated';
import {AppText} from '../../components/AppText';
import {IconTile} from '../../components/IconTile';
import {ListGroup} from '../../components/ListGroup';
import {SectionHeader} from '../../components/SectionHeader';
import {FEATURE_KINDS, formatFeatureDates} from '../../features/events/featureLabels';
import {filterUnexpired} from '../../features/events/schedule';
import {useUkNow} from '../../features/time/useUkNow';
import {joinDetails} from '../../features/venues/labels';
import {SPACING} from '../../theme/tokens';

/** The server sends features only for a verified venue. */
export function VenueFeaturesSection({venue}: {venue: VenueResponse}): ReactElement | null {
  const today = useUkNow().date;
  const features = filterUnexpired(venue.features, today);
  if (features.length === 0) {
    return null;
  }
  return (
    <View>
      <SectionHeader title="Exhibitions and tours" />
      <ListGroup>
        {features.map(feature => (
          <View key={feature.id} accessible style={styles.row}>
            <IconTile icon={FEATURE_KINDS[feature.kind].icon} />
            <View style={styles.text}>
              <AppText variant="overline" color="accent">
                {joinDetails(FEATURE_KINDS[feature.kind].label, formatFeatureDates(feature, today))}
              </AppText>
              <AppText variant="rowTitle">{feature.title}</AppText>
              {feature.description !== '' && (
                <AppText variant="secondary" color="neutral">
                  {feature.description}
                </AppText>
              )}
            </View>
          </View>
        ))}
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: SPACING.md, padding: SPACING.lg},
  text: {flex: 1, gap: SPACING.xxs},
});
