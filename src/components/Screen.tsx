import type {ReactElement, ReactNode} from 'react';
import {View, type ViewStyle} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {SPACING} from '../theme/tokens';
import {createThemedStyles} from '../theme/useTheme';

/** The page background, below the status bar. */
export function Screen({children}: {children: ReactNode}): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return <View style={[styles.screen, {paddingTop: insets.top}]}>{children}</View>;
}

/** The content style of a screen's list or scroll view: gutters, and room for the home bar. */
export function useScrollContentStyle(): ViewStyle {
  const insets = useSafeAreaInsets();
  return {paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.section + insets.bottom};
}

const useStyles = createThemedStyles(colors => ({
  screen: {flex: 1, backgroundColor: colors.page},
}));
