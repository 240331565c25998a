import type {
  Colour,
  Department,
  Fabric,
  Length,
  Pattern,
  Sleeves,
} from '../../../core/src/schemas';
import type { LengthQuestion } from '../../../imaging/src/recognition/sighting';

const sleeves: Record<Sleeves, string[]> = {
  strapless: ['strapless clothing'],
  sleeveless: ['sleeveless clothing'],
  short: ['short sleeve clothing'],
  'three-quarter': ['3/4 sleeve clothing'],
  long: ['long sleeve clothing'],
};

const lengths: Record<LengthQuestion, Partial<Record<Length, string[]>>> = {
  topLength: {
    waist: [
      'a crop top',
      'a cropped t-shirt',
      'a cropped sweater',
      'a cropped jacket',
      'a cropped hoodie',
      'a bolero',
    ],
    hip: [
      'a t-shirt',
      'a top',
      'a sweater',
      'a jacket',
      'a shirt',
      'a tank top',
      'a cardigan',
    ],
    thigh: ['a tunic', 'a longline top'],
  },
  legLength: {
    thigh: ['short shorts', 'hot pants'],
    knee: ['bermuda shorts', 'knee length shorts'],
    calf: ['capri pants', 'cropped jeans', 'culottes'],
    ankle: ['long pants', 'full length jeans'],
  },
  dressLength: {
    thigh: ['a mini dress'],
    knee: ['a knee length dress'],
    calf: ['a midi dress'],
    ankle: ['a maxi dress'],
  },
  skirtLength: {
    thigh: ['a mini skirt'],
    knee: ['a knee length skirt'],
    calf: ['a midi skirt'],
    ankle: ['a maxi skirt'],
  },
  coatLength: {
    hip: ['a jacket'],
    thigh: ['a short coat'],
    knee: ['a knee length coat'],
    calf: ['a long coat'],
  },
  bootLength: {
    ankle: ['ankle boots'],
    calf: ['mid-calf boots'],
    knee: ['knee high boots'],
  },
};

const colour: Partial<Record<Colour, string[]>> = {
  black: ['black clothing'],
  white: ['white clothing'],
  cream: ['cream clothing'],
  grey: ['grey clothing', 'dark grey clothing', 'light grey clothing'],
  beige: ['beige clothing', 'tan clothing'],
  brown: ['brown clothing'],
  navy: ['navy blue clothing'],
  blue: ['blue clothing', 'light blue clothing', 'royal blue clothing'],
  teal: ['teal clothing', 'turquoise clothing'],
  green: ['green clothing', 'dark green clothing', 'light green clothing'],
  olive: ['olive green clothing'],
  yellow: ['yellow clothing', 'mustard yellow clothing'],
  orange: ['orange clothing'],
  red: ['red clothing'],
  burgundy: ['burgundy clothing'],
  pink: ['pink clothing', 'light pink clothing', 'hot pink clothing'],
  purple: ['purple clothing', 'lilac clothing'],
  multi: ['multicolored clothing'],
};

const pattern: Record<Pattern, string[]> = {
  solid: ['plain solid color clothing'],
  striped: ['striped clothing'],
  checked: ['plaid clothing'],
  dotted: ['polka dot clothing'],
  floral: ['floral print clothing'],
  graphic: ['graphic print clothing'],
  patterned: ['patterned clothing'],
};

/** Only fabrics that a photo can show. Fur is left out: a hood's trim passes for it. */
const fabric: Partial<Record<Fabric | 'none' | 'padded', string[]>> = {
  none: ['cotton clothing', 'polyester clothing', 'nylon clothing', 'clothing'],
  padded: ['quilted padded clothing'],
  knit: ['knitted clothing'],
  tweed: ['tweed clothing'],
  fleece: ['polar fleece clothing'],
  denim: ['denim clothing'],
  corduroy: ['corduroy clothing'],
  leather: ['leather clothing'],
  suede: ['suede clothing'],
  satin: ['satin clothing'],
  lace: ['lace clothing'],
  velvet: ['velvet clothing'],
  sequin: ['sequin clothing'],
  straw: ['woven straw clothing'],
};

const department: Record<Exclude<Department, 'anyone'>, string[]> = {
  women: ["women's clothing"],
  men: ["men's clothing"],
  children: ["children's clothing", 'baby clothing'],
};

/** Neat would pass in a relaxed office. Casual and party would not. */
const style = {
  sporty: ['sportswear clothing'],
  casual: ['casual clothing'],
  neat: ['smart casual clothing'],
  smart: ['office clothing'],
  party: ['party clothing'],
};

/** What is asked about a garment besides its kind. */
export const DETAILS = {
  sleeves,
  ...lengths,
  colour,
  pattern,
  fabric,
  department,
  style,
};
