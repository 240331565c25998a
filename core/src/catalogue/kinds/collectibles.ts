import type { Rows } from '../row';

export const COLLECTIBLES = {
  collectible: {
    group: true,
    words: 'collectable',
    category: 'collectibles',
    life: 0,
    floor: 10,
    logsUse: false,
    usd: [15, 80, 600],
    resale: 'collectible',
    care: 'collectible',
  },
  antique: {
    is: 'collectible',
    group: true,
    hints: 'antique',
    usd: [100, 500, 4000],
  },
  artwork: {
    is: 'collectible',
    group: true,
    words: 'work of art',
    hints: 'art',
    usd: [80, 450, 4000],
    care: 'art',
  },
  painting: {
    is: 'artwork',
    includes: 'watercolour, watercolor, oil on canvas, portrait',
  },
  'art-print': {
    is: 'artwork',
    includes: 'lithograph, etching, screenprint, woodcut, signed print',
    hints: 'print, drawing, sketch',
    usd: [30, 160, 1200],
  },
  sculpture: { is: 'artwork', includes: 'statue, carving', hints: 'bust' },
  'art-pottery': {
    is: 'artwork',
    plural: 'pieces of art pottery',
    words: 'studio pottery',
    includes: 'art glass',
    hints: 'pottery, ceramics',
    usd: [35, 140, 900],
  },
  figurine: {
    is: 'collectible',
    words: 'statuette',
    lines: 'Funko, Hummel, Lladro, Warhammer',
    hints: 'figure, miniature',
    usd: [12, 45, 300],
  },
  'scale-model': {
    is: 'collectible',
    includes:
      'model car, model ship, model boat, model plane, model kit, diecast car',
    lines: 'Airfix',
    hints: 'diecast',
    usd: [20, 65, 280],
  },
  'vinyl-record': {
    is: 'collectible',
    words: 'record, LP, vinyl album',
    hints: 'vinyl',
    usd: [18, 30, 70],
    care: 'disc',
  },
  coin: {
    is: 'collectible',
    includes: 'banknote, coin album',
    usd: [5, 45, 600],
  },
  stamp: {
    is: 'collectible',
    includes: 'stamp album, first day cover',
    usd: [2, 25, 400],
  },
  'trading-card': {
    is: 'collectible',
    includes: 'Pokemon card, baseball card, football card, sports card',
    lines: 'Magic the Gathering',
    usd: [2, 25, 400],
  },
  memorabilia: {
    is: 'collectible',
    plural: 'pieces of memorabilia',
    includes:
      'autograph, signed shirt, signed jersey, signed ball, signed photo, signed poster, pin badge',
  },
  'rare-book': {
    is: 'collectible',
    words: 'first edition, antique book, antiquarian book',
    usd: [60, 300, 3000],
    care: 'book',
  },
  mineral: {
    is: 'collectible',
    includes: 'fossil specimen, geode, gemstone, meteorite, ammonite',
    hints: 'crystal, fossil',
    usd: [10, 50, 400],
  },
  typewriter: { is: 'collectible', usd: [90, 240, 650] },
  'bottle-of-wine': {
    is: 'collectible',
    plural: 'bottles of wine',
    words: 'wine bottle',
    includes: 'bottle of champagne, bottle of port, case of wine',
    hints: 'wine, champagne',
    usd: [12, 35, 200],
    care: 'wine',
  },
  'bottle-of-spirits': {
    is: 'collectible',
    plural: 'bottles of spirits',
    includes:
      'whisky, whiskey, bourbon, single malt, bottle of rum, bottle of gin, bottle of brandy, bottle of vodka',
    hints: 'rum, gin, brandy',
    usd: [25, 65, 350],
    care: 'wine',
  },
  sword: {
    is: 'collectible',
    includes: 'katana, dagger, sabre',
    usd: [70, 280, 1800],
  },
} as const satisfies Rows;
