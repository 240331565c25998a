import { traitsOf } from '../../catalogue';
import type { Occasion, Weather } from '../../schemas';
import { garmentTypeOf, type Piece, slotOf } from '../pieces';

import { harmony } from './harmony';
import type { Owner } from './owner';
import { type Conditions, fitOf } from './suitability';

/** What a piece loses for being wearable, but not ideal, in each condition. */
const SECOND_BEST: Record<Weather | Occasion, number> = {
  cold: 1,
  mild: 0.6,
  hot: 1,
  casual: 0.35,
  work: 0.6,
  party: 0.9,
  sport: 1,
};
/** More than neglect can earn, so that gym clothes never lead an ordinary day. */
const OFF_DUTY_SPORTSWEAR = 1.3;
/** With no cold or sun to keep off, a hat has to be a very good match. */
const NEEDLESS_HAT = 0.5;
/** A one-piece is a look's top and its bottom, so its pairings count for more. */
const ONE_PIECE_WEIGHT = 1.7;
/** Enough chance to reorder close calls, and too little to pick a poor look. */
const WHIM = 0.45;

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
    const { weather = 'mild', occasion = 'casual' } = this.conditions;
    const isOffDuty =
      occasion !== 'sport' && traitsOf(piece).formality === 'sporty';
    const isNeedlessHat = weather === 'mild' && garmentTypeOf(piece) === 'hat';
    const fit = fitOf(piece, this.conditions);
    return (
      (fit.weather === 'ideal' ? 0 : -SECOND_BEST[weather]) +
      (fit.occasion === 'ideal' ? 0 : -SECOND_BEST[occasion]) +
      (isOffDuty ? -OFF_DUTY_SPORTSWEAR : 0) +
      (isNeedlessHat ? -NEEDLESS_HAT : 0)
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
        if (slotOf(other) === 'one-piece') score *= ONE_PIECE_WEIGHT;
        known.set(other, score);
      }
      total += score;
    }
    return total;
  }
}
