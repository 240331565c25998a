import type { Occasion, Weather } from '../../schemas';

/** A condition that is left out rules nothing out. */
export interface Conditions {
  weather?: Weather;
  rain?: boolean;
  occasion?: Occasion;
}

export const FOR_OCCASION: Record<Occasion, string> = {
  casual: 'casual wear',
  work: 'work',
  party: 'a party',
  sport: 'sport',
};

/** Such as " for work on a cold, wet day", or nothing without conditions. */
export function forConditions({ weather, rain, occasion }: Conditions): string {
  const sky = [weather, rain && 'wet'].filter(Boolean).join(', ');
  const parts = [occasion && FOR_OCCASION[occasion], sky && `a ${sky} day`];
  const purpose = parts.filter(Boolean).join(' on ');
  return purpose && ` for ${purpose}`;
}
