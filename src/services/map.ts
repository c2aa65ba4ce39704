import type {ReactElement, Ref} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';

import type {Coordinates} from './location';

/** A viewport: its centre, and its full span in degrees. */
export interface MapRegion extends Coordinates {
  latDelta: number;
  lngDelta: number;
}

export interface MapMarker extends Coordinates {
  /** Must change whenever `content` changes: the native map draws each marker once. */
  key: string;
  accessibilityLabel: string;
  /** Centred on the marker's coordinates. */
  content: ReactElement;
  zIndex?: number;
  onPress?: () => void;
}

export interface MapHandle {
  animateToRegion(region: MapRegion): void;
}

export interface MapViewProps {
  ref?: Ref<MapHandle>;
  accessibilityLabel: string;
  initialRegion: MapRegion;
  markers: readonly MapMarker[];
  colorScheme: 'light' | 'dark';
  /** False for a snippet, which ignores gestures. */
  isInteractive: boolean;
  style?: StyleProp<ViewStyle>;
  onRegionChangeComplete?: (region: MapRegion, isGesture: boolean) => void;
  /** A press on the map itself, outside any marker. */
  onPress?: () => void;
  /** The first tiles are drawn. Never called when they fail to load. */
  onTilesLoaded?: () => void;
}
