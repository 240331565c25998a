import { and, eq, isNotNull, lt, ne, or, sql } from 'drizzle-orm';

import { SESSION_IDLE_DAYS } from './auth/sessions';
import type { ServerContext } from './context';
import {
  allowances,
  appliedEdits,
  erasedSessions,
  erasures,
  media,
  sessions,
  signInCodes,
  users,
} from './db/schema';
import { daysAgo } from './db/sql';
import type { Api } from './http/api';
import { loggable } from './http/errors';
import { condemnUnused } from './media/unused';
import { inWorkspace } from './records/workspace';

/** An edit that is still queued on a phone may name a picture this long. */
const UNUSED_PICTURE_DAYS = 30;
/** Far longer than a phone goes without learning that an edit was applied. */
const RECEIPT_DAYS = 400;
/** A phone that stays away longer starts its journal afresh. */
const JOURNAL_DAYS = 30;
const INTERVAL_MS = 6 * 3_600_000;

async function tidyRows({ database }: ServerContext): Promise<void> {
  const { ownerId, appliedAt, revision, edit } = appliedEdits;
  // An owner's newest receipt holds the mark of the cursor that phones are at.
  const superseded = sql`coalesce(${revision}, 0) <
    (select ${users.revision} from ${users} where ${users.id} = ${ownerId})`;
  const expiries = [
    [signInCodes, lt(signInCodes.expiresAt, sql`now()`)],
    [allowances, lt(allowances.resetsAt, sql`now()`)],
    [sessions, lt(sessions.lastUsedAt, daysAgo(SESSION_IDLE_DAYS))],
    [erasedSessions, lt(erasedSessions.erasedAt, daysAgo(RECEIPT_DAYS))],
    [appliedEdits, and(lt(appliedAt, daysAgo(RECEIPT_DAYS)), superseded)],
    [
      media,
      and(
        eq(media.state, 'deleted'),
        lt(media.releasedAt, daysAgo(RECEIPT_DAYS)),
      ),
    ],
  ] as const;
  for (const [table, expired] of expiries) {
    await database.queries.delete(table).where(expired);
  }
  await database.queries
    .update(appliedEdits)
    .set({ edit: null })
    .where(and(isNotNull(edit), lt(appliedAt, daysAgo(JOURNAL_DAYS))));
}

async function tidyFiles(
  context: ServerContext,
  stopping: AbortSignal,
): Promise<void> {
  const { queries } = context.database;
  for (const { ownerId } of await queries.select().from(erasures)) {
    await context.media.erase(ownerId);
  }

  const old = lt(media.releasedAt, daysAgo(UNUSED_PICTURE_DAYS));
  const owners = await queries
    .selectDistinct({ ownerId: media.ownerId })
    .from(media)
    .where(
      or(eq(media.state, 'deleting'), and(old, ne(media.state, 'deleted'))),
    );
  for (const { ownerId } of owners) {
    if (stopping.aborted) return;
    await inWorkspace(context, ownerId, workspace =>
      condemnUnused(workspace.queries, ownerId, old),
    );
    await context.media.removeCondemned(ownerId);
  }

  for (const { id } of await queries.select({ id: users.id }).from(users)) {
    if (stopping.aborted) return;
    await context.media.checkFiles(id);
  }
}

/** Clears what has expired, and what a crash left, at start and from then on. */
export function scheduleHousekeeping(api: Api, context: ServerContext): void {
  const stopping = new AbortController();
  let running = Promise.resolve();
  let timer: ReturnType<typeof setInterval>;

  function run(): void {
    running = running
      .then(() => tidyRows(context))
      .then(() => tidyFiles(context, stopping.signal))
      .catch(error => api.log.error(loggable(error), 'Housekeeping failed'));
  }

  api.addHook('onReady', async () => {
    run();
    timer = setInterval(run, INTERVAL_MS);
  });
  api.addHook('preClose', async () => {
    clearInterval(timer);
    stopping.abort();
    await running;
  });
}
