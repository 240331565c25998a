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

/** What is left of two words once the start and end that they share are cut off. */
function differing(one: string, other: string): [string, string] {
  if (one && one[0] === other[0])
    return differing(one.slice(1), other.slice(1));
  return one && one.at(-1) === other.at(-1)
    ? differing(one.slice(0, -1), other.slice(0, -1))
    : [one, other];
}

const undoubled = (word: string): string => word.replace(/(.)\1/g, '$1');
const bySound = (word: string): string =>
  undoubled(word.replace(/[aeiouy]/g, 'a'));

/**
 * Most words that are a letter or two from a known one are other words:
 * "staying" is not "saving". So only the slips that seldom make a word count.
 */
function isSlipFor(typed: string, word: string, isName: boolean): boolean {
  const [wrong, right] = differing(typed, word);
  const isSwap = wrong.length === 2 && right === `${wrong[1]}${wrong[0]}`;
  if (isSwap || undoubled(typed) === undoubled(word)) return true;
  const { length } = word.replace(/(ed|ing|s)$/, '');
  if (length >= 6 && bySound(typed) === bySound(word)) return true;
  if (wrong.length > 1 || right.length > 1) return false;
  // Another ending is another word: "finished" is not "finishes".
  if (!isName && typed.at(-1) !== word.at(-1)) return false;
  return wrong ? length >= (isName ? 6 : 7) : word.length >= 5;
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
        isSlipFor(typed, word, nameWords.has(word) || homeWords.has(word)),
      );
      const meant = close.find(word => nameWords.has(word)) ?? close[0];
      return meant ? [[typed, meant] as const] : [];
    }),
  );
}
