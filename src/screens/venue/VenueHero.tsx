import {type ReactElement, useState} from 'react';
import {FlatList, useWindowDimensions, View} from 'react-native';

import type {VenueResponse} from '../../api/generated';
import {AppText} from '../../components/AppText';
import {CoverArt} from '../../components/CoverArt';
import {CoverImage} from '../../components/CoverImage';
import {HERO_HEIGHT} from '../../components/HeroPage';
import {RADII, SPACING} from '../../theme/tokens';
import {createThemedStyles} from '../../theme/useTheme';

/** The photo carousel, or the cover art of a venue that has no photo. */
export function VenueHero({venue}: {venue: VenueResponse}): ReactElement {
  const styles = useStyles();
  const {width} = useWindowDimensions();
  const [photoIndex, setPhotoIndex] = useState(0);
  const artProps = {id: venue.id, subject: venue.subject, height: HERO_HEIGHT, isWide: true};
  const photoCount = venue.photos.length;

  if (photoCount === 0) {
    return <CoverArt {...artProps} />;
  }
  return (
    <View>
      <FlatList
        horizontal
        pagingEnabled
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        initialNumToRender={2}
        windowSize={3}
        data={venue.photos}
        keyExtractor={url => url}
        onScroll={event => setPhotoIndex(Math.round(event.nativeEvent.contentOffset.x / width))}
        renderItem={({item: url, index}) => (
          <View accessible role="img" aria-label={`Photo ${index + 1} of ${photoCount}`}>
            <CoverImage {...artProps} url={url} style={{width}} />
          </View>
        )}
      />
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
