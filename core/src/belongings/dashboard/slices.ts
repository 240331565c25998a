import { sumBy } from 'es-toolkit/math';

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
  const totals = new Map<string, number>();
  const counts = new Map<string, number>();
  for (const item of owned) {
    counts.set(item.categoryId, (counts.get(item.categoryId) ?? 0) + 1);
    if (item.currency !== home.currency) continue;
    totals.set(
      item.categoryId,
      (totals.get(item.categoryId) ?? 0) + (valueIn(home, item) ?? 0),
    );
  }

  const valued = [...totals.values()].some(total => total > 0);
  const slices = Object.values(home.categories)
    .map(({ id, name, colour }) => ({
      name,
      colour,
      categoryIds: [id],
      totalMinor: totals.get(id) ?? 0,
      itemCount: counts.get(id) ?? 0,
    }))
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
