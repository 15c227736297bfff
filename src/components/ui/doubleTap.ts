import type { GestureResponderEvent } from 'react-native';

/** From one release to the next. */
const MAX_INTERVAL_MS = 450;
const MAX_DISTANCE_POINTS = 24;

let previousTap = { time: -Infinity, x: NaN, y: NaN };

/**
 * Records a tap, and returns true if it is the second of a double tap. The state is shared by all
 * controls, since the first tap often puts another control under the finger.
 */
export function detectSecondTap(event: GestureResponderEvent): boolean {
  const { pageX: x, pageY: y, timestamp } = event.nativeEvent;
  // The touch's own time, since a slow render can delay the handler.
  const time = timestamp ?? event.timeStamp;
  const isSecondTap =
    Math.abs(time - previousTap.time) < MAX_INTERVAL_MS &&
    Math.hypot(x - previousTap.x, y - previousTap.y) < MAX_DISTANCE_POINTS;
  // A keyboard or screen reader reports no position.
  if (!isSecondTap && (x || y)) previousTap = { time, x, y };
  return isSecondTap;
}
