import { z } from 'zod';

import { SYNC_VERSION } from '@almirah/core/records';
import {
  type JournalResponse,
  journalResponseSchema,
  type PullResponse,
  pullResponseSchema,
  type PushResponse,
  pushResponseSchema,
  UPDATE_THE,
} from '@almirah/core/schemas';

import { ApiError } from '../api';

import type { SyncContext } from './types';

const SYNC = `/sync?version=${SYNC_VERSION}`;

/** A server refuses an app that it cannot serve, but release 1.0.0 cannot tell. */
function fromCurrentServer<T>(schema: z.ZodType<T>): z.ZodType<T> {
  const unversioned = z.union([
    z.object({ cursor: z.string(), version: z.undefined().optional() }),
    z.strictObject({ results: z.array(z.unknown()) }),
  ]);
  return z.preprocess(answer => {
    if (!unversioned.safeParse(answer).success) return answer;
    throw new ApiError('outdated', { message: UPDATE_THE.server });
  }, schema);
}

const pageSchema = fromCurrentServer(pullResponseSchema);
const resultsSchema = fromCurrentServer(pushResponseSchema);

export function getPage(
  { api, signal }: SyncContext,
  since = '',
): Promise<PullResponse> {
  const path = `${SYNC}&since=${encodeURIComponent(since)}`;
  return api.get(path, pageSchema, { signal });
}

export function postEdits(
  { api, signal }: SyncContext,
  request: object,
): Promise<PushResponse> {
  return api.post(SYNC, request, resultsSchema, { signal });
}

export function getJournal(
  { api, signal }: SyncContext,
  since: string,
  until: string,
): Promise<JournalResponse> {
  const [from, to] = [since, until].map(encodeURIComponent);
  const path = `/sync/journal?since=${from}&until=${to}`;
  return api.get(path, journalResponseSchema, { signal });
}

/** Whether a restore has taken the server back to before a cursor. */
export async function isLost(
  context: SyncContext,
  cursor: string,
): Promise<boolean> {
  return (await getJournal(context, cursor, cursor)).reset;
}
