import { lerp } from '../../maths/numbers';
import { centred } from '../../maths/points';
import { hex } from '../../raster/colour';
import { swatchOf } from '../cloth/swatch';
import { boxPatch, outlineOf, sagging } from '../geometry/patch';
import type { Ply } from '../paint/panel';
import { sketch } from '../sketch/sketch';

import type { Fitting, Piece } from './fitting';

/** In centimetres, with the span of a photo of one. */
const STRAP = { height: 3.2, dip: 1.2, proud: 0.15, span: 40 };
const BUCKLE = { width: 4.4, bar: 0.5, metal: hex('#c9bfa6') };

/** However it was photographed, a belt is a buckled strap of its leather. */
export function tailorBelt(
  piece: Piece,
  { girth }: Fitting,
  level: number,
): Ply[] {
  const top = level - piece.lift;
  const height = STRAP.height * piece.scale;
  const strap = outlineOf((across, down) => {
    const y = lerp(top, top + height, down);
    const [left, right] = [
      girth[-1](y) + STRAP.proud,
      girth[1](y) + STRAP.proud,
    ];
    return sagging([-left, y], [right, y], STRAP.dip)(across);
  });
  const [frame, opening] = [BUCKLE.bar / 2, -BUCKLE.bar / 2].map(out =>
    outlineOf(
      boxPatch(
        centred(
          0,
          top + STRAP.dip - out,
          BUCKLE.width + 2 * out,
          height + 2 * out,
        ),
      ),
    ),
  );
  return sketch(
    [
      { of: 'strap', outlines: [strap], roundness: 0.3 },
      { of: 'metal', outlines: [frame!], holes: [opening!] },
    ],
    { strap: swatchOf(piece, STRAP.span), metal: BUCKLE.metal },
  );
}
