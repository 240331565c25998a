import { best, clamp, quantile, spaced } from '../../maths/numbers';
import {
  between,
  meanOfSides,
  type Point,
  type Sided,
  sided,
} from '../../maths/points';
import type { Cloth } from '../cloth/cloth';
import type { Mask } from '../cloth/mask';
import type { UpperCut } from '../tailor/cuts';

import type { Bodice } from './bodice';
import { edgeStrength, type Neckline, type NecklineShape } from './neckline';

export interface Neck extends Neckline {
  style: 'plain' | 'collar' | 'hood';
  /** The highest level of the collar or hood. */
  top: number;
}

/** In chests: half a crew neck's width, and how far collars and hoods stand above the shoulder tips. */
const NECK_WIDTH = 0.38;
const COLLAR_RISE = 0.5;
const HOOD_RISE = 0.85;
/** In chests: half the widest that a roll neck is, just below its top. */
const ROLL_NECK = 0.56;
/** On a hanger a shirt's collar sags open, this many times as deep. */
const HANGER_SAG = 1.45;
/** The edge strength that an unusual depth costs, so that a faint fold does not win. */
const SURPRISE_COST = 0.45;
/** Only lapels and a cardigan's bands usually meet lower than this. */
const LAPEL_DEPTH = 0.7;
/** How much stronger an edge must be to be believed, for the rarer shapes. */
const RARITY: Record<NecklineShape, number> = {
  round: 0,
  unbuttoned: 0,
  scoop: 0.06,
  v: 0.13,
};

function styleOf(
  mask: Mask,
  { chest, shoulder, sleeves }: Bodice,
  cut: UpperCut,
): Neck['style'] {
  const widthAt = (y: number): number =>
    meanOfSides(side => mask.reachAt(side, y)) / chest;
  const crown = quantile(
    spaced(-0.45, 0.45, 13).map(x => mask.topAt(x * chest)),
    0.35,
  );
  const rise = (meanOfSides(side => shoulder[side][1]) - crown) / chest;
  const hoodShaped =
    rise > HOOD_RISE && widthAt(crown + 0.3 * chest) > NECK_WIDTH;
  if (
    cut.collar === 'hood'
      ? rise > COLLAR_RISE
      : cut.sleeves === 'long' && hoodShaped
  )
    return 'hood';
  // A roll neck stands up as a tube, where sloping shoulders widen at once.
  // On a T-shirt or a sleeveless top, such a bump is the hanger.
  const steep =
    sleeves !== 'none' &&
    cut.sleeves !== 'short' &&
    widthAt(crown + 0.2 * chest) < ROLL_NECK;
  return cut.collar !== 'plain' || (rise > COLLAR_RISE && steep)
    ? 'collar'
    : 'plain';
}

function endsOf(
  mask: Mask,
  { chest, shoulder }: Bodice,
  style: Neck['style'],
): Sided<Point> {
  if (style === 'plain') {
    // The back of the neck dips, so each shoulder is highest where it begins.
    return sided(side => {
      const widths = spaced(
        0.32 * chest,
        Math.max(0.33 * chest, side * shoulder[side][0] - 1),
        30,
      );
      const tops = widths.map((x): Point => [side * x, mask.topAt(side * x)]);
      return best(
        tops,
        ([x, y]) => -y - 0.16 * Math.abs(side * x - NECK_WIDTH * chest),
      );
    });
  }
  const shoulders = meanOfSides(side => shoulder[side][1]);
  const level = Math.max(mask.top + 0.1 * chest, shoulders - 0.42 * chest);
  const centre = clamp(
    (mask.reachAt(1, level) - mask.reachAt(-1, level)) / 2,
    -0.2 * chest,
    0.2 * chest,
  );
  return sided(side => [centre + side * 0.26 * chest, level]);
}

/**
 * The outline shows only the back of the neck. The front is the curve along
 * which the photo shows an edge, among those that are likely for the type.
 */
export function findNeck(cloth: Cloth, bodice: Bodice, cut: UpperCut): Neck {
  const { mask } = cloth;
  const { chest } = bodice;
  const style = styleOf(mask, bodice, cut);
  const ends = endsOf(mask, bodice, style);
  const [centre, level] = between(ends[-1], ends[1], 0.5);
  const back = clamp((mask.topAt(centre) - level) / chest, 0, 1.1);
  const hung = cut.sleeves === 'any' && bodice.sleeves === 'alongside';
  const usual = Math.max(cut.neckDepth * (hung ? HANGER_SAG : 1), back);
  const shapes: NecklineShape[] =
    cut.neckDepth > LAPEL_DEPTH
      ? ['v']
      : style === 'plain'
        ? ['round', 'scoop', 'v']
        : ['unbuttoned'];
  // A band makes the opening narrower than the outline says, and lapels make it wider.
  const otherEnds = sided(side =>
    between([centre, level], ends[side], style === 'plain' ? 0.84 : 1.3),
  );
  const lines = spaced(
    Math.max(back, usual * 0.62),
    Math.min(usual * 2.2, 2.3),
    30,
  ).flatMap(depth =>
    shapes.flatMap(shape =>
      [ends, otherEnds].map((tried): Neckline => ({
        ends: tried,
        shape,
        depth: depth * chest,
      })),
    ),
  );
  const line = best(lines, candidate => {
    const expected = candidate.shape === shapes[0] ? usual : usual * 1.4;
    const surprise = Math.log(candidate.depth / chest / expected) ** 2;
    const doubt = SURPRISE_COST * surprise + RARITY[candidate.shape];
    return edgeStrength(cloth, candidate) - doubt;
  });
  const top = meanOfSides(side => mask.topAt(ends[side][0]));
  return { ...line, style, top: Math.min(level - 1, top) };
}
