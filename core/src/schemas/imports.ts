import { z } from 'zod';

import { day, id } from './fields';
import { clothingSchema } from './garment';
import { categorySchema, roomSchema } from './home';
import { itemSchema } from './item';

export const MAX_IMPORT_MEGABYTES = 10;
export const MAX_IMPORT_COLUMNS = 200;

/** The fields of an item that a sheet can fill as they are. */
const plainFields = itemSchema.pick({
  name: true,
  kindId: true,
  place: true,
  quantity: true,
  status: true,
  lentTo: true,
  lentUntil: true,
  condition: true,
  brand: true,
  model: true,
  serial: true,
  barcode: true,
  purchaseDate: true,
  purchasePriceMinor: true,
  currency: true,
  estValueMinor: true,
  estConfidence: true,
  resaleValueMinor: true,
  resaleConfidence: true,
  replacementCostMinor: true,
  replacementConfidence: true,
  tier: true,
  newAround: true,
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

/** The same of a garment's labels. */
export const GARMENT_COLUMNS = [
  'type',
  'colour',
  'pattern',
  'season',
  'formality',
  'sleeves',
  'length',
  'fit',
  'fabric',
  'warmth',
  'department',
  'occasions',
  'inLaundry',
  'skipSuggestions',
] as const;

/** What a column can hold. A `note` joins the story, under its heading. */
const sheetField = z.enum([
  ...plainFields.keyof().options,
  ...GARMENT_COLUMNS,
  'id',
  'category',
  'room',
  'totalPriceMinor',
  'archived',
  'note',
]);
export type SheetField = z.infer<typeof sheetField>;

const dateOrder = z.enum(['day-first', 'month-first']);
export type DateOrder = z.infer<typeof dateOrder>;

const matchAnswer = z.enum(['same', 'different']);
export type MatchAnswer = z.infer<typeof matchAnswer>;

export const importChoicesSchema = z.strictObject({
  /** The sheets of a workbook to read, by name. */
  sheets: z.array(z.string()).min(1).optional(),
  hasHeadings: z.boolean().optional(),
  /** Corrections, by position in the preview's `columns`. Null leaves it out. */
  columns: z.record(z.string(), sheetField.nullable()).optional(),
  dateOrder: dateOrder.optional(),
  amountsFor: z.enum(['each', 'all']).optional(),
  /** Answers to `nearMatches`, by their keys. */
  matches: z.record(z.string(), matchAnswer).optional(),
});
export type ImportChoices = z.infer<typeof importChoicesSchema>;

/** An item as a row gives it. Its category and room are names. */
export const sheetItemSchema = plainFields
  .extend({
    category: categorySchema.shape.name,
    room: roomSchema.shape.name,
    clothing: clothingSchema.partial().nullable(),
  })
  .partial()
  .required({ name: true });
export type SheetItem = z.infer<typeof sheetItemSchema>;

/** Rows are numbered as a spreadsheet shows them. Only one of several sheets is named. */
const position = z.object({ sheet: z.string().optional(), row: z.int() });

const rowMessage = position.extend({ name: z.string(), message: z.string() });
export type RowMessage = z.infer<typeof rowMessage>;

const readRowSchema = position.extend({
  id: id.optional(),
  stated: sheetItemSchema,
  /** What a new item gets besides, such as the category of its kind. */
  assumed: sheetItemSchema.partial(),
  /** Lines for the story, each as "Heading: text". */
  notes: z.array(z.string()),
});
export type ReadRow = z.infer<typeof readRowSchema>;

/** A file as it reads, before it is compared with the owner's items. */
export const importReadingSchema = z.object({
  rows: z.array(readRowSchema),
  /** Rows that are left out. */
  problems: z.array(rowMessage),
  /** Cells that could not be read, whose text is kept in the story. */
  remarks: z.array(rowMessage),
  /** Titles, headings of sections, totals and the like. */
  layoutRows: z.array(rowMessage),
  /** Empty unless there are several to choose from. */
  sheets: z.array(
    z.object({ name: z.string(), rows: z.int(), chosen: z.boolean() }),
  ),
  /** How the first row was taken, or null when there is no doubt. */
  hasHeadings: z.boolean().nullable(),
  columns: z.array(
    z.object({
      sheet: z.string().optional(),
      heading: z.string(),
      sample: z.string(),
      /** Null for a column that is empty or left out. */
      field: sheetField.nullable(),
      /** What it may hold, which only the owner can say. */
      perhaps: sheetField.optional(),
    }),
  ),
  /** A date that reads both ways, when nothing in the sheet settles which. */
  dateQuestion: z
    .object({ text: z.string(), readings: z.record(dateOrder, day) })
    .nullable(),
  /** An amount that may be for each of several things, or for them all. */
  amountQuestion: z
    .object({ name: z.string(), text: z.string(), quantity: z.number() })
    .nullable(),
});
export type ImportReading = z.infer<typeof importReadingSchema>;

const importedItemSchema = sheetItemSchema.extend({
  action: z.enum(['add', 'update']),
  /** The item that an update changes, and the labels of what it changes. */
  id: id.optional(),
  changed: z.array(z.string()).optional(),
});
export type ImportedItem = z.infer<typeof importedItemSchema>;

const nearMatchSchema = position.extend({
  key: z.string(),
  item: sheetItemSchema,
  /** The item that it resembles: one of the owner's, or that of `earlierRow`. */
  other: sheetItemSchema,
  earlierRow: z.int().optional(),
  /** Until there is one, the row adds and changes nothing. */
  answer: matchAnswer.nullable(),
});
export type NearMatch = z.infer<typeof nearMatchSchema>;

export const importPreviewSchema = importReadingSchema
  .omit({ rows: true })
  .extend({
    items: z.array(importedItemSchema),
    /** How many rows match an item and would change nothing. */
    unchanged: z.int(),
    nearMatches: z.array(nearMatchSchema),
  });
export type ImportPreview = z.infer<typeof importPreviewSchema>;
