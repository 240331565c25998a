import { spaced } from '../../maths/numbers';
import type { Outline } from '../../maths/points';
import {
  bands,
  flipped,
  gleam,
  pair,
  path,
  shade,
  strokes,
  whole,
} from '../sketch/shapes';
import type { Part } from '../sketch/sketch';

/** Half the width of the neck that collars are drawn round. Their levels are the figure's. */
export const DRAWN_NECK = 4.4;

export interface DrawnCollar {
  /** What it leaves open of the front, on the right and from the top down. */
  opening: Outline;
  /** The facing is whatever the photo shows beside the neck: a contrasting collar, or a hood's lining. */
  parts: Part<'cloth' | 'facing'>[];
}

/** A left and a right leaf, each with a fine edge that shows on any cloth. */
function leaves<const Of extends string>(of: Of, right: string): Part<Of>[] {
  return [path(right), flipped(path(right))].map(outlines => ({
    of,
    outlines,
    roundness: 0.16,
    shadow: 0.42,
    marks: [
      gleam(bands(outlines, 0.8), 0.09),
      shade(bands(outlines, 0.24), 0.22),
    ],
  }));
}

const RIBS = spaced(-1, 1, 17).map((share): Outline => [
  [4.8 * share, 22],
  [5.7 * share, 31],
]);

/** The inside of a hood shows between the neck and its rim. */
const HOOD_LINING = pair(
  'M4.3 19.4 L6.4 20.4 C7.6 27 4 31 0.05 33 L0.05 32.2 C3 30 4.6 26.6 4.3 19.4',
);
const HOOD_FOLDS = [
  shade(bands(pair('M7.1 21.4 C7.8 27 4.4 31.2 0.3 33.6'), 0.2), 0.25),
  shade(strokes(pair('M8.4 24 C9 27.4 7.4 30.4 4 32.8'), 0.9), 0.28, 1),
];

export const COLLARS = {
  shirt: {
    opening: path('M4.4 24.6 C4.3 27.4 3.2 29.8 2.3 31 L0 35')[0]!,
    parts: leaves(
      'facing',
      `M4.3 23.4 C5.4 23.6 6.2 25.2 7.6 27.6 C8 30 7.4 32.8 6.4 35
       C5 33.2 3.6 31.8 2.1 31.1 C3.6 29 4.6 26.4 4.3 23.4`,
    ),
  },
  buttoned: {
    opening: path('M4.4 24.6 C4 27 2.2 28.6 0 29.2')[0]!,
    parts: leaves(
      'facing',
      `M4.3 23.4 C5.3 23.5 5.9 25 6.9 27.2 C7 29.6 6 32.2 4.5 34.4
       C3 32.4 1.6 30.4 0 29.1 C2.8 28 4.4 26 4.3 23.4`,
    ),
  },
  roll: {
    opening: path('M4.4 24.6 C4 27 2.2 28.6 0 29.2')[0]!,
    parts: [
      {
        of: 'facing',
        outlines: whole(
          'M0 24.6 C2 24.6 4 23.8 4.8 22.4 C5.4 24 5.3 26 5.8 27.4 C4.6 29.6 2.2 30.4 0 30.4',
        ),
        marks: [shade(bands(RIBS, 0.2), 0.12)],
      },
    ],
  },
  hood: {
    opening: path('M4.6 24.6 C4.2 28 2.4 30.6 0 32.2')[0]!,
    parts: [
      {
        of: 'facing',
        outlines: HOOD_LINING,
        roundness: 0.1,
        marks: [shade(HOOD_LINING, 0.42)],
      },
      ...leaves(
        'cloth',
        `M6.2 20.4 C8 21.6 9 24.8 10.8 28 C9.4 31 5 33.8 0.05 35
         L0.05 32.4 C3.4 30.4 6.8 26 6.2 20.4`,
      ).map(leaf => ({
        ...leaf,
        roundness: 0.22,
        marks: [...leaf.marks!, ...HOOD_FOLDS],
      })),
    ],
  },
} satisfies Record<string, DrawnCollar>;

/** A notched lapel and its collar, measured out from the edge of the front. */
export const LAPEL = {
  top: 23.4,
  notch: 35,
  button: 62,
  parts: [
    'M0 32.4 L3.4 34.8 L6.2 35.6 C5.6 45 3 55 0 62 L0 47 L0 32.4',
    'M0 24.8 L1.1 24.6 C2.8 26.4 4.4 29.6 5.2 33.2 L3.4 34.8 L0 32.4 L0 24',
  ].map(right => leaves('cloth', right)[0]!),
};
