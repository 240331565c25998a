import { z } from 'zod';

export const FITS = ['close', 'regular', 'wide'] as const;
export type Fit = (typeof FITS)[number];

export const NUDGE_LIMITS = {
  scale: { least: 0.6, most: 1.5 },
  lift: { least: -0.15, most: 0.15 },
};
const { scale, lift } = NUDGE_LIMITS;

/** How the owner has the figure wear a garment. What is left out is as usual. */
export const stylingSchema = z
  .object({
    /** Nudges: a size factor, and a lift in figure heights. */
    scale: z.number().min(scale.least).max(scale.most),
    lift: z.number().min(lift.least).max(lift.most),
    open: z.boolean(),
    tucked: z.boolean(),
  })
  .partial();
export type Styling = z.infer<typeof stylingSchema>;
