import { omitBy } from 'es-toolkit/object';

import { rescale } from '../../basics/money';
import { DEFINITIONS, diff } from '../../records';
import type {
  ImportedItem,
  Item,
  ReadRow,
  SheetField,
  SheetItem,
} from '../../schemas';
import { sheetLabel } from '../columns/fields';
import { paragraphs, withNotes } from '../story';

import { COUNT_IN_NAME, isSameFigure } from './identity';

/** An item with the names of its category and room. */
export type Held = Item &
  Pick<SheetItem, 'category' | 'room'> & {
    /** Some of its pieces have gone their own way, as a record of their own. */
    isDivided: boolean;
  };

type Amount = keyof SheetItem & `${string}Minor`;
const AMOUNTS = DEFINITIONS.items.money as Amount[];

/** A row's amounts as the item would hold them. Figures that it has already are left alone. */
function withAmountsFor(item: Held, { stated, assumed }: ReadRow): SheetItem {
  const { currency = assumed.currency ?? item.currency, ...wanted } = stated;
  let isRepriced = false;
  for (const field of AMOUNTS) {
    const [amount, held] = [wanted[field], item[field]];
    if (amount == null) continue;
    if (
      item.isDivided ||
      (held !== null && isSameFigure([amount, currency], [held, item.currency]))
    ) {
      delete wanted[field];
    } else {
      wanted[field] = rescale(amount, currency, item.currency);
      isRepriced = true;
    }
  }
  if (item.isDivided) delete wanted.quantity;
  // An amount with no sign is in the item's own currency.
  return isRepriced && stated.currency ? stated : wanted;
}

/** A row from elsewhere adds to an item, and leaves the owner's name and story. */
function fromElsewhere(item: Held, row: ReadRow): SheetItem {
  const { name, story, clothing, ...wanted } = withAmountsFor(item, row);
  return {
    ...wanted,
    name: wanted.quantity && COUNT_IN_NAME.test(item.name) ? name : item.name,
    story: item.story?.includes(story ?? '')
      ? item.story
      : paragraphs(item.story, story),
    ...(item.clothing && clothing && { clothing }),
  };
}

/** A file may come back with other line ends, and without a code's leading zeros. */
function isSameText(written: unknown, held: unknown): boolean {
  if (typeof held !== 'string') return false;
  return (
    written === held.replace(/\r\n?/g, '\n') ||
    written === held.replace(/^0+(?=\d+$)/, '')
  );
}

/** What a row would change in its item, or null if nothing. */
export function updateOf(item: Held, row: ReadRow): ImportedItem | null {
  const { category, room, ...said } =
    row.id === item.id ? row.stated : fromElsewhere(item, row);
  // An export that was opened in Excel has its long codes rounded. The item has them whole.
  const notes = row.notes.filter(
    note => row.id !== item.id || !/\dE\+\d+$/.test(note),
  );
  const story = withNotes(said.story ?? item.story ?? '', notes) || item.story;
  const wanted = omitBy({ ...said, story }, (value, field) =>
    isSameText(value, item[field]),
  );
  const changes = {
    ...diff('items', item, wanted)?.fields,
    ...(category && category !== item.category && { category }),
    ...(room && room !== item.room && { room }),
  } as Partial<SheetItem>;

  const { clothing, ...plain } = changes;
  const fields = Object.keys({ ...plain, ...clothing }) as SheetField[];
  if (fields.length === 0) return null;
  return {
    action: 'update',
    id: item.id,
    name: item.name,
    currency: item.currency,
    ...changes,
    changed: fields.map(sheetLabel),
  };
}
