import type { Colour } from '../../schemas';
import { oncePerPiece, PLACE } from '../pieces';

import { stepsApart } from './agreement';
import { isHalfASuit, type Profile } from './profile';
import { pairTaste, styleOf } from './taste/taste';
import { seasonOf } from './weather';

/** The model loves matching colours: unchecked, it dresses people all in navy. */
const MOST_TASTE = 0.45;

/** What a pair loses for faults that the model, which sees only names, misses. */
const FAULTS = {
  rivalPatterns: 2,
  /** Two bright colours, and less as they grow muted. */
  rivalColours: 1.4,
  /** A print may hold any colour, so it is safe only with neutrals. */
  brightWithPattern: 0.7,
  /** Clothes in one colour other than black, or both in denim. */
  uniform: 0.7,
  muddyDarks: 0.25,
  /** A wool coat with sandals. */
  mixedSeasons: 1.5,
  /** For each step between a coat and what is under it. */
  mixedDressiness: 0.8,
  /** A denim jacket over a blazer. */
  bulk: 3.5,
  /** Of styles: one that would raise an eyebrow, and one that is only second best. */
  odd: 1.5,
  awkward: 0.6,
};
const WHOLE_SUIT = 1;
const SMART_CASUAL = 3;

const MUDDY_WITH_BLACK: (Colour | null)[] = ['navy', 'brown'];

function colourFaults(one: Profile, other: Profile): number {
  const first = one.traits;
  const second = other.traits;
  const areClothes = one.isClothing && other.isClothing;
  const isOneColour =
    first.colour === second.colour && first.colour !== 'multi';
  let faults = one.isPatterned && other.isPatterned ? FAULTS.rivalPatterns : 0;

  if (isOneColour) {
    if (areClothes && first.colour && first.colour !== 'black') {
      faults += FAULTS.uniform * (1 + one.brightness * other.brightness);
    }
  } else {
    faults += FAULTS.rivalColours * one.brightness * other.brightness;
    if (one.isPatterned) faults += FAULTS.brightWithPattern * other.brightness;
    if (other.isPatterned) faults += FAULTS.brightWithPattern * one.brightness;
  }
  if (areClothes && first.fabric === 'denim' && second.fabric === 'denim') {
    faults += FAULTS.uniform;
  }
  return faults;
}

function isOddWith(piece: Profile, other: Profile): unknown {
  const { is, traits, rail } = piece;
  const { type, formality } = other.traits;
  const isSkirted = type === 'skirt' || type === 'dress';
  if (traits.formality === 'sporty' && formality !== 'sporty') {
    if (isSkirted || other.is.blazer || other.is.blouse) return true;
    const isGymWear = rail !== 'shoes' && rail !== 'outer';
    if (
      isGymWear &&
      (other.is.cardigan ??
        other.is.shirt ??
        other.is.jewellery ??
        other.is.handbag)
    )
      return true;
    if (isGymWear && other.rail === 'outer') return formality === 'smart';
    if (isGymWear && other.rail === 'shoes')
      return type === 'shoes' || type === 'heels';
  }
  if (is['dress-shoes'] ?? is['boat-shoes'] ?? is['work-boots']) {
    const isOffDuty = type === 'shorts' || other.is['tank-top'];
    return isSkirted || (isOffDuty && !is['boat-shoes']);
  }
  if (is.belt && other.rail === 'shoes') {
    const leathers = [traits.colour, other.traits.colour];
    return (
      leathers.includes('black') &&
      (leathers.includes('brown') || leathers.includes('beige'))
    );
  }
  if (is['baseball-cap']) return isSkirted || formality === 'smart';
  if (traits.type === 'sandals')
    return other.traits.dressiness[0] >= SMART_CASUAL;
  if (is.shorts) {
    return other.is.blazer ?? other.is.coat ?? other.is.boots ?? other.is.heels;
  }
  if (is.gilet)
    return (
      other.traits.layer === 'base' &&
      other.rail !== 'bottom' &&
      other.traits.sleeves !== 'long'
    );
  if (is.sweatshirt ?? is['fleece-jacket']) {
    return (
      type === 'dress' ||
      (formality === 'smart' &&
        other.rail !== 'outer' &&
        other.rail !== 'bottom')
    );
  }
  return false;
}

