/** A little longer than either platform's double tap. */
const DOUBLE_TAP_MS = 400;
/** Half a touch target: any further, and the finger was aimed elsewhere. */
const SAME_SPOT = 22;

interface Press {
  /** When the finger lifted, however long the app then took to hear of it. */
  timeStamp: number;
  /** A screen reader's press has no place. */
  nativeEvent: { pageX?: number; pageY?: number };
}

let last = { at: -Infinity, x: 0, y: 0, repeats: false };

/**
 * Wraps a press so that the second half of a double tap does nothing. All
 * controls share the memory of the first half, because by then another row or
 * screen may lie under the finger. One that `repeats` takes every tap made on it.
 */
export function singleTap(
  onPress: (() => unknown) | undefined,
  repeats = false,
): (press?: Press) => void {
  return press => {
    const at = press?.timeStamp ?? NaN;
    const { pageX: x = NaN, pageY: y = NaN } = press?.nativeEvent ?? {};
    const isSecondHalf =
      Math.abs(at - last.at) < DOUBLE_TAP_MS &&
      Math.hypot(x - last.x, y - last.y) < SAME_SPOT;
    if (isSecondHalf && !(repeats && last.repeats)) return;
    last = { at, x, y, repeats };
    onPress?.();
  };
}
