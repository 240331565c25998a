import { lerp, type Range } from '../../maths/numbers';
import { boxOf } from '../../maths/points';
import { type Cloth, cutFrom, pressed } from '../cloth/cloth';
import { swatchOf } from '../cloth/swatch';
import type { Build } from '../figure/builds';
import { onHead } from '../figure/head';
import { boxPatch, laidFlat, type Patch } from '../geometry/patch';
import { HAT_CUTS } from '../kinds/hats';
import { lookUp } from '../kinds/lookUp';
import type { Panel, Ply } from '../paint/panel';
import { shade } from '../sketch/shapes';
import { sketch } from '../sketch/sketch';

import type { Piece } from './fitting';

/** Centimetres across a photo of a hat. */
const HAT = 26;
/** From the front a hat is at least this symmetrical. */
const FROM_FRONT = 0.84;
/** The share of a row's width that is used, clear of the outline. */
const INSET = 0.88;
const UNDER_BRIM = 0.35;

interface Hat {
  behind: Ply[];
  inFront: Ply[];
  /** The level above which it leaves no room for hair. */
  band: number | null;
}

/** The part made from those rows of the photo, so that a badge or a stripe stays in place. */
function fromRows(panel: Panel, cloth: Cloth, rows: Range): Panel {
  const { mask } = cloth;
  const middle = mask.level(lerp(...rows, 1 / 2));
  const [left, right] = [-mask.reachAt(-1, middle), mask.reachAt(1, middle)];
  const flat: Patch = (across, down) => [
    lerp(left, right, across) * INSET,
    mask.level(lerp(...rows, down)),
  ];
  const place = boxPatch(boxOf(panel.outlines.flat()));
  return { ...panel, ...cutFrom(cloth, laidFlat(place, flat)) };
}

/** That kind of hat, drawn on the head in the cloth of its photo. */
export function tailorHat(piece: Piece, build: Build): Hat {
  const { covers, behind, widest, parts } = lookUp(HAT_CUTS, piece.kind);
  const cloth = pressed(piece.cloth);
  const { width, height } = cloth.mask.box;
  const isFromFront = cloth.symmetry > FROM_FRONT && width < widest * height;
  const materials = { cloth: swatchOf(piece, HAT) };
  const place = onHead(build);
  const brims = behind.map(brim => ({
    of: 'cloth' as const,
    outlines: [brim],
    roundness: 0,
    marks: [shade([brim], UNDER_BRIM)],
  }));
  return {
    behind: sketch(brims, materials, place),
    inFront: parts.flatMap(({ rows, ...part }) =>
      sketch([part], materials, place).map(ply =>
        ply.map(panel =>
          rows && isFromFront ? fromRows(panel, cloth, rows) : panel,
        ),
      ),
    ),
    band: covers,
  };
}
