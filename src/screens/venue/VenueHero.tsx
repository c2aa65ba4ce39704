import {type ReactElement, useState} from 'react';
import {FlatList, useWindowDimensions, View} from 'react-native';

import type {VenueResponse} from '../../api/generated';
import {AppText} from '../../components/AppText';
import {CoverArt} from '../../components/CoverArt';
import {CoverImage} from '../../components/CoverImage';
import {Icon} from '../../components/Icon';
import {Touchable} from '../../components/Touchable';
import {useAppNavigation} from '../../navigation/routes';
import {RADII, SIZES, SPACING} from '../../theme/tokens';
import {createThemedStyles} from '../../theme/useTheme';

/** The photo carousel, or the cover art of a venue that has no photo. */
export function VenueHero({venue, height}: {venue: VenueResponse; height: number}): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const {width} = useWindowDimensions();
  const [pageIndex, setPageIndex] = useState(0);
  const artProps = {id: venue.id, subject: venue.subject, height, isWide: true};
  const photoCount = venue.photos.length;
  // Overscroll, or a photo's removal, can leave `pageIndex` out of range.
  const photoIndex = Math.max(0, Math.min(pageIndex, photoCount - 1));
  const photoUrl = venue.photos[photoIndex];

  if (photoUrl === undefined) {
    return <CoverArt {...artProps} />;
  }
  return (
    <View>
      <FlatList
        horizontal
        pagingEnabled
        testID="photoCarousel"
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        initialNumToRender={2}
        windowSize={3}
        data={venue.photos}
        keyExtractor={url => url}
        onScroll={event => setPageIndex(Math.round(event.nativeEvent.contentOffset.x / width))}
        renderItem={({item: url, index}) => (
          <View accessible role="img" aria-label={`Photo ${index + 1} of ${photoCount}`}>
            <CoverImage {...artProps} url={url} style={{width}} />
          </View>
        )}
      />
      <Touchable
        aria-label="Report this photo"
        onPress={() => navigation.navigate('Report', {photoUrl})}
        style={styles.reportButton}>
        <View style={styles.reportIcon}>
          <Icon name="flag-outline" size={16} color="onFill" />
        </View>
      </Touchable>
      {photoCount > 1 && (
        <View aria-hidden style={styles.counter}>
          <AppText variant="caption" color="onFill">
            {photoIndex + 1} / {photoCount}
          </AppText>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  reportButton: {
    position: 'absolute',
    left: SPACING.sm,
    bottom: SPACING.xxs,
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  reportIcon: {padding: 6, borderRadius: RADII.round, backgroundColor: colors.scrim},
  counter: {
    position: 'absolute',
    right: SPACING.lg,
    bottom: SPACING.md,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.round,
    backgroundColor: colors.scrim,
  },
}));
