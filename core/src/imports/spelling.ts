import { difference } from 'es-toolkit/array';

import { formatDay } from '../basics/dates';
import { amountText, formatMoney } from '../basics/money';
import { capitalise } from '../basics/text';
import { CONDITION_LABELS, STATUS_LABELS } from '../belongings/browse';
import {
  COLOUR_LABELS,
  kindById,
  PATTERN_LABELS,
  SEASON_LABELS,
  TYPE_LABELS,
} from '../catalogue';
import type { SheetField, SheetItem } from '../schemas';

import { formOf, SHEET_FIELDS, sheetLabel } from './columns/fields';
import type { Cells } from './rows/entry';

type Labels = Partial<Record<SheetField, Record<string, string>>>;

const IN_CELLS: Labels = { status: STATUS_LABELS, condition: CONDITION_LABELS };
const CONFIDENCE_LABELS = { med: 'Medium' };
const ON_SCREEN: Labels = {
  type: TYPE_LABELS,
  colour: COLOUR_LABELS,
  pattern: PATTERN_LABELS,
  season: SEASON_LABELS,
  estConfidence: CONFIDENCE_LABELS,
  resaleConfidence: CONFIDENCE_LABELS,
  replacementConfidence: CONFIDENCE_LABELS,
};

function filledFields(item: SheetItem): [SheetField, unknown][] {
  const values: Partial<Record<SheetField, unknown>> = {
    ...item,
    ...item.clothing,
  };
  return SHEET_FIELDS.filter(field => values[field] != null).map(field => [
    field,
    values[field],
  ]);
}

function cellOf(
  field: SheetField,
  value: unknown,
  { currency = '' }: SheetItem,
): string {
  if (formOf(field) === 'amount') return amountText(Number(value), currency);
  if (formOf(field) === 'flag') return value ? 'Yes' : 'No';
  if (field !== 'occasions')
    return IN_CELLS[field]?.[String(value)] ?? String(value);
  return Object.entries(value as object)
    .map(([occasion, isFor]) => (isFor ? occasion : `not ${occasion}`))
    .join(', ');
}

/** An item as our own sheet spells it. */
export function cellsOf(item: SheetItem): Cells {
  return Object.fromEntries(
    filledFields(item).map(([field, value]) => [
      field,
      cellOf(field, value, item),
    ]),
  );
}

/** Each field that an import would save, in the owner's words. */
export function shownFields(
  item: SheetItem,
  locale: string,
): { label: string; text: string }[] {
  function textOf(field: SheetField, value: unknown): string {
    const cell = cellOf(field, value, item);
    if (formOf(field) === 'amount')
      return formatMoney(Number(value), item.currency ?? '', locale, 'trim');
    if (formOf(field) === 'day') return formatDay(cell);
    if (field === 'kindId') return kindById(cell)?.name ?? cell;
    return formOf(field) === 'choice'
      ? (ON_SCREEN[field]?.[cell] ?? capitalise(cell))
      : cell;
  }
  return filledFields(item)
    .filter(([field]) => field !== 'id')
    .map(([field, value]) => ({
      label: sheetLabel(field),
      text: textOf(field, value),
    }));
}

const TELLING = (
  [
    'name',
    'room',
    'brand',
    'model',
    'colour',
    'status',
    'purchaseDate',
    'purchasePriceMinor',
  ] as const
).map(sheetLabel);

/** What sets one thing apart from another that is much like it. */
export function contrast(
  item: SheetItem,
  other: SheetItem,
  locale: string,
): string {
  const detailsOf = (one: SheetItem): string[] => [
    ...shownFields(one, locale).flatMap(({ label, text }) =>
      TELLING.includes(label) && text !== STATUS_LABELS.active ? text : [],
    ),
    ...(one.story?.split('\n').filter(Boolean) ?? []),
  ];
  return (
    difference(detailsOf(item), detailsOf(other)).join(' · ') || 'Nothing more'
  );
}
