import { spaced } from '../../maths/numbers';
import type { Outline, Point } from '../../maths/points';
import { bands, gleam, path, shade, strokes } from '../sketch/shapes';
import type { Part } from '../sketch/sketch';

/** Half the width of the neck that collars are drawn round. Their levels are the figure's. */
export const DRAWN_NECK = 4.4;

/**
 * Points on one side of a collar or hood in a photo: its highest, half-way down
 * its outline, where it meets the shoulder, and a leaf's tip.
 */
export type Anchor = 'crest' | 'brow' | 'base' | 'tip';

export interface DrawnCollar {
  /** What it leaves open of the front, on the right and from the top down. */
  opening: Outline;
  /** The level at which the photo's throat is worn. If it is undone, a deeper one carries the opening on down. */
  throat: number;
  isUndone?: boolean;
  /** Where the point of the photo's own collar is hidden, under that of this one. */
  tip?: Point;
  /** Its right half, back to front. */
  parts: Part<'cloth'>[];
  /** Places on that, each with where its cloth is in the photo: a share of the way from an anchor to the middle. */
  pins: [place: Point, from: Anchor, inwards: number][];
}

/** With a fine edge that shows on any cloth. */
function leaf(edge: string): Part<'cloth'> {
  const outlines = path(edge);
  return {
    of: 'cloth',
    outlines,
    roundness: 0.16,
    shadow: 0.42,
    marks: [
      gleam(bands(outlines, 0.8), 0.07),
      shade(bands(outlines, 0.24), 0.22),
    ],
  };
}

const RIBS = spaced(0, 1, 9).map((share): Outline => [
  [4.8 * share, 22],
  [5.7 * share, 31],
]);
const BUTTONED = path('M4.4 24.6 C4 27 2.2 28.6 0 29.2')[0]!;

/** A hood lies back on the shoulders, and its rim runs into the edge of the opening, from which it is measured. */
export const HOOD = {
  shell: {
    ...leaf('M0 20 C4.4 19.6 7.4 24 8.6 29.6 C9.4 33.4 3 34 0 36.4 L0 21'),
    shadow: 0.3,
    marks: [shade(strokes(path('M4.6 22 C7 26 6.4 31 2.6 33'), 1), 0.3, 1)],
  },
  lining: {
    ...leaf('M0 20.8 C2.6 21 4 23.4 3.6 26.4 C3 30 1.4 32 0 34 L0 21'),
    marks: [shade(path('M-1 19 L3.6 21 L2.4 27 L-1 33'), 0.6, 1.6)],
  },
};

export const COLLARS = {
  shirt: {
    opening: path('M4.4 24.6 C4.3 27.4 3.2 29.8 2.3 31')[0]!,
    throat: 34,
    isUndone: true,
    tip: [6.2, 34],
    parts: [
      leaf(
        `M4.3 23.4 C5.4 23.6 6.2 25.2 7.6 27.6 C8 30 7.4 32.8 6.4 35
         C5 33.2 3.6 31.8 2.1 31.1 C3.6 29 4.6 26.4 4.3 23.4`,
      ),
    ],
    pins: [
      [[4.8, 23.4], 'crest', 0],
      [[7.6, 27.6], 'base', 0.06],
      [[4.2, 27.6], 'base', 0.36],
      [[6.4, 35], 'tip', 0.05],
    ],
  },
  buttoned: {
    opening: BUTTONED,
    throat: 29.2,
    tip: [4.6, 33.4],
    parts: [
      leaf(
        `M4.3 23.4 C5.3 23.5 5.9 25 6.9 27.2 C7 29.6 6 32.2 4.5 34.4
         C3 32.4 1.6 30.4 0 29.1 C2.8 28 4.4 26 4.3 23.4`,
      ),
    ],
    pins: [
      [[4.8, 23.4], 'crest', 0],
      [[6.9, 27.2], 'base', 0.06],
      [[3.2, 27.2], 'base', 0.3],
      [[0.4, 29.4], 'tip', 0.45],
      [[4.5, 34.4], 'tip', 0],
    ],
  },
  roll: {
    opening: BUTTONED,
    throat: 29.2,
    parts: [
      {
        of: 'cloth',
        outlines: path(
          'M-0.1 24.6 C2 24.6 4 23.8 4.8 22.4 C5.4 24 5.3 26 5.8 27.4 C4.6 29.6 2.2 30.4 -0.1 30.4',
        ),
        form: path('M-5.8 20 L5.8 20 L5.8 32 L-5.8 32'),
        marks: [shade(bands(RIBS, 0.2), 0.12)],
      },
    ],
    pins: [
      [[4.8, 22.4], 'brow', 0.15],
      [[5.8, 27.4], 'base', 0.2],
      [[0, 24.6], 'brow', 0.5],
      [[0, 30.4], 'base', 0.6],
    ],
  },
  hood: {
    opening: path('M4.1 24.6 C4.1 28 2.4 30.6 0 32.2')[0]!,
    throat: 33,
    parts: [HOOD.shell, HOOD.lining],
    pins: [
      [[7, 20], 'crest', 0.1],
      [[12.4, 28], 'brow', 0.06],
      [[6.6, 26.6], 'brow', 0.5],
      [[3, 35.6], 'base', 0.12],
      [[0, 32.6], 'base', 0.42],
    ],
  },
} satisfies Record<string, DrawnCollar>;

/** A notched lapel and its collar, measured out from the edge of the front. */
export const LAPEL = {
  top: 23.4,
  notch: 35,
  button: 62,
  part: leaf(
    `M0 32.4 L3.4 34.8 L6.2 35.6 C5.6 45 3 55 0 62 L0 47 L0 32.4
     M0 24.8 L1.1 24.6 C2.8 26.4 4.4 29.6 5.2 33.2 L3.4 34.8 L0 32.4 L0 24`,
  ),
};
