import type {ReactElement} from 'react';
import {View} from 'react-native';

import type {Subject} from '../api/generated';
import {RADII} from '../theme/tokens';
import {createThemedStyles} from '../theme/useTheme';
import {Icon} from './Icon';
import {SUBJECT_ART} from './subjectArt';

interface MapPinProps {
  subject: Subject;
  isSelected?: boolean;
}

export function MapPin({subject, isSelected = false}: MapPinProps): ReactElement {
  const styles = useStyles();
  const {icon, wall} = SUBJECT_ART[subject];
  const size = isSelected ? 52 : 36;
  return (
    <View style={[styles.ring, isSelected && styles.selectedRing]}>
      <View style={[styles.pin, {width: size, height: size, backgroundColor: wall}]}>
        <Icon name={icon} size={size / 2} color="onFill" />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  ring: {padding: 4, borderRadius: RADII.round},
  selectedRing: {padding: 7, backgroundColor: colors.accentBorder},
  pin: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
    borderWidth: 2,
    borderColor: colors.onFill,
  },
}));
