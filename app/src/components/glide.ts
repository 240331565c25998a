import { AccessibilityInfo, Animated, Easing, Platform } from 'react-native';

let isStill = false;
const hold = (still: boolean): void => void (isStill = still);
void AccessibilityInfo.isReduceMotionEnabled().then(hold);
AccessibilityInfo.addEventListener('reduceMotionChanged', hold);

export const isMotionReduced = (): boolean => isStill;

/** Eases a value to its place, off the JavaScript thread where there is another. */
export function glide(
  value: Animated.Value,
  toValue: number,
  duration: number,
  onArrive?: () => void,
): void {
  Animated.timing(value, {
    toValue,
    duration: isStill ? 0 : duration,
    easing: Easing.out(Easing.cubic),
    useNativeDriver: Platform.OS !== 'web',
  }).start(({ finished }) => finished && onArrive?.());
}
