import type { Rows } from '../row';

export const KEEPSAKES = {
  keepsake: {
    group: true,
    words: 'memento',
    includes: 'memory box, keepsake box, urn',
    hints: 'heirloom',
    category: 'keepsakes',
    life: 0,
    floor: 10,
    logsUse: false,
    usd: [10, 30, 120],
    resale: 'personal',
    care: 'keepsake',
  },
  'photo-album': {
    is: 'keepsake',
    words: 'photograph album, photo book',
    includes: 'wedding album, family album, scrapbook, yearbook, baby book',
    hints: 'album',
    usd: [15, 45, 300],
  },
  photograph: { is: 'keepsake', words: 'photo', usd: [2, 15, 100] },
  letters: {
    is: 'keepsake',
    includes: 'love letter, postcard, greeting card, birthday card',
    usd: [1, 5, 20],
  },
  diary: { is: 'keepsake', words: 'journal', usd: [8, 20, 50] },
  medal: { is: 'keepsake', includes: 'trophy, award, plaque' },
  certificate: {
    is: 'keepsake',
    includes: 'diploma, passport, documents, deeds',
    usd: [10, 35, 160],
  },
  souvenir: {
    is: 'keepsake',
    includes: 'fridge magnet, magnet, seashell',
    usd: [4, 15, 60],
  },
} as const satisfies Rows;
