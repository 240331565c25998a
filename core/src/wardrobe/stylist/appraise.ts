import { missingSlots, type Piece, PLACE } from '../pieces';

import { needsShirt } from './agreement';
import type { Judge } from './judge';
import { warmthCost } from './weather';
import { cloOf } from './wholeLook';

/** A look with nothing to fault scores about this or more. */
export const GOOD_LOOK = -1;

/** Taste, aptness and warmth together, or minus infinity if it breaks a rule. */
export function scoreOf(judge: Judge, pieces: readonly Piece[]): number {
  const chosen = pieces.map(judge.consider);
  const profiles = chosen.map(({ profile }) => profile);
  const lacksShirt =
    profiles.some(needsShirt) && !profiles.some(it => it.places & PLACE.top);
  if (lacksShirt || missingSlots(pieces).length > 0) return -Infinity;
  if (chosen.some(({ short }) => short === Infinity)) return -Infinity;
  return chosen.reduce(
    (score, it, at) =>
      score + it.aptness + judge.match(it, chosen.slice(0, at)),
    -warmthCost(cloOf(profiles), judge.conditions.weather),
  );
}
