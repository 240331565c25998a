import { z } from 'zod';

import { isCurrency, MAX_AMOUNT_MINOR } from '../basics/money';

/** Lower case, as PostgreSQL gives it back, so that ids compare as text. */
export const id = z.uuid().toLowerCase();
export const mediaKey = z.uuid().toLowerCase();

export const day = z.iso
  .date('Enter a real date')
  .refine(value => value >= '1000', 'Enter a real date');

export const instant = z.iso
  .datetime({ offset: true })
  .refine(value => value >= '1001' && value < '9000', 'Enter a real time');

export const amountMinor = z
  .int()
  .min(0, 'An amount cannot be negative')
  .max(MAX_AMOUNT_MINOR, 'This amount is too large');

export const currency = z
  .string()
  .refine(isCurrency, 'Use a three-letter currency code, such as USD');

/** NUL and half of a surrogate pair, which PostgreSQL cannot store. */
const UNSTORABLE = /[\0\ud800-\udfff]/u;

export function text(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, `Use at most ${maxLength} characters`)
    .refine(value => !UNSTORABLE.test(value), 'Remove the invisible character');
}

export function name(maxLength: number): z.ZodString {
  return text(maxLength).min(1, 'Enter a name');
}

/** What every stored record has, beside its own fields. */
export const recordFields = {
  id,
  ownerId: id,
  createdAt: instant,
  updatedAt: instant,
};
