import { lerp, type Range } from '../../maths/numbers';
import { boxOf } from '../../maths/points';
import { type Cloth, cutFrom, pressed } from '../cloth/cloth';
import { type Swatch, swatchOf } from '../cloth/swatch';
import type { Build } from '../figure/builds';
import { onHead } from '../figure/head';
import { boxPatch, laidFlat, type Patch } from '../geometry/patch';
import { EARS, HAT_CUTS, type HatPart, POMPOM } from '../kinds/hats';
import { lookUp } from '../kinds/lookUp';
import { findKnob } from '../landmarks/knobs';
import type { Panel, Ply } from '../paint/panel';
import { shade } from '../sketch/shapes';
import { type Material, sketch } from '../sketch/sketch';

import { contrastAt } from './collar';
import type { Piece } from './fitting';

/** Centimetres across a photo of a hat. */
const HAT = 26;
/** From the front a hat is at least this symmetrical. */
const FROM_FRONT = 0.84;
/** The share of a row's width that is used, clear of the outline. */
const INSET = 0.88;
/** The share of a photo's height above which no gap is the end of the crown. */
const SHORTEST_CROWN = 0.5;
/** The outline dips between ears by more than this share of their height. */
const BETWEEN_EARS = 0.25;
/** Cells of the mask between the places where a colour is read. */
const SPACING = 6;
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

/** A woolly hat's photo as its crown, without what dangles below it, and whatever is on top. */
function takeApart(cloth: Cloth): { crown: Cloth; knob: Cloth | null } {
  const { mask } = cloth;
  const rows = (from: number, to: number): Cloth => ({
    ...cloth,
    mask: mask.where((_, y) => y >= from && y <= to),
  });
  const join = findKnob(mask, 'pompom');
  let brim = mask.level(SHORTEST_CROWN);
  while (mask.has(0, brim + 1)) brim++;
  return {
    crown: rows(join ?? mask.top, brim),
    knob: join === null ? null : rows(mask.top, join),
  };
}

/** From the side, those rows of a photo still show if a peak is another colour than its crown. */
function colourOf(cloth: Cloth, rows: Range, swatch: Swatch): Material {
  const [from, to] = [cloth.mask.level(rows[0]), cloth.mask.level(rows[1])];
  const seen = cloth.mask.pointsWhere((_, y) => y >= from && y <= to, SPACING);
  return contrastAt(seen, cloth, swatch);
}

/** That kind of hat, drawn on the head in the cloth of its photo. */
export function tailorHat(piece: Piece, build: Build): Hat {
  const { covers, behind, widest, isWoolly, parts } = lookUp(
    HAT_CUTS,
    piece.kind,
  );
  const cloth = pressed(piece.cloth);
  const { crown, knob } = isWoolly
    ? takeApart(cloth)
    : { crown: cloth, knob: null };
  const { width, height } = cloth.mask.box;
  const isFromFront =
    widest === null || (cloth.symmetry > FROM_FRONT && width < widest * height);
  const swatch = swatchOf(piece, HAT);
  const place = onHead(build);
  const brims = behind.map(brim => ({
    of: 'cloth' as const,
    outlines: [brim],
    roundness: 0,
    marks: [shade([brim], UNDER_BRIM)],
  }));
  const made = ({ rows, ...part }: HatPart, from: Cloth): Ply[] =>
    rows && !isFromFront
      ? sketch([part], { cloth: colourOf(from, rows, swatch) }, place)
      : sketch([part], { cloth: swatch }, place).map(ply =>
          ply.map(panel => (rows ? fromRows(panel, from, rows) : panel)),
        );
  const hasEars = knob && knob.mask.topAt(0) > knob.mask.level(BETWEEN_EARS);
  return {
    behind: sketch(brims, { cloth: swatch }, place),
    inFront: [
      ...(hasEars ? made(EARS, knob) : []),
      ...parts.flatMap(part => made(part, crown)),
      ...(knob && !hasEars ? made(POMPOM, knob) : []),
    ],
    band: covers,
  };
}
