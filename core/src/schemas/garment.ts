import { z } from 'zod';

import { withDefaults } from './defaults';
import { id, mediaKey } from './fields';
import { FITS, stylingSchema } from './styling';

export const SLOTS = [
  'top',
  'layer',
  'bottom',
  'one-piece',
  'shoes',
  'accessory',
] as const;
export type Slot = (typeof SLOTS)[number];

export const TYPES_BY_SLOT = {
  top: [
    't-shirt',
    'polo',
    'shirt',
    'blouse',
    'tank',
    'long-sleeve',
    'sweater',
    'hoodie',
  ],
  layer: ['cardigan', 'blazer', 'jacket', 'coat', 'waistcoat', 'suit'],
  bottom: ['trousers', 'jeans', 'leggings', 'shorts', 'skirt'],
  'one-piece': ['dress', 'jumpsuit', 'swimsuit'],
  shoes: ['sneakers', 'boots', 'sandals', 'heels', 'shoes'],
  accessory: [
    'bag',
    'hat',
    'scarf',
    'belt',
    'jewellery',
    'watch',
    'sunglasses',
    'tie',
    'gloves',
    'socks',
    'underwear',
    'bra',
  ],
} as const satisfies Record<Slot, readonly string[]>;
export type GarmentType = (typeof TYPES_BY_SLOT)[Slot][number];

export const GARMENT_TYPES: readonly GarmentType[] = SLOTS.flatMap(
  (slot): readonly GarmentType[] => TYPES_BY_SLOT[slot],
);

export const SLOT_OF_TYPE = Object.fromEntries(
  SLOTS.flatMap(slot => TYPES_BY_SLOT[slot].map(type => [type, slot])),
) as Record<GarmentType, Slot>;

export const COLOURS = [
  'black',
  'white',
  'cream',
  'grey',
  'beige',
  'brown',
  'navy',
  'blue',
  'teal',
  'green',
  'olive',
  'yellow',
  'orange',
  'red',
  'burgundy',
  'pink',
  'purple',
  'gold',
  'silver',
  'multi',
] as const;
export type Colour = (typeof COLOURS)[number];

export const PATTERNS = [
  'solid',
  'striped',
  'checked',
  'dotted',
  'floral',
  'graphic',
  'patterned',
] as const;
export type Pattern = (typeof PATTERNS)[number];

export const SEASONS = ['all', 'spring', 'summer', 'autumn', 'winter'] as const;
export type Season = (typeof SEASONS)[number];

export const FORMALITIES = ['sporty', 'casual', 'smart', 'formal'] as const;
export type Formality = (typeof FORMALITIES)[number];

export const SLEEVES = [
  'strapless',
  'sleeveless',
  'short',
  'three-quarter',
  'long',
] as const;
export type Sleeves = (typeof SLEEVES)[number];

/** Where on the body the hem falls, or how high a boot reaches. */
export const LENGTHS = [
  'waist',
  'hip',
  'thigh',
  'knee',
  'calf',
  'ankle',
] as const;
export type Length = (typeof LENGTHS)[number];

export const FABRICS = [
  'cotton',
  'linen',
  'wool',
  'cashmere',
  'knit',
  'tweed',
  'fleece',
  'denim',
  'corduroy',
  'canvas',
  'leather',
  'suede',
  'fur',
  'silk',
  'satin',
  'chiffon',
  'lace',
  'velvet',
  'sequin',
  'straw',
  'synthetic',
] as const;
export type Fabric = (typeof FABRICS)[number];

/** Compared with others of its kind: a light coat is warmer than a warm shirt. */
export const WARMTHS = ['light', 'medium', 'warm'] as const;
export type Warmth = (typeof WARMTHS)[number];

/** Whom it was made for. One closet may hold a whole family's clothes. */
export const DEPARTMENTS = ['anyone', 'women', 'men', 'children'] as const;
export type Department = (typeof DEPARTMENTS)[number];

export const WEATHERS = ['cold', 'mild', 'hot'] as const;
export type Weather = (typeof WEATHERS)[number];

export const OCCASIONS = ['casual', 'work', 'party', 'sport'] as const;
export type Occasion = (typeof OCCASIONS)[number];

export const garmentType = z.enum(GARMENT_TYPES);
export const colour = z.enum(COLOURS);
export const pattern = z.enum(PATTERNS);

/** A label that is null is as the garment's name or kind says. */
export const clothingSchema = z.object({
  type: garmentType.nullable(),
  colour: colour.nullable(),
  season: z.enum(SEASONS).nullable(),
  pattern: pattern.nullable(),
  formality: z.enum(FORMALITIES).nullable(),
  sleeves: z.enum(SLEEVES).nullable(),
  length: z.enum(LENGTHS).nullable(),
  fit: z.enum(FITS).nullable(),
  fabric: z.enum(FABRICS).nullable(),
  warmth: z.enum(WARMTHS).nullable(),
  department: z.enum(DEPARTMENTS).nullable(),
  styling: stylingSchema.nullable(),
  /** What the owner said it is, or is not, for. The rest is as its kind says. */
  occasions: z.partialRecord(z.enum(OCCASIONS), z.boolean()).nullable(),
  inLaundry: z.boolean(),
  skipSuggestions: z.boolean(),
  cutoutKey: mediaKey.nullable(),
  /** Width over height, so that a collage is laid out before pictures load. */
  cutoutAspect: z.number().positive().max(100).nullable(),
  /** The one of the item's photos that the cut-out was made from. */
  cutoutSource: id.nullable(),
});
export type Clothing = z.infer<typeof clothingSchema>;

/** What is copied with a cut-out, and goes with it. */
export const CUTOUT_FIELDS = [
  'cutoutKey',
  'cutoutAspect',
  'cutoutSource',
] as const;

export const BLANK_CLOTHING = withDefaults(clothingSchema, {});
