import { pick } from 'es-toolkit/object';

import { create, editItem, keepsCutout } from '@almirah/core/records';
import { CUTOUT_FIELDS, type Item } from '@almirah/core/schemas';

import { useToast } from '../../../components';
import { useRow, useSave } from '../../../hooks';
import { useIntake } from '../../intake';
import { useDuplicateCheck } from '../hooks/useDuplicateCheck';

import { readForm } from './readForm';
import { confirmsValue, type FormContext, type ItemValues } from './values';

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
  const intake = useIntake();
  const mayAdd = useDuplicateCheck();
  const toast = useToast();
  const stored = useRow('items', origin?.item.id);

  return async values => {
    if (origin?.editing && !stored) {
      toast('Not saved: this item was deleted on another phone.');
      return undefined;
    }
    const { fields } = readForm(values, context);
    const { barcode, clothing } = fields;
    const newCode = values.changes.barcode && barcode !== origin?.item.barcode;
    if (barcode && newCode && !(await mayAdd(barcode))) return undefined;

    const from = origin?.item;
    const cutout =
      from?.clothing && keepsCutout(from, values.photoKeys)
        ? pick(from.clothing, CUTOUT_FIELDS)
        : undefined;
    const creation = create('items', {
      ...fields,
      clothing: clothing && { ...clothing, ...cutout },
    });
    const id = origin?.editing ? origin.item.id : creation.id;
    const changes = origin?.editing
      ? editItem(origin.item, fields, confirmsValue(values))
      : [creation];
    if (changes.length > 0 && !(await save(changes))) return undefined;

    const [cover] = values.photoKeys;
    if (cover && clothing && !cutout?.cutoutKey) intake.cutOut(id, cover);
    return id;
  };
}
