import { type ScaledSize, useWindowDimensions } from 'react-native';

/** The narrowest screen, at the usual text size, that holds a label beside its value. */
const TWO_COLUMNS = 250;

/** Whether the owner's text is so large that what stands side by side must be stacked. */
export function isLargeText({ width, fontScale }: ScaledSize): boolean {
  return width / fontScale < TWO_COLUMNS;
}

export function useLargeText(): boolean {
  return isLargeText(useWindowDimensions());
}
