import { codeKey, withoutSeparators } from '../../basics/barcodes';
import { fold } from '../../basics/text';
import type { Item } from '../../schemas';

import { type Entry, entryOf, searchable } from './entries';
import { createSpeller, type Speller } from './spelling';

/** Items that hold every word of the query, best first. */
export type Search = (query: string) => Item[];

/** Fewer characters turn up in most barcodes by chance. */
const SHORTEST_CODE = 4;
const OUTER_PUNCTUATION = /^["'“(,.]+|["'”),.?!:;]+$/g;

function termsOf(query: string): string[] {
  return fold(query)
    .split(/\s+/)
    .map(term => term.replace(OUTER_PUNCTUATION, '') || term)
    .filter(Boolean);
}

function holding(entries: readonly Entry[], term: string): Entry[] {
  const code = withoutSeparators(term);
  return code.length < SHORTEST_CODE
    ? entries.filter(entry => entry.text.includes(term))
    : entries.filter(
        entry => entry.text.includes(term) || entry.codes.includes(code),
      );
}

/** A whole query read as one code, in any of the ways that it is printed. */
function withCode(entries: readonly Entry[], query: string): Entry[] {
  const typed = fold(withoutSeparators(query));
  if (typed.length < SHORTEST_CODE || !/\d/.test(typed)) return [];
  const key = codeKey(typed);
  return entries.filter(
    ({ codes }) => codes && (codes.includes(typed) || codes.includes(key)),
  );
}

function ranked(found: readonly Entry[], terms: string[]): Item[] {
  const phrase = ` ${terms.join(' ')}`;
  const startsName: Item[] = [];
  const startsWordInName: Item[] = [];
  const startsWord: Item[] = [];
  const inName: Item[] = [];
  const elsewhere: Item[] = [];
  for (const { item, name, text } of found) {
    if (name.startsWith(phrase)) startsName.push(item);
    else if (name.includes(phrase)) startsWordInName.push(item);
    else if (text.includes(phrase)) startsWord.push(item);
    else if (terms.every(term => name.includes(term))) inName.push(item);
    else elsewhere.push(item);
  }
  return startsName.concat(startsWordInName, startsWord, inName, elsewhere);
}

/**
 * Substrings match first, and only a word that is found nowhere is corrected.
 * `extraText` adds what other records say of an item, such as its room.
 */
export function createSearch(
  items: readonly Item[],
  extraText: (item: Item) => string = () => '',
): Search {
  const entries = items.map(item => {
    const { name, text, codes } = entryOf(item);
    return {
      item,
      name,
      codes,
      text: [text, searchable(extraText(item))].join(' \n '),
    };
  });
  let speller: Speller | undefined;

  function corrections(term: string): string[] {
    speller ??= createSpeller(entries.map(entry => entry.text).join(''));
    return speller(term);
  }

  return query => {
    const terms = termsOf(query);
    if (terms.length === 0) return [...items];

    let found: readonly Entry[] = entries;
    const understood = terms.map(term => {
      const exact = holding(found, term);
      if (exact.length > 0 || holding(entries, term).length > 0) {
        found = exact;
        return term;
      }
      const meant = found.length > 0 ? corrections(term) : [];
      const before = found;
      found = [...new Set(meant.flatMap(word => holding(before, word)))];
      return meant[0] ?? term;
    });

    const byText = ranked(found, understood);
    const byCode = withCode(entries, query).map(entry => entry.item);
    return byCode.length > 0 ? [...new Set([...byText, ...byCode])] : byText;
  };
}
