import { sortBy } from 'es-toolkit/array';
import { expect, onTestFinished, test, vi } from 'vitest';

import { recordUse, remove } from '@almirah/core/records';

import { readEvidence } from '../../src/ai/evidence';
import { createContext } from '../../src/context';
import { furnish, sharedServer } from '../support/fixtures';

const server = sharedServer();

function startReading() {
  const context = createContext(server, null, console);
  onTestFinished(() => context.database.close());
  const wholeReads = vi.spyOn(context.records, 'histories');
  async function read(owner) {
    const evidence = await readEvidence(context, owner.user.id);
    const { home, marksOf, daysUsed } = evidence;
    const tables = Object.entries(evidence)
      .filter(([, rows]) => Array.isArray(rows))
      .map(([name, rows]) => [name, sortBy(rows, ['id'])]);
    const ids = evidence.items.map(({ id }) => id).sort();
    return structuredClone({
      ...Object.fromEntries(tables),
      home: { ...home, value: null },
      histories: ids.map(id => [marksOf(id), daysUsed(id)]),
    });
  }
  return { read, wholeReads };
}

test('after edits only the changes are read, and give what a whole reading does', async () => {
  const [owner, stranger] = [await server.signIn(), await server.signIn()];
  const { rows, hat } = await furnish(owner);
  const { read, wholeReads } = startReading();
  const before = await read(owner);

  await furnish(owner);
  await owner.patch(`/items/${hat.id}`, { estValueMinor: 900 });
  await owner.send([recordUse(hat.id, '2024-10-08', '2024-10-08T09:00:00Z')]);
  await read(owner);
  const [use] = await owner.rows(`/usage-events?itemId=${hat.id}`);
  await owner.delete(`/usage-events/${use.id}`);
  await owner.send([remove('items', rows.items.id)]);
  await owner.patch('/me', { idleDays: 45 });
  const after = await read(owner);
  expect(wholeReads).toHaveBeenCalledTimes(1);
  expect(after.items).not.toEqual(before.items);
  expect(after.home.idleDays).toBe(45);

  expect((await read(stranger)).items).toEqual([]);
  expect(await read(owner)).toEqual(after);
  expect(wholeReads).toHaveBeenCalledTimes(3);
});

test('what a restore took back is forgotten', async () => {
  const owner = await server.signIn();
  const { id } = await owner.add('/rooms', { name: 'Shed' });
  const { read } = startReading();
  expect((await read(owner)).home.rooms[id].name).toBe('Shed');

  await server.sql('delete from rooms where id = $1', [id]);
  await server.sql('delete from ledger where id = $1', [id]);
  await server.sql('delete from applied_edits where owner_id = $1', [
    owner.user.id,
  ]);
  expect((await read(owner)).home.rooms[id]).toBeUndefined();
});

test('a home of very long records is not kept', async () => {
  const owner = await server.signIn();
  await owner.add('/items', { name: 'Diary' });
  await server.sql(
    `update items set story = repeat('a', 13000000) where owner_id = $1`,
    [owner.user.id],
  );
  const { read, wholeReads } = startReading();
  await read(owner);
  await read(owner);
  expect(wholeReads).toHaveBeenCalledTimes(2);
});
