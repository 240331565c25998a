import { z } from 'zod';

import { aiSource } from './chat';
import { mediaKey } from './fields';
import { FIGURE_BUILDS, FIGURE_TONES } from './figure';
import { colour, garmentType, pattern } from './garment';
import { MAX_PIECES, MIN_PIECES, placementSchema } from './outfit';
import { NUDGE_LIMITS } from './styling';

const { scale, lift } = NUDGE_LIMITS;

export const tryOnPieceSchema = z.object({
  /** A cut-out, or a photo to cut out. Without one the piece is drawn. */
  key: mediaKey.nullish(),
  type: garmentType,
  colour: colour.nullish(),
  pattern: pattern.nullish(),
  /** The owner's nudges: a size factor, and a lift in figure heights. */
  scale: z.number().min(scale.least).max(scale.most).optional(),
  lift: z.number().min(lift.least).max(lift.most).optional(),
  /** When every piece has one, they are laid flat, back to front, instead of worn. */
  placement: placementSchema.omit({ itemId: true }).optional(),
});
export type TryOnPiece = z.infer<typeof tryOnPieceSchema>;

export const tryOnOptionsSchema = z.object({
  build: z.enum(FIGURE_BUILDS).optional(),
  tone: z.enum(FIGURE_TONES).optional(),
  tuck: z.boolean().optional(),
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
