import type { GestureResponderEvent } from 'react-native';

/** From one lift of the finger to the next. */
const DOUBLE_TAP_MS = 400;
/** Less than the distance between two neighbouring targets. */
const SAME_SPOT = 28;

let last: { time: number; x: number; y: number; repeater?: string } | undefined;

/**
 * Whether a press is the second half of a double tap, which must act neither on the same control
 * nor on the one that took its place. A control that counts taps gives its id as `repeater`.
 */
export function isSecondTap({ nativeEvent, timeStamp }: GestureResponderEvent, repeater?: string) {
  // The touch's own time, since drawing what the first tap opened delays the second one's event.
  const { timestamp: time = timeStamp, pageX: x, pageY: y } = nativeEvent;
  // A press from a keyboard or a screen reader's action has no position, so it always counts.
  if (
    last &&
    Math.abs(time - last.time) < DOUBLE_TAP_MS &&
    Math.hypot(x - last.x, y - last.y) < SAME_SPOT &&
    !(repeater && repeater === last.repeater)
  ) {
    return true;
  }
  last = { time, x, y, repeater };
  return false;
}
