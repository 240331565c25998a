import type { Weather } from '../../schemas';

import type { Conditions } from './conditions';
import { baresShoulders, type Profile } from './profile';

export type WeatherMisfit = 'warm' | 'light' | 'wet';

/** The clo that a whole look should add up to. */
export const COMFORT: Record<Weather, { least: number; most: number }> = {
  cold: { least: 1.15, most: 1.8 },
  mild: { least: 0.5, most: 0.95 },
  hot: { least: 0, most: 0.36 },
};
/** What a look loses for each clo outside comfort. */
const DISCOMFORT = { chilly: 7, stuffy: 4 };

/** In clo: a winter coat, a flannel shirt, and the lightest of jackets. */
const HEAVY = { coat: 0.6, top: 0.3, layer: 0.28 };

export function isWinterCoat({ rail, traits, is }: Profile): boolean {
  const isShortOne =
    Boolean(is.coat) && traits.season === 'winter' && traits.warmth !== 'light';
  return rail === 'outer' && (traits.clo >= HEAVY.coat || isShortOne);
}

function isForSummer(profile: Profile): boolean {
  const { type, season, fabric } = profile.traits;
  return (
    season === 'summer' ||
    type === 'shorts' ||
    type === 'sandals' ||
    profile.is['cropped-trousers'] ||
    fabric === 'linen' ||
    (profile.is['maxi-dress'] && baresShoulders(profile)) ||
    Boolean(
      profile.is.gilet ?? profile.is.clogs ?? profile.is['heeled-sandals'],
    )
  );
}

function isForFrost(profile: Profile): boolean {
  const { traits, rail, is } = profile;
  if (traits.season !== 'winter') return false;
  if (rail === 'accessory' || is['thermal-top']) return true;
  if (rail === 'shoes')
    return Boolean(is['snow-boots'] ?? is['sheepskin-boots']);
  return (
    isWinterCoat(profile) && (traits.collar !== 'lapel' || !!is['fur-coat'])
  );
}

function isHeavy({ traits, rail, is }: Profile, rain?: boolean): boolean {
  const { type, season, warmth, fabric, clo } = traits;
  if (season === 'winter' || warmth === 'warm') return true;
  if (rail === 'outer') return !(rain && is['rain-jacket']);
  if (type === 'suit') return warmth !== 'light';
  if (rail === 'middle') {
    return !(type === 'blazer' || is.kimono) || clo > HEAVY.layer;
  }
  if (rail === 'base') return clo >= HEAVY.top || fabric === 'knit';
  if (rail === 'bottom') return fabric === 'leather' || Boolean(is.joggers);
  return (
    type === 'boots' ||
    type === 'gloves' ||
    type === 'socks' ||
    (type === 'scarf' && !is.headscarf)
  );
}

/** Why a piece is never offered in this weather, if it is not. */
export function weatherMisfit(
  profile: Profile,
  { weather, rain }: Conditions,
): WeatherMisfit | null {
  const { rail, traits, is } = profile;
  if (weather === 'cold' && rail === 'outer' && !is.gilet) return null;
  if (weather === 'cold' && isForSummer(profile)) return 'light';
  if (weather === 'mild' && (is['flip-flops'] ?? is.slides)) return 'light';
  if (weather === 'mild' && isForFrost(profile)) return 'warm';
  if (weather === 'hot' && isHeavy(profile, rain)) return 'warm';
  const isExposed = rail === 'outer' || !profile.isClothing;
  return rain && isExposed && traits.rain === 'poor' ? 'wet' : null;
}

/** What a look loses for the sum of its warmth. */
export function warmthCost(clo: number, weather: Weather | undefined): number {
  if (!weather) return 0;
  const { least, most } = COMFORT[weather];
  if (clo < least) return DISCOMFORT.chilly * (least - clo);
  return clo > most ? DISCOMFORT.stuffy * (clo - most) : 0;
}

/** 1 for a piece that looks like winter, -1 for summer, and 0 for most. */
export function seasonOf(profile: Profile): number {
  const { season, warmth, type } = profile.traits;
  if (season === 'winter' || warmth === 'warm') return 1;
  return season === 'summer' || type === 'shorts' || type === 'sandals'
    ? -1
    : 0;
}
