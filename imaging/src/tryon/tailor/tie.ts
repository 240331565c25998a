import { isA } from '@almirah/core/catalogue';

import { ramp } from '../../maths/numbers';
import { swatchOf } from '../cloth/swatch';
import { LEVEL } from '../figure/measurements';
import type { Ply } from '../paint/panel';
import { pair, path, shade, strokes, whole } from '../sketch/shapes';
import { type Part, sketch } from '../sketch/sketch';

import type { Piece } from './fitting';

/** Each with the centimetres that a photo of it spans. Levels are the figure's. */
const TIES: Record<'long' | 'bow', { span: number; parts: Part<'cloth'>[] }> = {
  long: {
    span: 60,
    parts: [
      {
        of: 'cloth',
        outlines: whole('M0 32 L1 32 C2.4 38 3.4 54 3.6 66 L0 70.4'),
        marks: [shade(strokes(path('M0 32.6 L0 37.6'), 0.6), 0.4, 0.6)],
      },
      { of: 'cloth', outlines: whole('M0 29 L2 29.8 L1 33.2 L0 33.4') },
    ],
  },
  bow: {
    span: 13,
    parts: [
      {
        of: 'cloth',
        outlines: pair('M0 30 L5.2 28 Q6 30.8 5.2 33.6 L0 31.4'),
        marks: [shade(strokes(pair('M0.6 30.7 L4 30.8'), 0.6), 0.4, 0.6)],
      },
      { of: 'cloth', outlines: whole('M0 29.6 L0.9 29.7 L0.9 31.8 L0 31.9') },
    ],
  },
};

export function tailorTie(
  piece: Piece,
): Record<'underCollar' | 'overCollar', Ply[]> {
  const isBow = isA(piece.kind, 'bow-tie');
  const { span, parts } = TIES[isBow ? 'bow' : 'long'];
  const plies = sketch(parts, { cloth: swatchOf(piece, span) }, ([x, y]) => [
    x * piece.scale,
    y - (piece.lift / 2) * ramp(y, LEVEL.shoulder, LEVEL.waist),
  ]);
  return { underCollar: isBow ? [] : plies, overCollar: isBow ? plies : [] };
}
