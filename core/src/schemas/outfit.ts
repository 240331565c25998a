import { z } from 'zod';

import { startingAs } from './defaults';
import { day, id, mediaKey, name, recordFields, text } from './fields';

export const MIN_PIECES = 2;
export const MAX_PIECES = 6;

export function pieces(fewest: number): z.ZodArray<typeof id> {
  const message = `Choose ${fewest} to ${MAX_PIECES} pieces`;
  return z
    .array(id)
    .min(fewest, message)
    .max(MAX_PIECES, message)
    .refine(ids => new Set(ids).size === ids.length, 'A piece is listed twice');
}

/** Where a piece lies on the square canvas, in fractions of its side. */
export const placementSchema = z.object({
  itemId: id,
  /** The piece's centre. */
  x: z.number().min(0).max(1),
  y: z.number().min(0).max(1),
  /** The piece's longer side. */
  size: z.number().min(0.02).max(2),
  /** Degrees clockwise. */
  turn: z.number().min(-360).max(360),
});
export type Placement = z.infer<typeof placementSchema>;

export const outfitSchema = z.object({
  ...recordFields,
  name: name(120),
  /** Usually one of `OCCASIONS`. */
  occasion: text(60).nullable(),
  itemIds: pieces(MIN_PIECES),
  /** Back to front. Null lays the pieces out automatically. */
  layout: z.array(placementSchema).max(MAX_PIECES).nullable(),
  tryOnKey: mediaKey.nullable(),
});
export type Outfit = z.infer<typeof outfitSchema>;

export const calendarEntrySchema = z.object({
  ...recordFields,
  date: day,
  itemIds: pieces(1),
  /** A plan has this outfit's pieces until its day has passed. */
  outfitId: id.nullable(),
  /** A worn entry gives each of its pieces a use on its date. */
  state: startingAs('planned', z.enum(['planned', 'worn'])),
  /** The pieces whose use was also logged by itself, and so outlives the entry. */
  usedAlone: z.array(id).max(MAX_PIECES),
});
export type CalendarEntry = z.infer<typeof calendarEntrySchema>;

/** A suggestion that the owner answered with "Not for me". */
export const dismissedLookSchema = z.object({
  ...recordFields,
  itemIds: pieces(MIN_PIECES),
});
export type DismissedLook = z.infer<typeof dismissedLookSchema>;
