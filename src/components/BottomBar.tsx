import {Children, type ReactElement, type ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {SPACING} from '../theme/tokens';
import {useFontScale} from '../theme/useFontScale';
import {createThemedStyles} from '../theme/useTheme';

const MIN_ACTION_WIDTH = 116;

/** A screen's main actions above the home bar: side by side, or stacked when the text is enlarged. */
export function BottomBar({children}: {children: ReactNode}): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const flexBasis = MIN_ACTION_WIDTH * useFontScale();
  return (
    <View style={[styles.bar, {paddingBottom: Math.max(insets.bottom, SPACING.md)}]}>
      {Children.map(
        children,
        action => action && <View style={[styles.action, {flexBasis}]}>{action}</View>,
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.md,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  action: {flexGrow: 1},
}));
