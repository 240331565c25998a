import { FORMALITIES } from '../schemas';

import type { Owner } from './owner';
import { descriptionOf, oncePerPiece, type Piece } from './pieces';
import { type Conditions, fitOf, formalityOf } from './suitability';
import { pairTaste, styleOf } from './taste/taste';

/** What a piece loses for being wearable, but not ideal, in the conditions. */
const SECOND_BEST = { weather: 0.7, occasion: 0.6 };
/** Lost for each step of formality past the first: joggers with heels. */
const MIXED_FORMALITY = 0.8;
/** The model sees too few pairs of prints to mind them as much as people do. */
const RIVAL_PATTERNS = 0.8;
/** Enough chance to reorder close calls, and too little to pick a poor look. */
const WHIM = 0.6;

const traitsOf = oncePerPiece(piece => {
  const description = descriptionOf(piece);
  return {
    style: styleOf(description),
    formality: FORMALITIES.indexOf(formalityOf(piece)),
    isPatterned: (description.pattern ?? 'solid') !== 'solid',
  };
});

/** How well two pieces go together, whoever wears them. Zero is ordinary. */
export function harmony(one: Piece, other: Piece): number {
  const first = traitsOf(one);
  const second = traitsOf(other);
  const steps = Math.abs(first.formality - second.formality);
  return (
    pairTaste(first.style, second.style) -
    (steps > 1 ? MIXED_FORMALITY * (steps - 1) : 0) -
    (first.isPatterned && second.isPatterned ? RIVAL_PATTERNS : 0)
  );
}

/** A fixed number from 0 to 1 for each text and seed. */
function chance(text: string, seed: number): number {
  let hash = Math.imul(seed + 1, 0x9e3779b1);
  for (let at = 0; at < text.length; at++) {
    hash = Math.imul(hash ^ text.charCodeAt(at), 0x85ebca6b);
    hash ^= hash >>> 15;
  }
  return (hash >>> 0) / 2 ** 32;
}

/** Scores pieces for one owner, in one set of conditions. */
export class Judge {
  private readonly merits = new Map<Piece, number>();
  private readonly pairs = new Map<Piece, Map<Piece, number>>();

  constructor(
    readonly owner: Owner,
    readonly conditions: Conditions,
    private readonly seed: number,
  ) {}

  /** Zero for an ideal piece, and less for one that will merely do. */
  aptness(piece: Piece): number {
    const fit = fitOf(piece, this.conditions);
    return (
      (fit.weather === 'ideal' ? 0 : -SECOND_BEST.weather) +
      (fit.occasion === 'ideal' ? 0 : -SECOND_BEST.occasion)
    );
  }

  /** The case for wearing a piece today, whatever it is worn with. */
  merit(piece: Piece): number {
    let merit = this.merits.get(piece);
    if (merit === undefined) {
      merit =
        this.aptness(piece) +
        this.owner.freshness(piece) +
        WHIM * chance(piece.id, this.seed);
      this.merits.set(piece, merit);
    }
    return merit;
  }

  /** What a piece adds to those already chosen. */
  match(piece: Piece, chosen: readonly Piece[]): number {
    let known = this.pairs.get(piece);
    if (!known) this.pairs.set(piece, (known = new Map()));
    let total = 0;
    for (const other of chosen) {
      let score = known.get(other);
      if (score === undefined) {
        score = harmony(piece, other) + this.owner.liking(piece, other);
        known.set(other, score);
      }
      total += score;
    }
    return total;
  }
}
