import type { Formality, GarmentType, Occasion } from '../schemas';

/** Where a garment is at home. The last four are never a day's suggestion. */
export type Setting = Occasion | 'home' | 'swim' | 'beach' | 'ceremony';

export interface DressCode {
  wornTo: readonly Setting[];
  formality: Formality;
  /**
   * The looks that it can be part of: 0 gym or sofa, 1 weekend, 2 neat,
   * 3 smart casual, 4 business or cocktails, 5 black tie. Pieces whose ranges
   * share no step, as gym shorts and heels, do not go together.
   */
  dressiness: readonly [least: number, most: number];
}

function code(
  formality: Formality,
  dressiness: DressCode['dressiness'],
  wornTo: Setting[],
): DressCode {
  return { formality, dressiness, wornTo };
}

export const DRESS_CODES = {
  /** Not on show, so no part of a look: underwear, socks, a wallet. */
  unseen: code('casual', [0, 5], []),
  /** For one job or one day: a uniform, a ski suit, a wedding dress. */
  special: code('casual', [0, 5], []),
  home: code('casual', [0, 0], ['home']),
  swim: code('sporty', [0, 0], ['swim']),
  sport: code('sporty', [0, 0], ['sport']),
  sporty: code('sporty', [0, 1], ['sport', 'casual']),
  /** Made for sport, and as often seen with jeans. */
  outdoor: code('sporty', [0, 2], ['sport', 'casual']),
  beach: code('casual', [0, 1], ['beach', 'casual']),
  leisure: code('casual', [0, 2], ['sport', 'casual']),
  /** Goes with nearly anything, as a T-shirt does. */
  easy: code('casual', [0, 3], ['sport', 'beach', 'casual']),
  relaxed: code('casual', [1, 2], ['casual']),
  summery: code('casual', [1, 2], ['beach', 'casual']),
  everyday: code('casual', [1, 3], ['casual']),
  /** Worn for the weather or the load, whatever is under it. */
  practical: code('casual', [0, 3], ['casual', 'work']),
  neat: code('casual', [1, 4], ['casual', 'work']),
  'going-out': code('casual', [1, 4], ['casual', 'party']),
  versatile: code('casual', [1, 4], ['casual', 'work', 'party']),
  anywhere: code('casual', [1, 5], ['casual', 'work', 'party', 'ceremony']),
  'smart-casual': code('smart', [2, 4], ['casual', 'work', 'party']),
  polished: code('smart', [1, 5], ['casual', 'work', 'party', 'ceremony']),
  office: code('smart', [3, 4], ['work']),
  smart: code('smart', [3, 5], ['work', 'party', 'ceremony']),
  business: code('smart', [4, 5], ['work', 'party', 'ceremony']),
  evening: code('formal', [3, 5], ['party', 'ceremony']),
  'black-tie': code('formal', [5, 5], ['party', 'ceremony']),
};
export type DressCodeId = keyof typeof DRESS_CODES;

/** A formal one of these is for the evening. A formal shirt is for business. */
export const EVENING_TYPES: readonly GarmentType[] = [
  'dress',
  'jumpsuit',
  'heels',
];

/** False for sleepwear, slippers, underwear, swimwear and the like. */
export function goesOut({ wornTo }: Pick<DressCode, 'wornTo'>): boolean {
  return wornTo.some(setting => setting !== 'home' && setting !== 'swim');
}
