import { formatDay, localDay } from '@almirah/core/basics/dates';
import { formatMoney } from '@almirah/core/basics/money';
import { capitalise } from '@almirah/core/basics/text';
import { fieldLabel, type Replica } from '@almirah/core/records';
import { type Change, field, type Paper } from '@almirah/core/schemas';

import { describeChange } from './describeEdit';

/** Something in a refused edit that the owner can reword or leave out. */
export interface Part {
  /** Where it lies in the edit's changes, such as `0.fields.name`. */
  path: string;
  /** The field that a refusal would name. Null for a whole change. */
  field: string | null;
  label: string;
  /** Set when it is text that the owner typed. */
  text?: string;
  detail?: string;
  pictureKey?: string;
}

interface Revision {
  leftOut: ReadonlySet<string>;
  texts: Readonly<Record<string, string>>;
}

interface Reader {
  records: Replica;
  locale: string;
  currency: string;
}

const TYPED =
  /^(name|title|brand|model|serial|barcode|place|lentTo|story|recipient|text)$|note$/i;

function detailOf(
  name: string,
  value: unknown,
  reader: Reader,
): string | undefined {
  const { items, rooms, categories } = reader.records.tables;
  if (value === null) return 'None';
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  if (typeof value === 'number')
    return name.endsWith('Minor')
      ? formatMoney(value, reader.currency, reader.locale)
      : String(value);
  if (typeof value !== 'string') return undefined;

  if (field.id.safeParse(value).success)
    return (items[value] ?? rooms[value] ?? categories[value])?.name;
  if (field.day.safeParse(value).success) return formatDay(value);
  if (field.instant.safeParse(value).success) return formatDay(localDay(value));
  return capitalise(value.replace(/_/g, ' '));
}

function fieldParts(
  path: string,
  name: string,
  value: unknown,
  reader: Reader,
): Part[] {
  const part = { path, field: name, label: fieldLabel(name) };
  const each = <T>(describe: (entry: T) => Partial<Part>): Part[] =>
    (value as T[]).map((entry, n) => ({
      ...part,
      path: `${path}.${n}`,
      ...describe(entry),
    }));
  const piece = (itemId: string): Partial<Part> => ({
    label: reader.records.tables.items[itemId]?.name ?? 'An item that is gone',
  });

  if (name === 'photoKeys')
    return each((pictureKey: string) => ({ label: 'Photo', pictureKey }));
  if (name === 'papers')
    return each((paper: Partial<Paper>) => ({
      label: 'Paper',
      detail: paper.name,
    }));
  if (name === 'setByOwner' || name === 'touchUps') return [];
  if (name === 'itemIds') return each(piece);
  if (name === 'entries')
    return each(({ itemId }: { itemId: string }) => piece(itemId));
  if (typeof value === 'string' && TYPED.test(name))
    return [{ ...part, text: value }];
  return [{ ...part, detail: detailOf(name, value, reader) }];
}

/** Each change, followed by what it holds. */
export function partsOf(
  changes: Change[],
  records: Replica,
  locale: string,
): Part[] {
  return changes.flatMap((change, index) => {
    const whole = {
      path: `${index}`,
      field: null,
      label: describeChange(change, records),
    };
    if (change.op === 'delete' || change.op === 'recordMonth') return [whole];

    const { amountsIn } = change as { amountsIn?: string };
    const { currency = amountsIn ?? records.user.currency } = change.fields as {
      currency?: string;
    };
    const parts = (at: string, name: string, value: unknown = []): Part[] =>
      fieldParts(`${index}.${at}`, name, value, { records, locale, currency });

    return [
      whole,
      ...Object.entries(change.fields)
        .filter(([, value]) => change.op !== 'create' || value !== null)
        .flatMap(([name, value]) => parts(`fields.${name}`, name, value)),
      ...(change.op === 'update'
        ? [
            ...parts('photos.add', 'photoKeys', change.photos?.add),
            ...parts('papers.put', 'papers', change.papers?.put),
            ...parts('entries.put', 'entries', change.entries?.put),
          ]
        : []),
    ];
  });
}

/** The changes with some parts reworded and others left out. */
export function revise(
  changes: Change[],
  { leftOut, texts }: Revision,
): Change[] {
  function within(value: unknown, prefix: string): unknown {
    if (typeof value !== 'object' || value === null) return value;
    const kept = Object.entries(value)
      .filter(([key]) => !leftOut.has(prefix + key))
      .map(([key, inner]) => [
        key,
        texts[prefix + key] ?? within(inner, `${prefix}${key}.`),
      ]);
    return Array.isArray(value)
      ? kept.map(([, inner]) => inner)
      : Object.fromEntries(kept);
  }
  return within(changes, '') as Change[];
}
