import {
  type Clothing,
  type Fit,
  type GarmentType,
  type Length,
  type Sleeves,
  type Slot,
  SLOT_OF_TYPE,
} from '../../schemas';

/** The labels that decide a garment's shape on the figure. */
export type Shape = Pick<Clothing, 'sleeves' | 'length' | 'fit'>;

type Names<Value extends string> = Partial<Record<Value, string>>;

const SLEEVES: Names<Sleeves> = {
  sleeveless: 'Sleeveless',
  short: 'Short',
  'three-quarter': 'Three-quarter',
  long: 'Long',
};
const FITS: Names<Fit> = { close: 'Close', regular: 'Regular', wide: 'Wide' };

const TOPS: Names<Length> = {
  waist: 'Cropped',
  hip: 'Hip',
  thigh: 'Thigh',
  knee: 'Knee',
};
const LEGS: Names<Length> = {
  thigh: 'Short',
  knee: 'Knee',
  calf: 'Cropped',
  ankle: 'Full',
};
const SKIRTS: Names<Length> = {
  thigh: 'Mini',
  knee: 'Knee',
  calf: 'Midi',
  ankle: 'Maxi',
};
const LENGTHS_OF_SLOT: Partial<Record<Slot, Names<Length>>> = {
  top: TOPS,
  layer: TOPS,
  bottom: LEGS,
};
const LENGTHS_OF_TYPE: Partial<Record<GarmentType, Names<Length>>> = {
  coat: { hip: 'Hip', thigh: 'Thigh', knee: 'Knee', calf: 'Calf' },
  dress: SKIRTS,
  skirt: SKIRTS,
  jumpsuit: LEGS,
  boots: { ankle: 'Ankle', calf: 'Calf', knee: 'Knee', thigh: 'Thigh' },
};

/** What the owner can correct on a garment of this type, and what each choice is called. */
export function correctionsFor(type: GarmentType): {
  [Trait in keyof Shape]?: Names<NonNullable<Shape[Trait]>>;
} {
  const slot = SLOT_OF_TYPE[type];
  const length = LENGTHS_OF_TYPE[type] ?? LENGTHS_OF_SLOT[slot];
  if (!length || slot === 'shoes') return { length };
  if (slot === 'bottom') return { length, fit: FITS };
  const sleeves =
    slot === 'layer' ? SLEEVES : { ...SLEEVES, strapless: 'Strapless' };
  return { sleeves, length, fit: FITS };
}
