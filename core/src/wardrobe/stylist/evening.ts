import type { Conditions } from './conditions';
import {
  hasEveningFabric,
  isDark,
  isIndoors,
  isLabelledCasual,
  type Profile,
} from './profile';
import { topOf } from './wholeLook';

/** No heels or blazer make a party look of it. */
function isForDaytime(profile: Profile): boolean {
  const { is, traits, isPullover } = profile;
  if (is['polo-shirt'] || (isPullover && !is.turtleneck)) return true;
  return traits.pattern === 'checked' || isLabelledCasual(profile);
}

/** Whether it says "evening" by itself, where a pale shirt only passes. */
export function isFestive(profile: Profile): boolean {
  const { piece, is, traits, rail } = profile;
  const { wornTo, pattern, colour, fabric } = traits;
  const said = piece.clothing.occasions?.party;
  if (said !== undefined) return said;
  if (!isIndoors(profile)) return Boolean(is.heels);
  if (hasEveningFabric(profile)) return true;
  if (isForDaytime(profile) || pattern === 'striped') return false;
  if (!wornTo.includes('party') && !is.turtleneck) return false;
  if (rail === 'one-piece' || is.blouse || !wornTo.includes('work'))
    return true;
  const isSleek = (isDark(profile) && colour !== 'brown') || fabric === 'linen';
  return isSleek && rail !== 'bottom';
}

/** A party look that could as well be for the office or the shops. */
export function isDaywear(
  look: readonly Profile[],
  { occasion }: Conditions,
): boolean {
  if (occasion !== 'party') return false;
  const lead = topOf(look) ?? look.find(it => it.rail === 'one-piece');
  return lead && isForDaytime(lead) ? !isFestive(lead) : !look.some(isFestive);
}
