import { eq, like } from 'drizzle-orm';

import { newId, starterChanges } from '@almirah/core/records';

import type { ServerContext } from '../context';
import type { Database, Queries } from '../db/database';
import { allowances, erasures, users } from '../db/schema';
import { applyDirectly, editOf } from '../records/directEdit';
import { Workspace } from '../records/workspace';

import { eraseSessions } from './sessions';

export async function findAccount(
  queries: Queries,
  email: string,
): Promise<string | undefined> {
  const [user] = await queries
    .select({ id: users.id })
    .from(users)
    .where(eq(users.email, email));
  return user?.id;
}

/** `invited` holds addresses and `@domain`s. Without it anyone may sign up. */
export function isInvited(email: string, invited?: string[]): boolean {
  const domain = email.slice(email.lastIndexOf('@'));
  return !invited || invited.includes(email) || invited.includes(domain);
}

/** The id of the address's account, made with its starter rows if it is new. */
export function openAccount(
  database: Database,
  email: string,
  currency = 'USD',
): Promise<string> {
  const id = newId();
  const now = new Date();

  return database.transaction(async queries => {
    await queries
      .insert(users)
      .values({
        id,
        email,
        currency,
        createdAt: now.toISOString(),
        updatedAt: now.toISOString(),
        settingsClocks: { created: 0 },
      })
      .onConflictDoNothing();
    const ownerId = (await findAccount(queries, email)) ?? id;
    if (ownerId !== id) return ownerId;

    const starters = editOf(starterChanges());
    await applyDirectly(await Workspace.lock(queries, id), starters);
    return id;
  });
}

export async function deleteAccount(
  { database, media }: ServerContext,
  ownerId: string,
): Promise<void> {
  await database.transaction(async queries => {
    await Workspace.lock(queries, ownerId);
    await eraseSessions(queries, ownerId);
    await queries.delete(users).where(eq(users.id, ownerId));
    await queries
      .delete(allowances)
      .where(like(allowances.name, `%${ownerId}%`));
    await queries.insert(erasures).values({ ownerId }).onConflictDoNothing();
  });
  await media.erase(ownerId);
}
