import type { CategoryKind } from '../../schemas';

import { CARE_OF_CLOTHES } from './clothes';
import { CARE_OF_MACHINES } from './machines';
import { CARE_OF_THINGS } from './things';

interface Care {
  maintenance: string;
  storage: string;
  resale: string;
}

const CARE = {
  ...CARE_OF_CLOTHES,
  ...CARE_OF_MACHINES,
  ...CARE_OF_THINGS,
} satisfies Record<string, Care>;
export type CareId = keyof typeof CARE;

const CARE_OF_CATEGORY: Record<CategoryKind, CareId> = {
  electronics: 'electronics',
  furniture: 'furniture',
  clothing: 'clothing',
  appliances: 'appliance',
  tools: 'tool',
  household: 'general',
  sports: 'sports',
  instruments: 'instrument',
  books: 'book',
  luxury: 'precious',
  collectibles: 'collectible',
  keepsakes: 'keepsake',
  other: 'general',
};

/** How to look after a kind of thing, or failing that a category of them. */
export function careOf(
  kind: { care: CareId } | null,
  category: CategoryKind,
): Care {
  return CARE[kind?.care ?? CARE_OF_CATEGORY[category]];
}
