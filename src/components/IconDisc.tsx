import type {ReactElement} from 'react';
import {View} from 'react-native';

import {RADII} from '../theme/tokens';
import {createThemedStyles} from '../theme/useTheme';
import {Icon, type IconName} from './Icon';

export function IconDisc({icon}: {icon: IconName}): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.disc}>
      <Icon name={icon} size={48} color="accent" />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  disc: {
    width: 112,
    height: 112,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
    borderWidth: 1,
    borderColor: colors.accentBorder,
    backgroundColor: colors.accentTint,
  },
}));
