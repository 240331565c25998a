import { ramp } from '../../maths/numbers';
import { swatchOf } from '../cloth/swatch';
import type { Build } from '../figure/builds';
import { LEVEL } from '../figure/measurements';
import type { Ply } from '../paint/panel';
import { path, shade, strokes, whole } from '../sketch/shapes';
import { type Part, sketch } from '../sketch/sketch';

import { roundNeck } from './collar';
import type { Piece } from './fitting';

/** Centimetres across a photo of one, folded. */
const SPAN = 70;

function folded(
  outlines: Part<'cloth'>['outlines'],
  folds: string,
): Part<'cloth'> {
  return {
    of: 'cloth',
    outlines,
    marks: [shade(strokes(path(folds), 0.9), 0.34, 1)],
  };
}

const LOOPED_ONCE = [
  folded(
    path('M0 32 L6.6 30 C8 42 9.4 56 9.4 66 Q5 67.6 1 66.6'),
    'M3 34 Q4 50 4 70 M5.4 34 Q6.8 48 7 62',
  ),
  folded(
    path('M0.6 32 L-6.6 30 C-8 44 -9 60 -8.8 73 Q-4 74.6 0 73.4'),
    'M-2.4 34 Q-3.4 54 -3 78 M-5 34 Q-6.4 50 -6.4 68',
  ),
  folded(
    whole(
      'M0 25.8 C2.4 25.8 4.4 24.2 4.9 22.2 C8 22.6 9.8 26 10 29 C8.6 34.6 4 37 0 37',
    ),
    'M-7.6 24 C-5 31.6 4 31.6 7.4 24.6 M-9 29 C-5 35.6 3 34.6 8.6 28',
  ),
];

/** However it was folded, a scarf is looped once with both ends hanging. */
export function tailorScarf(piece: Piece, build: Build): Ply[] {
  const onNeck = roundNeck(build.neck);
  const longer =
    (piece.scale - 1) * (LEVEL.belly - LEVEL.shoulder) - piece.lift;
  return sketch(LOOPED_ONCE, { cloth: swatchOf(piece, SPAN) }, ([x, y]) =>
    onNeck([x, y + (longer / 2) * ramp(y, LEVEL.shoulder, LEVEL.belly)]),
  );
}
