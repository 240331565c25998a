import { z } from 'zod';

import { day, id } from './fields';
import { clothingSchema } from './garment';
import { categorySchema, roomSchema } from './home';
import { itemSchema } from './item';

export const MAX_IMPORT_MEGABYTES = 10;

/** The fields of an item that a sheet can fill as they are. */
const plainFields = itemSchema.pick({
  name: true,
  status: true,
  condition: true,
  brand: true,
  model: true,
  serial: true,
  barcode: true,
  purchaseDate: true,
  purchasePriceMinor: true,
  currency: true,
  estValueMinor: true,
  resaleValueMinor: true,
  replacementCostMinor: true,
  lifeYears: true,
  residualPct: true,
  warrantyEnd: true,
  disposedOn: true,
  soldPriceMinor: true,
  insuranceNote: true,
  maintenanceNote: true,
  resaleNote: true,
  story: true,
  sentimental: true,
});

/** What a column of a sheet can hold. */
const sheetField = z.enum([
  ...plainFields.keyof().options,
  'id',
  'category',
  'room',
  'quantity',
  'totalPriceMinor',
  'archived',
  'type',
  'colour',
  'pattern',
  'season',
  'formality',
]);
export type SheetField = z.infer<typeof sheetField>;

const dateOrder = z.enum(['day-first', 'month-first']);
export type DateOrder = z.infer<typeof dateOrder>;

export const importChoicesSchema = z.strictObject({
  /** Corrections, by a column's position from 0. Null leaves it out. */
  columns: z.record(z.string(), sheetField.nullable()).optional(),
  dateOrder: dateOrder.optional(),
});
export type ImportChoices = z.infer<typeof importChoicesSchema>;

/** An item as a row gives it. Its category and room are names. */
export const sheetItemSchema = plainFields
  .extend({
    category: categorySchema.shape.name,
    room: roomSchema.shape.name,
    clothing: clothingSchema.partial(),
  })
  .partial()
  .required({ name: true });
export type SheetItem = z.infer<typeof sheetItemSchema>;

const importedItemSchema = sheetItemSchema.extend({
  action: z.enum(['add', 'update']),
  /** The item that an update changes, and the labels of what it changes. */
  id: id.optional(),
  changed: z.array(z.string()).optional(),
});
export type ImportedItem = z.infer<typeof importedItemSchema>;

export const importPreviewSchema = z.object({
  items: z.array(importedItemSchema),
  /** How many rows match an item and would change nothing. */
  unchanged: z.int(),
  /** Rows that are left out, numbered as a spreadsheet shows them. */
  problems: z.array(
    z.object({ row: z.int(), name: z.string(), message: z.string() }),
  ),
  columns: z.array(
    z.object({
      heading: z.string(),
      sample: z.string(),
      /** Null for a column that is left out. */
      field: sheetField.nullable(),
    }),
  ),
  /** A date that reads both ways, when nothing in the sheet settles which. */
  dateQuestion: z
    .object({ text: z.string(), readings: z.record(dateOrder, day) })
    .nullable(),
});
export type ImportPreview = z.infer<typeof importPreviewSchema>;
