import { partition } from 'es-toolkit/array';
import { memoize } from 'es-toolkit/function';

import { codeKey, withoutSeparators } from '../../basics/barcodes';
import { fold } from '../../basics/text';
import type { Category, Item } from '../../schemas';

import { type Entry, entryOf, searchable } from './entries';
import { createSpeller, type Speller } from './spelling';
import { holding, isOfKind, SHORTEST_CODE, termsOf } from './terms';

export { createSpeller };

/** Items that hold every word of the query, best first. */
export type Search = (query: string) => Item[];

/** A whole query read as one code, in any of the ways that it is printed. */
function withCode(entries: readonly Entry[], query: string): Entry[] {
  const typed = fold(withoutSeparators(query));
  if (typed.length < SHORTEST_CODE || !/\d/.test(typed)) return [];
  const key = codeKey(typed);
  return entries.filter(
    ({ codes }) => codes && (codes.includes(typed) || codes.includes(key)),
  );
}

function holdsAll(text: string, terms: string[]): boolean {
  for (let at = 0; at < terms.length; at++)
    if (!text.includes(terms[at]!)) return false;
  return true;
}

function ranked(found: readonly Entry[], terms: string[]): Item[] {
  const phrase = ` ${terms.join(' ')}`;
  const startsName: Item[] = [];
  const startsWordInName: Item[] = [];
  const startsWord: Item[] = [];
  const inName: Item[] = [];
  const elsewhere: Item[] = [];
  found.forEach(({ item, name, text }) => {
    // The text begins with the name.
    const at = text.indexOf(phrase);
    if (at === 0) startsName.push(item);
    else if (at >= name.length) startsWord.push(item);
    else if (at > 0) startsWordInName.push(item);
    else if (holdsAll(name, terms)) inName.push(item);
    else elsewhere.push(item);
  });
  return startsName.concat(startsWordInName, startsWord, inName, elsewhere);
}

/**
 * Words and kinds match first, and only a word that is found nowhere is corrected.
 * `extraText` adds what other records say of an item, such as its room.
 */
export function createSearch(
  items: readonly Item[],
  extraText: (item: Item) => string = () => '',
  categories: Readonly<Record<string, Category>> = {},
): Search {
  const folded = memoize(searchable);
  const entries = items.map((item): Entry => {
    const { name, text, codes } = entryOf(item);
    return {
      item,
      name,
      codes,
      category: categories[item.categoryId],
      kind: undefined,
      text: [text, folded(extraText(item))].join(' \n '),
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
      // Someone who owns no couch did not mean "pouch".
      if (
        exact.length > 0 ||
        term.kinds?.length ||
        holding(entries, term).length > 0
      ) {
        found = exact;
        return term.text;
      }
      const meant = found.length > 0 ? corrections(term.text) : [];
      const before = found;
      found = [
        ...new Set(
          meant.flatMap(text => holding(before, { text, kinds: null })),
        ),
      ];
      return meant[0] ?? term.text;
    });

    // A MacBook is a laptop, and a laptop desk only mentions one.
    const groups = terms.some(({ kinds }) => kinds?.length)
      ? partition(found, isOfKind(terms.flatMap(({ kinds }) => kinds ?? [])))
      : [found];
    const byText = groups
      .map(group => ranked(group, understood))
      .reduce((one, other) => one.concat(other));
    const byCode = withCode(entries, query).map(entry => entry.item);
    return byCode.length > 0 ? [...new Set([...byText, ...byCode])] : byText;
  };
}
