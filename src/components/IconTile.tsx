import type {ReactElement} from 'react';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';

import type {Tone} from '../theme/colors';
import {useIsTextLarge} from '../theme/useFontScale';
import {useTheme} from '../theme/useTheme';
import {Icon, type IconName} from './Icon';

export const ICON_TILE_SIZE = 36;

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  style?: StyleProp<ViewStyle>;
}

export function IconTile({icon, tone = 'accent', style}: IconTileProps): ReactElement | null {
  const {colors} = useTheme();
  if (useIsTextLarge()) {
    return null;
  }
  return (
    <View style={[styles.tile, {backgroundColor: colors[`${tone}Tint`]}, style]}>
      <Icon name={icon} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: ICON_TILE_SIZE,
    height: ICON_TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 10,
  },
});
