import { compact } from 'es-toolkit/array';

import { type Named, readLabels, traitsOf } from '../../../catalogue';
import { type Colour, SLOT_OF_TYPE, SLOTS } from '../../../schemas';

/** Bags pair differently from other accessories: they often match the shoes. */
export const ROLES = [...SLOTS, 'bag', 'unknown'] as const;

/** Rare colours borrow what is learned about their neighbours. */
const FAMILIES: Partial<Record<Colour, string>> = {
  white: 'light',
  cream: 'light',
  beige: 'earth',
  brown: 'earth',
  navy: 'blue',
  blue: 'blue',
  teal: 'blue',
  green: 'green',
  olive: 'green',
  yellow: 'warm',
  orange: 'warm',
  red: 'red',
  burgundy: 'red',
  pink: 'pink',
  purple: 'pink',
};

const WORDS = /[a-z\u00e0-\u024f]+/g;

/** What the model reads of a garment. `role` is an index into `ROLES`. */
export function featuresOf(garment: Named): {
  role: number;
  features: ReadonlySet<string>;
} {
  const { kind, type, colour, pattern, fabric, season, formality } =
    traitsOf(garment);
  const role = type === 'bag' ? type : type ? SLOT_OF_TYPE[type] : 'unknown';
  const features = new Set([`type:${type}`]);
  for (const word of garment.name.toLowerCase().match(WORDS) ?? []) {
    features.add(word).add(`${role}+${word}`);
  }
  if (kind) features.add(`kind:${kind.id}`);
  if (fabric) features.add(`fabric:${fabric}`);
  if (season !== 'all') features.add(`season:${season}`);
  if (formality !== 'casual') features.add(`formality:${formality}`);
  const named = readLabels(garment.name).colour ?? [];
  for (const shade of compact([colour, ...named])) {
    features.add(`colour:${shade}`);
    if (FAMILIES[shade]) features.add(`family:${FAMILIES[shade]}`);
  }
  if (pattern && pattern !== 'solid') {
    features.add(`pattern:${pattern}`);
    features.add('pattern:any');
  }
  return { role: ROLES.indexOf(role), features };
}
