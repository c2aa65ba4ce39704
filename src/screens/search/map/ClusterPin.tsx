import type {ReactElement} from 'react';
import {View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {RADII, SIZES, SPACING} from '../../../theme/tokens';
import {createThemedStyles} from '../../../theme/useTheme';

export function ClusterPin({venueCount}: {venueCount: number}): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.pin}>
      <AppText variant="label" color="onFill" maxFontSizeMultiplier={1.2}>
        {venueCount}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  pin: {
    minWidth: SIZES.touchTarget - 2 * SPACING.xxs,
    height: SIZES.touchTarget - 2 * SPACING.xxs,
    margin: SPACING.xxs,
    paddingHorizontal: SPACING.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
    borderWidth: 2,
    borderColor: colors.onFill,
    backgroundColor: colors.accentFill,
  },
}));
