import { isEqual } from 'es-toolkit/predicate';

import {
  kindsCalled,
  readKind,
  readLabels,
  type Traits,
} from '../../../catalogue';
import { FORMALITIES, SEASONS, type Slot } from '../../../schemas';
import type { Term } from '../../query';

import { dressingBook } from './dressing';
import { LOOSE } from './filler';
import type { HomeWords } from './homeWords';

export const CLOTHES =
  /^(clothes|clothing|garments?|wardrobe|closet|apparel|attire)$/;

/** The closet's own tabs. */
const SLOTS = new Map<string, Slot>([
  ['tops', 'top'],
  ['bottoms', 'bottom'],
  ['layers', 'layer'],
  ['accessories', 'accessory'],
  ['accessory', 'accessory'],
]);

const LABELS = [
  'colour',
  'pattern',
  'fabric',
  'sleeves',
  'season',
  'warmth',
  'rain',
  'fit',
] as const;

function labelsIn(text: string): Partial<Traits> | undefined {
  const said = readLabels(text);
  const labels = [
    ...LABELS.map(label => [label, said[label]?.join()]),
    ['season', SEASONS.find(it => it === text.replace('fall', 'autumn'))],
    ['formality', FORMALITIES.find(formality => formality === text)],
  ].filter(([, value]) => value);
  return labels.length > 0 ? Object.fromEntries(labels) : undefined;
}

/** "Navy blue" is one label. "Black wool" is two, and "black shoes" is more. */
function traitsCalled(words: readonly string[]): Partial<Traits> | undefined {
  const traits =
    words.length > 2 || words[1] === 'all'
      ? undefined
      : labelsIn(words.join(' '));
  if (!traits || words.length === 1) return traits;
  const [first, second] = words.map(labelsIn);
  const isOne =
    !/,/.test(Object.values(traits).join()) &&
    !isEqual(traits, second) &&
    (second || !isEqual(traits, first));
  return isOne ? traits : undefined;
}

/** "My mobile" is a phone, and a "jacket of jeans" a jeans jacket. */
const inFull = (text: string): string =>
  text
    .replace(/^(mobile|cell)$/, '$1 phone')
    .replace(/^(\w+) of (jeans)$/, '$2 $1');

/** What some words say of which things are meant, if together they say anything. */
export function termFor(
  words: readonly string[],
  home: HomeWords,
): Term | null {
  const text = words.join(' ');
  const category = home.categories.get(text);
  if (CLOTHES.test(text)) return { text, isClothes: true };
  if (category) return { text, categoryId: category.id };
  if (SLOTS.has(text)) return { text, slot: SLOTS.get(text) };
  if (LOOSE.has(text)) return { text, isLoose: true };

  const isPlain = /^[a-z\d ]+$/.test(text);
  const traits = isPlain ? traitsCalled(words) : undefined;
  if (traits) return { text, traits };

  const kinds = isPlain ? kindsCalled(inFull(text)) : null;
  const parts =
    kinds && words.length > 1
      ? words.map(word => termFor([word], home) ?? { text: word })
      : undefined;
  if (kinds?.length) return { text, kinds, parts };

  const suits = dressingBook().get(text);
  if (suits) return isEqual(suits, {}) ? null : { text, suits };
  if (home.inName(words)) return kinds || words.length === 1 ? { text } : null;

  // "My iPhone" may be recorded as a phone.
  const likely = kinds && !words.includes('and') && readKind(text);
  return likely ? { text, kinds: [likely], parts, isGuess: true } : null;
}
