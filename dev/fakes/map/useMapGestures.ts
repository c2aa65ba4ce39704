import {useRef} from 'react';
import type {GestureResponderEvent, ViewProps} from 'react-native';

import {interpolatePoint, measureDistance} from './geometry';
import {type Point, transformViewport, type Viewport} from './viewport';

const DRAG_THRESHOLD_PIXELS = 5;

interface TouchState {
  center: Point;
  /** The distance between two touches; 0 for one touch. */
  span: number;
}

interface MapGestureOptions {
  viewport: Viewport;
  onMove: (viewport: Viewport) => void;
  onEnd: (viewport: Viewport) => void;
}

function readTouchState({nativeEvent}: GestureResponderEvent): TouchState {
  const [first = nativeEvent, second = first] = nativeEvent.touches;
  const start = {x: first.pageX, y: first.pageY};
  const end = {x: second.pageX, y: second.pageY};
  return {center: interpolatePoint(start, end, 0.5), span: measureDistance(start, end)};
}

/** Responder props that pan and pinch `viewport`, and leave taps to the view's children. */
export function useMapGestures({viewport, onMove, onEnd}: MapGestureOptions): ViewProps {
  const gesture = useRef({viewport, touch: {center: {x: 0, y: 0}, span: 0}});
  const endGesture = (): void => onEnd(gesture.current.viewport);

  return {
    onStartShouldSetResponderCapture(event) {
      gesture.current = {viewport, touch: readTouchState(event)};
      return false;
    },
    onMoveShouldSetResponderCapture(event) {
      const {center, span} = readTouchState(event);
      return (
        span > 0 || measureDistance(gesture.current.touch.center, center) > DRAG_THRESHOLD_PIXELS
      );
    },
    onResponderMove(event) {
      const previousTouch = gesture.current.touch;
      const touch = readTouchState(event);
      const isPinch = touch.span > 0;
      gesture.current.touch = touch;
      // The centre jumps when the touch count changes, and that is no drag.
      if (isPinch !== previousTouch.span > 0) {
        return;
      }
      gesture.current.viewport = transformViewport(
        gesture.current.viewport,
        {x: touch.center.x - previousTouch.center.x, y: touch.center.y - previousTouch.center.y},
        isPinch ? touch.span / previousTouch.span : 1,
      );
      onMove(gesture.current.viewport);
    },
    onResponderTerminationRequest: () => false,
    onResponderRelease: endGesture,
    onResponderTerminate: endGesture,
  };
}
