import type { Clothing, Colour, GarmentType, Pattern } from '../schemas';

import {
  COLOUR_TERMS,
  DETAIL_TERMS,
  PATTERN_TERMS,
  TYPE_HINTS,
  TYPE_TERMS,
} from './lexicon';

type Traits = Pick<Clothing, 'type' | 'colour' | 'pattern'>;

/** What is known of a garment: its traits and the words of its name. */
export interface Description extends Traits {
  words: string[];
  /** Every colour mentioned, the main one first. */
  colours: Colour[];
}

const TWO_WORD_TERMS = new Set(
  [TYPE_TERMS, TYPE_HINTS, COLOUR_TERMS, PATTERN_TERMS, DETAIL_TERMS]
    .flatMap(terms => [...terms.keys()])
    .filter(term => term.includes(' ')),
);

function termsOf(words: string[]): string[] {
  const terms: string[] = [];
  for (let at = 0; at < words.length; at++) {
    const pair = `${words[at]} ${words[at + 1]}`;
    if (TWO_WORD_TERMS.has(pair)) {
      terms.push(pair);
      at++;
    } else {
      terms.push(words[at]!);
    }
  }
  return terms;
}

/** English puts the noun last: a "shirt dress" is a dress. */
function typeAmong(terms: string[]): GarmentType | null {
  let named: GarmentType | undefined;
  let hinted: GarmentType | undefined;
  for (const term of terms) {
    if (term === 'with' && (named ?? hinted)) break;
    named = TYPE_TERMS.get(term) ?? named;
    hinted = TYPE_HINTS.get(term) ?? hinted;
  }
  const type = named ?? hinted ?? null;
  const isLongSleeve =
    (type === null || type === 't-shirt') &&
    terms.some(term => term.startsWith('long sleeve'));
  return isLongSleeve ? 'long-sleeve' : type;
}

/** Reads an English name. */
export function describe(name: string): Description {
  const words = name.toLowerCase().match(/[a-z\u00e0-\u024f]+/g) ?? [];
  const terms = termsOf(words);
  const colours: Colour[] = [];
  let pattern: Pattern | null = null;
  for (const term of terms) {
    const colour = COLOUR_TERMS.get(term);
    if (colour) colours.push(colour);
    // "Printed floral" is floral: the vaguest pattern gives way.
    if (pattern === null || pattern === 'patterned') {
      pattern = PATTERN_TERMS.get(term) ?? pattern;
    }
  }
  const colour = colours[0] ?? null;
  return { words, colours, type: typeAmong(terms), colour, pattern };
}

/** Recorded traits win over the name, and read as if the name had said them. */
export function withTraits(named: Description, traits: Traits): Description {
  const { type, colour, pattern } = traits;
  const words = [...named.words];
  if (type && type !== named.type) words.push(type.replace('-', ''));
  if (colour && colour !== named.colour) words.push(colour);
  if (pattern && pattern !== named.pattern && pattern !== 'solid') {
    words.push(pattern);
  }
  return {
    words,
    colours: colour ? [colour, ...named.colours] : named.colours,
    type: type ?? named.type,
    colour: colour ?? named.colour,
    pattern: pattern ?? named.pattern,
  };
}

/** The type, colour and pattern in words such as "Navy striped tee". */
export function readGarmentName(text: string): Traits {
  const { type, colour, pattern } = describe(text);
  return { type, colour, pattern };
}
