import { goesOut } from '../../catalogue';
import { type Occasion, OCCASIONS } from '../../schemas';
import type { Piece } from '../pieces';

import type { Conditions } from './conditions';
import {
  baresShoulders,
  isChilds,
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
const BUSINESS = 4;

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
const DRAWSTRING = /\bdraw ?(string|cord)\b/i;

function isPartyDress({ piece, is, traits }: Profile): boolean {
  if (!is.dress || is.sundress) return false;
  return (
    (traits.sleeves === 'strapless' && traits.season !== 'summer') ||
    PARTY_CLOTH.test(piece.name)
  );
}

const STEPS_SHORT: Record<Occasion, (profile: Profile) => number> = {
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
    const isForEvening = formality === 'formal' && !wornTo.includes('work');
    const isSkimpy =
      sleeves === 'strapless' ||
      profile.is.camisole ||
      (length === 'waist' && profile.rail === 'base') ||
      (baresShoulders(profile) &&
        !wornTo.includes('work') &&
        formality !== 'smart');
    if (isForEvening || isSkimpy) return Math.max(2, shortOfSmart(profile));
    const isOffDuty =
      isMini(profile) ||
      type === 'sandals' ||
      (profile.rail === 'bottom' && DRAWSTRING.test(profile.piece.name));
    return shortOfSmart(profile) + Number(isOffDuty);
  },

  party(profile) {
    const { type, wornTo } = profile.traits;
    if (type === 'bag' && !wornTo.includes('party')) return 2;
    return profile.is.sundress
      ? 0
      : shortOfSmart(profile) +
          Number(type === 'sandals' && !wornTo.includes('party'));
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
  { occasion, weather }: Conditions,
  isForChild = false,
): number {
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
  return occasion ? STEPS_SHORT[occasion](profile) : 0;
}

/** Whether the stylist takes a piece to be right for an occasion. */
export function isFor(piece: Piece, occasion: Occasion): boolean {
  return (
    !piece.clothing.skipSuggestions &&
    stepsShort(profileOf(piece), { occasion }) === 0
  );
}

const EVENING_FABRICS = [
  'silk',
  'satin',
  'velvet',
  'sequin',
  'lace',
  'chiffon',
];

/** Its kind may be smart, but the owner or a doubtful photo says otherwise. */
function isLabelledCasual({ piece, traits: { wornTo } }: Profile): boolean {
  return (
    piece.clothing.formality === 'casual' &&
    (wornTo.includes('work') || wornTo.includes('party'))
  );
}

function isPlainCoat({ rail, traits }: Profile): boolean {
  return rail === 'outer' && traits.dressiness[0] === 0;
}

/** At work or a party. In the cold it is still better than no knit. */
const OFF_DUTY_KNIT = { cold: 1, otherwise: 3.5 };

function isOffDutyKnit(profile: Profile): boolean {
  const { is, isPatterned, brightness } = profile;
  if (!(is.sweater ?? is.cardigan)) return false;
  return (isPatterned && brightness > 0) || isLabelledCasual(profile);
}

/** What each of these costs a piece that will do. Below zero, it is a merit. */
const COSTS: Record<
  Occasion,
  [cost: number, applies: (it: Profile) => unknown][]
> = {
  casual: [
    [0.7, ({ traits }) => !traits.wornTo.includes('casual')],
    [0.6, ({ traits }) => traits.formality === 'sporty'],
    [
      0.4,
      ({ traits, rail }) => traits.formality === 'smart' && rail !== 'outer',
    ],
    [0.5, ({ is }) => is.blazer ?? is.heels ?? is['dress-shoes']],
  ],
  work: [
    [0.8, isLabelledCasual],
    [0.6, isPlainCoat],
    [0.7, ({ traits }) => !traits.wornTo.includes('work')],
    [0.3, ({ traits }) => traits.formality !== 'smart'],
    [0.6, ({ is }) => is['t-shirt'] ?? is['denim-shirt']],
    [0.3, ({ brightness }) => brightness === 1],
    [0.3, it => it.isPatterned && !it.is.shirt && !it.is.tie],
    [0.3, baresShoulders],
    [
      1,
      ({ traits: { fabric } }) =>
        fabric !== 'silk' && EVENING_FABRICS.includes(fabric!),
    ],
    [0.4, ({ is, traits }) => is.shirt && traits.colour === 'black'],
    [-0.4, ({ is }) => is.blazer ?? is.suit],
  ],
  party: [
    [1.2, isLabelledCasual],
    [1.5, isPlainCoat],
    [4, ({ traits }) => traits.dressiness[0] > BUSINESS && traits.layer],
    [0.7, ({ traits }) => !traits.wornTo.includes('party')],
    [0.7, ({ is }) => is['t-shirt'] ?? is['polo-shirt'] ?? is['denim-shirt']],
    [
      0.3,
      ({ is }) =>
        is.sweater ?? is.chinos ?? is['pencil-skirt'] ?? is['shift-dress'],
    ],
    [
      0.7,
      ({ traits }) =>
        traits.pattern === 'checked' || traits.pattern === 'striped',
    ],
    [
      -0.5,
      ({ traits: { wornTo } }) =>
        wornTo.includes('party') && !wornTo.includes('work'),
    ],
    [-0.4, ({ traits }) => EVENING_FABRICS.includes(traits.fabric!)],
    [
      -0.3,
      ({ traits }) => traits.colour === 'black' || traits.colour === 'burgundy',
    ],
    [-0.5, ({ is }) => is.dress ?? is.heels ?? is.blazer],
  ],
  sport: [[0.6, ({ traits }) => traits.formality !== 'sporty']],
};

export function occasionCost(
  profile: Profile,
  { occasion, weather }: Conditions,
): number {
  const costs = COSTS[occasion ?? 'casual'];
  let total = 0;
  for (let at = 0; at < costs.length; at++) {
    if (costs[at]![1](profile)) total += costs[at]![0];
  }
  if ((occasion === 'work' || occasion === 'party') && isOffDutyKnit(profile)) {
    total += OFF_DUTY_KNIT[weather === 'cold' ? 'cold' : 'otherwise'];
  }
  const isChosen = occasion && profile.piece.clothing.occasions?.[occasion];
  return isChosen ? Math.min(0, total) : total;
}
