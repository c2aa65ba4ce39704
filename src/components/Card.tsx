import type {ReactElement} from 'react';
import {View, type ViewProps} from 'react-native';

import {RADII} from '../theme/tokens';
import {createThemedStyles} from '../theme/useTheme';

export function Card({style, ...props}: ViewProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.card, style]} {...props} />;
}

const useStyles = createThemedStyles(colors => ({
  card: {
    overflow: 'hidden',
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
}));
