import { once } from 'es-toolkit/function';
import { pickBy } from 'es-toolkit/object';

import {
  categoryFor,
  isKindId,
  kindById,
  kindOf,
  labelsInName,
  type Named,
  readBrand,
  usualWear,
} from '../../catalogue';
import type { Category, Clothing, Fields, Item } from '../../schemas';
import { fieldError } from '../editError';
import type { Step } from '../step';
import { acceptable } from '../suggestions';

import { starterCategory } from './categories';

type Given = Fields<'items'>;

export function checkKind({ kindId }: Given): void {
  if (kindId == null || isKindId(kindId)) return;
  throw fieldError('kindId', `The catalogue has no kind “${kindId}”`);
}

function givenCategory(
  { draft }: Step,
  { categoryId }: Given,
): Category | undefined {
  return categoryId ? draft.get('categories', categoryId) : undefined;
}

function namedLabels(garment: Named): Partial<Clothing> {
  const type = garment.clothing?.type ?? kindOf(garment)?.garment?.type;
  return labelsInName(garment.name, type ?? null);
}

/** A new garment's blank labels come from its name. */
export function withNamedLabels<F extends Given>(step: Step, fields: F): F {
  const item = { name: '', ...fields };
  const isGarment =
    fields.clothing ||
    (givenCategory(step, fields)?.isClothing ??
      kindOf(item)?.category === 'clothing');
  if (!isGarment) return fields;
  const clothing = fields.clothing ?? {};
  const named = acceptable(namedLabels({ ...item, clothing }), clothing);
  return { ...fields, clothing: { ...clothing, ...named } };
}

/** A new item's category, brand, life and floor. A category given alone sets the life. */
export function filingOf(step: Step, fields: Given): Partial<Item> {
  const given = givenCategory(step, fields);
  const kind = given
    ? kindById(fields.kindId)
    : kindOf({ name: '', ...fields });
  const isOddGarment = fields.clothing && kind?.category !== 'clothing';
  const category =
    given ??
    (isOddGarment ? null : categoryFor(kind, step.draft.all('categories'))) ??
    starterCategory(step, 'clothing');
  const named = { name: '', ...fields };
  const brand = readBrand(named.name, kind ?? kindOf(named, category));
  return {
    categoryId: category.id,
    brand: brand?.name ?? null,
    ...usualWear(kind, category),
  };
}

/** The labels that were read from a name follow it when it says otherwise. */
function renamedLabels(
  clothing: Clothing,
  before: Item,
  name: string,
): Partial<Clothing> {
  const said = once(() => namedLabels({ name: before.name, clothing: {} }));
  return pickBy(
    namedLabels({ name, clothing: {} }),
    (label, key) =>
      label !== null &&
      label !== clothing[key] &&
      clothing[key] === before.clothing?.[key] &&
      clothing[key] === said()[key],
  );
}

/** Keeps a garment's kind, type and name in agreement when one of them changes. */
export function inStep(item: Item, before: Item): Item {
  const { name, kindId, clothing, photoKeys } = item;
  if (!clothing) return item;
  if (!kindId) {
    // With a photo, the labels tell of the photo and not of the name.
    if (name === before.name || photoKeys.length > 0) return item;
    return {
      ...item,
      clothing: { ...clothing, ...renamedLabels(clothing, before, name) },
    };
  }
  const type = kindById(kindId)?.garment?.type;
  if (!clothing.type || clothing.type === type) return item;
  if (kindId === before.kindId) {
    return clothing.type === before.clothing?.type
      ? item
      : { ...item, kindId: null };
  }
  return type ? { ...item, clothing: { ...clothing, type } } : item;
}
