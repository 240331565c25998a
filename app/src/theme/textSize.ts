import { createContext, useContext } from 'react';
import type { ScaledSize } from 'react-native';

import type { typography } from './measures';

/** How far text grows where it cannot scroll or wrap: in bars, on pictures, and when pinned. */
export const BAR_TEXT_SCALE = 1.3;

/** How far it grows in buttons and chips, which stand side by side. */
export const CONTROL_TEXT_SCALE = 1.5;

/** As on the phone's own screens, type that is already large grows less than the rest. */
export const MOST_GROWTH: Partial<Record<keyof typeof typography, number>> = {
  hero: 1.2,
  largeTitle: 1.3,
  figure: 1.4,
  title: 1.7,
};

/** How far any text inside it grows. */
export const TextLimit = createContext(Infinity);

/** The narrowest screen, at the usual text size, that holds a label beside its value. */
const TWO_COLUMNS = 250;

export function isLargeText({ width, fontScale }: ScaledSize): boolean {
  return width / fontScale < TWO_COLUMNS;
}

export const LargeTextContext = createContext(false);

/** Whether the owner's text is so large that what stands side by side must be stacked. */
export function useLargeText(): boolean {
  return useContext(LargeTextContext);
}
