import type { CategoryKind, Fields } from '@almirah/core/schemas';

export interface DemoBelonging {
  name: string;
  /** The Fluent Emoji that pictures it. */
  emoji: string;
  kind: CategoryKind;
  room: string;
  price: number;
  monthsOld: number;
  /** Used about once in so many days; zero for never. */
  every: number;
  /** Not used for so many days. */
  unusedFor?: number;
  fields?: Fields<'items'>;
}

type Line = [
  name: string,
  emoji: string,
  room: string,
  price: number,
  monthsOld: number,
  every: number,
];

const LINES: Partial<Record<CategoryKind, Line[]>> = {
  electronics: [
    ['Laptop', 'laptop', 'Office', 1800, 14, 2],
    ['Phone', 'mobile-phone', 'Bedroom', 900, 5, 1],
    ['Mirrorless camera', 'camera', 'Office', 1000, 24, 20],
    ['Headphones', 'headphone', 'Office', 280, 9, 3],
    ['Television', 'television', 'Living room', 850, 23, 4],
    ['Inkjet printer', 'printer', 'Office', 140, 50, 40],
    ['Games console', 'video-game', 'Living room', 500, 3, 9],
    ['Mechanical keyboard', 'keyboard', 'Office', 130, 7, 6],
    ['Kitchen radio', 'radio', 'Kitchen', 70, 62, 14],
  ],
  furniture: [
    ['Two-seat sofa', 'couch-and-lamp', 'Living room', 1900, 22, 10],
    ['Oak bed', 'bed', 'Bedroom', 1400, 38, 10],
    ['Dining chair', 'chair', 'Kitchen', 160, 10, 12],
    ['Filing cabinet', 'file-cabinet', 'Office', 220, 44, 30],
    ['Wall mirror', 'mirror', 'Bedroom', 180, 6, 12],
  ],
  appliances: [
    ['Electric fondue set', 'fondue', 'Kitchen', 90, 36, 60],
    ['Smart bulbs', 'light-bulb', 'Living room', 85, 1, 8],
  ],
  tools: [
    ['Toolbox', 'toolbox', 'Garage', 190, 30, 35],
    ['Hand saw', 'carpentry-saw', 'Garage', 35, 48, 70],
    ['Step ladder', 'ladder', 'Garage', 110, 8, 45],
  ],
  household: [
    ['Blue suitcase', 'luggage', 'Garage', 240, 18, 80],
    ['Cast-iron pan', 'cooking', 'Kitchen', 75, 11, 5],
    ['Stoneware teapot', 'teapot', 'Kitchen', 48, 2, 6],
    ['Umbrella', 'umbrella', 'Living room', 32, 0, 15],
    ['Picnic basket', 'basket', 'Garage', 55, 40, 50],
  ],
  sports: [
    ['City bicycle', 'bicycle', 'Garage', 720, 28, 8],
    ['Two-person tent', 'tent', 'Garage', 310, 20, 90],
    ['Skis', 'skis', 'Garage', 540, 47, 0],
    ['Skateboard', 'skateboard', 'Garage', 120, 33, 0],
    ['Badminton set', 'badminton', 'Garage', 65, 4, 21],
  ],
  books: [['Cookbooks', 'books', 'Kitchen', 150, 26, 16]],
  luxury: [
    ['Wristwatch', 'watch', 'Bedroom', 980, 31, 2],
    ['Sapphire ring', 'ring', 'Bedroom', 2400, 58, 25],
    ['Fountain pen', 'fountain-pen', 'Office', 210, 16, 11],
  ],
  collectibles: [
    ['Violin', 'violin', 'Living room', 950, 70, 30],
    ['Electric guitar', 'guitar', 'Living room', 640, 4, 7],
    ['Telescope', 'telescope', 'Office', 420, 27, 55],
  ],
  keepsakes: [
    ['Grandmother’s clock', 'mantelpiece-clock', 'Living room', 260, 96, 0],
    ['First teddy bear', 'teddy-bear', 'Bedroom', 25, 300, 0],
    ['Clay vase', 'amphora', 'Living room', 80, 41, 0],
  ],
};

const DETAILS: Record<string, Pick<DemoBelonging, 'unusedFor' | 'fields'>> = {
  Laptop: {
    fields: {
      model: '14-inch, 1 TB',
      serial: 'LT4K-20931-77',
      insuranceNote: 'Named on the contents policy.',
    },
  },
  'Mirrorless camera': {
    unusedFor: 142,
    fields: {
      serial: 'MC-5530812',
      barcode: '036000291452',
      resaleValueMinor: 52_000,
      replacementCostMinor: 110_000,
      resaleNote: 'The box and a spare battery are in the filing cabinet.',
    },
  },
  'Inkjet printer': { unusedFor: 190, fields: { condition: 'fair' } },
  'Kitchen radio': { fields: { condition: 'poor' } },
  'Electric fondue set': { unusedFor: 250 },
  'Blue suitcase': { fields: { status: 'stored' } },
  'Picnic basket': { unusedFor: 170 },
  'City bicycle': {
    unusedFor: 118,
    fields: { maintenanceNote: 'Tyres at 4.5 bar. Oil the chain monthly.' },
  },
  'Dining chair': { fields: { quantity: 4 } },
  'Smart bulbs': { fields: { quantity: 5 } },
  Skis: { fields: { status: 'for_sale', place: 'Top shelf' } },
  Skateboard: { fields: { status: 'for_sale' } },
  Violin: { unusedFor: 210 },
  'Grandmother’s clock': {
    fields: {
      sentimental: true,
      story:
        'It stood on her mantelpiece for fifty years and always ran four minutes fast, so that nobody would miss the train.',
    },
  },
  'First teddy bear': { fields: { sentimental: true, condition: 'fair' } },
};

/** These came with no price, and are valued by estimates. */
export const HAND_ME_DOWNS = [
  { name: 'Saxophone', emoji: 'saxophone', room: 'Living room' },
  { name: 'Desktop computer', emoji: 'desktop-computer', room: 'Office' },
];

export const BELONGINGS: DemoBelonging[] = Object.entries(LINES).flatMap(
  ([kind, lines]) =>
    lines.map(([name, emoji, room, price, monthsOld, every]) => ({
      name,
      emoji,
      kind: kind as CategoryKind,
      room,
      price,
      monthsOld,
      every,
      ...DETAILS[name],
    })),
);
