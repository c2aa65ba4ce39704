import type {ReactElement} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';

import type {MapMarker} from '../../../src/services/map';
import {convertToPixels, overlapsViewport, projectCoordinates, type Viewport} from './viewport';

/** Larger than any marker, which flexbox then centres without measuring it. */
const FRAME_SIZE = 200;
const OVERSCAN_PIXELS = 24;

export function FakeMapMarker({
  marker,
  viewport,
}: {
  marker: MapMarker;
  viewport: Viewport;
}): ReactElement | null {
  const {accessibilityLabel, content, zIndex, onPress} = marker;
  const position = convertToPixels(projectCoordinates(marker), viewport);
  if (!overlapsViewport([position], viewport, OVERSCAN_PIXELS)) {
    return null;
  }
  return (
    <View style={[styles.frame, {left: position.x, top: position.y, zIndex}]}>
      {onPress ? (
        <Pressable role="button" aria-label={accessibilityLabel} onPress={() => onPress()}>
          {content}
        </Pressable>
      ) : (
        <View accessible role="img" aria-label={accessibilityLabel}>
          {content}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    width: FRAME_SIZE,
    height: FRAME_SIZE,
    margin: -FRAME_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
});
