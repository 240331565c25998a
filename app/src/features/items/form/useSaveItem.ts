import { create } from '@almirah/core/records';
import type { Item } from '@almirah/core/schemas';

import { useToast } from '../../../components';
import { useRow, useSave, useToday } from '../../../hooks';
import { useIntake } from '../../intake';
import { useDuplicateCheck } from '../hooks/useDuplicateCheck';

import { changesToItem, withCutout } from './changes';
import { readForm } from './readForm';
import type { FormContext, ItemValues } from './values';

/** The item that the form was filled from, as it was then. */
export interface Origin {
  item: Item;
  /** False when the form makes a copy of it. */
  editing: boolean;
}

/** Resolves to the item's id, or to undefined if the form should stay open. */
export function useSaveItem(
  origin: Origin | undefined,
  context: FormContext,
): (values: ItemValues) => Promise<string | undefined> {
  const save = useSave();
  const today = useToday();
  const intake = useIntake();
  const mayAdd = useDuplicateCheck();
  const toast = useToast();
  const stored = useRow('items', origin?.item.id);

  return async values => {
    if (origin?.editing && !stored) {
      toast('Not saved: this item was deleted on another phone.');
      return undefined;
    }
    const fields = withCutout(readForm(values, context).fields, origin?.item);
    const { barcode, clothing } = fields;
    const newCode = values.changes.barcode && barcode !== origin?.item.barcode;
    if (barcode && newCode && !(await mayAdd(barcode))) return undefined;

    const creation = create('items', fields);
    const id = origin?.editing ? origin.item.id : creation.id;
    const changes = origin?.editing
      ? changesToItem(origin.item, fields, values, today)
      : [creation];
    if (changes.length > 0 && !(await save(changes))) return undefined;

    const [cover] = values.photoKeys;
    if (cover && clothing && !clothing.cutoutKey) intake.cutOut(id, cover);
    return id;
  };
}
