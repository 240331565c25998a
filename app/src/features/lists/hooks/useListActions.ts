import { useNavigation } from '@react-navigation/native';

import { plural } from '@almirah/core/basics/text';
import {
  addItems,
  changeLines,
  complete,
  type Contents,
  type Line,
  notYetOn,
  removeLines,
  reopen,
} from '@almirah/core/belongings/lists';
import { remove, type Undoable } from '@almirah/core/records';

import { useConfirm } from '../../../components';
import { useSave } from '../../../hooks';
import { useServices } from '../../../services';
import { LIST_LOOKS } from '../listTypes';

interface ListActions {
  add(itemIds: readonly string[], box: string | null): Promise<boolean>;
  takeOff(lines: Line[]): Promise<boolean>;
  putInBox(lines: Line[], box: string | null): Promise<boolean>;
  setPacked(lines: Line[], packed: boolean): Promise<boolean>;
  confirmComplete(): Promise<void>;
  confirmReopen(): Promise<void>;
  confirmDelete(): Promise<void>;
}

export function useListActions(contents: Contents): ListActions {
  const { list } = contents;
  const navigation = useNavigation();
  const save = useSave();
  const confirm = useConfirm();
  const { haptics } = useServices();
  const donation = list.type === 'donation';
  const count = ({ length }: unknown[]): string => plural(length, 'item');
  const apply = (
    { changes, undo }: Undoable,
    message?: string,
  ): Promise<boolean> => save(changes, { message, undo });

  return {
    add: (itemIds, box) =>
      apply(
        addItems(list, itemIds, box),
        `${count(notYetOn(list, itemIds))} added to ${box ?? list.title}`,
      ),

    takeOff: lines =>
      apply(removeLines(list, lines), `${count(lines)} taken off the list`),

    putInBox: (lines, boxLabel) =>
      apply(
        changeLines(list, lines, { boxLabel }),
        `${count(lines)} now in ${boxLabel ?? 'no box'}`,
      ),

    setPacked(lines, packed) {
      haptics.select();
      const message = `${count(lines)} ${packed ? 'packed' : 'unpacked'}`;
      return apply(
        changeLines(list, lines, { packed }),
        lines.length > 1 ? message : undefined,
      );
    },

    async confirmComplete() {
      const action = LIST_LOOKS[list.type].complete;
      const items = count(contents.lines);
      const message = donation
        ? `${items} will be marked as donated and leave your totals. The list keeps today’s values.`
        : 'The list will keep today’s details and values, whatever changes later.';
      if (!(await confirm({ title: `${action}?`, message, action }))) return;
      await apply(
        complete(contents, new Date().toISOString(), contents.valuedOn),
        donation ? `${items} donated` : 'List completed',
      );
    },

    async confirmReopen() {
      const confirmed = await confirm({
        title: 'Reopen this list?',
        message: donation
          ? 'Its items will count as yours again, at their current values.'
          : 'Its items will show their current details and values again.',
        action: 'Reopen',
      });
      if (confirmed) await save(reopen(contents), { message: 'List reopened' });
    },

    async confirmDelete() {
      const confirmed = await confirm({
        title: `Delete ${list.title}?`,
        message: 'Its items stay as they are. This cannot be undone.',
        action: 'Delete',
        destructive: true,
      });
      if (!confirmed) return;
      navigation.goBack();
      await save([remove('lists', list.id)], { message: 'List deleted' });
    },
  };
}
