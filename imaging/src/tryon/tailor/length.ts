import { clamp, ramp } from '../../maths/numbers';
import { meanOfSides } from '../../maths/points';
import { polyline } from '../../maths/profile';
import type { Build } from '../figure/builds';
import { LEVEL } from '../figure/measurements';
import type { UpperCut } from '../kinds/cuts';
import { HEMS, sleevesOf } from '../kinds/labels';
import { findSleeves, longerOf } from '../landmarks/sleeve';

import { HIGHEST_WAIST, type Piece } from './fitting';
import type { Landmarks, Setting } from './setting';

/** The level of a top's or a jacket's hem, by its length in chests. The middle is flat, as the camera's angle decides most of it. */
const SHORT = polyline([
  [1.5, 59],
  [1.8, 66],
  [2.1, 71],
  [2.35, 76.5],
  [2.9, 81.5],
  [3.4, 87],
  [3.9, 98],
  [4.4, 110],
]);
/** That of a dress or a coat, fitted to model-labelled photos. The longer it is, the more it has narrowed on a hanger or in the distance. */
const LONG = polyline([
  [2.6, 94],
  [3.3, 106],
  [4.2, 113],
  [5, 120],
  [5.8, 128],
  [6.4, 142],
  [7, 162],
]);
/** A long sleeve is a second ruler: its usual length in chests, the range that is believed, and its weight against the chest. */
const RULER = { usual: 2.6, believed: [2.2, 5], weight: 0.65 } as const;
/** The ease of a usual top, and the share by which each further centimetre widens its chest. A vest is narrower. */
const EASE = { usual: 1.1, widens: 0.07, vest: 0.96 };
/** A top that may reach the hips is as long as it seems if it ends below this level in a hem this many chests wide. On a hanger it would taper. */
const TUNIC = { below: 93, hem: 1.15 };
/** Centimetres added to a hem on the hips, for each by which they are fuller than slim ones. */
const GRADING = { slim: 16, perCm: 0.35 };
/** In chests: from the shoulder down to the armpit, where the photo shows no shoulder. */
const BARE_YOKE = 1.2;
/** A hem that its outline puts above this level is meant to leave the waist bare, as a stated crop does. */
const CROPPED = { seen: 64.5, stated: 62 };
/** In centimetres: the least by which any other overlaps the waistband, and the most of a picture that is tucked under it. */
const OVERLAP = { least: 3.5, picture: 6 };
/** In centimetres: a layer that would end within this of the hem beneath it covers that hem, by this much. */
const COVERS = { within: 3.5, by: 1.5 };

/** From the side of the neck to the hem, in chests. */
export function flatLengthOf({ bodice, neck }: Landmarks): number {
  const top = bodice.bare
    ? bodice.armpit - BARE_YOKE * bodice.chest
    : meanOfSides(side => neck.ends[side][1]);
  return (meanOfSides(side => bodice.hem[side]) - top) / bodice.chest;
}

function seenOf(found: Landmarks, piece: Piece, cut: UpperCut): number {
  const { mask, bodice } = found;
  const graded =
    flatLengthOf(found) * (1 + EASE.widens * (cut.ease - EASE.usual));
  const sleeve =
    bodice.sleeves !== 'none' && sleevesOf(piece) === 'long'
      ? clamp(
          longerOf(findSleeves(mask, bodice, piece.sleeves)),
          ...RULER.believed,
        )
      : RULER.usual;
  const length = graded / (sleeve / RULER.usual) ** RULER.weight;
  if (cut.hem[0] > LEVEL.crotch) return clamp(LONG(length), ...cut.hem);
  if (bodice.sleeves === 'none')
    return clamp(SHORT(length * EASE.vest), ...cut.hem);
  const level = SHORT(length);
  const hem = meanOfSides(side => bodice.width[side](bodice.hem[side]));
  const isTunic =
    cut.hem[1] > LEVEL.hip &&
    level > TUNIC.below &&
    hem > TUNIC.hem * bodice.chest;
  return isTunic ? level : clamp(level, ...cut.hem);
}

/** The level of the hem at the side seams. */
export function hemOf(
  found: Landmarks,
  piece: Piece,
  cut: UpperCut,
  build: Build,
  { waistband, tucked, over, beneath }: Setting,
): number {
  const isCropTop = piece.length === 'waist' && over === 0;
  const own = seenOf(found, piece, cut);
  const seen = isCropTop ? Math.min(own, CROPPED.stated) : own;
  const usual = piece.length ? clamp(seen, ...HEMS[piece.length]) : seen;
  const overHips =
    usual < LEVEL.seat ? ramp(usual, LEVEL.waist, LEVEL.belly) : 0;
  const graded =
    usual +
    build.extraLength +
    overHips * GRADING.perCm * (build.hip - GRADING.slim);
  const covering =
    beneath - graded < COVERS.within
      ? Math.max(graded, beneath + COVERS.by)
      : graded;
  const nudged =
    LEVEL.neck + (covering - LEVEL.neck) * piece.scale - piece.lift;
  const isMeantShort =
    over > 0 || piece.length === 'waist' || piece.scale < 1 || piece.lift > 0;
  if (waistband === null || usual < CROPPED.seen || (isMeantShort && !tucked))
    return clamp(nudged, HIGHEST_WAIST, LEVEL.ankle);
  return clamp(
    nudged,
    waistband + OVERLAP.least,
    tucked && piece.pattern === 'graphic'
      ? waistband + OVERLAP.picture
      : LEVEL.ankle,
  );
}
