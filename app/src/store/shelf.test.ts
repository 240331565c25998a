import { expect, it } from 'vitest';

import { MemoryDevice } from '../../../dev/tests/support/memoryDevice';

import { createShelf } from './shelf';

it('stores a text over Android’s limit, whatever character the cut falls on', async () => {
  const { storage } = new MemoryDevice();
  const text = JSON.stringify('🧥'.repeat(700_000) + '衣'.repeat(700_000));
  await createShelf(storage, 'a/').write({ long: text, short: '1' });

  const read = await createShelf(storage, 'a/').readAll();
  expect([...read.keys()]).toEqual(['long', 'short']);
  expect(read.get('long') === text).toBe(true);
});

it('leaves no parts behind when a text shrinks or goes', async () => {
  const { storage, values } = new MemoryDevice();
  const long = '1'.repeat(2_000_000);
  await createShelf(storage, 'a/').write({ shrinks: long, goes: long });

  const reopened = createShelf(storage, 'a/');
  await reopened.readAll();
  await reopened.write({ shrinks: '1' });
  await reopened.remove(['goes']);
  expect([...values.keys()]).toEqual(['a/shrinks']);
});
