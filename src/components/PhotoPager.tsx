import {type ReactElement, type ReactNode, useState} from 'react';
import {FlatList, useWindowDimensions, View} from 'react-native';

import {MAX_FONT_SCALES, RADII, SPACING} from '../theme/tokens';
import {createThemedStyles} from '../theme/useTheme';
import {AppText} from './AppText';

export interface PhotoPage {
  url: string;
  index: number;
  /** "Photo 2 of 6" */
  label: string;
}

interface PhotoPagerProps {
  urls: readonly string[];
  initialIndex?: number;
  renderPhoto: (page: PhotoPage) => ReactNode;
  /** Renders controls above the photo that is in view. */
  renderOverlay?: (url: string) => ReactNode;
}

/** Window-wide photos that swipe one at a time, with a counter. */
export function PhotoPager({
  urls,
  initialIndex = 0,
  renderPhoto,
  renderOverlay,
}: PhotoPagerProps): ReactElement {
  const styles = useStyles();
  const {width} = useWindowDimensions();
  const [scrollIndex, setScrollIndex] = useState(initialIndex);
  // Overscroll, or a photo's removal, can leave `scrollIndex` out of range.
  const currentIndex = Math.max(0, Math.min(scrollIndex, urls.length - 1));
  const currentUrl = urls[currentIndex];
  return (
    <View>
      <FlatList
        horizontal
        pagingEnabled
        testID="photoPager"
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        initialNumToRender={2}
        initialScrollIndex={initialIndex}
        windowSize={3}
        data={urls}
        keyExtractor={url => url}
        getItemLayout={(_urls, index) => ({index, length: width, offset: width * index})}
        onScroll={event => setScrollIndex(Math.round(event.nativeEvent.contentOffset.x / width))}
        renderItem={({item: url, index}) => (
          <View style={{width}}>
            {renderPhoto({url, index, label: `Photo ${index + 1} of ${urls.length}`})}
          </View>
        )}
      />
      {currentUrl !== undefined && renderOverlay?.(currentUrl)}
      {urls.length > 1 && (
        <View aria-hidden style={styles.counter}>
          <AppText variant="caption" color="onFill" maxFontSizeMultiplier={MAX_FONT_SCALES.bar}>
            {currentIndex + 1} / {urls.length}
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
    pointerEvents: 'none',
  },
}));
