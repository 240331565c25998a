import type { Fabric, Season, Warmth } from '../schemas';

import type { DressCodeId } from './dressCodes';
import type { Cut } from './row';

/** How a garment in this fabric differs from the usual one of its kind. */
interface Cloth {
  warmth?: Warmth;
  season?: Season;
  rain?: Cut['rain'];
  code?: DressCodeId;
  /** So ordinary that nobody would name a garment by it. */
  goesUnsaid?: true;
}

export const CLOTHS: Record<Fabric, Cloth> = {
  cotton: { goesUnsaid: true },
  linen: { warmth: 'light', season: 'summer' },
  wool: { warmth: 'warm' },
  cashmere: { warmth: 'warm', code: 'smart-casual' },
  knit: {},
  tweed: { warmth: 'warm', code: 'smart-casual' },
  fleece: { warmth: 'warm', code: 'sporty' },
  denim: { code: 'everyday' },
  corduroy: { warmth: 'warm' },
  canvas: { rain: 'poor' },
  leather: {},
  suede: { rain: 'poor' },
  fur: { warmth: 'warm', season: 'winter', rain: 'poor' },
  silk: { warmth: 'light', rain: 'poor', code: 'smart-casual' },
  satin: { warmth: 'light', rain: 'poor', code: 'smart-casual' },
  chiffon: { warmth: 'light', rain: 'poor' },
  lace: { warmth: 'light' },
  velvet: { warmth: 'warm', rain: 'poor', code: 'smart-casual' },
  sequin: { code: 'evening' },
  straw: { season: 'summer', rain: 'poor', code: 'summery' },
  synthetic: { goesUnsaid: true },
};
