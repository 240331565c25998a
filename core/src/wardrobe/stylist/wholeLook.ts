import { PLACE } from '../pieces';

import type { Conditions } from './conditions';
import { dressinessOf } from './occasion';
import { baresLegs, isIndoors, isSkirted, type Profile } from './profile';
import { isWinterCoat } from './weather';

/** In clo. A winter coat covers more than its figure says, so less will do. */
const LEAST_FOR_COLD = { winterCoat: 0.85, jacket: 1.1 };

/** In clo. However much is worn under a lighter jacket, it is no coat for the cold. */
export const FLIMSY = 0.4;

export function cloOf(look: readonly Profile[]): number {
  return look.reduce((sum, { traits }) => sum + traits.clo, 0);
}

/** Once the coat is off. A dress may go sleeveless under a winter coat. */
export function baresArms(look: readonly Profile[]): boolean {
  const top = look.find(it => it.places & PLACE.top);
  if (!top || look.some(it => it.rail === 'middle')) return false;
  const { sleeves } = top.traits;
  if (sleeves === 'long' || sleeves === 'three-quarter') return false;
  return top.rail === 'base' || !look.some(isWinterCoat);
}

export function isTooThin(
  look: readonly Profile[],
  { weather }: Conditions,
): boolean {
  if (weather !== 'cold') return false;
  const least =
    LEAST_FOR_COLD[look.some(isWinterCoat) ? 'winterCoat' : 'jacket'];
  return baresArms(look) || cloOf(look) < least;
}

/** Whether a look's coat is enough for the cold. */
export function keepsWarm(coat: Profile, look: readonly Profile[]): boolean {
  return (
    isWinterCoat(coat) ||
    (coat.traits.clo >= FLIMSY && !isTooThin(look, { weather: 'cold' }))
  );
}

export function isOutdressed(coat: Profile, look: readonly Profile[]): boolean {
  const most = dressinessOf(coat)[1];
  return look.some(
    it => it.rail !== 'accessory' && it.traits.dressiness[0] > most,
  );
}

/** A T-shirt does for work or a party only under something, and jeans only with something. */
export function tooPlainTop(
  look: readonly Profile[],
  { occasion }: Conditions,
): Profile | undefined {
  if (occasion !== 'work' && occasion !== 'party') return undefined;
  const isMeantForIt = ({ piece, traits }: Profile): boolean =>
    piece.clothing.occasions?.[occasion] ?? traits.wornTo.includes(occasion);
  const indoors = look.filter(isIndoors);
  const top =
    look.find(it => it.isPullover) ?? look.find(it => it.rail === 'base');
  if (!top || isMeantForIt(top)) return undefined;
  const isBareTee =
    top.traits.dressiness[0] === 0 && !indoors.some(it => it.rail === 'middle');
  return isBareTee || !indoors.some(isMeantForIt) ? top : undefined;
}

/** Sneakers do for a party with trousers, but let a dress or a skirt down. */
export function letsDown(
  { is, piece }: Profile,
  look: readonly Profile[],
  { occasion }: Conditions,
): boolean {
  return (
    occasion === 'party' &&
    Boolean(is.sneakers) &&
    !piece.clothing.occasions?.party &&
    look.some(isSkirted)
  );
}

/** The skirt or dress that leaves the legs bare in the cold. */
export function wantsTights(
  look: readonly Profile[],
  { weather }: Conditions,
): Profile | undefined {
  const isCovered = weather !== 'cold' || look.some(it => it.is.tights);
  return isCovered ? undefined : look.find(baresLegs);
}
