import { codeKey, withoutSeparators } from '../../basics/barcodes';
import { fold } from '../../basics/text';
import { type Kind, kindById, kindOf, traitsOf } from '../../catalogue';
import type { Category, Item } from '../../schemas';

/** An item's folded text. Each part starts with a space, as every word does. */
interface ItemText {
  item: Item;
  name: string;
  text: string;
  /** Kept apart from the text, so that they are never corrected. */
  codes: string;
}

export interface Entry extends ItemText {
  category: Category | undefined;
  /** Read when a query first names a kind. */
  kind: Kind | null | undefined;
}

export function kindOfEntry(entry: Entry): Kind | null {
  return (entry.kind ??= kindOf(entry.item, entry.category));
}

// An edit replaces one row, so the other rows' entries outlive it.
const entries = new WeakMap<Item, ItemText>();

/** Folded, and with "wi-fi" once more as "wifi". */
export function searchable(text: string): string {
  const folded = fold(text);
  if (!folded.includes('-')) return folded;
  const hyphenated = folded.split(' ').filter(word => word.includes('-'));
  return `${folded} \n ${hyphenated.join(' ').replace(/-/g, '')}`;
}

function joined(parts: (string | null | undefined)[]): string {
  return searchable(parts.filter(Boolean).join(' \n '));
}

export function entryOf(item: Item): ItemText {
  let entry = entries.get(item);
  if (!entry) {
    const { barcode, serial, clothing } = item;
    const traits = clothing && traitsOf(item);
    const name = ` ${searchable(item.name)}`;
    const details = joined([
      item.brand,
      item.model,
      item.place,
      item.lentTo,
      traits?.colour,
      traits?.pattern,
      traits?.fabric,
      clothing?.type,
      kindById(item.kindId)?.noun,
      traits?.season === 'all' ? null : traits?.season,
      item.insuranceNote,
      item.maintenanceNote,
      item.resaleNote,
      item.story,
    ]);
    const codes = joined([
      serial && withoutSeparators(serial),
      barcode && withoutSeparators(barcode),
      barcode && codeKey(barcode),
    ]);
    entry = { item, name, text: `${name} \n ${details}`, codes };
    entries.set(item, entry);
  }
  return entry;
}
