import { PLACE } from '../pieces';

import type { Conditions } from './conditions';
import type { Profile } from './profile';
import { isWinterCoat } from './weather';

/** In clo. A winter coat covers more than its figure says, so less will do. */
const LEAST_FOR_COLD = { winterCoat: 0.85, jacket: 1.05 };

export function cloOf(look: readonly Profile[]): number {
  return look.reduce((sum, { traits }) => sum + traits.clo, 0);
}

export function isTooThin(
  look: readonly Profile[],
  { weather }: Conditions,
): boolean {
  const least =
    LEAST_FOR_COLD[look.some(isWinterCoat) ? 'winterCoat' : 'jacket'];
  return weather === 'cold' && cloOf(look) < least;
}

/** A T-shirt does for work or a party only under something smarter. */
export function tooPlainTop(
  look: readonly Profile[],
  { occasion }: Conditions,
): Profile | undefined {
  if (occasion !== 'work' && occasion !== 'party') return undefined;
  if (look.some(({ places }) => places & (PLACE.knit | PLACE.blazer)))
    return undefined;
  return look.find(
    ({ rail, traits, piece }) =>
      rail === 'base' &&
      traits.dressiness[0] === 0 &&
      !piece.clothing.occasions?.[occasion],
  );
}
