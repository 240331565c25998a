import { z } from 'zod';

import { id, mediaKey } from './fields';

export const MAX_STROKES = 200;
export const MAX_STROKE_POINTS = 500;
export const MIN_BOX_SIDE = 0.02;

/** Positions are fractions of the original photo's width and height. */
const fraction = z.number().min(0).max(1);

export const strokeSchema = z.object({
  brush: z.enum(['keep', 'erase']),
  /** A fraction of the photo's longer side. */
  radius: z.number().min(0.001).max(0.25),
  points: z
    .array(z.tuple([fraction, fraction]))
    .min(1)
    .max(MAX_STROKE_POINTS),
});
export type Stroke = z.infer<typeof strokeSchema>;

const boxCorner = fraction.max(1 - MIN_BOX_SIDE);
const boxSide = fraction.min(MIN_BOX_SIDE);
const cutoutBoxSchema = z.object({
  x: boxCorner,
  y: boxCorner,
  width: boxSide,
  height: boxSide,
});
export type CutoutBox = z.infer<typeof cutoutBoxSchema>;

export const cutoutOptionsSchema = z.object({
  box: cutoutBoxSchema.optional(),
  strokes: z.array(strokeSchema).max(MAX_STROKES).optional(),
  /** Degrees clockwise from the photo. Left out, the cut-out is set upright. */
  turn: z.number().min(-360).max(360).optional(),
});
export type CutoutOptions = z.infer<typeof cutoutOptionsSchema>;

/** What the owner did to the cut-out of one of an item's photos. */
export const touchUpSchema = z.object({
  photo: id,
  edits: cutoutOptionsSchema,
  /** The closet shows the photo as it is. */
  useOriginal: z.boolean(),
});
export type TouchUp = z.infer<typeof touchUpSchema>;

export const cutoutRequestSchema = cutoutOptionsSchema.extend({
  key: mediaKey,
  /** For an editor: leaves it where it lies, neither turned nor trimmed. */
  inPlace: z.boolean().optional(),
});
export type CutoutRequest = z.infer<typeof cutoutRequestSchema>;

export const cutoutResponseSchema = z.object({
  key: mediaKey,
  width: z.int(),
  height: z.int(),
  turn: z.number(),
});
export type CutoutResponse = z.infer<typeof cutoutResponseSchema>;

/** A stroke as an SVG path in a photo's pixels. */
export function strokeShape(
  { points, radius }: Stroke,
  { width, height }: { width: number; height: number },
): { path: string; width: number } {
  const route = points.map(
    ([x, y]) => `${(x * width).toFixed(1)} ${(y * height).toFixed(1)}`,
  );
  // A line to the first point makes a single tap a dot.
  const path = `M${route[0]}L${route.join(' ')}`;
  return { path, width: 2 * radius * Math.max(width, height) };
}
