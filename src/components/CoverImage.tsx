import {Image} from 'expo-image';
import type {ReactElement} from 'react';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';

import {RADII, SIZES} from '../theme/tokens';
import {useIsTextLarge} from '../theme/useFontScale';
import {CoverArt, type CoverArtProps} from './CoverArt';

const FADE_IN_MS = 200;

export interface CoverSource extends Pick<CoverArtProps, 'id' | 'subject'> {
  url: string | null;
}

interface CoverImageProps extends CoverSource, CoverArtProps {
  style?: StyleProp<ViewStyle>;
}

/** A photo over its cover art, which shows when the photo is absent, loading or has failed. */
export function CoverImage({url, style, ...artProps}: CoverImageProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <View aria-hidden style={[styles.container, style]}>
      <CoverArt {...artProps} />
      {url !== null && (
        <Image
          source={url}
          recyclingKey={url}
          transition={isMotionReduced ? 0 : FADE_IN_MS}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

export function Thumbnail({
  size = SIZES.thumbnail,
  ...source
}: CoverSource & {size?: number}): ReactElement | null {
  if (useIsTextLarge()) {
    return null;
  }
  return <CoverImage {...source} height={size} style={[styles.thumbnail, {width: size}]} />;
}

const styles = StyleSheet.create({
  container: {overflow: 'hidden'},
  thumbnail: {borderRadius: RADII.button},
});
