import type { Colour } from '../../schemas';
import { oncePerPiece, PLACE } from '../pieces';

import { stepsApart } from './agreement';
import { isDark, isHalfASuit, type Profile } from './profile';
import { styleFaults } from './styleFaults';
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
  /** A wool coat with sandals. */
  mixedSeasons: 1.5,
  /** For each step between a coat and what is under it. */
  mixedDressiness: 0.8,
  splitSuit: 1.5,
};
const WHOLE_SUIT = 1;
/** A pale top over dark legs is the surest pairing that there is. */
const CONTRAST = 0.2;

const PALE: (Colour | null)[] = ['white', 'cream', 'beige', 'blue'];

/** Neutrals that do not go with everything, and what each such pair loses. */
const UNEASY: Partial<Record<Colour, Partial<Record<Colour, number>>>> = {
  black: { navy: 0.25, brown: 0.25 },
  brown: { red: 0.5, pink: 0.5, purple: 0.7 },
  olive: { red: 0.4, pink: 0.3, purple: 0.4, green: 0.4, teal: 0.4 },
};

/** Denim goes with any of them. */
function unease({ traits }: Profile, { traits: other }: Profile): number {
  if (other.fabric === 'denim') return 0;
  return UNEASY[traits.colour!]?.[other.colour!] ?? 0;
}

function contrast(top: Profile, legs: Profile): number {
  const isPaleOverDark =
    legs.rail === 'bottom' &&
    top.is.top &&
    PALE.includes(top.traits.colour) &&
    isDark(legs);
  return isPaleOverDark ? CONTRAST : 0;
}

/** What is not the same both ways round. */
function towards(piece: Profile, other: Profile): number {
  return (
    contrast(piece, other) - unease(piece, other) - styleFaults(piece, other)
  );
}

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
    colourFaults(one, other) +
    towards(one, other) +
    towards(other, one) -
    FAULTS.mixedDressiness * stepsApart(one, other) -
    (splitsSuit ? FAULTS.splitSuit : 0) -
    (seasonOf(one) * seasonOf(other) < 0 ? FAULTS.mixedSeasons : 0)
  );
}
