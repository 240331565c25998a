import Fuse from 'fuse.js';

import { wordsOf } from '../../basics/text';

/** Shorter words are one slip away from too many others. */
const SHORTEST_CORRECTED = 4;
/** Slips per letter: one in a word of four to six letters, two from seven. */
const TOLERANCE = 0.3;
const MOST_CORRECTIONS = 3;

export type Speller = (word: string) => string[];

function swappedPairs(word: string): string[] {
  return Array.from(
    { length: word.length - 1 },
    (_, at) =>
      word.slice(0, at) +
      word.charAt(at + 1) +
      word.charAt(at) +
      word.slice(at + 2),
  );
}

/**
 * One slip leaves a word's start or its end intact. Fuse is slow without a
 * JIT, so it sees only the words that pass this test.
 */
function lookalikes(word: string, vocabulary: readonly string[]): string[] {
  const start = word.slice(0, 2);
  const end = word.slice(-2);
  return vocabulary.filter(
    known =>
      (known.startsWith(start) || known.endsWith(end)) &&
      Math.abs(known.length - word.length) <= 2,
  );
}

/** Finds the words of `text` that a mistyped word was likely meant to be. */
export function createSpeller(text: string): Speller {
  // Dropping repeats first leaves far less for the slower split into words.
  const distinct = [...new Set(text.split(' '))].join(' ');
  const known = new Set(wordsOf(distinct));
  const vocabulary = [...known];

  return word => {
    if (word.length < SHORTEST_CORRECTED || /\d/.test(word)) return [];
    const swapped = swappedPairs(word).filter(guess => known.has(guess));
    if (swapped.length > 0) return swapped;

    const matches = new Fuse(lookalikes(word, vocabulary), {
      threshold: TOLERANCE,
      ignoreLocation: true,
      includeScore: true,
    }).search(word, { limit: MOST_CORRECTIONS });
    return matches
      .filter(({ score }) => score === matches[0]?.score)
      .map(({ item }) => item);
  };
}
