import { groupBy } from 'es-toolkit/array';
import { once } from 'es-toolkit/function';

import { kindBook } from './kindWords';
import { labelBook } from './labelWords';
import type { PhraseBook } from './phrases';

/** In letters. Shorter words are too often a slip away from another. */
const SHORTEST = { slip: 4, wrongLetter: 5, byEar: 6 };

/** Adds the words of the phrases that count, and says whether any does. */
function gather<Meaning>(
  { meanings, before }: PhraseBook<Meaning>,
  words: Set<string>,
  counts: (meaning: Meaning) => unknown = Boolean,
): boolean {
  let isUsed = meanings?.some(counts) ?? false;
  before?.forEach((longer, word) => {
    if (!gather(longer, words, counts)) return;
    words.add(word);
    isUsed = true;
  });
  return isUsed;
}

/** Vowels and double letters are what people who spell by ear get wrong. */
function soundOf(word: string): string {
  return word.replace(/[aeiouy]/g, '').replace(/(.)\1/g, '$1');
}

const vocabulary = once(() => {
  const known = new Set<string>();
  const worn = new Set<string>();
  gather(kindBook(), known);
  gather(labelBook(), known);
  gather(kindBook(), worn, it => it.kind.garment);
  // Whole names first, and then long words: a letter is more often dropped than added.
  const rank = (word: string): number =>
    word.length + (kindBook().before?.get(word)?.meanings ? 100 : 0);
  const words = [...worn].sort().sort((one, other) => rank(other) - rank(one));
  return { known, byInitial: groupBy(words, word => word[0]!) };
});

/** A letter dropped, added or mistyped, or two in each other's place. */
function isSlip(typed: string, word: string): boolean {
  let at = 1;
  while (at < typed.length && typed[at] === word[at]) at++;
  const rejoin = (skipped: number, missed: number): boolean =>
    typed.slice(at + skipped) === word.slice(at + missed);
  if (typed.length !== word.length) return rejoin(0, 1) || rejoin(1, 0);
  const isSwap = typed[at] === word[at + 1] && typed[at + 1] === word[at];
  return isSwap
    ? rejoin(2, 2)
    : typed.length >= SHORTEST.wrongLetter && rejoin(1, 1);
}

/** The word for something to wear that an unknown word nearly is, or else itself. */
export function respelled(typed: string): string {
  const endsPhrase =
    kindBook().before?.has(typed) || labelBook().before?.has(typed);
  if (endsPhrase || typed.length < SHORTEST.slip) return typed;
  const { known, byInitial } = vocabulary();
  if (known.has(typed) || typed < 'a') return typed;
  const near = (byInitial[typed[0]!] ?? []).filter(
    word => Math.abs(word.length - typed.length) <= 2,
  );
  const slipped = near.find(word => isSlip(typed, word));
  if (slipped || typed.length < SHORTEST.byEar) return slipped ?? typed;
  const sound = soundOf(typed);
  return (
    near.find(
      word => word.length >= SHORTEST.byEar && soundOf(word) === sound,
    ) ?? typed
  );
}
