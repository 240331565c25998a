import { z } from 'zod';

import { refusalSchema } from './api';
import type { Edit } from './edit';
import type { Row, TableEntity } from './entities';
import { id, instant, mediaKey } from './fields';
import type { ItemHistory } from './history';
import { userSchema } from './home';

export const MAX_EDITS_PER_PUSH = 500;
export const MAX_PUSH_BYTES = 16 * 1024 * 1024;
/** The characters of edits that travel at once: 13 seconds at 128 kbit/s. */
export const SYNC_BATCH_LENGTH = 200_000;
/** The characters of edits that a phone keeps: some 10,000 everyday ones. */
export const MAX_JOURNAL_LENGTH = 4_000_000;

export const UPDATE_THE = {
  app: 'This app is too old for your server. Update the app.',
  server: 'Your server is too old for this app. Update the server.',
};

export const pushRequestSchema = z.object({
  /** The phone's clock now, which shows the server how far off it is. */
  sentAt: instant,
  /** The newest cursor that the phone has. If that is lost, every edit waits. */
  after: z.string().optional(),
  /** Each is checked by itself, so that a bad one does not stop the rest. */
  edits: z.array(z.looseObject({ id })).max(MAX_EDITS_PER_PUSH),
});
export type PushRequest = z.infer<typeof pushRequestSchema>;

const editResultSchema = z.object({
  id,
  /** An edit is `waiting` when it depends on one that was rejected. */
  status: z.enum(['applied', 'rejected', 'waiting']),
  error: refusalSchema.optional(),
  /** The pictures that a rejected edit names, and the server never had. */
  missing: z.array(mediaKey).optional(),
});
export type EditResult = z.infer<typeof editResultSchema>;

export const pushResponseSchema = z.object({
  version: z.int(),
  results: z.array(editResultSchema),
  /** When each applied edit was made, by the server's clock. */
  times: z.record(z.string(), z.string()),
  /** A cursor that has the applied edits behind it. */
  cursor: z.string().optional(),
});
export type PushResponse = z.infer<typeof pushResponseSchema>;

/** Rows were checked when written. Checking each again would slow a phone. */
function unchecked<T>(value: z.ZodType): z.ZodType<T, T> {
  return z.record(z.string(), value) as unknown as z.ZodType<T, T>;
}

export const pullResponseSchema = z.object({
  version: z.int(),
  cursor: z.string(),
  more: z.boolean(),
  /** How many changes come after this page. */
  remaining: z.int(),
  /** The cursors that the next pages will likely end at, so that they can be fetched together. */
  ahead: z.array(z.string()),
  /** A backup was restored, so the pages start again from nothing. */
  reset: z.boolean(),
  serverTime: instant,
  /** When the account's newest edit was made. */
  editedAt: instant,
  user: userSchema,
  /** A digest of the list of pictures that the server has lost, if any. */
  lacking: z.string().nullable(),
  rows: unchecked<{ [E in TableEntity]?: Row<E>[] }>(z.array(z.unknown())),
  /** The whole history of each item whose history changed, by item id. */
  history: unchecked<Record<string, ItemHistory>>(z.unknown()),
  removed: unchecked<{ [E in TableEntity]?: string[] }>(z.array(z.string())),
});
export type PullResponse = z.infer<typeof pullResponseSchema>;

export const journalResponseSchema = z.object({
  /** The first cursor is from after the backup that was restored. */
  reset: z.boolean(),
  /** Each edit, or null if it is no longer kept, and the cursor after it. */
  entries: z.array(
    z.object({
      cursor: z.string(),
      edit: unchecked<Edit>(z.unknown()).nullable(),
    }),
  ),
});
export type JournalResponse = z.infer<typeof journalResponseSchema>;

/** By key, the longer side of the copy that stands in meanwhile, or 0. */
export const lackingPicturesSchema = z.record(z.string(), z.int());
export type LackingPictures = z.infer<typeof lackingPicturesSchema>;
