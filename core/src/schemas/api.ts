import { z } from 'zod';

import { currency, mediaKey } from './fields';
import { email, userSchema } from './home';

export const refusalSchema = z.object({
  code: z.string(),
  /** A sentence fit to show to the owner. */
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
});
export type Refusal = z.infer<typeof refusalSchema>;

export const errorResponseSchema = z.object({ error: refusalSchema });

export const codeRequestSchema = z.object({ email });

export const verifyRequestSchema = z.object({
  email,
  code: z
    .string()
    .trim()
    .regex(/^\d{6}$/, 'Enter the six-digit code'),
  /** The currency that a new account starts with. */
  currency: currency.optional(),
});

export const verifyResponseSchema = z.object({
  token: z.string(),
  user: userSchema,
});

export const uploadResponseSchema = z.object({
  key: mediaKey,
  width: z.int(),
  height: z.int(),
});
export type UploadResponse = z.infer<typeof uploadResponseSchema>;

/** The longer side of each size that `GET /media/:key?size=` serves. */
export const PICTURE_SIDES = { thumb: 128, tile: 512, full: 1440 } as const;
export type PictureSize = keyof typeof PICTURE_SIDES;
