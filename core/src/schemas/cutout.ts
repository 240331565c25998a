import { z } from 'zod';

import { mediaKey } from './fields';

/** Positions are fractions of the original photo's width and height. */
const fraction = z.number().min(0).max(1);

export const strokeSchema = z.object({
  brush: z.enum(['keep', 'erase']),
  /** A fraction of the photo's longer side. */
  radius: z.number().min(0.001).max(0.25),
  points: z
    .array(z.tuple([fraction, fraction]))
    .min(1)
    .max(2000),
});
export type Stroke = z.infer<typeof strokeSchema>;

export const cutoutOptionsSchema = z.object({
  box: z
    .object({ x: fraction, y: fraction, width: fraction, height: fraction })
    .optional(),
  strokes: z.array(strokeSchema).max(200).optional(),
  /** Degrees clockwise from the photo. Left out, the cut-out is set upright. */
  turn: z.number().min(-360).max(360).optional(),
});
export type CutoutOptions = z.infer<typeof cutoutOptionsSchema>;

export const cutoutRequestSchema = cutoutOptionsSchema.extend({
  key: mediaKey,
});
export type CutoutRequest = z.infer<typeof cutoutRequestSchema>;

export const cutoutResponseSchema = z.object({
  key: mediaKey,
  width: z.int(),
  height: z.int(),
  turn: z.number(),
});
export type CutoutResponse = z.infer<typeof cutoutResponseSchema>;
