import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {Icon} from '../../../components/Icon';
import type {MapViewProps} from '../../../services/map';
import {useServices} from '../../../services/ServicesProvider';
import {useTheme} from '../../../theme/useTheme';

const PIN_SIZE = 48;
// The glyph's tip is 10 units below the centre of its 24-unit grid.
const PIN_TIP_OFFSET = (PIN_SIZE * 10) / 24;

interface PinMapProps extends Pick<
  MapViewProps,
  'initialRegion' | 'isInteractive' | 'onRegionChangeComplete'
> {
  height: number;
}

/** A map under a fixed pin, whose tip marks the map's centre. */
export function PinMap({height, ...mapProps}: PinMapProps): ReactElement {
  const {MapView} = useServices();
  const {colorScheme} = useTheme();
  return (
    <View>
      <MapView
        accessibilityLabel="Map around the pin"
        markers={[]}
        colorScheme={colorScheme}
        style={{height}}
        {...mapProps}
      />
      <View style={[StyleSheet.absoluteFill, styles.overlay]}>
        <Icon name="map-marker" size={PIN_SIZE} color="accent" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: 2 * PIN_TIP_OFFSET,
    pointerEvents: 'none',
  },
});
