import {
  firstEstimateId,
  remove,
  setValue,
  type Undoable,
} from '../../records';
import { estimateItem, type Estimates } from '../../records/estimate';
import { isOwned, type Item } from '../../schemas';
import type { Home } from '../browse';
import { isUnnamed } from '../labelling';
import { bookValue } from '../value';

export type SuggestedValue = Estimates['value'] & {
  item: Item;
  currency: string;
};

/** An estimate for each item that has neither a valuation nor a book value. */
export function suggestValues(
  items: readonly Item[],
  { categories, today }: Pick<Home, 'categories' | 'today'>,
): SuggestedValue[] {
  return items.flatMap(item => {
    const isValued = (item.estValueMinor ?? bookValue(item, today)) !== null;
    if (isValued || !isOwned(item) || isUnnamed(item)) return [];
    const estimates = estimateItem(item, categories[item.categoryId], today);
    return estimates
      ? { ...estimates.value, item, currency: item.currency }
      : [];
  });
}

/** Each gives way to a value that the owner had typed on another phone. */
export function acceptValues(suggestions: readonly SuggestedValue[]): Undoable {
  const edit: Undoable = { changes: [], undo: [] };
  for (const { item, amountMinor, confidence } of suggestions) {
    const id = firstEstimateId(item.id);
    const [copy, point] = setValue(item, amountMinor, { confidence, id });
    edit.changes.push({ ...copy, suggested: true }, point);
    edit.undo.push(remove('valuePoints', id, { itemId: item.id }));
  }
  return edit;
}
