import type { Description } from '../../../catalogue';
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

/** What the model reads of a garment. `role` is an index into `ROLES`. */
export function featuresOf({ type, words, colours, pattern }: Description): {
  role: number;
  features: ReadonlySet<string>;
} {
  const role = type === 'bag' ? type : type ? SLOT_OF_TYPE[type] : 'unknown';
  const features = new Set([`type:${type}`]);
  for (const word of words) {
    features.add(word).add(`${role}+${word}`);
  }
  for (const colour of colours) {
    features.add(`colour:${colour}`);
    if (FAMILIES[colour]) features.add(`family:${FAMILIES[colour]}`);
  }
  if (pattern && pattern !== 'solid') {
    features.add(`pattern:${pattern}`).add('pattern:any');
  }
  return { role: ROLES.indexOf(role), features };
}
