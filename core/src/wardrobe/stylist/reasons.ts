import { spanText } from '../../basics/dates';
import { capitalise } from '../../basics/text';
import { traitsOf, typeNoun } from '../../catalogue';
import type { Colour, Pattern } from '../../schemas';
import { isBase, type Piece, slotOf } from '../pieces';

import { isNeutral } from './harmony';
import { forConditions } from './missing';
import type { Owner } from './owner';
import { type Conditions, fitOf, suits } from './suitability';

export type ReasonKind =
  | 'neglected'
  | 'favourite'
  | 'colour'
  | 'pattern'
  | 'unworn'
  | 'weather'
  | 'ready';

export interface Reason {
  reasonKind: ReasonKind;
  reason: string;
}

interface ExplainedLook {
  pieces: readonly Piece[];
  owner: Owner;
  conditions: Conditions;
}

/** Three weeks is longer than an ordinary turn through the wash. */
const NEGLECTED_DAYS = 21;
/** From here on, months read better than weeks. */
const MONTHS_FROM_DAYS = 63;

export const PATTERN_NOUNS: Partial<Record<Pattern, string>> = {
  striped: 'stripes',
  checked: 'checks',
  dotted: 'dots',
  floral: 'florals',
  graphic: 'print',
  patterned: 'print',
};

function colourOf(piece: Piece): Colour | null {
  return traitsOf(piece).colour;
}

function nounOf(piece: Piece): string {
  const { type } = traitsOf(piece);
  return type ? typeNoun(type) : 'piece';
}

function clothesOf(pieces: readonly Piece[]): Piece[] {
  return pieces.filter(piece => slotOf(piece) !== 'accessory');
}

function neglected({ pieces, owner }: ExplainedLook): string | null {
  const days = (piece: Piece): number => owner.daysSinceWorn(piece) ?? 0;
  const [piece] = clothesOf(pieces).sort((a, b) => days(b) - days(a));
  if (!piece || days(piece) < NEGLECTED_DAYS) return null;
  const span =
    days(piece) < MONTHS_FROM_DAYS
      ? `${Math.floor(days(piece) / 7)} weeks`
      : spanText(days(piece));
  return `${piece.name} not worn for ${span}`;
}

function favourite({ pieces, owner }: ExplainedLook): string | null {
  const [top, bottom] = pieces.filter(isBase);
  if (!top || !bottom) return null;
  const times = owner.timesWornTogether(top, bottom);
  return times > 1 ? `A pairing you have worn ${times} times` : null;
}

function colour({ pieces }: ExplainedLook): string | null {
  const clothes = clothesOf(pieces);
  if (clothes.some(piece => colourOf(piece) === null)) return null;
  for (const piece of pieces) {
    const shade = colourOf(piece);
    const echo = pieces.find(it => it !== piece && colourOf(it) === shade);
    if (echo && shade && shade !== 'black' && shade !== 'multi') {
      return `${capitalise(shade)} ties the ${nounOf(piece)} to the ${nounOf(echo)}`;
    }
  }
  const [accent, ...others] = clothes.filter(piece => !isNeutral(piece));
  if (!accent) return 'Neutrals that always work together';
  return others.length === 0 && colourOf(accent) !== 'multi'
    ? `Neutrals set off the ${colourOf(accent)} ${nounOf(accent)}`
    : null;
}

function pattern({ pieces }: ExplainedLook): string | null {
  if (pieces.some(piece => colourOf(piece) === 'multi')) return null;
  const [noun, ...others] = pieces.flatMap(
    piece => PATTERN_NOUNS[traitsOf(piece).pattern ?? 'solid'] ?? [],
  );
  return noun && others.length === 0
    ? `Plain pieces let the ${noun} stand out`
    : null;
}

function unworn({ pieces, owner }: ExplainedLook): string | null {
  const piece = clothesOf(pieces).find(it => owner.daysSinceWorn(it) === null);
  return piece ? `${piece.name} not worn yet` : null;
}

function weather({ pieces, conditions }: ExplainedLook): string | null {
  const isIdeal = (piece: Piece): boolean =>
    fitOf(piece, conditions).weather === 'ideal';
  if (conditions.weather === 'hot') {
    return pieces.every(isIdeal) ? 'Light pieces for a hot day' : null;
  }
  const layer = pieces.find(piece => slotOf(piece) === 'layer');
  if (!layer || !conditions.weather || !isIdeal(layer)) return null;
  return conditions.weather === 'cold'
    ? `The ${nounOf(layer)} keeps out the cold`
    : `With a ${nounOf(layer)} in case it turns cool`;
}

function ready({ pieces, conditions }: ExplainedLook): string {
  const allSuit = pieces.every(piece => suits(piece, conditions));
  return `Clean and ready${allSuit ? forConditions(conditions) : ''}`;
}

/** The most telling first. Each gives null unless it is true of the look. */
const TELLERS = { neglected, favourite, colour, pattern, unworn, weather };

/** One reason for each look, of a different kind from the two before it. */
export function reasonsFor(
  looks: readonly (readonly Piece[])[],
  owner: Owner,
  conditions: Conditions,
): Reason[] {
  const given: Reason[] = [];
  for (const pieces of looks) {
    const subject = { pieces, owner, conditions };
    const truths = Object.entries(TELLERS).flatMap(([kind, tell]) => {
      const reason = tell(subject);
      return reason ? { reasonKind: kind as ReasonKind, reason } : [];
    });
    const unsaid = truths.filter(
      ({ reason }) => !given.some(it => it.reason === reason),
    );
    const recentKinds = given.slice(-2).map(it => it.reasonKind);
    given.push(
      unsaid.find(it => !recentKinds.includes(it.reasonKind)) ??
        unsaid[0] ??
        truths[0] ?? { reasonKind: 'ready', reason: ready(subject) },
    );
  }
  return given;
}
