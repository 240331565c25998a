import { PLACE } from '../pieces';

import type { Conditions } from './conditions';
import { dressinessOf } from './occasion';
import {
  baresFeet,
  baresLegs,
  isIndoors,
  isSkirted,
  type Profile,
} from './profile';
import { isWinterCoat } from './weather';

/** In clo. A winter coat covers more than its figure says, so less will do. */
const LEAST_FOR_COLD = { winterCoat: 0.85, jacket: 1.1 };

/** In clo. However much is worn under a lighter jacket, it is no coat for the cold. */
export const FLIMSY = 0.4;

export function cloOf(look: readonly Profile[]): number {
  return look.reduce((sum, { traits }) => sum + traits.clo, 0);
}

/** Once the coat is off. A winter coat excuses a dress's short sleeves, and any coat a party dress. */
export function baresArms(
  look: readonly Profile[],
  { occasion }: Conditions,
): boolean {
  const top = look.find(it => it.places & PLACE.top);
  if (!top || look.some(it => it.rail === 'middle')) return false;
  const { sleeves } = top.traits;
  if (sleeves === 'long' || sleeves === 'three-quarter') return false;
  if (top.rail === 'base') return true;
  const isSummery =
    top.traits.colour === 'white' && top.traits.formality !== 'formal';
  return occasion === 'party' && !isSummery
    ? !look.some(it => it.rail === 'outer')
    : sleeves !== 'short' || !look.some(isWinterCoat);
}

export function isTooThin(
  look: readonly Profile[],
  conditions: Conditions,
): boolean {
  if (conditions.weather !== 'cold') return false;
  const least =
    LEAST_FOR_COLD[look.some(isWinterCoat) ? 'winterCoat' : 'jacket'];
  return baresArms(look, conditions) || cloOf(look) < least;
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

export function topOf(look: readonly Profile[]): Profile | undefined {
  return look.find(it => it.isPullover) ?? look.find(it => it.rail === 'base');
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
  const top = topOf(look);
  if (!top || isMeantForIt(top)) return undefined;
  const isBareTee =
    top.traits.dressiness[0] === 0 && !indoors.some(it => it.rail === 'middle');
  // A collar under a jumper does for work, but makes no party of it.
  const onShow = indoors.filter(
    it => occasion === 'work' || it.rail !== 'base',
  );
  return isBareTee || !onShow.some(isMeantForIt) ? top : undefined;
}

/** Sneakers, and boots or shoes that their owner or their photo calls casual. */
export function areOffDuty(shoes: Profile): boolean {
  const { type } = shoes.traits;
  const areClosed = type === 'boots' || (type === 'shoes' && !baresFeet(shoes));
  const { formality } = shoes.piece.clothing;
  return type === 'sneakers' || (areClosed && formality === 'casual');
}

/** Those let down a smart skirt or dress at work, and any of those or a blouse at a party. */
export function letsDown(
  shoes: Profile,
  look: readonly Profile[],
  { occasion }: Conditions,
): boolean {
  if (!areOffDuty(shoes) || shoes.piece.clothing.occasions?.[occasion!])
    return false;
  if (occasion === 'party')
    return look.some(it => isSkirted(it) || it.is.blouse);
  return (
    occasion === 'work' &&
    look.some(it => isSkirted(it) && it.traits.formality === 'smart')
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
