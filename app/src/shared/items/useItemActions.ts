import { useMemo } from 'react';

import { listWords, plural } from '@almirah/core/basics/text';
import { STATUS_LABELS } from '@almirah/core/belongings/browse';
import { moveItems, type Whereabouts } from '@almirah/core/belongings/places';
import {
  changeStatus,
  type NewStatus,
  partWith,
} from '@almirah/core/belongings/status';
import {
  outfitsLostWith,
  remove,
  type Replica,
  type Undoable,
} from '@almirah/core/records';
import type { Item, Status } from '@almirah/core/schemas';

import { useConfirm } from '../../components';
import { useAccount, useSave } from '../../hooks';

import { planWarning } from './planWarning';

type Items = readonly Item[];
type Loan = Pick<Item, 'lentTo' | 'lentUntil'>;

/** Each resolves to whether it was done. */
interface ItemActions {
  setStatus(items: Items, status: Status, loan?: Loan): Promise<boolean>;
  partWith(item: Item, quantity: number, fields: NewStatus): Promise<boolean>;
  markReturned(item: Item): Promise<boolean>;
  archive(items: Items): Promise<boolean>;
  /** Gives back the status from before archiving, or else "active". */
  restore(item: Item): Promise<boolean>;
  moveTo(items: Items, to: Whereabouts): Promise<boolean>;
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

function outcome({ status, lentTo }: NewStatus): string {
  if (lentTo) return `lent to ${lentTo}`;
  return status === 'archived'
    ? 'archived'
    : `marked ${STATUS_LABELS[status].toLowerCase()}`;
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
  return `${whose} photos, papers, stickers, reminders and history go too. ${outfitNames.length > 0 ? outfits : ''}${besides}This cannot be undone.`;
}

function keptPhotos(ids: string[], { tables }: Replica): string {
  const deleted = new Set(ids);
  const titles = Object.values(tables.lists)
    .filter(({ entries }) =>
      entries.some(
        ({ itemId, frozen }) =>
          (frozen?.photoKeys[0] ?? frozen?.papers[0]) && deleted.has(itemId),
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
    const act = (
      { changes, undo }: Undoable,
      message: string,
    ): Promise<boolean> => save(changes, { message, undo });

    const setStatus: ItemActions['setStatus'] = (items, status, loan) => {
      const fields = { status, ...loan };
      return act(
        changeStatus(items, fields),
        `${named(items)} ${outcome(fields)}`,
      );
    };

    return {
      setStatus,
      archive: items => setStatus(items, 'archived'),
      restore: item => setStatus([item], item.statusBeforeArchive ?? 'active'),
      markReturned: item =>
        act(
          changeStatus([item], { status: 'active' }),
          `${item.name} returned`,
        ),

      partWith(item, quantity, fields) {
        const some =
          quantity < item.quantity ? `: ${quantity} of ${item.quantity}` : '';
        return act(
          partWith(item, quantity, fields),
          `${item.name}${some} ${outcome(fields)}`,
        );
      },

      moveTo(items, to) {
        const room = account.records().tables.rooms[to.roomId ?? ''];
        const nowhere = to.roomId === null ? 'no room' : 'no place';
        return act(
          moveItems(items, to),
          `${named(items)} moved to ${to.place ?? room?.name ?? nowhere}`,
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
