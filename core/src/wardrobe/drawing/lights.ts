import type { Ink, Inks } from './inks';
import { node, type SvgNode } from './svg';

interface Gradient {
  /** Where it ends. Without an end it spreads from the middle. */
  end?: { x2: number; y2: number };
  stops: [offset: number, ink: Ink, opacity: number][];
}

export type Light = 'across' | 'down' | 'shade' | 'gleam';

const LIGHTS: Record<Light, Gradient> = {
  // Across a tube of cloth, and down a solid thing such as a shoe.
  across: {
    end: { x2: 1, y2: 0 },
    stops: [
      [0, 'deep', 0.24],
      [0.16, 'deep', 0],
      [0.17, 'light', 0],
      [0.42, 'light', 0.16],
      [0.7, 'light', 0],
      [0.71, 'deep', 0],
      [1, 'deep', 0.28],
    ],
  },
  down: {
    end: { x2: 0, y2: 1 },
    stops: [
      [0, 'light', 0.24],
      [0.5, 'light', 0],
      [0.51, 'deep', 0],
      [1, 'deep', 0.18],
    ],
  },
  // Spots that fade to nothing: the stand-in for blur, which phones lack.
  shade: {
    stops: [
      [0, 'deep', 0.23],
      [1, 'deep', 0],
    ],
  },
  gleam: {
    stops: [
      [0, 'light', 0.27],
      [1, 'light', 0],
    ],
  },
};

export function gradientOf(light: Light, inks: Inks, id: string): SvgNode {
  const { end, stops } = LIGHTS[light];
  return node(
    end ? 'linearGradient' : 'radialGradient',
    { id, ...end },
    stops.map(([offset, ink, stopOpacity]) =>
      node('stop', { offset, stopColor: inks[ink], stopOpacity }),
    ),
  );
}
