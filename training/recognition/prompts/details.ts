import type {
  Department,
  Fabric,
  Length,
  Pattern,
  Sleeves,
} from '../../../core/src/schemas';

const sleeves: Record<Sleeves, string[]> = {
  strapless: ['strapless clothing'],
  sleeveless: ['sleeveless clothing'],
  short: ['short sleeve clothing'],
  'three-quarter': ['3/4 sleeve clothing'],
  long: ['long sleeve clothing'],
};

const length: Record<Length, string[]> = {
  waist: ['cropped clothing'],
  hip: ['hip length clothing'],
  thigh: ['mini length clothing'],
  knee: ['knee length clothing'],
  calf: ['midi length clothing'],
  ankle: ['maxi length clothing'],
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

/** What is asked about a garment besides its kind. */
export const DETAILS = { sleeves, length, pattern, fabric, department };
