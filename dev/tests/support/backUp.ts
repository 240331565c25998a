import { cp, mkdir, rm } from 'node:fs/promises';
import { join } from 'node:path';

import { newId } from '@almirah/core/records';

import type { Client } from '../../../server/test/support/client';
import { query } from '../../../server/test/support/database';

/**
 * Copies one owner's rows and files. The function that it gives puts them back
 * under the running server, and leaves no sign that it did.
 */
export async function backUp(
  { databaseUrl, mediaDir }: { databaseUrl: string; mediaDir: string },
  { user }: Pick<Client, 'user'>,
): Promise<() => Promise<void>> {
  const owned = await query(
    databaseUrl,
    `select attrelid::regclass::text as name from pg_attribute
     join pg_class on pg_class.oid = attrelid
     where attname = 'owner_id' and relkind = 'r'`,
  );
  const tables = ['users', ...owned.map(({ name }) => name)];
  const selects = tables.map(
    name => `(select json_agg(t)::text from ${name} t
      where ${name === 'users' ? 'id' : 'owner_id'} = $1) as ${name}`,
  );
  const [rows] = await query(databaseUrl, `select ${selects.join()}`, [
    user.id,
  ]);

  const folder = join(mediaDir, user.id);
  const copy = join(mediaDir, `backup-${newId()}`);
  await mkdir(folder, { recursive: true });
  await cp(folder, copy, { recursive: true });

  // One statement, so that references are checked only once every row is back.
  const inserts = tables.map(
    (name, n) => `restored_${name} as (insert into ${name}
      select * from json_populate_recordset(null::${name}, $${n + 1}))`,
  );
  return async () => {
    await query(databaseUrl, 'delete from users where id = $1', [user.id]);
    await query(
      databaseUrl,
      `with ${inserts.join()} select`,
      Object.values(rows),
    );
    await rm(folder, { recursive: true });
    await cp(copy, folder, { recursive: true });
  };
}
