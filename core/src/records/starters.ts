import type { CategoryColour, CategoryKind, Change } from '../schemas';

import { create } from './changes';

type Starter = [CategoryKind, string, number, string, CategoryColour];

/** Lives follow insurers' depreciation tables. A life of 0 keeps the value. */
const STARTER_CATEGORIES: readonly Starter[] = [
  ['electronics', 'Electronics', 5, 'laptop', 'blue'],
  ['furniture', 'Furniture', 12, 'sofa', 'brown'],
  ['clothing', 'Clothing', 4, 'hanger', 'indigo'],
  ['appliances', 'Appliances', 10, 'washing-machine', 'teal'],
  ['tools', 'Tools', 15, 'hammer-wrench', 'amber'],
  ['household', 'Household', 8, 'lamp', 'green'],
  ['sports', 'Sports', 8, 'bike', 'red'],
  ['instruments', 'Instruments', 25, 'guitar-acoustic', 'purple'],
  ['books', 'Books', 10, 'book-open-variant', 'brown'],
  ['luxury', 'Luxury goods', 0, 'diamond-stone', 'purple'],
  ['collectibles', 'Collectibles', 0, 'chess-knight', 'amber'],
  ['keepsakes', 'Keepsakes', 0, 'heart', 'red'],
  ['other', 'Other', 5, 'shape', 'grey'],
];

const STARTER_ROOMS = [
  'Living room',
  'Kitchen',
  'Bedroom',
  'Bathroom',
  'Office',
  'Garage',
  'Storage',
];

/** What a new account starts with. */
export function starterChanges(): Change[] {
  return [
    ...STARTER_CATEGORIES.map(
      ([kind, name, defaultLifeYears, icon, colour]) => {
        const own = { kind, name, defaultLifeYears, icon, colour };
        return create('categories', {
          ...own,
          isClothing: kind === 'clothing',
        });
      },
    ),
    ...STARTER_ROOMS.map(name => create('rooms', { name })),
  ];
}
