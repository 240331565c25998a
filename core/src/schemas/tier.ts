/** Where a thing stands among the prices of its kind. */
export const TIERS = ['budget', 'middle', 'premium'] as const;
export type Tier = (typeof TIERS)[number];
