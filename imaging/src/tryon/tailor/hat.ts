import { lerp } from '../../maths/numbers';
import { boxOf, onSide, type Point } from '../../maths/points';
import { type Cloth, cutFrom, pressed } from '../cloth/cloth';
import { swatchOf } from '../cloth/swatch';
import type { Build } from '../figure/builds';
import { onHead } from '../figure/head';
import {
  boxPatch,
  type Edge,
  laidFlat,
  type Patch,
  sagging,
  straight,
  wrapped,
} from '../geometry/patch';
import type { Pin } from '../geometry/warp';
import { type Flat, HAT_CUTS, type HatPart } from '../kinds/hats';
import { lookUp } from '../kinds/lookUp';
import {
  findCrownTop,
  findEdge,
  findPeak,
  rowsOf,
  stretchOf,
} from '../landmarks/hat';
import { type Ply, UNSHADED } from '../paint/panel';
import { path, shade } from '../sketch/shapes';
import { sketch } from '../sketch/sketch';

import type { Piece } from './fitting';

/** Centimetres across a photo of a hat. */
const HAT = 26;
const UNDER_BRIM = 0.35;
/** The room above a crown for ears, a tassel or a pompom, and the most centimetres that they stand. */
const TRIM = { room: path('M-13 -13 L13 -13 L11 6 L-11 6'), height: 8 };
/** A less symmetrical hat did not lie flat, so what stands out from it is no trim. */
const LAY_FLAT = 0.88;

interface Hat {
  behind: Ply[];
  inFront: Ply[];
  /** The level above which it leaves no room for hair. */
  band: number | null;
}

/** Pins a hat that lay flat round the head, from its edge to the tip of whatever is on top. */
function pinsOf({ mask }: Cloth, { half, level }: Flat): Pin[] {
  const edge = findEdge(mask);
  const top = findCrownTop(mask, edge);
  const middle = lerp(top, edge(0.5)[1], 0.5);
  const [left, right] = [-mask.reachAt(-1, middle), mask.reachAt(1, middle)];
  const trim = ((top - mask.top + 1) * 2 * half.crown) / (right - left || 1);
  const flat = [mask.top - 1, top, middle].map(y =>
    straight([left, y], [right, y]),
  );
  const place = [
    level.top - Math.min(TRIM.height, trim),
    level.top,
    lerp(level.top, level.brow, 0.5),
  ].map(y => straight([-half.crown, y], [half.crown, y]));
  const brow = sagging(
    [-half.edge, level.ears],
    [half.edge, level.ears],
    level.brow - level.ears,
  );
  const byRows =
    (...rows: Edge[]): Patch =>
    (across, down) =>
      rows[Math.round(3 * down)]!(across);
  return wrapped(byRows(...place, brow), byRows(...flat, edge), 4);
}

/** That kind of hat on the head, in the cloth of its photo. One that lay flat keeps whatever stands out from it. */
export function tailorHat(piece: Piece, build: Build): Hat {
  const { covers, behind, flat, parts } = lookUp(HAT_CUTS, piece.kind);
  const cloth = pressed(piece.cloth);
  const { mask, symmetry } = cloth;
  const materials = { cloth: swatchOf(piece, HAT) };
  const whole =
    flat &&
    mask.box.width >= flat.narrowest * mask.box.height &&
    cutFrom(cloth, pinsOf(cloth, flat));
  const peak = parts.some(part => part.fromSide)
    ? findPeak(mask, symmetry)
    : null;
  const place = (point: Point): Point =>
    onHead(build)(onSide(peak ?? 1, point));
  const made = ({ rows, fromSide, ...part }: HatPart): HatPart => {
    if (whole) return { ...part, photo: whole };
    const from =
      peak && fromSide
        ? stretchOf(mask, peak, fromSide)
        : rows && rowsOf(mask, rows);
    const on = boxPatch(boxOf(part.outlines.flat()));
    return { ...part, photo: from && cutFrom(cloth, laidFlat(on, from)) };
  };
  const brims: HatPart[] = behind.map(brim => ({
    of: 'cloth',
    outlines: [brim],
    roundness: 0,
    marks: [shade([brim], UNDER_BRIM)],
  }));
  const trims: HatPart[] =
    whole && symmetry > LAY_FLAT && !piece.isDrawn && behind.length === 0
      ? [
          {
            ...UNSHADED,
            of: 'cloth',
            outlines: TRIM.room,
            photo: { ...whole, texture: piece.cloth.texture },
          },
        ]
      : [];
  return {
    behind: sketch(brims, materials, place),
    inFront: sketch([...trims, ...parts.map(made)], materials, place),
    band: covers,
  };
}
