import { difference } from 'es-toolkit/array';
import { memoize, once } from 'es-toolkit/function';

import { createSpeller } from '../../../belongings/search';
import { allKinds } from '../../../catalogue';
import { COLOURS, FABRICS } from '../../../schemas';

import { cueBook } from './cues';
import { dressingBook } from './dressing';
import { FILLER, fillerPhrases } from './filler';
import type { HomeWords } from './homeWords';
import { termFor } from './terms';
import { TIME_WORDS } from './times';

/** With more strange words than this it is another language, or no question. */
const MOST_SLIPS = 6;

const wordsIn = (phrases: Iterable<string>): string[] =>
  [...phrases]
    .join(' ')
    .toLowerCase()
    .split(/[ ,-]+/);

const ownWords = once(
  () =>
    new Set([
      ...wordsIn(cueBook().keys()),
      ...TIME_WORDS,
      ...COLOURS,
      ...FABRICS,
      ...wordsIn(dressingBook().keys()),
      ...FILLER,
      ...wordsIn(fillerPhrases()),
      ...wordsIn(
        allKinds().map(it => `${it.noun} ${it.plural} ${it.terms.words ?? ''}`),
      ),
    ]),
);

/** Search also takes a word for part of a longer one, which a question must not. */
function isSlipFor(typed: string, word: string): boolean {
  const extra = Math.abs(word.length - typed.length);
  if (extra > (typed.length < 7 ? 1 : 2)) return false;
  // With two new letters it is another word: "hanging" is not "hunting".
  if (difference([...new Set(word)], [...typed]).length > 1) return false;
  return (
    extra === 0 ||
    word.at(-1) === typed.at(-1) ||
    word.startsWith(typed) ||
    typed.startsWith(word)
  );
}

/** What each word that nothing knows was likely meant to be, where anything is close. */
export function correctionsFor(
  words: readonly string[],
  home: HomeWords,
): Map<string, string> {
  const { filters, places, categories, nameWords } = home;
  const homeWords = new Set(
    wordsIn([...filters.keys(), ...places.keys(), ...categories.keys()]),
  );
  const strange = words.filter(
    word =>
      /^[a-z]{4,20}$/.test(word) &&
      !ownWords().has(word) &&
      !homeWords.has(word) &&
      !termFor([word], home),
  );
  // A slip seldom falls on the first letter, and a goat is not a coat.
  const spellerFor = memoize((initial: string) =>
    createSpeller(
      [...homeWords, ...ownWords(), ...nameWords]
        .filter(word => word.startsWith(initial))
        .join(' '),
    ),
  );
  return new Map(
    (strange.length > MOST_SLIPS ? [] : strange).flatMap(typed => {
      const close = spellerFor(typed[0]!)(typed).filter(word =>
        isSlipFor(typed, word),
      );
      const meant = close.find(word => nameWords.has(word)) ?? close[0];
      return meant ? [[typed, meant] as const] : [];
    }),
  );
}
