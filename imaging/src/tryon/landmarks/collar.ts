import { sumBy } from 'es-toolkit/math';

import { best } from '../../maths/numbers';
import type { Mask } from '../cloth/mask';
import type { UpperCut } from '../kinds/cuts';

import type { NeckSighting, NeckStyle } from './sighting';

export type Collar = UpperCut['collar'];

interface Evidence {
  /** The styles that are worn as it. */
  styles: NeckStyle[];
  /** If it is the kind's: the others that the photo may show instead, and how many times likelier they must be. */
  yieldsTo: Collar[];
  odds: number;
}

const COLLARS: Record<Collar, Evidence> = {
  none: {
    styles: ['round', 'square', 'v', 'straps'],
    yieldsTo: ['own', 'shirt', 'roll', 'hood'],
    odds: 3,
  },
  own: {
    styles: ['stand'],
    yieldsTo: ['none', 'shirt', 'lapel', 'hood'],
    odds: 1.2,
  },
  shirt: { styles: ['shirt'], yieldsTo: ['none', 'own'], odds: 100 },
  roll: { styles: ['roll'], yieldsTo: [], odds: 1 },
  lapel: { styles: ['lapel'], yieldsTo: ['none', 'own', 'shirt'], odds: 20 },
  hood: { styles: ['hood'], yieldsTo: ['own'], odds: 40 },
};
/** A hood ends above this share of the outline's height. */
const LOWEST_HOOD = 0.5;

/** What the photo shows, or the kind's collar if that is in doubt. */
export function collarOf(
  { chances, isDrawn }: NeckSighting,
  cut: UpperCut,
): Collar {
  if (isDrawn && cut.collar !== 'own') return cut.collar;
  const { yieldsTo, odds } = COLLARS[cut.collar];
  return best([cut.collar, ...yieldsTo], collar => {
    const chance = sumBy(COLLARS[collar].styles, style => chances[style]);
    return collar === cut.collar ? odds * chance : chance;
  });
}

/** A hood can be as wide as the shoulders, and would be taken for them. */
export function belowHood(mask: Mask, cut: UpperCut, seen: NeckSighting): Mask {
  if (collarOf(seen, cut) !== 'hood') return mask;
  const level = Math.min(
    seen.ends[-1][1],
    seen.ends[1][1],
    mask.level(LOWEST_HOOD),
  );
  return mask.where((_, y) => y >= level);
}
