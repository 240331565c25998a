import { best, clamp, median, quantile, spaced } from '../../maths/numbers';
import {
  between,
  distance,
  meanOfSides,
  type Point,
  type Sided,
  sided,
} from '../../maths/points';
import type { Cloth } from '../cloth/cloth';
import type { Mask } from '../cloth/mask';
import { perCloth } from '../cloth/perCloth';
import type { UpperCut } from '../kinds/cuts';

import type { Bodice } from './bodice';
import { findInside } from './inside';
import { edgeStrength, type Neckline, type NecklineShape } from './neckline';

export interface Neck extends Neckline {
  collar: UpperCut['collar'];
  /** The highest level of the collar or hood. */
  top: number;
  /** How many times deeper it is in the photo than when worn. */
  sag: number;
}

/** In chests from the middle: a crew neck's ends, the narrowest, and a collar's. */
const WIDTH = { crew: 0.38, least: 0.32, collar: 0.26 };
/** In chests: how far collars and hoods stand above the shoulder tips, and the neck's base. */
const RISE = {
  collar: 0.5,
  hood: 0.74,
  pointedHood: 1.15,
  base: 0.42,
  leastBand: 0.1,
};
/** In chests: how far below its crown a hood is still broad, and how far off centre a collar lies. */
const HOOD_BROW = 0.3;
const ASKEW = 0.2;
/** The crown is read at this quantile of the outline, which passes over a hanger's hook. */
const PAST_THE_HOOK = 0.35;
/** Rows of height that a shoulder's start gives up, for each cell nearer the usual width. */
const WIDTH_PULL = 0.16;
/** From the top of a strapless bodice up to where the neck would be, in chests. */
const BARE_SHOULDERS = 0.95;
/** The depths that are tried, as multiples of the usual one. In chests, a shirt's ends at most `shirt` below its shoulders, and the back dips by at most `back`. */
const DEPTHS = {
  least: 0.7,
  most: 2.2,
  shirt: 0.27,
  unusualShape: 1.4,
  back: 1.8,
  likeFront: 0.36,
};
/** In chests: how much of the inside of the back always shows, and the most in a plain neck. More is a print. */
const BACK_SHOWS = { least: 0.14, most: 0.7 };
/** In chests: this far from its point, a V has risen by more than this. */
const POINTED = { out: 0.2, rise: 0.12 };
/** A band makes the opening narrower than the outline says, and lapels make it wider. */
const OTHER_WIDTH = { band: 0.84, lapels: 1.3 };
/** On a hanger a neck sags open, this many times as deep. */
const HANGER_SAG = 1.7;
/** The edge strength that an unusual depth costs, so that a faint fold does not win. */
const SURPRISE_COST = 0.45;
/** A weaker line may be a fold or a print, so the kind's usual neck is taken instead. */
const CLEAR_EDGE = 0.3;
/** With sleeves, a round neck is no deeper than this for its width. */
const SLIT = 0.75;
/** Only lapels and a cardigan's bands usually meet lower than this. */
const LAPEL_DEPTH = 0.7;
/** How much stronger an edge must be to be believed, for the rarer shapes. */
const RARITY: Record<NecklineShape, number> = {
  round: 0,
  unbuttoned: 0,
  scoop: 0.08,
  v: 0.13,
};

/** The kind's collar, unless the outline shows a collar or hood that it lacks. */
function collarOf(
  mask: Mask,
  { chest, shoulder }: Bodice,
  cut: UpperCut,
): Neck['collar'] {
  const isKnit =
    cut.collar === 'none' && cut.sleeves === 'usual' && cut.cuff === 'gathered';
  if (!isKnit && cut.collar !== 'own') return cut.collar;
  const crown = quantile(
    spaced(-WIDTH.crew, WIDTH.crew, 13).map(x => mask.topAt(x * chest)),
    PAST_THE_HOOK,
  );
  const rise = (meanOfSides(side => shoulder[side][1]) - crown) / chest;
  if (isKnit && rise < RISE.collar) return 'none';
  if (rise > RISE.pointedHood) return 'hood';
  const brow = meanOfSides(side =>
    mask.reachAt(side, crown + HOOD_BROW * chest),
  );
  return rise > RISE.hood && brow > WIDTH.crew * chest ? 'hood' : 'own';
}

/** The back of the neck dips, so each shoulder is highest where it begins. */
function plainEnds(mask: Mask, { chest, shoulder }: Bodice): Sided<Point> {
  return sided(side => {
    const least = WIDTH.least * chest;
    const widths = spaced(
      least,
      Math.max(least, side * shoulder[side][0] - 1),
      30,
    );
    return best(
      widths.map((x): Point => [side * x, mask.topAt(side * x)]),
      ([x, y]) => -y - WIDTH_PULL * Math.abs(side * x - WIDTH.crew * chest),
    );
  });
}

