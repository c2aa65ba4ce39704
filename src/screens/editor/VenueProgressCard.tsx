import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import type {EditorVenue} from '../../api/generated';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Thumbnail} from '../../components/CoverImage';
import {Icon} from '../../components/Icon';
import {ProgressBar} from '../../components/ProgressBar';
import {Touchable} from '../../components/Touchable';
import {formatCount} from '../../features/editor/labels';
import {ESSENTIALS} from '../../features/editor/venueOverview';
import {formatDaysAgo} from '../../features/time/formatDaysAgo';
import {useUkNow} from '../../features/time/useUkNow';
import {joinDetails} from '../../features/venues/labels';
import {useAppNavigation} from '../../navigation/routes';
import {SIZES, SPACING} from '../../theme/tokens';

export function VenueProgressCard({venue}: {venue: EditorVenue}): ReactElement {
  const navigation = useAppNavigation();
  const today = useUkNow().date;
  const remainingEssentials = ESSENTIALS.filter(essential => !essential.isDone(venue));
  const [nextEssential] = remainingEssentials;
  const doneCount = ESSENTIALS.length - remainingEssentials.length;
  const coverUrl = venue.photos.find(photo => photo.isCover)?.thumbnailUrl ?? null;
  return (
    <Card style={styles.card}>
      <View style={styles.venue}>
        <Thumbnail id={venue.id} subject={venue.subject} url={coverUrl} size={56} />
        <View style={styles.text}>
          <AppText role="heading" variant="rowTitle" style={styles.name}>
            {venue.name}
            {venue.verified && (
              <>
                &nbsp;
                <Icon name="check-decagram" size={16} color="accent" />
              </>
            )}
          </AppText>
          <AppText variant="secondary" color="neutral">
            {joinDetails(
              formatCount(venue.followerCount, 'follower'),
              `updated ${formatDaysAgo(venue.updatedAt, today)}`,
            )}
          </AppText>
        </View>
      </View>
      <ProgressBar ratio={doneCount / ESSENTIALS.length} accessibilityLabel="Essentials done" />
      <View style={styles.footer}>
        <AppText variant="secondary" color="neutral" style={styles.progressText}>
          {`${doneCount} of ${ESSENTIALS.length} essentials done`}
        </AppText>
        {nextEssential ? (
          <Touchable
            onPress={() => navigation.navigate(nextEssential.route, {venueId: venue.id})}
            style={styles.action}>
            <AppText variant="secondaryStrong" color="accent">
              {nextEssential.action}
            </AppText>
          </Touchable>
        ) : (
          <Icon name="check-circle" color="success" />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingHorizontal: SPACING.lg},
  venue: {flexDirection: 'row', alignItems: 'center', gap: 14, paddingVertical: SPACING.lg},
  text: {flex: 1},
  progressText: {flex: 1, paddingVertical: SPACING.md},
  name: {fontSize: 18, lineHeight: 23},
  footer: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  action: {minHeight: SIZES.touchTarget, maxWidth: '55%', justifyContent: 'center'},
});
