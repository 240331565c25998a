import { z } from 'zod';

import { clipped } from '@almirah/core/basics/text';

/** Text fit to store: no NUL, and shortened rather than refused when long. */
export function prose(maxLength: number): z.ZodString {
  return z
    .string()
    .overwrite(value => clipped(value.replaceAll('\0', '').trim(), maxLength));
}

/**
 * One of these lower-case words, or null. Not every server enforces the
 * schema, and one stray word should not cost the rest of the answer.
 */
export function oneOf<const T extends string>(
  words: readonly T[],
): z.ZodType<T | null> {
  return z
    .preprocess(
      value => (typeof value === 'string' ? value.trim().toLowerCase() : value),
      z.enum(words),
    )
    .nullable()
    .catch(null);
}

/** A row's number, or null. Models also write it as "2" or "[2] shirt". */
export const rowNumber = z
  .preprocess(
    value =>
      typeof value === 'string'
        ? Number(
            /^\W*(?:(?:row|item|look)\W*)?(\d+)(?![\w-]|\.\d)/i.exec(
              value,
            )?.[1],
          )
        : value,
    z.number(),
  )
  .nullable()
  .catch(null);

/**
 * Small models repeat an unbounded list until they time out. The bound is only
 * told to the server: a longer list is still a usable answer.
 */
export function upTo<T extends z.ZodType>(
  maxItems: number,
  element: T,
): z.ZodArray<T> {
  return z.array(element).meta({ maxItems });
}
