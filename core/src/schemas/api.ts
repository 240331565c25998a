import { z } from 'zod';

import { currency, id, mediaKey } from './fields';
import { email, userSchema } from './home';

export const refusalSchema = z.object({
  code: z.string(),
  /** A sentence fit to show to the owner. */
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
});
export type Refusal = z.infer<typeof refusalSchema>;

export const errorResponseSchema = z.object({ error: refusalSchema });

/** The code of the 401 for a token whose account was deleted. */
export const ACCOUNT_DELETED = 'account_deleted';
/** The code of the 404 for renewing an account that is not there. */
export const NO_ACCOUNT = 'no_account';

export const codeRequestSchema = z.object({ email });

export const verifyRequestSchema = z.object({
  email,
  code: z
    .string()
    .trim()
    .regex(/^\d{6}$/, 'Enter the six-digit code'),
  /** The currency that a new account starts with. */
  currency: currency.optional(),
  /** Signs in to this account or to none, and never makes one. */
  accountId: id.optional(),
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
