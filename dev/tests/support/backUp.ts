import { cp, mkdir, rm } from 'node:fs/promises';
import { join } from 'node:path';

import { newId } from '@almirah/core/records';

import type { Client } from '../../../server/test/support/client';
import type { TestServer } from '../../../server/test/support/testServer';

/**
 * Copies one owner's rows and files. The function that it gives puts them back
 * under the running server, and leaves no sign that it did.
 */
export async function backUp(
  server: TestServer,
  { user }: Client,
): Promise<() => Promise<void>> {
  const owned = await server.sql(
    `select attrelid::regclass::text as name from pg_attribute
     join pg_class on pg_class.oid = attrelid
     where attname = 'owner_id' and relkind = 'r'`,
  );
  const tables = ['users', ...owned.map(({ name }) => name)];
  const selects = tables.map(
    name => `(select json_agg(t)::text from ${name} t
      where ${name === 'users' ? 'id' : 'owner_id'} = $1) as ${name}`,
  );
  const [rows] = await server.sql(`select ${selects.join()}`, [user.id]);

  const folder = join(server.mediaDir, user.id);
  const copy = join(server.mediaDir, `backup-${newId()}`);
  await mkdir(folder, { recursive: true });
  await cp(folder, copy, { recursive: true });

  // One statement, so that references are checked only once every row is back.
  const inserts = tables.map(
    (name, n) => `restored_${name} as (insert into ${name}
      select * from json_populate_recordset(null::${name}, $${n + 1}))`,
  );
  return async () => {
    await server.sql('delete from users where id = $1', [user.id]);
    await server.sql(`with ${inserts.join()} select`, Object.values(rows));
    await rm(folder, { recursive: true });
    await cp(copy, folder, { recursive: true });
  };
}
