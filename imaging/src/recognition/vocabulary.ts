import { type Colour, COLOURS, type GarmentType } from '@almirah/core/schemas';

// The network's outputs in order, as in training/garments/vocabulary.py.

/** Types that look alike share a family. One more score means "no garment". */
export const TYPE_FAMILIES: GarmentType[][] = [
  ['t-shirt'],
  ['polo'],
  ['shirt'],
  ['blouse'],
  ['tank'],
  ['long-sleeve', 'sweater'],
  ['hoodie'],
  ['blazer'],
  ['jacket', 'coat'],
  ['trousers', 'jeans', 'leggings'],
  ['shorts'],
  ['skirt'],
  ['dress'],
  ['sneakers', 'boots', 'sandals', 'heels', 'shoes'],
  ['hat'],
];

export const SCORED_TYPES = TYPE_FAMILIES.flat();

export const SCORED_COLOURS: Colour[] = COLOURS.filter(
  colour => colour !== 'gold' && colour !== 'silver',
);
