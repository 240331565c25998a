import { isA } from '@almirah/core/catalogue';

import type { Outline } from '../../maths/points';
import { hex } from '../../raster/colour';
import { swatchOf } from '../cloth/swatch';
import type { Build } from '../figure/builds';
import { trunkOf } from '../figure/mannequin';
import type { Ply } from '../paint/panel';
import type { Plan } from '../plan';
import { whole } from '../sketch/shapes';
import { madeOf } from '../sketch/sketch';

import { CLOTH_FINISH } from './fitting';

/** Across in shares of the trunk's width, and down by level. */
const SHAPES: Record<Plan['nextToSkin'][number]['over'] | 'trunk', Outline[]> =
  {
    chest: whole(
      'M0 44.6 C0.3 41.6 0.8 41.6 1.01 44 L1.02 50 L1.01 54.6 Q0.5 55.6 0 55.6',
    ),
    hips: whole(
      'M0 75 Q0.5 75 1.01 73.6 L1.02 80 L1.01 84 C0.6 85 0.3 88 0.14 92 L0 92',
    ),
    trunk: whole('M0 50 L1.02 50 L1.02 65 L1.02 80 L0 80'),
  };
const LINEN = hex('#efe8dc');
/** Centimetres across a photo of such a piece. */
const SPAN = 45;

/** Swimwear and underwear, or plain linen where a look leaves the figure bare. */
export function tailorUnderwear({ nextToSkin }: Plan, build: Build): Ply {
  return nextToSkin.map(({ over, piece }) => {
    const isWhole = over === 'chest' && piece && isA(piece.kind, 'swimsuit');
    const outlines = [...SHAPES[over], ...(isWhole ? SHAPES.trunk : [])].map(
      (outline): Outline =>
        outline.map(([share, y]) => [share * build.trunk(y), y]),
    );
    return {
      ...CLOTH_FINISH,
      ...madeOf(piece ? swatchOf(piece, SPAN) : LINEN, outlines),
      form: [trunkOf(build)],
      bumps: build.bosom,
    };
  });
}
