import { sortBy, uniq } from 'es-toolkit/array';
import { once } from 'es-toolkit/function';

import { allKinds, type Kind } from './kind';
import {
  addPhrase,
  findPhrases,
  type PhraseBook,
  pluralOf,
  tokensOf,
} from './phrases';
import type { Terms } from './row';

/** One thing that a phrase can mean, and which of the kind's lists has it. */
export interface Sense {
  kind: Kind;
  among: keyof Terms;
}

/** Phrases in which the name of a thing only describes something else. */
const NO_THINGS = `
  boot cut, cap sleeve, cap sleeves, cap toe, short sleeve, short sleeves,
  short sleeved, top handle, zip top, tie dye, scarf print, scarf neck,
  shawl collar, paper bag, o ring, d ring, ring detail, peter pan,
  chain strap, cast iron, wrought iron, table top, glass top, marble top,
  wood top, counter top, pillow top, dishwasher safe, oven safe,
  microwave safe, mickey mouse, minnie mouse, toy story, propane tank,
  gas tank, fuel tank, bubble wrap, gift wrap, bottle cap, hub cap, fuel cap,
  paper weight, battery powered, battery operated, battery health,
  battery life, wall mounted, satellite dish, mouse trap`;

function addTerm(book: PhraseBook<Sense>, term: string, sense: Sense): void {
  const tokens = tokensOf(term);
  const last = tokens.length - 1;
  const word = tokens[last]!;
  const plural = pluralOf(word);
  addPhrase(book, tokens, sense);
  if (plural !== word) {
    tokens[last] = plural;
    addPhrase(book, tokens, sense);
  } else if (sense.among !== 'lines') {
    // One "ankle boot" is boots, but "short" and "flat" are mostly adjectives.
    tokens[last] = word.slice(0, -1);
    addPhrase(book, tokens, last > 0 ? sense : { ...sense, among: 'hints' });
  }
}

/** Whether its own name is too loose to decide, as "top" is. */
function isNamedByHint({ noun, terms }: Kind): boolean {
  return terms.hints?.split(', ').includes(noun) ?? false;
}

/** Every word for a thing. It is built when the first name is read. */
export const kindBook = once(() => {
  const book: PhraseBook<Sense> = {};
  for (const kind of allKinds()) {
    const own: Sense = { kind, among: 'words' };
    if (!isNamedByHint(kind)) addTerm(book, kind.noun, own);
    if (!kind.isGroup && kind.plural !== pluralOf(kind.noun))
      addPhrase(book, tokensOf(kind.plural), own);
    for (const [among, terms] of Object.entries(kind.terms) as [
      keyof Terms,
      string?,
    ][]) {
      const sense = { kind, among };
      for (const term of terms?.split(',') ?? []) addTerm(book, term, sense);
    }
  }
  for (const phrase of NO_THINGS.split(',')) addPhrase(book, tokensOf(phrase));
  return book;
});

/**
 * The kinds that the whole of `text` is a name for: "couches" gives the sofa.
 * "MacBook" and "whisk" give none, since neither stands for all of its kind.
 * Null when the catalogue does not know the phrase.
 */
export function kindsCalled(text: string): Kind[] | null {
  const tokens = tokensOf(text);
  const [phrase] = findPhrases(kindBook(), tokens);
  if (phrase?.start !== 0 || phrase.end < tokens.length) return null;
  const exact = phrase.meanings.filter(
    ({ kind, among }) =>
      among === 'words' ||
      (isNamedByHint(kind) && pluralOf(tokens.join(' ')) === kind.plural),
  );
  return uniq(exact.map(({ kind }) => kind));
}

const searchable = once(() => {
  const spaced = (text: string): string => ` ${tokensOf(text).join(' ')} `;
  return sortBy(allKinds(), [kind => kind.noun.length]).map(kind => ({
    kind,
    name: spaced(`${kind.noun}, ${kind.plural}`),
    others: spaced(Object.values(kind.terms).join()),
  }));
});

/** The kinds with words that start as the typed ones do, best first. */
export function searchKinds(query: string): Kind[] {
  const starts = tokensOf(query).map(token => ` ${token}`);
  const typed = starts.join('');
  const holds = (text: string): boolean =>
    starts.length > 0 && starts.every(start => text.includes(start));
  const found = searchable().filter(({ name, others }) => holds(name + others));
  const ranked = [
    ...found.filter(({ name }) => name.startsWith(typed)),
    ...found.filter(({ name }) => holds(name)),
    ...found.filter(({ others }) => `,${others}`.includes(`,${typed}`)),
    ...found,
  ].map(({ kind }) => kind);
  return uniq([...(kindsCalled(query) ?? []), ...ranked]);
}
