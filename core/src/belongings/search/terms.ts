import { memoize } from 'es-toolkit/function';

import { withoutSeparators } from '../../basics/barcodes';
import { fold } from '../../basics/text';
import { isA, type Kind, kindsCalled, readLabels } from '../../catalogue';

import { type Entry, kindOfEntry } from './entries';

/** Fewer characters turn up in most barcodes by chance. */
export const SHORTEST_CODE = 4;
/** In words, as "chest of drawers" is. */
const LONGEST_TERM = 3;
const OUTER_PUNCTUATION = /^["'“(,.]+|["'”),.?!:;]+$/g;
/** Each stands for the others, so none has to be found. */
const JOINERS = ['and', '&', '+'];

/** A word of a query, or the several words that name one kind of thing. */
interface Term {
  text: string;
  /** Null for a word that the catalogue does not know. */
  kinds: Kind[] | null;
}

export function termsOf(query: string): Term[] {
  const typed = fold(query)
    .split(/\s+/)
    .map(word => word.replace(OUTER_PUNCTUATION, '') || word)
    .filter(Boolean);
  const words = typed.filter((word, at) => at === 0 || !JOINERS.includes(word));
  const terms: Term[] = [];
  while (words.length > 0) {
    let count = Math.min(LONGEST_TERM, words.length);
    while (count > 1 && !kindsCalled(words.slice(-count).join(' '))?.length)
      count--;
    const text = words.splice(-count).join(' ');
    terms.unshift({ text, kinds: kindsCalled(text) });
  }
  return terms;
}

/**
 * Any part of a word matches, unless what was typed is itself a colour or a
 * thing: "red" is not in "multicoloured", nor "ring" in "watering can". A thing
 * may still end the name of another, as "saw" does "chainsaw".
 */
function wordMatcher(word: string): (entry: Entry) => boolean {
  const isColour = readLabels(word).colour !== undefined;
  if (/^[a-z]+$/.test(word) && (isColour || kindsCalled(word))) {
    const around = new RegExp(`[a-z]*${word}[a-z]*`, 'g');
    const counts = memoize(
      (whole: string) =>
        whole.startsWith(word) ||
        (!isColour &&
          whole.replace(/s$/, '').endsWith(word) &&
          kindsCalled(whole) !== null),
    );
    return ({ text }) =>
      text.includes(word) && text.match(around)!.some(whole => counts(whole));
  }
  const code = withoutSeparators(word);
  return code.length < SHORTEST_CODE
    ? ({ text }) => text.includes(word)
    : ({ text, codes }) => text.includes(word) || codes.includes(code);
}

export function isOfKind(kinds: Kind[]): (entry: Entry) => boolean {
  const isMeant = memoize((kind: Kind | null) =>
    kinds.some(({ id }) => isA(kind, id)),
  );
  return entry => isMeant(kindOfEntry(entry));
}

/** The entries that hold a term's words, or are of its kind or a narrower one. */
export function holding(
  entries: readonly Entry[],
  { text, kinds }: Term,
): Entry[] {
  const holdsWords = text
    .split(' ')
    .map(wordMatcher)
    .reduce((earlier, holds) => entry => earlier(entry) && holds(entry));
  if (!kinds?.length) return entries.filter(holdsWords);
  const isMeant = isOfKind(kinds);
  return entries.filter(entry => isMeant(entry) || holdsWords(entry));
}
