import type {ReactElement} from 'react';
import {StyleSheet, Text, View} from 'react-native';

import type {MapViewProps} from '../../map';
import {MAP_COLORS} from '../../mapColors';

/** For a build without a maps key, where mounting a Google map would crash the app. */
export function UnavailableMapView({colorScheme, style}: MapViewProps): ReactElement {
  const colors = MAP_COLORS[colorScheme];
  return (
    <View style={[styles.container, {backgroundColor: colors.land}, style]}>
      <Text style={[styles.message, {color: colors.label}]}>Map not available</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {alignItems: 'center', justifyContent: 'center'},
  message: {fontSize: 13, fontWeight: '500'},
});
