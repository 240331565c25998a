import type { Conditions } from './conditions';
import type { Profile } from './profile';

/** What each of these costs a piece that will do. Below zero, it is a merit. */
export type Costs = [
  cost: number,
  applies: (piece: Profile, conditions: Conditions) => unknown,
][];

export function totalOf(
  costs: Costs,
  profile: Profile,
  conditions: Conditions,
): number {
  let total = 0;
  for (let at = 0; at < costs.length; at++) {
    if (costs[at]![1](profile, conditions)) total += costs[at]![0];
  }
  return total;
}
