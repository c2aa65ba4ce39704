import {LinearGradient} from 'expo-linear-gradient';
import {memo, type ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import type {VenueSummary} from '../../api/generated';
import {AppText} from '../../components/AppText';
import {CoverImage} from '../../components/CoverImage';
import {IconButton} from '../../components/IconButton';
import {Touchable} from '../../components/Touchable';
import {useSomewhereDifferent} from '../../features/discover/useSomewhereDifferent';
import {formatOpenStatus, getOpenStatus} from '../../features/hours/openStatus';
import {preventLineBreaks} from '../../features/text/lineBreaks';
import {useUkNow} from '../../features/time/useUkNow';
import {formatDistanceOrTown, getKindLabel, joinDetails} from '../../features/venues/labels';
import {COLORS} from '../../theme/colors';
import {MAX_FONT_SCALES, RADII, SPACING} from '../../theme/tokens';
import {useOpenVenue} from '../venue/useOpenVenue';

export const SUGGESTION_CARD_HEIGHT = 216;

const MAX_FULL_SIZE_NAME_LENGTH = 36;
const CAPTION_SCRIM = ['rgba(6, 8, 12, 0)', 'rgba(6, 8, 12, 0.62)', 'rgba(6, 8, 12, 0.9)'] as const;

export const SomewhereDifferentCard = memo(function SomewhereDifferentCard({
  venues,
}: {
  venues: readonly VenueSummary[];
}): ReactElement | null {
  const openVenue = useOpenVenue();
  const now = useUkNow();
  const {fontScale} = useWindowDimensions();
  const {venue, pickAnotherVenue} = useSomewhereDifferent(venues);
  if (venue === undefined) {
    return null;
  }

  const status = getOpenStatus(venue, now);
  const details = joinDetails(
    getKindLabel(venue),
    formatDistanceOrTown(venue),
    status !== null &&
      status.kind !== 'unknown' &&
      formatOpenStatus(
        {...status, detail: status.detail && preventLineBreaks(status.detail)},
        ', ',
      ),
  );
  // The caption overlays a photo, but sits below cover art, whose arch it would hide.
  const hasPhoto = venue.cardImageUrl !== null;
  return (
    <View>
      <Touchable
        aria-label={`Somewhere different: ${venue.name}, ${details}`}
        onPress={() => openVenue(venue)}
        style={styles.card}>
        <CoverImage
          isWide
          id={venue.id}
          subject={venue.subject}
          url={venue.cardImageUrl}
          height={hasPhoto ? SUGGESTION_CARD_HEIGHT * Math.max(1, fontScale * 0.75) : 128}
        />
        <View style={hasPhoto ? styles.overlaidCaption : styles.caption}>
          {hasPhoto && (
            <LinearGradient
              colors={CAPTION_SCRIM}
              locations={[0, 0.4, 1]}
              style={StyleSheet.absoluteFill}
            />
          )}
          <AppText variant="overline" color="onFill">
            Somewhere different
          </AppText>
          <AppText
            variant={venue.name.length > MAX_FULL_SIZE_NAME_LENGTH ? 'section' : 'cardTitle'}
            color="onFill"
            numberOfLines={3}
            maxFontSizeMultiplier={MAX_FONT_SCALES.title}>
            {venue.name}
          </AppText>
          <AppText variant="secondary" color="onFill" numberOfLines={2}>
            {details}
          </AppText>
        </View>
      </Touchable>
      {pickAnotherVenue && (
        <IconButton
          icon="shuffle-variant"
          variant="overlay"
          accessibilityLabel="Suggest somewhere else"
          onPress={pickAnotherVenue}
          style={styles.shuffle}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  card: {
    overflow: 'hidden',
    borderRadius: RADII.chip,
    borderWidth: 1,
    borderColor: COLORS.dark.cardBorder,
    backgroundColor: COLORS.dark.sheet,
  },
  caption: {paddingHorizontal: SPACING.lg, paddingVertical: 13},
  overlaidCaption: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    padding: SPACING.lg,
    paddingTop: 48,
  },
  shuffle: {position: 'absolute', top: SPACING.md, right: SPACING.md},
});
