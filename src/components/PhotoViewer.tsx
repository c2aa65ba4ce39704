import {Image} from 'expo-image';
import type {ReactElement} from 'react';
import {ScrollView, StatusBar, View} from 'react-native';
import {useSafeAreaFrame, useSafeAreaInsets} from 'react-native-safe-area-context';

import {SPACING} from '../theme/tokens';
import {createThemedStyles} from '../theme/useTheme';
import {IconButton} from './IconButton';
import {PhotoPager} from './PhotoPager';
import {ScreenModal} from './ScreenModal';

/** Only iOS zooms a scroll view. */
const MAX_ZOOM_SCALE = 3;

interface PhotoViewerProps {
  urls: readonly string[];
  initialIndex: number;
  onReport?: (url: string) => void;
  onClose: () => void;
}

/** Shows photos uncropped, over the whole screen. */
export function PhotoViewer({
  urls,
  initialIndex,
  onReport,
  onClose,
}: PhotoViewerProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const height = useSafeAreaFrame().height - insets.top - insets.bottom;

  function renderControls(url: string): ReactElement {
    return (
      <>
        <IconButton
          icon="close"
          variant="overlay"
          accessibilityLabel="Close"
          onPress={onClose}
          style={styles.closeButton}
        />
        {onReport && (
          <IconButton
            icon="flag-outline"
            variant="overlay"
            accessibilityLabel="Report this photo"
            onPress={() => {
              onClose();
              onReport(url);
            }}
            style={styles.reportButton}
          />
        )}
      </>
    );
  }

  return (
    <ScreenModal isVisible accessibilityLabel="Photos" onClose={onClose}>
      <StatusBar barStyle="light-content" />
      <View
        onAccessibilityEscape={onClose}
        style={[styles.viewer, {paddingTop: insets.top, paddingBottom: insets.bottom}]}>
        <PhotoPager
          urls={urls}
          initialIndex={initialIndex}
          renderPhoto={({url, label}) => (
            <ScrollView maximumZoomScale={MAX_ZOOM_SCALE} style={{height}}>
              <Image
                accessible
                accessibilityLabel={label}
                source={url}
                contentFit="contain"
                style={{height}}
              />
            </ScrollView>
          )}
          renderOverlay={renderControls}
        />
      </View>
    </ScreenModal>
  );
}

const useStyles = createThemedStyles(colors => ({
  viewer: {flex: 1, backgroundColor: colors.letterbox},
  closeButton: {position: 'absolute', top: SPACING.sm, left: SPACING.lg},
  reportButton: {position: 'absolute', top: SPACING.sm, right: SPACING.lg},
}));
