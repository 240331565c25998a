import { eq } from 'drizzle-orm';

import { newId, starterChanges } from '@almirah/core/records';

import type { ServerContext } from '../context';
import { Allowances } from '../db/allowances';
import type { Queries } from '../db/database';
import { erasures, users } from '../db/schema';
import { lockName } from '../db/sql';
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

/** `invited` holds addresses, `@domain`s or `*`. Without it, only the first is. */
export async function isInvited(
  queries: Queries,
  email: string,
  invited?: string[],
): Promise<boolean> {
  if (!invited) return (await queries.$count(users)) === 0;
  const domain = email.slice(email.lastIndexOf('@'));
  return [email, domain, '*'].some(name => invited.includes(name));
}

/** The id of the address's account, made if it is new and invited. */
export function openAccount(
  { database, limits }: ServerContext,
  { email, currency = 'USD' }: { email: string; currency?: string },
  invited?: string[],
): Promise<string | undefined> {
  return database.transaction(async queries => {
    // Of two who sign up at once, only one is the first.
    await lockName(queries, 'sign-up');
    const known = await findAccount(queries, email);
    if (known || !(await isInvited(queries, email, invited))) return known;

    const [id, now] = [newId(), new Date().toISOString()];
    await queries.insert(users).values({
      id,
      email,
      currency,
      createdAt: now,
      updatedAt: now,
      settingsClocks: { created: 0 },
    });
    const starters = editOf(starterChanges());
    await applyDirectly(await Workspace.lock(queries, id, limits), starters);
    return id;
  });
}

export async function deleteAccount(
  { database, media, limits }: ServerContext,
  ownerId: string,
): Promise<void> {
  await database.transaction(async queries => {
    await Workspace.lock(queries, ownerId, limits);
    await eraseSessions(queries, ownerId);
    await queries.delete(users).where(eq(users.id, ownerId));
    await new Allowances(queries).forget(ownerId);
    await queries.insert(erasures).values({ ownerId }).onConflictDoNothing();
  });
  await media.erase(ownerId);
}
