import { z } from 'zod';

import { aiSource } from './chat';
import { mediaKey } from './fields';
import { figureSchema } from './figure';
import { colour, garmentType, LENGTHS, pattern, SLEEVES } from './garment';
import { itemSchema } from './item';
import { MAX_PIECES, MIN_PIECES, placementSchema } from './outfit';
import { FITS, stylingSchema } from './styling';

export const tryOnPieceSchema = stylingSchema.omit({ tucked: true }).extend({
  /** A cut-out, or a photo to cut out. Without one the piece is drawn. */
  key: mediaKey.nullish(),
  type: garmentType,
  /** A finer kind of that type, such as Chelsea boots. */
  kindId: itemSchema.shape.kindId.optional(),
  colour: colour.nullish(),
  pattern: pattern.nullish(),
  /** These three are obeyed. Without them, the outline and the kind decide. */
  sleeves: z.enum(SLEEVES).nullish(),
  length: z.enum(LENGTHS).nullish(),
  fit: z.enum(FITS).nullish(),
  /** When every piece has one, they are laid flat, back to front, instead of worn. */
  placement: placementSchema.omit({ itemId: true }).optional(),
});
export type TryOnPiece = z.infer<typeof tryOnPieceSchema>;

export const tryOnOptionsSchema = figureSchema.partial().extend({
  tuck: z.boolean().optional(),
  /** Composes the picture as a card to share. */
  card: z.boolean().optional(),
});
export type TryOnOptions = z.infer<typeof tryOnOptionsSchema>;

export const tryOnRequestSchema = tryOnOptionsSchema.extend({
  pieces: z.array(tryOnPieceSchema).min(MIN_PIECES).max(MAX_PIECES),
  /** Asks the image model for a photo made from the figure picture. */
  generate: z.boolean().optional(),
});
export type TryOnRequest = z.infer<typeof tryOnRequestSchema>;

export const pictureResponseSchema = z.object({
  key: mediaKey,
  source: aiSource,
});
export type PictureResponse = z.infer<typeof pictureResponseSchema>;
