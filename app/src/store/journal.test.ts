import { expect, it } from 'vitest';

import { MAX_JOURNAL_LENGTH } from '@almirah/core/schemas';

import { MemoryDevice } from '../../../dev/tests/support/memoryDevice';

import { createJournal, createShelf } from '.';

/** Each call opens the journal anew, as a launch would. */
function phone() {
  const { storage, values } = new MemoryDevice();
  const open = () => createJournal(createShelf(storage, ''));
  return {
    values,
    stored: () => [...values.values()].join(''),
    add: (n, day, text = `edit ${n}`) =>
      open().write(
        { since: `${n - 1}`, entries: [{ cursor: `${n}`, edit: { text } }] },
        day,
      ),
    async cursors() {
      const { since, entries } = await open().read();
      return [since, ...entries.map(({ cursor }) => cursor)].map(Number);
    },
  };
}

it('drops edits after 90 days, and all before a gap', async () => {
  const { add, cursors, stored } = phone();
  await add(1, '2027-01-01');
  await add(2, '2027-01-01');
  await add(3, '2027-04-01');
  expect(await cursors()).toEqual([0, 1, 2, 3]);
  await add(4, '2027-04-02');
  expect(await cursors()).toEqual([2, 3, 4]);
  await add(9, '2027-04-02');
  expect(await cursors()).toEqual([8, 9]);
  expect(stored().match(/edit \d/g)).toEqual(['edit 9']);
});

it('keeps the newest edits that fit its size', async () => {
  const { add, cursors, stored } = phone();
  for (const n of [1, 2, 3, 4])
    await add(n, '2027-01-01', 'x'.repeat(MAX_JOURNAL_LENGTH * 0.4));
  expect(await cursors()).toEqual([2, 3, 4]);
  expect(stored().length).toBeLessThan(MAX_JOURNAL_LENGTH);
});

it('begins after a damaged part, rather than replay with a hole', async () => {
  const { add, cursors, values } = phone();
  for (const n of [1, 2, 3]) await add(n, `2027-01-0${n}`);
  values.delete([...values].find(([, text]) => text.includes('edit 2'))[0]);
  expect(await cursors()).toEqual([2, 3]);
});
