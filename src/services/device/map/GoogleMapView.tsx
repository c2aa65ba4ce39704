import {type ReactElement, useImperativeHandle, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import NativeMapView, {PROVIDER_GOOGLE, type Region} from 'react-native-maps';
import {useReducedMotion} from 'react-native-reanimated';

import type {MapRegion, MapViewProps} from '../../map';
import {MAP_COLORS} from '../../mapColors';
import {buildMapStyle} from './buildMapStyle';
import {GoogleMapMarker} from './GoogleMapMarker';

const ANIMATION_DURATION_MS = 350;

function convertToNativeRegion({lat, lng, latDelta, lngDelta}: MapRegion): Region {
  return {latitude: lat, longitude: lng, latitudeDelta: latDelta, longitudeDelta: lngDelta};
}

function convertFromNativeRegion(region: Region): MapRegion {
  const {latitude, longitude, latitudeDelta, longitudeDelta} = region;
  return {lat: latitude, lng: longitude, latDelta: latitudeDelta, lngDelta: longitudeDelta};
}

export function GoogleMapView({
  ref,
  accessibilityLabel,
  initialRegion,
  markers,
  colorScheme,
  isInteractive,
  style,
  onRegionChangeComplete,
  onPress,
  onTilesLoaded,
}: MapViewProps): ReactElement {
  const nativeMap = useRef<NativeMapView>(null);
  const [isReady, setIsReady] = useState(false);
  const animationDuration = useReducedMotion() ? 0 : ANIMATION_DURATION_MS;

  useImperativeHandle(ref, () => ({
    animateToRegion: region =>
      nativeMap.current?.animateToRegion(convertToNativeRegion(region), animationDuration),
  }));

  return (
    <View
      style={[
        styles.container,
        {backgroundColor: MAP_COLORS[colorScheme].land},
        !isInteractive && styles.snippet,
        style,
      ]}>
      <NativeMapView
        ref={nativeMap}
        accessibilityLabel={accessibilityLabel}
        provider={PROVIDER_GOOGLE}
        customMapStyle={buildMapStyle(colorScheme)}
        initialRegion={convertToNativeRegion(initialRegion)}
        liteMode={!isInteractive}
        moveOnMarkerPress={false}
        pitchEnabled={false}
        rotateEnabled={false}
        showsIndoors={false}
        toolbarEnabled={false}
        style={StyleSheet.absoluteFill}
        onMapReady={() => setIsReady(true)}
        onMapLoaded={() => onTilesLoaded?.()}
        onPress={({nativeEvent}) => {
          // A marker's press event bubbles to the map.
          if (nativeEvent.action !== 'marker-press') {
            onPress?.();
          }
        }}
        onRegionChangeComplete={(region, {isGesture = false}) =>
          onRegionChangeComplete?.(convertFromNativeRegion(region), isGesture)
        }>
        {isReady && markers.map(marker => <GoogleMapMarker key={marker.key} marker={marker} />)}
      </NativeMapView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {overflow: 'hidden'},
  snippet: {pointerEvents: 'none'},
});
