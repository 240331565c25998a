import { create, update } from '@almirah/core/records';
import type { Category, Change, Fields, Room } from '@almirah/core/schemas';

import type { Account } from '../harness/account';

import { BELONGINGS, type DemoBelonging, HAND_ME_DOWNS } from './belongings';
import { bought, daysAgo, usedOn } from './history';
import { emojiPicture } from './pictures';

const ageInDays = ({ monthsOld }: DemoBelonging): number =>
  Math.round(monthsOld * 30.42) + 1;

function usesOf(itemId: string, belonging: DemoBelonging): Change[] {
  const { every, unusedFor = 1 + (every % 7) } = belonging;
  const uses: Change[] = [];
  for (
    let ago = unusedFor;
    every > 0 && ago < Math.min(365, ageInDays(belonging));
    ago += every
  )
    uses.push(usedOn(itemId, daysAgo(ago)));
  return uses;
}

function paperwork(idOf: (name: string) => string): Change[] {
  const entries = (...names: string[]): { itemId: string }[] =>
    names.map(name => ({ itemId: idOf(name) }));
  const bicycle = idOf('City bicycle');
  return [
    update('items', idOf('Television'), { warrantyEnd: daysAgo(-24) }),
    update('items', idOf('Phone'), { warrantyEnd: daysAgo(-210) }),
    update('items', idOf('Sapphire ring'), { estValueMinor: 265_000 }),
    update('items', idOf('Two-person tent'), {
      status: 'lent',
      lentTo: 'Next door',
      lentUntil: daysAgo(-9),
    }),
    create('maintenanceEntries', {
      itemId: bicycle,
      date: daysAgo(200),
      note: 'New brake pads and chain',
      amountMinor: 6500,
    }),
    create('reminders', {
      itemId: bicycle,
      kind: 'maintenance',
      dueDate: daysAgo(3),
      note: 'Book the yearly service',
    }),
    create('reminders', {
      kind: 'insurance',
      dueDate: daysAgo(0),
      note: 'Renew the contents policy',
    }),
    create('reminders', {
      itemId: idOf('Grandmother’s clock'),
      kind: 'maintenance',
      dueDate: daysAgo(-45),
      note: 'Have the movement oiled',
    }),
    create('lists', {
      type: 'moving',
      title: 'Move to the new flat',
      entries: [
        ...entries('Stoneware teapot', 'Cast-iron pan', 'Cookbooks').map(
          entry => ({ ...entry, boxLabel: 'Kitchen 1', packed: true }),
        ),
        ...entries('Mechanical keyboard', 'Headphones', 'Fountain pen').map(
          entry => ({ ...entry, boxLabel: 'Office 1' }),
        ),
        ...entries('Wall mirror', 'Telescope'),
      ],
    }),
    create('lists', {
      type: 'donation',
      title: 'Garage clear-out',
      recipient: 'Community shop',
      date: daysAgo(-6),
      entries: entries(
        'Picnic basket',
        'Electric fondue set',
        'Inkjet printer',
      ),
    }),
    create('lists', {
      type: 'report',
      title: 'Contents insurance',
      policy: {
        holder: 'Demo owner',
        address: '1 Example Street\nExampletown',
        insurer: null,
        number: 'HC-204817',
      },
      entries: entries(
        ...BELONGINGS.filter(({ price }) => price >= 700).map(
          ({ name }) => name,
        ),
      ),
    }),
  ];
}

/** The demo home's belongings, with their uses, reminders and lists. */
export async function furnish(account: Account): Promise<void> {
  const categories = await account.list<Category>('/categories');
  const rooms = await account.list<Room>('/rooms');
  const ids = new Map<string, string>();
  const placed = async ({
    name,
    emoji,
    room,
  }: Pick<DemoBelonging, 'name' | 'emoji' | 'room'>): Promise<
    Fields<'items'> & { name: string }
  > => ({
    name,
    roomId: rooms.find(each => each.name === room)?.id,
    photoKeys: [await account.upload(await emojiPicture(emoji))],
  });

  const items = await Promise.all(
    BELONGINGS.map(async belonging => {
      const item = create('items', {
        ...(await placed(belonging)),
        categoryId: categories.find(({ kind }) => kind === belonging.kind)?.id,
        ...bought(daysAgo(ageInDays(belonging)), belonging.price),
        ...belonging.fields,
      });
      ids.set(belonging.name, item.id);
      return [item, ...usesOf(item.id, belonging)];
    }),
  );
  const unpriced = await Promise.all(HAND_ME_DOWNS.map(placed));
  await account.apply([
    ...items.flat(),
    ...unpriced.map(fields => create('items', fields)),
  ]);
  await account.apply(paperwork(name => ids.get(name)!));
}
