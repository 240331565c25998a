import { groupBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';

import { totalIn } from '../../basics/money';
import {
  CATEGORY_COLOURS,
  type CategoryColour,
  type Item,
} from '../../schemas';
import { type Home, valueIn } from '../browse';

export interface CategorySlice {
  name: string;
  colour: CategoryColour;
  categoryIds: string[];
  totalMinor: number;
  itemCount: number;
}

/** More slices than this are too thin to tell apart, or to tap. */
const MOST_SLICES = 5;

/** Categories may share a colour, but slices may not. */
function inDistinctColours(slices: CategorySlice[]): CategorySlice[] {
  const spare = CATEGORY_COLOURS.filter(colour =>
    slices.every(slice => slice.colour !== colour),
  );
  return slices.map((slice, index) =>
    slices.slice(0, index).some(({ colour }) => colour === slice.colour)
      ? { ...slice, colour: spare.shift() ?? slice.colour }
      : slice,
  );
}

/**
 * The value of owned items by category, largest first, with the smallest joined
 * into one. Until something has a value, they are ranked by number of items.
 */
export function categorySlices(
  owned: readonly Item[],
  home: Home,
): CategorySlice[] {
  const byCategory = groupBy(owned, item => item.categoryId);
  const all = Object.values(home.categories).map(({ id, name, colour }) => {
    const items = byCategory[id] ?? [];
    const { totalMinor } = totalIn(home.currency, items, item =>
      valueIn(home, item),
    );
    return {
      name,
      colour,
      categoryIds: [id],
      totalMinor,
      itemCount: items.length,
    };
  });
  const valued = all.some(slice => slice.totalMinor > 0);
  const slices = all
    .filter(slice => (valued ? slice.totalMinor : slice.itemCount) > 0)
    .sort((a, b) => b.totalMinor - a.totalMinor || b.itemCount - a.itemCount);

  if (slices.length > MOST_SLICES) {
    const rest = slices.splice(MOST_SLICES - 1);
    slices.push({
      name: `${rest.length} more`,
      colour: 'grey',
      categoryIds: rest.flatMap(slice => slice.categoryIds),
      totalMinor: sumBy(rest, slice => slice.totalMinor),
      itemCount: sumBy(rest, slice => slice.itemCount),
    });
  }
  return inDistinctColours(slices);
}
