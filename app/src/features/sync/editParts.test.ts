import { expect, it } from 'vitest';

import {
  applyEdit,
  create,
  emptyReplica,
  newId,
  remove,
  update,
} from '@almirah/core/records';

import { partsOf, revise } from './editParts';

const NOW = '2027-01-07T12:00:00.000Z';
const attic = create('rooms', { name: 'Attic' });
const lamp = create('items', { name: 'Lamp' });
const records = applyEdit(emptyReplica({ id: newId(), currency: 'USD' }), {
  id: newId(),
  updatedAt: NOW,
  today: '2027-01-07',
  changes: [
    create('categories', { name: 'Other', kind: 'other' }),
    attic,
    lamp,
  ],
});

const changes = [
  update(
    'items',
    lamp.id,
    {
      story: 'From Lisbon',
      roomId: attic.id,
      status: 'for_sale',
      purchaseDate: '2025-03-10',
      purchasePriceMinor: 4800,
    },
    { amountsIn: 'EUR' },
  ),
  create('lists', {
    title: 'Move',
    entries: [{ itemId: newId() }, { itemId: lamp.id }],
  }),
  remove('rooms', attic.id),
];
const parts = partsOf(changes, records, 'en-GB');

it('shows an edit in the owner’s words, with no id, enum or ISO date', () => {
  expect(
    parts.map(({ label, text, detail }) =>
      [label, text ?? detail].filter(Boolean).join(': '),
    ),
  ).toEqual([
    'Edit item “Lamp”',
    'Story: From Lisbon',
    'Room: Attic',
    'Status: For sale',
    'Purchase date: 10 Mar 2025',
    'Purchase price: €48.00',
    'Add list “Move”',
    'Title: Move',
    'An item that is gone',
    'Lamp',
    'Delete room “Attic”',
  ]);
});

it('rewords and leaves out only the parts named', () => {
  const pathOf = label => parts.find(part => part.label === label).path;
  const leftOut = new Set(
    ['Room', 'An item that is gone', 'Delete room “Attic”'].map(pathOf),
  );

  expect(
    revise(changes, { leftOut, texts: { [pathOf('Title')]: 'Spring move' } }),
  ).toEqual([
    { ...changes[0], fields: { ...changes[0].fields, roomId: undefined } },
    {
      ...changes[1],
      fields: { title: 'Spring move', entries: [{ itemId: lamp.id }] },
    },
  ]);
});
