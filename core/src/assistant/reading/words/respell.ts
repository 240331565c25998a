import { minBy } from 'es-toolkit/array';
import { memoize, once } from 'es-toolkit/function';

import { createSpeller } from '../../../belongings/search';
import { allKinds } from '../../../catalogue';
import { COLOURS, FABRICS } from '../../../schemas';

import { cueBook } from './cues';
import { dressingBook } from './dressing';
import { ARTICLES, FILLER, fillerPhrases } from './filler';
import type { HomeWords } from './homeWords';
import { termFor } from './terms';
import { TIME_WORDS } from './times';

/** With more strange words than this it is another language, or no question. */
export const MOST_SLIPS = 6;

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
  if (typed.endsWith('in') && word === `${typed}g`) return true;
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

const SOUNDS: [RegExp, string][] = [
  [/^wh/, 'w'],
  [/pt$/, 't'],
  [/ould$/, 'ud'],
  [/gh/, ''],
  [/ph/, 'f'],
  [/x/, 's'],
  [/tch/, 'ch'],
  [/dge/, 'j'],
  [/(?<=v)e(?=ry)|(?<=f)t(?=en)/, ''],
  [/oes$/, 'oos'],
  [/c(?=[eiy])|z/g, 's'],
  [/ck|c(?!h)/g, 'k'],
  [/ew$/, 'ue'],
  [/les$/, 'als'],
  [/(?<=..)in[gk]$/, 'in'],
  [/(?<=..[^aeio])e(?=s?$)/, ''],
  [/(?<=...)[aeo]r$/, 'a'],
  [/[aeiouy]*([eiou]|[ae][ei])(?=r)|(?<=.)ee|(?<=.)ea|ie/g, 'e'],
  [/ou|oo/g, 'o'],
  [/e?y$/, 'i'],
];

/** Alike for "worth" and "werth". With `isLoose`, any vowel is as good as another. */
function soundOf(word: string, isLoose: boolean): string {
  const sound = SOUNDS.reduce((it, [from, to]) => it.replace(from, to), word);
  return undoubled(isLoose ? sound.replace(/[aeiouy]+/g, 'a') : sound);
}

/** The words that questions are made of, and so are mistyped most. */
const EVERYDAY =
  `what where when which who how many much often any anything everything something should does have
  worth value cost price paid pay buy bought spend spent sell sale sold wear wearing worn wore use used
  expensive cheap cheapest oldest newest total money number serial receipt warranty expire expired
  lend lent borrow borrowed overdue due laundry clean dirty repair repairs replace replacing donate insure
  insurance save keep need most least last next year years month months week weeks clothes outfit
  before after expiring pack today tomorrow yesterday things stuff room still left storage laptop give back party serviced service broken monday tuesday thursday saturday`.split(
    /\s+/,
  );

/**
 * A bolder guess, for a word that leaves a question unanswerable: one that
 * sounds like it. Where a name would stand, it may be a thing that is not owned.
 */
export function guessAt(
  { text, before, after }: Record<'text' | 'before' | 'after', string>,
  { nameWords }: HomeWords,
): string | undefined {
  if (!/^[a-z]{3,20}$/.test(text)) return undefined;
  const isName =
    ARTICLES.has(before) &&
    before !== 'this' &&
    !/^(of|on|for|exp\w+|worn|used)$/.test(after);
  const [strict, loose] = [soundOf(text, false), soundOf(text, true)];
  const isAlike = (word: string, isLoose: boolean): boolean =>
    (soundOf(word, isLoose) === (isLoose ? loose : strict) &&
      /^u/.test(word) === /^u/.test(text)) ||
    (text.length > 5 && differing(text, word).every(it => it.length < 2));
  const names = [...nameWords].filter(word => word[0] === text[0]);
  const alike = [
    ...names.filter(word => isAlike(word, false)),
    ...EVERYDAY.filter(it => (!isName || it.length > 4) && isAlike(it, true)),
  ];
  // "Ware is it?" opens with a question word, and "how meny" makes a phrase.
  const rank = (word: string): number => {
    if (word.startsWith('wh')) return before ? 9 : -2;
    if (cueBook().has(`${before} ${word}`)) return -1;
    return differing(text, word).join('').length;
  };
  return minBy(alike, rank);
}
