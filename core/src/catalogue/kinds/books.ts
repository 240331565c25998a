import type { Rows } from '../row';

export const BOOKS = {
  book: {
    includes: 'novel, paperback, hardback, hardcover, biography, Bible, Quran',
    category: 'books',
    life: 25,
    source: 'NJC',
    floor: 50,
    logsUse: false,
    usd: [10, 20, 45],
    resale: 'book',
    care: 'book',
  },
  textbook: {
    is: 'book',
    words: 'text book, coursebook',
    life: 6,
    floor: 10,
    usd: [35, 90, 220],
  },
  'reference-book': {
    is: 'book',
    includes:
      'dictionary, encyclopedia, encyclopaedia, atlas, thesaurus, guidebook, travel guide',
    usd: [20, 45, 130],
  },
  cookbook: {
    is: 'book',
    words: 'cookery book, recipe book, cook book',
    usd: [15, 30, 55],
  },
  'childrens-book': {
    is: 'book',
    noun: 'children’s book',
    words: 'kids book, picture book, storybook',
    life: 10,
    floor: 10,
    usd: [6, 12, 25],
  },
  'art-book': { is: 'book', words: 'coffee table book', usd: [25, 55, 160] },
  comic: {
    is: 'book',
    words: 'comic book',
    includes: 'graphic novel, manga',
    usd: [4, 15, 50],
  },
  magazine: { is: 'book', life: 2, floor: 10, usd: [5, 9, 20] },
  'sheet-music': {
    is: 'book',
    plural: 'books of sheet music',
    words: 'songbook, music book',
  },
  disc: {
    group: true,
    category: 'books',
    life: 10,
    floor: 10,
    logsUse: false,
    usd: [6, 15, 35],
    resale: 'book',
    care: 'disc',
  },
  dvd: {
    is: 'disc',
    noun: 'DVD',
    includes: 'Blu-ray, VHS, video tape',
    hints: 'box set, boxset',
  },
  cd: {
    is: 'disc',
    noun: 'CD',
    words: 'compact disc',
    includes: 'cassette, audiobook',
  },
} as const satisfies Rows;
