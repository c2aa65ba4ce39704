import {Children, type ReactElement, type ReactNode} from 'react';
import {View} from 'react-native';

import {RADII, SPACING} from '../../../theme/tokens';
import {createThemedStyles} from '../../../theme/useTheme';

/** Three columns of square tiles. Each child fills one tile. */
export function PhotoGrid({children}: {children: ReactNode}): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.grid}>
      {Children.map(
        children,
        child =>
          child && (
            <View style={styles.cell}>
              <View style={styles.tile}>{child}</View>
            </View>
          ),
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  grid: {flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs},
  cell: {width: '33.33%', padding: SPACING.xs},
  tile: {
    aspectRatio: 1,
    overflow: 'hidden',
    borderRadius: RADII.button,
    backgroundColor: colors.card,
  },
}));
