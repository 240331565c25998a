import { goesOut } from '../../catalogue';
import { type Fabric, type Occasion, OCCASIONS } from '../../schemas';
import type { Piece } from '../pieces';

import type { Conditions } from './conditions';
import {
  baresShoulders,
  hasEveningFabric,
  isChilds,
  isDark,
  isHalfASuit,
  isMini,
  type Profile,
  profileOf,
} from './profile';

/** Steps of dressiness, as the catalogue's dress codes count them. */
const STEP_OF: Record<Occasion, number> = {
  sport: 0,
  casual: 2,
  work: 3,
  party: 3,
};
export const BUSINESS = 4;

/** Its kind's range, stretched to the occasions that the owner wears it to. */
export function dressinessOf({
  piece,
  traits,
}: Profile): readonly [least: number, most: number] {
  const said = piece.clothing.occasions;
  if (!said) return traits.dressiness;
  const steps = OCCASIONS.filter(it => said[it]).map(it => STEP_OF[it]);
  steps.push(...traits.dressiness);
  return [Math.min(...steps), Math.max(...steps)];
}

function shortOfSmart({ traits, rail, is }: Profile): number {
  const short = Math.max(0, STEP_OF.work - traits.dressiness[1]);
  // A coat comes off at the door.
  if (rail === 'outer') return Math.min(1, short);
  if (traits.type === 'shorts' && traits.formality !== 'smart')
    return 2 + short;
  if (traits.pattern === 'graphic') return short + 1;
  return is.hoodie && short > 0 ? 2 : short;
}

const PARTY_CLOTH = /\b(tulle|organza|taffeta)\b/i;
const AFTER_DARK: (Fabric | null)[] = ['lace', 'satin', 'velvet'];
const REVEALING =
  /\b((off|one|cold)\W+(the\W+)?shoulder|bardot|backless|plunge|corset|see\Wthrough)/i;
const DRAWSTRING = /\bdraw ?(string|cord)\b/i;

function isPartyDress({ piece, is, traits }: Profile): boolean {
  if (!is.dress || is.sundress) return false;
  return (
    (traits.sleeves === 'strapless' && traits.season !== 'summer') ||
    PARTY_CLOTH.test(piece.name)
  );
}

/** However formal, these also do for the office. */
function arePlainCourts(profile: Profile): boolean {
  const { traits, isPatterned } = profile;
  return (
    traits.kind?.id === 'heels' &&
    isDark(profile) &&
    !isPatterned &&
    !hasEveningFabric(profile)
  );
}

const STEPS_SHORT: Record<
  Occasion,
  (profile: Profile, conditions: Conditions) => number
> = {
  casual(profile) {
    const { formality, dressiness, wornTo } = profile.traits;
    if (profile.rail === 'outer') return 0;
    if (isHalfASuit(profile) || isPartyDress(profile)) return 2;
    if (formality === 'formal' || dressiness[0] >= BUSINESS) return 2;
    return formality === 'sporty' && !wornTo.includes('casual') ? 1 : 0;
  },

  work(profile) {
    const { type, formality, wornTo, sleeves, length } = profile.traits;
    if (profile.rail === 'outer') return shortOfSmart(profile);
    const isForEvening =
      formality === 'formal' &&
      !wornTo.includes('work') &&
      !arePlainCourts(profile);
    const isSkimpy =
      sleeves === 'strapless' ||
      profile.is.camisole ||
      REVEALING.test(profile.piece.name) ||
      (length === 'waist' && profile.rail === 'base') ||
      (baresShoulders(profile) &&
        !wornTo.includes('work') &&
        formality !== 'smart');
    if (isForEvening || isSkimpy) return Math.max(2, shortOfSmart(profile));
    const isOffDuty =
      (isMini(profile) && !(type === 'dress' && formality === 'smart')) ||
      type === 'sandals' ||
      (type === 'dress' && AFTER_DARK.includes(profile.traits.fabric)) ||
      (profile.is.trousers && profile.isBold) ||
      (profile.rail === 'bottom' && DRAWSTRING.test(profile.piece.name));
    return shortOfSmart(profile) + Number(isOffDuty);
  },

  party(profile, { weather }) {
    const { is, traits } = profile;
    if (is.sundress) return 0;
    if (is.trousers && profile.isBold && !isDark(profile))
      return 1 + shortOfSmart(profile);
    if (traits.wornTo.includes('party')) return shortOfSmart(profile);
    if (traits.type === 'bag') return 2;
    const areSummerShoes = weather === 'hot' && traits.department !== 'men';
    const isOffDuty =
      is['quarter-zip'] ?? (traits.type === 'sandals' && !areSummerShoes);
    return shortOfSmart(profile) + Number(isOffDuty);
  },

  sport({ traits: { wornTo, dressiness, fabric, type }, rail }) {
    if (rail === 'outer') return Math.min(1, dressiness[0]);
    const isDelicate = ['leather', 'suede', 'linen', 'lace'].includes(fabric!);
    if (wornTo.includes('sport')) return Number(isDelicate || type === 'boots');
    return type === 'polo' || type === 'gloves' ? 0 : 2 + dressiness[0];
  },
};

/**
 * How far a piece is from doing for an occasion: 0 if it does, 1 if it would at
 * a pinch, and without end for what stays at home. The owner's word comes first.
 */
export function stepsShort(
  profile: Profile,
  conditions: Conditions,
  isForChild = false,
): number {
  const { occasion, weather } = conditions;
  const said = profile.piece.clothing.occasions;
  if (occasion && said?.[occasion] !== undefined) {
    return said[occasion] ? 0 : Infinity;
  }
  if (isChilds(profile.piece) && !isForChild) return Infinity;
  if (profile.is.tights) return 0;
  if (!goesOut(profile.traits)) return Infinity;
  const isLooseShorts =
    profile.is['sports-shorts'] && !profile.is['cycling-shorts'];
  if (isLooseShorts && weather === 'hot' && occasion === 'casual') return 0;
  return occasion ? STEPS_SHORT[occasion](profile, conditions) : 0;
}

/** Whether the stylist takes a piece to be right for an occasion. */
export function isFor(piece: Piece, occasion: Occasion): boolean {
  return (
    !piece.clothing.skipSuggestions &&
    stepsShort(profileOf(piece), { occasion }) === 0
  );
}
