import { memoize } from 'es-toolkit/function';

import { lerp, spaced } from '../../maths/numbers';
import { type Point, within } from '../../maths/points';
import type { Cloth } from '../cloth/cloth';
import { chromaOf, commonest, dabberOf, unlikeness } from '../cloth/colours';
import { perCloth } from '../cloth/perCloth';
import { type Swatch, swatchOf } from '../cloth/swatch';
import type { ShoeCut } from '../kinds/shoes';
import { type ShoeMaterial, upperOf } from '../kinds/shoeUppers';
import {
  brightnessOf,
  mixed,
  type Packed,
  plain,
  shaded,
  WHITE,
} from '../paint/colour';
import type { Material } from '../sketch/sketch';

import type { Piece } from './fitting';

/** Centimetres across a photo of a pair. */
const PAIR = 30;
/** How unlike the upper another material's colour is, at least. */
const DISTINCT = 1.5;
/** The least share of the photo that is trim or pale laces, of its lower edge that is sole, and of its top that is cuff. */
const LEAST_SHARE = { trim: 0.03, laces: 0.07, sole: 0.16, cuff: 0.22 };
/** A second dye has this much more chroma than the upper. A tan lining has not. */
const VIVID = 0.21;
/** The share of a photo's height that counts as its top, or as its near side. */
const NEAR_SIDE = 0.33;
/** A dimmer patch at the top of a boot is the shine of its leather. */
const GLARE = 360;
/** Straps of their own colour are this unlike the footbed, and more than this share of the photo. */
const STRAPS = { unlikeness: 2, share: 0.2 };
/** Cells above the outline's lower edge where the sole is looked for. */
const SOLE_HEIGHTS = [2, 4, 6];
/** In 256ths: a leather sole's shade, and the white in laces and in a pale sole, which lay in shadow. */
const TINTS = { leather: 110, laces: 26, paleSole: 90 };
/** The brightness of a white upper in daylight. A dimmer or more vivid one than these is another dye. */
const WHITE_UPPER = { lit: 705, dimmest: 270, chroma: 0.12 };

/** Much of a shoe lies in its own shade, so a white one's typical colour is grey. */
function inDaylight(swatch: Swatch): Swatch {
  const { lit, dimmest, chroma } = WHITE_UPPER;
  const seen = brightnessOf(swatch.colour);
  if (seen < dimmest || seen > lit || chromaOf(swatch.colour) > chroma)
    return swatch;
  const share = (lit - seen) / (brightnessOf(WHITE) - seen);
  const colour = mixed(swatch.colour, WHITE, Math.round(256 * share));
  const [from, to] = [plain(swatch.colour).data, plain(colour).data];
  const data = swatch.square.data.map(
    (level, at) => (level * to[at % 4]!) / from[at % 4]!,
  );
  return { ...swatch, colour, square: { ...swatch.square, data } };
}

/** The commonest of the colours that are unlike the upper's, if there is enough of it. */
function contrast(
  colours: Packed[],
  upper: Packed,
  leastShare: number,
): Packed | null {
  // What is darker may only be the shadow under or inside the shoe.
  const others = colours.filter(
    colour =>
      unlikeness(colour, upper) > DISTINCT &&
      brightnessOf(colour) > brightnessOf(upper),
  );
  const { colour, share } = commonest(others);
  return share * others.length > leastShare * colours.length ? colour : null;
}

/** The lowest part of each column. From above that is the toes, and from the side the shoe's flank. */
const nearSide = perCloth((cloth: Cloth): Cloth => {
  const { mask } = cloth;
  const highest = memoize((x: number) =>
    lerp(mask.bottomAt(x), mask.topAt(x), NEAR_SIDE),
  );
  return { ...cloth, mask: mask.where((x, y) => y >= highest(x)) };
});

/** In a sandal of two colours, the commoner is the footbed. */
function strapsOnFootbed(
  colours: Packed[],
): Record<'upper' | 'sole', Packed> | null {
  const sole = commonest(colours).colour;
  const others = colours.filter(
    colour => unlikeness(colour, sole) > STRAPS.unlikeness,
  );
  return others.length > STRAPS.share * colours.length
    ? { sole, upper: commonest(others).colour }
    : null;
}

export function materialsOf(
  piece: Piece,
  cut: ShoeCut,
): Record<ShoeMaterial, Material> & { isTwoTone: boolean } {
  const { mask } = piece.cloth;
  const { shows } = upperOf(cut.upper);
  const outside = shows === 'lining' ? nearSide(piece.cloth) : piece.cloth;
  const seen = swatchOf({ ...piece, cloth: outside }, PAIR);
  const upper = piece.colour === 'white' ? inDaylight(seen) : seen;
  const dab = dabberOf(piece.cloth, 1 / 2);
  const columns = spaced(0, 1, 40).map(
    across => within(mask.box, [across, 0])[0],
  );
  const top = mask.pointsWhere((_, y) => y < mask.level(NEAR_SIDE), 4).map(dab);
  const lowerEdge = columns
    .flatMap(x => SOLE_HEIGHTS.map((up): Point => [x, mask.bottomAt(x) - up]))
    .filter(point => mask.has(...point));
  const edge = cut.rubber
    ? contrast(lowerEdge.map(dab), upper.colour, LEAST_SHARE.sole)
    : null;
  const sole = edge && mixed(edge, WHITE, TINTS.paleSole);
  const all = mask.pointsWhere(() => true, 4).map(dab);
  const tonal = mixed(upper.colour, WHITE, TINTS.laces);
  const vivid = all.filter(
    colour => chromaOf(colour) > VIVID + chromaOf(seen.colour),
  );
  const accent =
    vivid.length > LEAST_SHARE.trim * all.length
      ? commonest(vivid).colour
      : null;
  const fleece = contrast(top, upper.colour, LEAST_SHARE.cuff);
  const second = contrast(all, upper.colour, LEAST_SHARE.laces);
  return {
    isTwoTone: accent !== null,
    upper,
    sole:
      sole ?? (cut.rubber ? upper.colour : shaded(upper.colour, TINTS.leather)),
    trim: accent ?? contrast(all, upper.colour, LEAST_SHARE.trim) ?? tonal,
    cuff:
      fleece && brightnessOf(fleece) > GLARE
        ? fleece
        : (accent ?? upper.colour),
    laces: (second && sole) ?? tonal,
    ...(shows === 'footbed' && strapsOnFootbed(all)),
  };
}
