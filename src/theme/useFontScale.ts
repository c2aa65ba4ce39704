import {useWindowDimensions} from 'react-native';

import {MAX_FONT_SCALES} from './tokens';

/** Returns the factor, from 1 to `MAX_FONT_SCALES.content`, by which body text is enlarged. */
export function useFontScale(): number {
  const {fontScale} = useWindowDimensions();
  return Math.min(Math.max(fontScale, 1), MAX_FONT_SCALES.content);
}
