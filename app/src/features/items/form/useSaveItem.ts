import { codeKey } from '@almirah/core/basics/barcodes';
import { plural } from '@almirah/core/basics/text';

import { DISCARD_CHANGES, useConfirm, useToast } from '../../../components';
import { useRow, useSave } from '../../../hooks';
import { useIntake } from '../../intake';
import { useDuplicateCheck } from '../hooks/useDuplicateCheck';

import { changesOf } from './changes';
import type { FormContext, ItemValues, Origin } from './values';

/** Resolves to the item's id, or to undefined if the form should stay open. */
export function useSaveItem(
  origin: Origin | undefined,
  context: FormContext,
): (values: ItemValues) => Promise<string | undefined> {
  const save = useSave();
  const intake = useIntake();
  const confirm = useConfirm();
  const mayAdd = useDuplicateCheck(() => confirm(DISCARD_CHANGES));
  const toast = useToast();
  const stored = useRow('items', origin?.item.id);

  return async values => {
    if (origin?.editing && !stored) {
      toast('Not saved: this item was deleted on another phone.');
      return undefined;
    }
    const code = codeKey(values.barcode);
    const isNewCode = code && code !== codeKey(origin?.item.barcode ?? '');
    if (isNewCode && !(await mayAdd(values.barcode))) return undefined;

    const { id, changes, undo } = changesOf(values, context, origin);
    const removed = undo.length;
    const message = `${plural(removed, 'value')} removed from the history`;
    if (!(await save(changes, removed > 0 ? { message, undo } : {})))
      return undefined;

    // Only a new cover is cut out, so that no other edit brings a cut-out back.
    const cover = origin?.item.clothing && origin.item.photoKeys[0];
    if (!origin?.editing || cover !== values.photoKeys[0])
      await intake.cutOut([id]);
    return id;
  };
}
