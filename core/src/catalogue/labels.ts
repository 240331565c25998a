import {
  type Colour,
  type Formality,
  type GarmentType,
  type Occasion,
  OCCASIONS,
  type Pattern,
  type Season,
  type Slot,
  type Weather,
} from '../schemas';

export const TYPE_LABELS: Record<GarmentType, string> = {
  't-shirt': 'T-shirt',
  polo: 'Polo shirt',
  shirt: 'Shirt',
  blouse: 'Blouse',
  tank: 'Tank top',
  'long-sleeve': 'Long-sleeve top',
  sweater: 'Sweater',
  hoodie: 'Hoodie',
  cardigan: 'Cardigan',
  blazer: 'Blazer',
  jacket: 'Jacket',
  coat: 'Coat',
  waistcoat: 'Waistcoat',
  suit: 'Suit',
  trousers: 'Trousers',
  jeans: 'Jeans',
  leggings: 'Leggings',
  shorts: 'Shorts',
  skirt: 'Skirt',
  dress: 'Dress',
  jumpsuit: 'Jumpsuit',
  swimsuit: 'Swimsuit',
  sneakers: 'Sneakers',
  boots: 'Boots',
  sandals: 'Sandals',
  heels: 'Heels',
  shoes: 'Shoes',
  bag: 'Bag',
  hat: 'Hat',
  scarf: 'Scarf',
  belt: 'Belt',
  jewellery: 'Jewellery',
  watch: 'Watch',
  sunglasses: 'Sunglasses',
  tie: 'Tie',
  gloves: 'Gloves',
  socks: 'Socks',
  underwear: 'Underwear',
  bra: 'Bra',
};

export const SLOT_PLURALS: Record<Slot, string> = {
  top: 'Tops',
  layer: 'Layers',
  bottom: 'Bottoms',
  'one-piece': 'Dresses',
  shoes: 'Shoes',
  accessory: 'Accessories',
};

export const COLOUR_LABELS: Record<Colour, string> = {
  black: 'Black',
  white: 'White',
  cream: 'Cream',
  grey: 'Grey',
  beige: 'Beige',
  brown: 'Brown',
  navy: 'Navy',
  blue: 'Blue',
  teal: 'Teal',
  green: 'Green',
  olive: 'Olive',
  yellow: 'Yellow',
  orange: 'Orange',
  red: 'Red',
  burgundy: 'Burgundy',
  pink: 'Pink',
  purple: 'Purple',
  gold: 'Gold',
  silver: 'Silver',
  multi: 'Multicoloured',
};

export const PATTERN_LABELS: Record<Pattern, string> = {
  solid: 'Plain',
  striped: 'Striped',
  checked: 'Checked',
  dotted: 'Dotted',
  floral: 'Floral',
  graphic: 'Graphic',
  patterned: 'Patterned',
};

export const SEASON_LABELS: Record<Season, string> = {
  all: 'All year',
  spring: 'Spring',
  summer: 'Summer',
  autumn: 'Autumn',
  winter: 'Winter',
};

export const FORMALITY_LABELS: Record<Formality, string> = {
  sporty: 'Sporty',
  casual: 'Casual',
  smart: 'Smart',
  formal: 'Formal',
};

export const WEATHER_LABELS: Record<Weather, string> = {
  cold: 'Cold',
  mild: 'Mild',
  hot: 'Hot',
};

export const OCCASION_LABELS: Record<Occasion, string> = {
  casual: 'Casual',
  work: 'Work',
  party: 'Party',
  sport: 'Sport',
};

/** An outfit's occasion is one of ours, or whatever the owner typed. */
export function occasionLabel(occasion: string): string {
  const known = OCCASIONS.find(id => id === occasion);
  return known ? OCCASION_LABELS[known] : occasion;
}

/** The type as it is written inside a sentence. */
export function typeNoun(type: GarmentType): string {
  return type === 't-shirt'
    ? TYPE_LABELS[type]
    : TYPE_LABELS[type].toLowerCase();
}
