import { createHash, randomBytes } from 'node:crypto';

import { and, eq, gt, sql } from 'drizzle-orm';

import { Turns } from '@almirah/core/basics/turns';
import { ACCOUNT_DELETED } from '@almirah/core/schemas';

import type { Queries } from '../db/database';
import { erasedSessions, sessions } from '../db/schema';
import { daysAgo } from '../db/sql';
import type { Api } from '../http/api';
import { HttpError, signedOut } from '../http/errors';

export const SESSION_IDLE_DAYS = 90;

function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}

export async function startSession(
  queries: Queries,
  ownerId: string,
): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await queries
    .insert(sessions)
    .values({ tokenHash: hashToken(token), ownerId });
  return token;
}

export async function endSession(
  queries: Queries,
  tokenHash: string,
): Promise<void> {
  await queries.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
}

/** Keeps nothing of an account that is being deleted but its tokens' hashes. */
export async function eraseSessions(
  queries: Queries,
  ownerId: string,
): Promise<void> {
  const ended = await queries
    .delete(sessions)
    .where(eq(sessions.ownerId, ownerId))
    .returning({ tokenHash: sessions.tokenHash });
  if (ended.length > 0) await queries.insert(erasedSessions).values(ended);
}

async function whyEnded(
  queries: Queries,
  tokenHash: string,
): Promise<HttpError> {
  const erased = eq(erasedSessions.tokenHash, tokenHash);
  return (await queries.$count(erasedSessions, erased))
    ? new HttpError(401, ACCOUNT_DELETED, 'This account was deleted')
    : signedOut();
}

/** Refuses every request to `api` that has no live token, before its body. */
export function requireSession(api: Api, queries: Queries): void {
  const findSession = queries
    .select({
      ownerId: sessions.ownerId,
      // Noting each use would turn every read into a write.
      stale: sql<boolean>`${sessions.lastUsedAt} < ${daysAgo(1)}`,
    })
    .from(sessions)
    .where(
      and(
        eq(sessions.tokenHash, sql.placeholder('tokenHash')),
        gt(sessions.lastUsedAt, daysAgo(SESSION_IDLE_DAYS)),
      ),
    )
    .prepare('find_session');

  // A flood from one phone would otherwise fill the pool's queue.
  const turns = new Turns(2);

  api.decorateRequest('ownerId', '');
  api.decorateRequest('tokenHash', '');
  api.addHook('onRequest', async request => {
    const bearer = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '');
    if (!bearer?.[1]) throw signedOut();

    const tokenHash = hashToken(bearer[1]);
    const [session] = await turns.take(tokenHash, () =>
      findSession.execute({ tokenHash }),
    );
    if (!session) throw await whyEnded(queries, tokenHash);
    if (session.stale) {
      await queries
        .update(sessions)
        .set({ lastUsedAt: sql`now()` })
        .where(eq(sessions.tokenHash, tokenHash));
    }
    request.ownerId = session.ownerId;
    request.tokenHash = tokenHash;
  });
}
