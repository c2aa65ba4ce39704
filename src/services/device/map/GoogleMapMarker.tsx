import {type ReactElement, useEffect, useState} from 'react';
import {View} from 'react-native';
import {Marker} from 'react-native-maps';

import type {MapMarker} from '../../map';

const CENTER_ANCHOR = {x: 0.5, y: 0.5};
const TRACKING_DURATION_MS = 500;

export function GoogleMapMarker({marker}: {marker: MapMarker}): ReactElement {
  // A tracked marker is rasterised on every frame, and one that is never tracked can stay blank.
  const [isTracking, setIsTracking] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsTracking(false), TRACKING_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker
      accessibilityLabel={marker.accessibilityLabel}
      accessibilityRole={marker.onPress ? 'button' : 'image'}
      anchor={CENTER_ANCHOR}
      coordinate={{latitude: marker.lat, longitude: marker.lng}}
      tracksViewChanges={isTracking}
      zIndex={marker.zIndex}
      onPress={() => marker.onPress?.()}>
      <View collapsable={false}>{marker.content}</View>
    </Marker>
  );
}
