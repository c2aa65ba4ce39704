import {useWindowDimensions} from 'react-native';

import {MAX_FONT_SCALES} from './tokens';

const MIN_LARGE_FONT_SCALE = 1.6;

/** Returns the factor, from 1 to `MAX_FONT_SCALES.content`, by which body text is enlarged. */
export function useFontScale(): number {
  const {fontScale} = useWindowDimensions();
  return Math.min(Math.max(fontScale, 1), MAX_FONT_SCALES.content);
}

/** Large text needs a row's whole width, so rows omit their decorative images. */
export function useIsTextLarge(): boolean {
  return useFontScale() >= MIN_LARGE_FONT_SCALE;
}
