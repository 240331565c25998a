import type { Weather } from '../../schemas';
import { PLACE } from '../pieces';

import type { Conditions } from './conditions';
import { baresFeet, baresShoulders, isMini, type Profile } from './profile';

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

export function isWinterCoat({ rail, traits }: Profile): boolean {
  return rail === 'outer' && traits.clo >= HEAVY.coat;
}

function isForSummer(profile: Profile): boolean {
  const { type, season, fabric } = profile.traits;
  return (
    season === 'summer' ||
    type === 'shorts' ||
    type === 'sandals' ||
    fabric === 'linen' ||
    (profile.is['maxi-dress'] && baresShoulders(profile)) ||
    Boolean(profile.is.gilet ?? profile.is['heeled-sandals'])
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
  const { rail, traits } = profile;
  if (weather === 'cold' && rail === 'outer' && !profile.is.gilet) return null;
  if (weather === 'cold' && isForSummer(profile)) return 'light';
  if (weather === 'mild' && isForFrost(profile)) return 'warm';
  if (weather === 'hot' && isHeavy(profile, rain)) return 'warm';
  const isExposed = rail === 'outer' || !profile.isClothing;
  return rain && isExposed && traits.rain === 'poor' ? 'wet' : null;
}

/** From 0 for arms and legs that are covered, to about 2 for a beach's worth. */
function bareness(profile: Profile): number {
  const { type, sleeves, length, layer } = profile.traits;
  if (type === 'shorts') return 1.5;
  if (type === 'sandals') return 2;
  if (baresFeet(profile)) return 0.4;
  const arms = baresShoulders(profile)
    ? 0.6
    : 0.3 * Number(layer === 'base' && sleeves === 'short');
  const showsShins =
    profile.places & PLACE.legs && layer === 'base' && length !== 'ankle';
  return arms + (isMini(profile) ? 0.9 : showsShins ? 0.25 : 0);
}

const COST_OF_BARENESS: Record<Weather, number> = {
  cold: 1.6,
  mild: 0.6,
  hot: 0,
};
const OUT_OF_SEASON = 0.5;
const LONG_SLEEVES_IN_HEAT = 0.7;
const JEANS_IN_HEAT = 0.5;
const TROUSERS_ON_HOT_DAY_OFF = 0.7;
/** A merit, and not a cost. */
const AIRY_ON_HOT_DAY_OFF = 1.2;
const JACKET_IN_COLD = 2;
const LACE_UPS_IN_HEAT = 1;
const WHITE_LEGS_IN_COLD = 2;
const HEMS_IN_PUDDLES = 0.6;

/** What a piece loses for being wearable in this weather, but not ideal. */
export function weatherCost(
  profile: Profile,
  { weather, rain, occasion }: Conditions,
): number {
  if (!weather) return 0;
  const { season, sleeves, type, length } = profile.traits;
  const isOutOfSeason =
    weather === 'hot'
      ? season === 'autumn'
      : season === 'summer' || (weather === 'mild' && season === 'winter');
  const trails = length === 'ankle' && (type === 'skirt' || type === 'dress');
  const isHotDayOff = weather === 'hot' && occasion === 'casual';
  const isAiry = type === 'shorts' || (type === 'sandals' && !rain);
  const couldBeShorts =
    isHotDayOff &&
    (profile.is.trousers ?? profile.is.leggings) &&
    season !== 'summer';
  const looksSummery =
    profile.rail === 'bottom' &&
    profile.traits.colour === 'white' &&
    profile.traits.warmth !== 'warm';
  return (
    (weather === 'cold' && looksSummery ? WHITE_LEGS_IN_COLD : 0) +
    (weather === 'hot' && profile.is['dress-shoes'] ? LACE_UPS_IN_HEAT : 0) +
    (isHotDayOff && isAiry ? -AIRY_ON_HOT_DAY_OFF : 0) +
    (couldBeShorts ? TROUSERS_ON_HOT_DAY_OFF : 0) +
    COST_OF_BARENESS[weather] * bareness(profile) +
    (isOutOfSeason ? OUT_OF_SEASON : 0) +
    (weather === 'hot' && sleeves === 'long' ? LONG_SLEEVES_IN_HEAT : 0) +
    (weather === 'hot' && type === 'jeans' ? JEANS_IN_HEAT : 0) +
    (weather === 'cold' && profile.rail === 'outer' && !isWinterCoat(profile)
      ? JACKET_IN_COLD
      : 0) +
    (rain && (trails || looksSummery || profile.traits.rain === 'poor')
      ? HEMS_IN_PUDDLES
      : 0)
  );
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
