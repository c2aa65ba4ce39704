import {useContext} from 'react';
import {type ImageStyle, type TextStyle, type ViewStyle} from 'react-native';

import {COLORS, type Colors, type ColorScheme} from './colors';
import {ColorSchemeContext} from './ThemeProvider';

export function useTheme(): {colorScheme: ColorScheme; colors: Colors} {
  const colorScheme = useContext(ColorSchemeContext);
  return {colorScheme, colors: COLORS[colorScheme]};
}

/** Builds a style sheet for each colour scheme, and returns a hook that selects the current one. */
export function createThemedStyles<
  Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>,
>(buildStyles: (colors: Colors) => Styles): () => Styles {
  const stylesByScheme = {light: buildStyles(COLORS.light), dark: buildStyles(COLORS.dark)};
  return function useStyles() {
    return stylesByScheme[useTheme().colorScheme];
  };
}
