import { fold } from '../basics/text';

/** A mark that ends a clause, as every one of them is read. */
export const BREAK = ',';

const PUNCTUATED = /[^\w ]/;
const POSSESSIVE = /'s\b/g;
const MARKS = /[;:()[\]|/+–—]| -+ |--/g;
/** Letters and digits part, so that "PS5" and "PS 5" read alike. */
const TOKENS = /[a-z]+|\d+|,/g;

/** The English words of a name, folded, and the breaks between its clauses. */
export function tokensOf(text: string): string[] {
  const plain = PUNCTUATED.test(text)
    ? fold(text)
        .replace(POSSESSIVE, '')
        .replace(/&/g, ' and ')
        .replace(MARKS, BREAK)
    : text.toLowerCase();
  return plain.match(TOKENS) ?? [];
}

const TAKES_ES = /(ss|us|atlas|canvas|x|ch|sh)$/;
const CHANGES_STEM = /([^aeiou]y|knife|shelf|scarf)$/;

/** Other words that end in s, such as "jeans", are plural already. */
export function pluralOf(noun: string): string {
  if (TAKES_ES.test(noun)) return `${noun}es`;
  if (noun.endsWith('s')) return noun;
  return CHANGES_STEM.test(noun)
    ? noun.replace(/y$/, 'ies').replace(/fe?$/, 'ves')
    : `${noun}s`;
}

/** Phrases and what they mean, as a tree of their words from last to first. */
export interface PhraseBook<Meaning> {
  meanings?: Meaning[];
  before?: Map<string, PhraseBook<Meaning>>;
}

/** A phrase among some tokens: from `start` up to, but without, `end`. */
export interface Found<Meaning> {
  start: number;
  end: number;
  meanings: Meaning[];
  /** The longer phrases that end with this one. */
  longer: PhraseBook<Meaning>;
}

/** With no meaning, the phrase only keeps its words from being read alone. */
export function addPhrase<Meaning>(
  book: PhraseBook<Meaning>,
  tokens: readonly string[],
  meaning?: Meaning,
): void {
  let node = book;
  for (let at = tokens.length - 1; at >= 0; at--) {
    node.before ??= new Map();
    let next = node.before.get(tokens[at]!);
    if (!next) node.before.set(tokens[at]!, (next = {}));
    node = next;
  }
  node.meanings ??= [];
  if (meaning) node.meanings.push(meaning);
}

export function longestEndingAt<Meaning>(
  book: PhraseBook<Meaning>,
  tokens: readonly string[],
  end: number,
): Found<Meaning> | null {
  let found: Found<Meaning> | null = null;
  let node: PhraseBook<Meaning> | undefined = book;
  for (let start = end - 1; node && start >= 0; start--) {
    node = node.before?.get(tokens[start]!);
    if (node?.meanings) {
      found = { start, end, meanings: node.meanings, longer: node };
    }
  }
  return found;
}

/**
 * The phrases in reading order. They are matched from the end, where English
 * puts the noun, so a "dining table cloth" is a table cloth.
 */
export function findPhrases<Meaning>(
  book: PhraseBook<Meaning>,
  tokens: readonly string[],
): Found<Meaning>[] {
  const phrases: Found<Meaning>[] = [];
  let end = tokens.length;
  while (end > 0) {
    const found: Found<Meaning> | null = longestEndingAt(book, tokens, end);
    if (found) phrases.push(found);
    end = found ? found.start : end - 1;
  }
  return phrases.reverse();
}
