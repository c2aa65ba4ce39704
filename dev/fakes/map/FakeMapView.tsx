import {
  type ReactElement,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useMemo,
  useState,
} from 'react';
import {type LayoutChangeEvent, StyleSheet, View} from 'react-native';

import type {MapViewProps} from '../../../src/services/map';
import {FakeMapMarker} from './FakeMapMarker';
import {FakeMapTerrain} from './FakeMapTerrain';
import {FakeMapZoomButtons} from './FakeMapZoomButtons';
import {useMapGestures} from './useMapGestures';
import {
  fitViewport,
  getVisibleRegion,
  type Size,
  transformViewport,
  type Viewport,
} from './viewport';

/** Applies until the first layout event, which Jest never sends. */
const DEFAULT_SIZE: Size = {width: 390, height: 700};

/** Draws markers at their true positions over invented terrain. Camera moves are immediate. */
export function FakeMapView({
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
  const [region, setRegion] = useState(initialRegion);
  const [size, setSize] = useState<Size | null>(null);
  const viewport = useMemo(() => fitViewport(region, size ?? DEFAULT_SIZE), [region, size]);

  function completeMove(nextViewport: Viewport, isGesture: boolean): void {
    const visibleRegion = getVisibleRegion(nextViewport);
    setRegion(visibleRegion);
    onRegionChangeComplete?.(visibleRegion, isGesture);
  }

  function handleLayout({nativeEvent: {layout}}: LayoutChangeEvent): void {
    // A screen that another one covers reports an empty layout.
    if (layout.width === 0 || layout.height === 0) {
      return;
    }
    setSize(layout);
    if (size === null) {
      onRegionChangeComplete?.(getVisibleRegion(fitViewport(region, layout)), false);
    }
  }

  const gestureProps = useMapGestures({
    viewport,
    onMove: nextViewport => setRegion(getVisibleRegion(nextViewport)),
    onEnd: nextViewport => completeMove(nextViewport, true),
  });

  useImperativeHandle(ref, () => ({
    animateToRegion: nextRegion => completeMove(fitViewport(nextRegion, viewport), false),
  }));

  const reportTilesLoaded = useEffectEvent(() => onTilesLoaded?.());
  useEffect(() => {
    reportTilesLoaded();
  }, []);

  return (
    <View
      onLayout={handleLayout}
      style={[styles.map, !isInteractive && styles.snippet, style]}
      {...gestureProps}>
      {/* A Pressable would also fire at the end of a mouse drag. */}
      <View
        accessible
        role="img"
        aria-label={accessibilityLabel}
        onStartShouldSetResponder={() => true}
        onResponderRelease={() => onPress?.()}
        style={StyleSheet.absoluteFill}>
        {size !== null && <FakeMapTerrain viewport={viewport} colorScheme={colorScheme} />}
      </View>
      {markers.map(marker => (
        <FakeMapMarker key={marker.key} marker={marker} viewport={viewport} />
      ))}
      {isInteractive && (
        <FakeMapZoomButtons
          colorScheme={colorScheme}
          onZoom={zoomFactor =>
            completeMove(transformViewport(viewport, {x: 0, y: 0}, zoomFactor), true)
          }
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: {overflow: 'hidden', userSelect: 'none'},
  snippet: {pointerEvents: 'none'},
});
