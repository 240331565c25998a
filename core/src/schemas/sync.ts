import { z } from 'zod';

import { refusalSchema } from './api';
import type { Row, TableEntity } from './entities';
import { id, instant } from './fields';
import type { ItemHistory } from './history';
import { userSchema } from './home';

export const MAX_EDITS_PER_PUSH = 500;
export const MAX_PUSH_BYTES = 16 * 1024 * 1024;

export const pushRequestSchema = z.object({
  /** The phone's clock now, which shows the server how far off it is. */
  sentAt: instant,
  /** Each is checked by itself, so that a bad one does not stop the rest. */
  edits: z.array(z.looseObject({ id })).max(MAX_EDITS_PER_PUSH),
});
export type PushRequest = z.infer<typeof pushRequestSchema>;

const editResultSchema = z.object({
  id,
  /** An edit is `waiting` when it depends on one that was rejected. */
  status: z.enum(['applied', 'rejected', 'waiting']),
  error: refusalSchema.optional(),
});
export type EditResult = z.infer<typeof editResultSchema>;

export const pushResponseSchema = z.object({
  results: z.array(editResultSchema),
});

/** Rows were checked when written. Checking each again would slow a phone. */
function unchecked<T>(value: z.ZodType): z.ZodType<T, T> {
  return z.record(z.string(), value) as unknown as z.ZodType<T, T>;
}

export const pullResponseSchema = z.object({
  cursor: z.string(),
  more: z.boolean(),
  /** How many changes come after this page. */
  remaining: z.int(),
  /** A backup was restored, so the pages start again from nothing. */
  reset: z.boolean(),
  serverTime: instant,
  user: userSchema,
  rows: unchecked<{ [E in TableEntity]?: Row<E>[] }>(z.array(z.unknown())),
  /** The whole history of each item whose history changed, by item id. */
  history: unchecked<Record<string, ItemHistory>>(z.unknown()),
  removed: unchecked<{ [E in TableEntity]?: string[] }>(z.array(z.string())),
});
export type PullResponse = z.infer<typeof pullResponseSchema>;
