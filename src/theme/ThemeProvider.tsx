import {createContext, type ReactElement, type ReactNode} from 'react';
import {useColorScheme} from 'react-native';

import type {ColorScheme} from './colors';

export const ColorSchemeContext = createContext<ColorScheme>('light');

/** Subscribes to the system's colour scheme once, so that the whole app changes in one render. */
export function ThemeProvider({children}: {children: ReactNode}): ReactElement {
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return <ColorSchemeContext value={colorScheme}>{children}</ColorSchemeContext>;
}
