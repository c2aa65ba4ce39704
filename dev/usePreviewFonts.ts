import interFont from '@fontsource-variable/inter/files/inter-latin-wght-normal.woff2';
import iconFont from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';
import {useFonts} from 'expo-font';
import {Platform} from 'react-native';

// `-apple-system` is the first family in react-native-web's default font stack.
const BROWSER_FONTS = {'-apple-system': interFont, MaterialDesignIcons: iconFont};

/** Loads the fonts that a phone build already has. Returns true once they are ready. */
export function usePreviewFonts(): boolean {
  const [isLoaded] = useFonts(Platform.OS === 'web' ? BROWSER_FONTS : {});
  return isLoaded;
}
