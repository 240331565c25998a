import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import { useColumnWidth } from './useColumnWidth';

interface CanvasSize {
  width: number;
  /** The side of the largest square that fits. */
  side: number;
  onLayout(event: LayoutChangeEvent): void;
}

/** Measures a view, which is taken to be a full-width square until it is laid out. */
export function useCanvasSize(): CanvasSize {
  const guess = useColumnWidth(1);
  const [width, setWidth] = useState(guess);
  const [side, setSide] = useState(guess);
  return {
    width,
    side,
    onLayout({ nativeEvent: { layout } }) {
      // A screen that is out of sight may measure as nothing.
      if (layout.width === 0) return;
      setWidth(layout.width);
      setSide(Math.min(layout.width, layout.height));
    },
  };
}
