import { goesOut } from '../../catalogue';
import { type Piece, piecesClash, slotOf, unavailability } from '../pieces';

import type { Candidate, Judge } from './judge';
import { type WeatherMisfit, weatherMisfit } from './weather';

/** How well a piece goes with those chosen, or else why it does not. */
export type Fit =
  | 'best'
  | 'great'
  | 'good'
  | 'fair'
  | 'clash'
  | 'occasion'
  | 'home'
  | 'child'
  | WeatherMisfit;

export interface RankedPiece {
  itemId: string;
  /** Null with nothing to say, and for an unavailable piece. */
  fit: Fit | null;
}

/** Mean scores with the chosen pieces. */
const LEAST_MATCH = { great: 0.05, good: -0.3, fair: -1.2 };
/** Praise means little unless most pieces go without it. */
const GREAT_SHARE = 1 / 3;
/** Choosing by hand, the match matters far more than whose turn it is. */
const FRESHNESS_SHARE = 0.05;
/** Below any score: what does not suit, what breaks a rule, and what is away. */
const SUNK = { misfit: -100, clash: -200, away: -400 };

function misfitOf({ profile, short }: Candidate, judge: Judge): Fit | null {
  if (short === 0 || !profile.rail) return null;
  if (!goesOut(profile.traits)) return 'home';
  if (profile.traits.department === 'children') return 'child';
  return weatherMisfit(profile, judge.conditions) ?? 'occasion';
}

function gradeOf(score: number, place: number, count: number): Fit {
  if (score < LEAST_MATCH.fair) return 'clash';
  if (place === 0) return 'best';
  if (score >= LEAST_MATCH.great && place + 1 <= count * GREAT_SHARE)
    return 'great';
  return score >= LEAST_MATCH.good ? 'good' : 'fair';
}

/** From the best match down, each against the chosen pieces that it would leave on. */
export function rankPieces(
  judge: Judge,
  options: readonly Piece[],
  chosen: readonly Piece[],
): RankedPiece[] {
  return options
    .map(piece => {
      const itemId = piece.id;
      if (unavailability(piece)) return { itemId, score: SUNK.away, fit: null };
      const candidate = judge.consider(piece);
      const fit = misfitOf(candidate, judge);
      if (fit)
        return {
          itemId,
          score: SUNK.misfit - Math.min(9, candidate.short),
          fit,
        };
      const partners = chosen
        .filter(other => other !== piece && !piecesClash(piece, other))
        .map(judge.consider);
      const match = Math.max(SUNK.clash, judge.match(candidate, partners));
      const score =
        (match + candidate.aptness / 2) / Math.max(1, partners.length) +
        FRESHNESS_SHARE * judge.owner.freshness(piece);
      const isGraded = partners.length > 0 && slotOf(piece) !== null;
      return { itemId, score, fit: isGraded ? undefined : null };
    })
    .sort((one, other) => other.score - one.score)
    .map(({ itemId, score, fit }, place) => ({
      itemId,
      fit: fit === undefined ? gradeOf(score, place, options.length) : fit,
    }));
}
