import { useWindowDimensions } from 'react-native';

import { space } from '../../theme';

/** The width of each of so many columns between the screen's margins. */
export function useColumnWidth(
  columns: number,
  gap: number = space.md,
): number {
  const { width } = useWindowDimensions();
  return Math.floor((width - 2 * space.lg - (columns - 1) * gap) / columns);
}
