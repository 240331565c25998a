import { sortBy } from 'es-toolkit/array';

const ASCII = /^[\t-~]*$/;

/**
 * Latin, Greek and Cyrillic accents, and Hebrew and Arabic vowel points.
 * Other scripts' combining marks spell the word, so they stay.
 */
const ACCENTS =
  /[\u0300-\u036f]|[\u0591-\u05bd]|[\u05c1\u05c2]|[\u064b-\u065f]/g;

/** Letters that Unicode does not take apart, though people type them plain. */
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '’': "'",
  '‘': "'",
};
const SPECIAL_LETTERS = new RegExp(
  `[${Object.keys(PLAIN_LETTERS).join('')}]`,
  'g',
);

/** Spaces, symbols and punctuation: ASCII, Latin-1, general and East Asian. */
const BETWEEN_WORDS =
  /[\s!-/:-@[-`{-~\u00a0-\u00bf\u2000-\u206f\u3000-\u3003]+/;

/** Text as it is compared: without case or accents. */
export function fold(text: string): string {
  if (ASCII.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS, '')
    .replace(SPECIAL_LETTERS, letter => PLAIN_LETTERS[letter] ?? letter);
}

export function wordsOf(folded: string): string[] {
  return folded.split(BETWEEN_WORDS).filter(Boolean);
}

/** The folded words, one space apart. */
export function plainWords(text: string): string {
  return wordsOf(fold(text)).join(' ');
}

/** Orders names as people do: no case or accents, and "Box 2" before "Box 10". */
export function sortKey(text: string): string {
  return fold(text).replace(/\d+/g, digits => digits.padStart(8, '0'));
}

/** For short lists. A long one computes `sortKey` once for each row. */
export function compareText(a: string, b: string): number {
  const first = sortKey(a);
  const second = sortKey(b);
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

export function sortByName<T extends { name: string }>(
  rows: readonly T[],
): T[] {
  const keyed = rows.map(row => ({ row, key: sortKey(row.name) }));
  return sortBy(keyed, ['key']).map(({ row }) => row);
}
