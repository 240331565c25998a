import type { Range } from '../../maths/numbers';
import type { Point } from '../../maths/points';

/**
 * A place on a drawn shoe, and where a photo from the front and one from the
 * side show it: shares of the way across from the sole, and back from the toe.
 */
type Tack = Record<'drawn' | 'front' | 'side', Point>;

const LOW: Tack[] = [
  { drawn: [7.6, 14], front: [0.5, 0.02], side: [0.4, 0.03] },
  { drawn: [2.2, 13.9], front: [0.08, 0.17], side: [0.17, 0.25] },
  { drawn: [-1, 11.4], front: [0.06, 0.4], side: [0.14, 0.5] },
  { drawn: [-3.9, 8.2], front: [0.06, 0.6], side: [0.15, 0.76] },
  { drawn: [-3.4, 2.2], front: [0.15, 0.62], side: [0.28, 0.72] },
  { drawn: [1.4, 1.4], front: [0.5, 0.61], side: [0.7, 0.56] },
  { drawn: [4.4, 9.4], front: [0.5, 0.27], side: [0.7, 0.28] },
  { drawn: [7.4, 9.6], front: [0.88, 0.22], side: [0.9, 0.2] },
  { drawn: [4, 3.6], front: [0.84, 0.55], side: [0.94, 0.52] },
];
const HEEL: Tack[] = [
  { drawn: [6.4, 16.6], front: [0.5, 0.01], side: [0.5, 0.02] },
  { drawn: [-0.9, 12], front: [0.04, 0.24], side: [0.1, 0.3] },
  { drawn: [-3.3, 5], front: [0.03, 0.5], side: [0.2, 0.7] },
  { drawn: [-3.2, 0.6], front: [0.1, 0.6], side: [0.4, 0.8] },
  { drawn: [3.8, 11.6], front: [0.5, 0.2], side: [0.65, 0.2] },
  { drawn: [6.4, 11], front: [0.9, 0.22], side: [0.88, 0.2] },
];

/** A boot's photo runs from its toe to its top, whose last stretch is the opening. */
function boot(shaft: number): Tack[] {
  const [toe, opening] = [15, 0.81];
  const at = (across: number, y: number): Point => [
    across,
    (opening * (toe - y)) / (toe + shaft),
  ];
  const rows = [
    [-0.7, 8.5, 12],
    [-3.9, 5.6, 7],
    [-3.6, 3.6, 1],
    [-4, 4, -shaft],
  ] as const;
  return rows.flatMap(([back, front, y]): Tack[] => [
    { drawn: [back, y], front: at(0.06, y), side: at(0.12, y) },
    { drawn: [front, y], front: at(0.92, y), side: at(0.92, y) },
  ]);
}

/**
 * The forms that a photo is stretched over: their tacks, by the centimetres of
 * shaft above the ankle, and how far back a photo may show the opening begin.
 */
export const LASTS = {
  low: { tacks: () => LOW, throat: [0.48, 0.64] },
  heel: { tacks: () => HEEL, throat: [0.64, 0.64] },
  boot: { tacks: boot, throat: [0.6, 0.82] },
} satisfies Record<string, { tacks(shaft: number): Tack[]; throat: Range }>;
export type Last = keyof typeof LASTS;
