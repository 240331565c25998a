import { groupBy } from 'es-toolkit/array';
import { memoize, once } from 'es-toolkit/function';

import { kindBook, type Sense } from './kindWords';
import { labelBook } from './labelWords';
import type { Found } from './phrases';

/** In letters. Shorter words are too often that near to another. */
const SHORTEST = { slip: 4, wrongLetter: 6, byEar: 7, rareName: 6 };

/** What people who spell by ear get wrong: vowels, and double letters. */
function soundOf(word: string): string {
  return word.length < SHORTEST.byEar
    ? word.replace(/e[ae]|o[eo]/, pair => `${pair[0]}*`)
    : word.slice(0, 2) +
        word
          .slice(2)
          .replace(/[aeiouy]/g, '')
          .replace(/(.)\1/g, '$1');
}

/** Garments' names of one word. Long ones first: a letter is more often dropped than added. */
const namesByInitial = once(() => {
  const names = [...kindBook().before!].flatMap(([word, { meanings }]) => {
    const counts = ({ kind, among }: Sense): unknown =>
      kind.garment &&
      (among === 'words' || word.length >= SHORTEST.rareName) &&
      (kind.noun === kind.plural || !/[^s]s$/.test(word));
    return meanings?.some(counts) ? word : [];
  });
  names.sort(
    (one, other) => other.length - one.length || (one < other ? -1 : 1),
  );
  return groupBy(
    names.map(word => ({ word, sound: soundOf(word) })),
    ({ word }) => word[0]!,
  );
});

const byInitial = memoize((phrases: Map<string, unknown>) =>
  groupBy([...phrases.keys()], word => word[0]!),
);

function isUnknown(word: string | undefined): word is string {
  return (
    word !== undefined &&
    word.length >= SHORTEST.slip &&
    !kindBook().before?.get(word)?.meanings &&
    !labelBook().before?.has(word)
  );
}

/** After the right first letter, one that is dropped, swapped, doubled or, if `loosely`, wrong. */
function isSlip(typed: string, word: string, loosely = false): boolean {
  if (typed[0] !== word[0] || Math.abs(typed.length - word.length) > 1)
    return false;
  let at = 1;
  while (at < typed.length && typed[at] === word[at]) at++;
  const rejoin = (skipped: number, missed: number): boolean =>
    typed.slice(at + skipped) === word.slice(at + missed);
  const isSwap = typed[at] === word[at + 1] && typed[at + 1] === word[at];
  return (
    // A park is no parka.
    (rejoin(0, 1) && (at < typed.length || word[at] === word[at - 1])) ||
    (isSwap && rejoin(2, 2)) ||
    ((loosely || typed[at] === typed[at - 1]) && rejoin(1, 0)) ||
    (loosely && rejoin(1, 1))
  );
}

function nameLike(typed: string): string | undefined {
  const names = namesByInitial()[typed[0]!] ?? [];
  const loosely = typed.length >= SHORTEST.wrongLetter;
  const heard = soundOf(typed);
  return (
    names.find(({ word }) => isSlip(typed, word, loosely)) ??
    names.find(({ sound }) => sound === heard)
  )?.word;
}

/**
 * A garment's name with its slips mended, or null if it has none. Once a noun
 * is found, only the words beside it are doubted: "runing shoes", "dress shrit".
 */
export function respelled(
  tokens: string[],
  noun?: Found<Sense>,
): string[] | null {
  let mended: string[] | null = null;
  function mend(at: number, like: (typed: string) => string | undefined): void {
    const typed = tokens[at];
    const word = isUnknown(typed) && like(typed);
    if (word) (mended ??= [...tokens])[at] = word;
  }

  if (noun) {
    const sorts = noun.longer.before;
    if (sorts)
      mend(noun.start - 1, typed =>
        byInitial(sorts)[typed[0]!]?.find(word => isSlip(typed, word)),
      );
    mend(noun.end, nameLike);
  } else {
    tokens.forEach((_, at) => mend(at, nameLike));
  }
  return mended;
}
