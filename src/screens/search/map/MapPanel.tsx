import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';

import {FLOATING_SHADOW, RADII, SPACING} from '../../../theme/tokens';
import {createThemedStyles} from '../../../theme/useTheme';

/** An opaque background, which a tinted notice or button needs to be legible over the map. */
export function MapPanel({children}: {children: ReactNode}): ReactElement {
  return <View style={useStyles().panel}>{children}</View>;
}

const useStyles = createThemedStyles(colors => ({
  panel: {
    marginHorizontal: SPACING.gutter,
    borderRadius: RADII.button,
    backgroundColor: colors.card,
    boxShadow: FLOATING_SHADOW,
  },
}));