function collarEnds(mask: Mask, { chest, shoulder }: Bodice): Sided<Point> {
  const level = Math.max(
    mask.top + RISE.leastBand * chest,
    meanOfSides(side => shoulder[side][1]) - RISE.base * chest,
  );
  const centre = clamp(
    median(
      spaced(mask.top + RISE.leastBand * chest, level, 5).map(
        y => mask.reachAt(1, y) - mask.reachAt(-1, y),
      ),
    ) / 2,
    -ASKEW * chest,
    ASKEW * chest,
  );
  return sided(side => [centre + side * WIDTH.collar * chest, level]);
}

/**
 * The outline shows only the back of the neck. The front is the curve along
 * which the photo shows a clear edge, or else the one that is usual for the kind.
 */
function search(cloth: Cloth, bodice: Bodice, cut: UpperCut): Neck {
  const { mask } = cloth;
  const { chest } = bodice;
  if (bodice.bare) {
    const top = bodice.armpit - BARE_SHOULDERS * chest;
    const ends = sided((side): Point => [side * chest, top]);
    return { ends, top, depth: 0, sag: 1, shape: 'round', collar: 'none' };
  }
  const collar = collarOf(mask, bodice, cut);
  const isPlain = collar === 'none';
  const ends = (isPlain ? plainEnds : collarEnds)(mask, bodice);
  const [centre, level] = between(ends[-1], ends[1], 0.5);
  const back = clamp((mask.topAt(centre) - level) / chest, 0, DEPTHS.back);
  const isHung =
    bodice.sleeves === 'alongside' &&
    (collar === 'shirt' || (isPlain && cut.sleeves === 'usual'));
  const sag = isHung && cut.neckDepth < LAPEL_DEPTH ? HANGER_SAG : 1;
  const usual = Math.max(cut.neckDepth * sag, back);
  const shapes: NecklineShape[] =
    cut.neckDepth > LAPEL_DEPTH
      ? ['v']
      : isPlain
        ? ['round', 'scoop', 'v']
        : ['unbuttoned'];
  const otherEnds = sided(side =>
    between(
      [centre, level],
      ends[side],
      OTHER_WIDTH[isPlain ? 'band' : 'lapels'],
    ),
  );
  const lines = spaced(
    Math.max(back, usual * DEPTHS.least),
    usual * DEPTHS.most,
    20,
  ).flatMap(depth =>
    shapes.flatMap(shape =>
      [ends, otherEnds].map((tried): Neckline => ({
        ends: tried,
        shape,
        depth: depth * chest,
      })),
    ),
  );
  // A back that dips so far is cut like the front.
  const isLikeFront = back > DEPTHS.likeFront;
  const beside = meanOfSides(side =>
    mask.topAt(centre + side * POINTED.out * chest),
  );
  const isPointed =
    isLikeFront && mask.topAt(centre) - beside > POINTED.rise * chest;
  const fromTable: Neckline = {
    ends,
    shape: isPointed ? 'v' : shapes[0]!,
    depth: usual * chest,
  };
  const line = best([fromTable, ...lines], candidate => {
    if (candidate === fromTable) return CLEAR_EDGE * (isLikeFront ? 2 : 1);
    const expected =
      usual * (candidate.shape === shapes[0] ? 1 : DEPTHS.unusualShape);
    const surprise = Math.log(candidate.depth / chest / expected) ** 2;
    const isSlit =
      isPlain &&
      candidate.shape !== 'v' &&
      bodice.sleeves !== 'none' &&
      candidate.depth > SLIT * distance(candidate.ends[-1], candidate.ends[1]);
    if (isSlit) return 0;
    const doubt = SURPRISE_COST * surprise + RARITY[candidate.shape];
    return edgeStrength(cloth, candidate) - doubt;
  });
  const top = meanOfSides(side => mask.topAt(ends[side][0]));
  // Under a drawn collar, a deeper one would only drag the chest up out of shape.
  const deepest =
    collar === 'shirt'
      ? Math.max(
          DEPTHS.shirt * chest,
          meanOfSides(side => bodice.shoulder[side][1]) +
            DEPTHS.shirt * chest -
            level,
        )
      : Infinity;
  // Below a clear edge, what looks like the inside is a band of another colour.
  const isBanded = isPlain && line !== fromTable && !isLikeFront;
  const shown = isBanded
    ? 0
    : findInside(cloth, [centre, level + back * chest], chest);
  const inside =
    back +
    Math.max(BACK_SHOWS.least, isPlain && shown > BACK_SHOWS.most ? 0 : shown);
  const depth = Math.max(Math.min(line.depth, deepest), inside * chest);
  return { ...line, depth, collar, sag, top: Math.min(level - 1, top) };
}

export const findNeck = perCloth(search);
