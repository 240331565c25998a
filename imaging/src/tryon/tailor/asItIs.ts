import type { Box, Outline } from '../../maths/points';
import { cutFrom } from '../cloth/cloth';
import { boxPatch, laidFlat, outlineAround } from '../geometry/patch';
import { type Panel, UNSHADED } from '../paint/panel';

import type { Piece } from './fitting';

export function aspectOf({ cloth }: Piece): number {
  return (cloth.mask.box.width + 1) / (cloth.mask.box.height + 1);
}

/** The cut-out with its own outline, stretched over a box. */
export function asItIs({ cloth }: Piece, box: Box, holes?: Outline[]): Panel {
  const place = boxPatch(box);
  return {
    ...UNSHADED,
    ...cutFrom(cloth, laidFlat(place, boxPatch(cloth.mask.box))),
    outlines: [outlineAround(place)],
    holes,
  };
}
