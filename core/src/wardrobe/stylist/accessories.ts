import type { Colour } from '../../schemas';
import { PLACE } from '../pieces';

import type { Conditions } from './conditions';
import type { Profile } from './profile';

const CALL = { strong: 0.8, some: 0.3, none: -Infinity };

/** A brimmed hat in one of these is more often straw than felt. */
const STRAW: (Colour | null)[] = ['white', 'cream', 'beige'];

/** How much a day calls for an accessory, in a look that takes these places. */
export function callFor(
  { is, traits }: Profile,
  places: number,
  { weather, occasion }: Conditions,
): number {
  const isOffDuty = occasion !== 'work' && occasion !== 'party';
  if (is.tights) return CALL.none;
  if (is.headscarf ?? is.turban) return CALL.strong;
  if (is.tie ?? is.cufflinks) {
    const hasShirt = places & PLACE.top && places & PLACE.blazer;
    const isDayForIt = is['bow-tie']
      ? occasion === 'party'
      : occasion === 'work';
    return hasShirt && isDayForIt ? CALL.strong : CALL.none;
  }
  if (is.scarf || is.gloves || traits.season === 'winter') {
    if (is['silk-scarf']) return weather === 'mild' ? 0 : CALL.none;
    if (is.hat && !isOffDuty) return CALL.none;
    return weather === 'cold' ? CALL.some : CALL.none;
  }
  if (is.hat ?? is.sunglasses) {
    const shades =
      traits.season === 'summer' ||
      (is['baseball-cap'] ?? (is.fedora && STRAW.includes(traits.colour)));
    const isDayForIt = weather === (shades ? 'hot' : 'cold');
    return isOffDuty && isDayForIt ? CALL.some : CALL.none;
  }
  const isForEvening = occasion === 'party' && (is.jewellery ?? is.bag);
  return isForEvening ? CALL.strong : CALL.some;
}
