import { compact } from 'es-toolkit/array';

import {
  labelsInName,
  type Named,
  readKind,
  readLabels,
  traitsOf,
} from '../../../catalogue';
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

/** The words of its name, with each stored label as if the name had said it. */
function wordsOf(garment: Named): string[] {
  const { type, colour, pattern } = traitsOf(garment);
  const namedType = readKind(garment.name, { isGarment: true })?.garment?.type;
  const named = labelsInName(garment.name, type);
  const words: string[] =
    garment.name.toLowerCase().match(/[a-z\u00e0-\u024f]+/g) ?? [];
  if (type && type !== namedType) words.push(type.replace('-', ''));
  if (colour && colour !== named.colour) words.push(colour);
  if (pattern && pattern !== named.pattern && pattern !== 'solid') {
    words.push(pattern);
  }
  return words;
}

/** What the model reads of a garment. `role` is an index into `ROLES`. */
export function featuresOf(garment: Named): {
  role: number;
  features: ReadonlySet<string>;
} {
  const { type, pattern } = traitsOf(garment);
  const colours = compact([
    garment.clothing?.colour,
    ...(readLabels(garment.name).colour ?? []),
  ]);
  const role = type === 'bag' ? type : type ? SLOT_OF_TYPE[type] : 'unknown';
  const features = new Set([`type:${type}`]);
  for (const word of wordsOf(garment)) {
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
