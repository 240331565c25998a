import type {
  Category,
  CategoryColour,
  CategoryKind,
  Change,
} from '../schemas';

import { create } from './changes';

type StarterCategory = Omit<
  Category,
  'id' | 'ownerId' | 'createdAt' | 'updatedAt'
>;

function starter(
  kind: CategoryKind,
  name: string,
  defaultLifeYears: number,
  icon: string,
  colour: CategoryColour,
): StarterCategory {
  const isClothing = kind === 'clothing';
  return {
    kind,
    name,
    defaultLifeYears,
    icon,
    colour,
    isClothing,
    trackUse: true,
  };
}

/** Lives follow insurers' depreciation tables. A life of 0 keeps the value. */
const STARTER_CATEGORIES: readonly StarterCategory[] = [
  starter('electronics', 'Electronics', 5, 'laptop', 'blue'),
  starter('furniture', 'Furniture', 12, 'sofa', 'brown'),
  starter('clothing', 'Clothing', 4, 'hanger', 'indigo'),
  starter('appliances', 'Appliances', 10, 'washing-machine', 'teal'),
  starter('tools', 'Tools', 15, 'hammer-wrench', 'amber'),
  starter('household', 'Household', 8, 'lamp', 'green'),
  starter('sports', 'Sports', 8, 'bike', 'red'),
  starter('books', 'Books', 10, 'book-open-variant', 'brown'),
  starter('luxury', 'Luxury goods', 0, 'diamond-stone', 'purple'),
  starter('collectibles', 'Collectibles', 0, 'chess-knight', 'amber'),
  starter('keepsakes', 'Keepsakes', 0, 'heart', 'red'),
  starter('other', 'Other', 5, 'shape', 'grey'),
];

const STARTER_ROOMS: readonly { name: string }[] = [
  { name: 'Living room' },
  { name: 'Kitchen' },
  { name: 'Bedroom' },
  { name: 'Bathroom' },
  { name: 'Office' },
  { name: 'Garage' },
  { name: 'Storage' },
];

/** What a new account starts with. */
export function starterChanges(): Change[] {
  return [
    ...STARTER_CATEGORIES.map(fields => create('categories', fields)),
    ...STARTER_ROOMS.map(fields => create('rooms', fields)),
  ];
}
