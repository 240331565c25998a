import { expect, it, vi } from 'vitest';

import { memoryAccount } from '../../../core/test/memoryAccount';
import { MemoryDevice } from '../../../dev/tests/support/memoryDevice';

import { createShelf } from '.';
import { createShardedCache } from './shardedCache';

// A later release, whose migration renames every room.
vi.mock('@almirah/core/records', async original => {
  const today = await original<any>();
  return {
    ...today,
    REPLICA_VERSION: today.REPLICA_VERSION + 1,
    upgradeReplica(stored, version) {
      const replica = today.upgradeReplica(stored, version);
      if (version > today.REPLICA_VERSION) return replica;
      const { rooms } = replica.tables;
      for (const id in rooms)
        rooms[id] = { ...rooms[id], name: `My ${rooms[id].name}` };
      return replica;
    },
  };
});

it('gives an older cache the newer fields, and migrates it exactly once', async () => {
  const home = memoryAccount();
  const id = home.add('items', { name: 'Hat', clothing: { type: 'hat' } });
  const replica = structuredClone(home.replica);
  delete replica.tables.items[id].residualPct;
  delete replica.tables.items[id].clothing.inLaundry;

  const { storage, values } = new MemoryDevice();
  const open = () => createShardedCache(createShelf(storage, ''), () => {});
  await open().setItem('', { cache: { replica, cursor: '1', pulledAt: '' } });
  const head = JSON.parse(values.get('head'));
  values.set('head', JSON.stringify({ ...head, version: head.version - 1 }));

  for (const cursor of ['2', '3']) {
    const stored = open();
    const { cache } = await stored.getItem('');
    const { items, rooms } = cache.replica.tables;
    expect(items[id]).toEqual(home.item(id));
    expect(rooms[home.named('rooms', 'Office').id].name).toBe('My Office');
    await stored.setItem('', { cache: { ...cache, cursor } });
  }
});
