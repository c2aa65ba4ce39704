import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {Touchable} from '../../components/Touchable';
import type {ActiveArea} from '../../features/area/areaSlice';
import {formatRadiusMiles} from '../../features/area/distance';
import {useAppNavigation} from '../../navigation/routes';
import {MAX_FONT_SCALES, SIZES, SPACING} from '../../theme/tokens';

export function AreaButton({area}: {area: ActiveArea}): ReactElement {
  const navigation = useAppNavigation();
  const label = `${area.label} · ${formatRadiusMiles(area.radiusMiles)}`;
  return (
    <Touchable
      aria-label={`Change area: ${label}`}
      onPress={() => navigation.navigate('AreaPicker')}
      style={styles.button}>
      <Icon name="map-marker" size={16} color="accent" />
      <AppText
        variant="overline"
        color="accent"
        numberOfLines={1}
        ellipsizeMode="middle"
        maxFontSizeMultiplier={MAX_FONT_SCALES.bar}
        style={styles.label}>
        {label}
      </AppText>
      <Icon name="chevron-down" size={18} color="accent" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZES.touchTarget,
    maxWidth: '100%',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    marginBottom: -SPACING.md,
    zIndex: 1,
  },
  label: {flexShrink: 1, fontSize: 12},
});