function isAwkwardWith(
  { is, traits, places }: Profile,
  other: Profile,
): unknown {
  const { type, sleeves, formality } = other.traits;
  if (traits.formality === 'sporty' && places & PLACE.legs) {
    return (
      type === 'boots' ||
      (other.is.top && !other.traits.wornTo.includes('sport'))
    );
  }
  if (is['polo-shirt'] ?? is['short-sleeved-shirt'] ?? is['flannel-shirt']) {
    return (
      type === 'skirt' ||
      type === 'heels' ||
      other.is['ballet-flats'] ||
      other.places & PLACE.blazer
    );
  }
  if (is.shorts) return sleeves === 'long';
  if (is['dress-shoes']) {
    const isRelaxed =
      type === 'jeans' || type === 'polo' || other.traits.fabric === 'linen';
    return other.is['t-shirt'] ?? (isRelaxed && !is.brogues);
  }
  if (is.tie)
    return (
      other.isPatterned || (other.is.shirt && other.traits.colour === 'black')
    );
  if (is.suit) return other.isPullover && !other.is.turtleneck;
  if (is.sweatshirt) return type === 'skirt';
  if (is['running-shoes']) return formality === 'smart';
  if (is.cardigan)
    return other.places & PLACE.top && other.traits.fabric === 'knit';
  return false;
}

/** A man's jumper goes with anyone's jeans, but his shoes do not with a dress. */
function wearerFault(
  { traits }: Profile,
  { is, traits: { department } }: Profile,
): number {
  if (traits.department === 'children') {
    return department === 'children' ? 0 : FAULTS.odd;
  }
  if (traits.department !== 'men' || department !== 'women') return 0;
  const isFeminine =
    is.dress ??
    is.skirt ??
    is.blouse ??
    is.cardigan ??
    is.heels ??
    is['ballet-flats'];
  return isFeminine ? FAULTS.odd : FAULTS.awkward;
}

/** A coat is cut to go over tailoring or another jacket, and a roomy jacket will do. */
function bulkFault({ rail, traits }: Profile, other: Profile): number {
  const isJacket = rail === 'outer' && traits.type !== 'coat';
  if (
    !isJacket ||
    !(other.places & PLACE.blazer || other.traits.type === 'jacket')
  )
    return 0;
  const isRoomy = traits.season === 'winter' || traits.rain === 'proof';
  return isRoomy ? FAULTS.awkward : FAULTS.bulk;
}

function faultsOf(piece: Profile, other: Profile): number {
  const isMuddy =
    piece.traits.colour === 'black' &&
    MUDDY_WITH_BLACK.includes(other.traits.colour) &&
    other.traits.fabric !== 'denim';
  return (
    (isOddWith(piece, other) ? FAULTS.odd : 0) +
    (isAwkwardWith(piece, other) ? FAULTS.awkward : 0) +
    wearerFault(piece, other) +
    bulkFault(piece, other) +
    (isMuddy ? FAULTS.muddyDarks : 0)
  );
}

const tasteOf = oncePerPiece(styleOf);

/** How well two pieces go together, whoever wears them. Zero is ordinary. */
export function harmony(one: Profile, other: Profile): number {
  const isSuit = (one.places | other.places) === (PLACE.blazer | PLACE.legs);
  if (isSuit && isHalfASuit(one.rail === 'bottom' ? other : one))
    return WHOLE_SUIT;
  const splitsSuit = isSuit && (isHalfASuit(one) || isHalfASuit(other));
  const taste = pairTaste(tasteOf(one.piece), tasteOf(other.piece));
  return (
    MOST_TASTE * Math.tanh(taste / MOST_TASTE) -
    colourFaults(one, other) -
    faultsOf(one, other) -
    faultsOf(other, one) -
    FAULTS.mixedDressiness * stepsApart(one, other) -
    (splitsSuit ? FAULTS.odd : 0) -
    (seasonOf(one) * seasonOf(other) < 0 ? FAULTS.mixedSeasons : 0)
  );
}
