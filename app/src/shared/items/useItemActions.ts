import { useMemo } from 'react';

import { listWords, plural } from '@almirah/core/basics/text';
import { STATUS_LABELS } from '@almirah/core/belongings/browse';
import {
  outfitsLostWith,
  remove,
  type Replica,
  update,
} from '@almirah/core/records';
import type { Change, Fields, Item, Status } from '@almirah/core/schemas';

import { useConfirm } from '../../components';
import { useAccount, useSave } from '../../hooks';

import { planWarning } from './planWarning';

type Items = readonly Item[];
type Sale = Pick<Fields<'items'>, 'soldPriceMinor' | 'disposedOn'>;

/** Each resolves to whether it was done. */
interface ItemActions {
  setStatus(items: Items, status: Status, sale?: Sale): Promise<boolean>;
  archive(items: Items): Promise<boolean>;
  /** Gives back the status from before archiving, or else "active". */
  restore(item: Item): Promise<boolean>;
  moveTo(items: Items, roomId: string | null): Promise<boolean>;
  /** The question names the first few, so put those out of sight first. */
  confirmDelete(items: Items): Promise<boolean>;
}

/** A longer list of names would push the dialog's buttons off a small phone. */
const MOST_NAMED = 6;

function named(items: Items): string {
  const [first] = items;
  return first && items.length === 1
    ? first.name
    : plural(items.length, 'item');
}

function statusAsItWas(item: Item): Change {
  const { status, disposedOn, soldPriceMinor } = item;
  return update('items', item.id, { status, disposedOn, soldPriceMinor });
}

function quoted(all: string[]): string {
  const names = all.slice(0, MOST_NAMED).map(name => `“${name}”`);
  const others = all.length - names.length;
  return listWords(others > 0 ? [...names, `${others} more`] : names);
}

function deletionWarning(
  items: Items,
  outfitNames: string[],
  besides: string,
): string {
  const whose =
    items.length === 1
      ? 'Its'
      : `This deletes ${quoted(items.map(item => item.name))}. Their`;
  const outfits = `So ${outfitNames.length === 1 ? 'does the outfit' : 'do the outfits'} ${quoted(outfitNames)}. `;
  return `${whose} photos, stickers, reminders and history go too. ${outfitNames.length > 0 ? outfits : ''}${besides}This cannot be undone.`;
}

function keptPhotos(ids: string[], { tables }: Replica): string {
  const deleted = new Set(ids);
  const titles = Object.values(tables.lists)
    .filter(({ entries }) =>
      entries.some(
        ({ itemId, frozen }) => frozen?.photoKeys[0] && deleted.has(itemId),
      ),
    )
    .map(list => list.title);
  return titles.length > 0
    ? `What is printed in ${quoted(titles)} stays. `
    : '';
}

/** Changes to one item or many. Each has Undo, except deleting, which asks. */
export function useItemActions(): ItemActions {
  const account = useAccount();
  const save = useSave();
  const confirm = useConfirm();

  return useMemo(() => {
    const setStatus: ItemActions['setStatus'] = (items, status, sale) =>
      save(
        items.map(({ id }) => update('items', id, { status, ...sale })),
        {
          message:
            status === 'archived'
              ? `${named(items)} archived`
              : `${named(items)} marked ${STATUS_LABELS[status].toLowerCase()}`,
          undo: items.map(statusAsItWas),
        },
      );

    return {
      setStatus,
      archive: items => setStatus(items, 'archived'),
      restore: item => setStatus([item], item.statusBeforeArchive ?? 'active'),

      moveTo(items, roomId) {
        const room = account.records().tables.rooms[roomId ?? ''];
        return save(
          items.map(({ id }) => update('items', id, { roomId })),
          {
            message: `${named(items)} moved to ${room?.name ?? 'no room'}`,
            undo: items.map(item =>
              update('items', item.id, { roomId: item.roomId }),
            ),
          },
        );
      },

      async confirmDelete(items) {
        const ids = items.map(item => item.id);
        const outfits = Object.values(account.records().tables.outfits);
        const lost = outfitsLostWith(ids, outfits).map(outfit => outfit.name);
        const confirmed = await confirm({
          title: `Delete ${named(items)}?`,
          message: deletionWarning(
            items,
            lost,
            planWarning(ids, account.records()) +
              keptPhotos(ids, account.records()),
          ),
          action: 'Delete',
          destructive: true,
        });
        if (!confirmed) return false;
        const deletions = ids.map(id => remove('items', id));
        return save(deletions, { message: `${named(items)} deleted` });
      },
    };
  }, [account, confirm, save]);
}
