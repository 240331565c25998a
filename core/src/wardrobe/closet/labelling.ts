import { pickBy } from 'es-toolkit/object';

import {
  automaticName,
  hasAutomaticName,
  kindOf,
  type Named,
} from '../../catalogue';
import { acceptable, type Undoable, update } from '../../records';
import {
  BLANK_CLOTHING,
  type Clothing,
  type CutoutResponse,
  type Fields,
  type Garment,
  type Item,
  type ItemDraft,
} from '../../schemas';

/** What a photo is saved as, until it is recognised or named. */
export const UNNAMED = {
  garments: 'New garment',
  belongings: 'New item',
} as const;

export function isUnnamed({ name }: Pick<Item, 'name'>): boolean {
  return name === UNNAMED.garments || name === UNNAMED.belongings;
}

function described(item: Named): string | undefined {
  const kind = item.clothing?.type && kindOf(item);
  return kind ? automaticName(kind, item.clothing) : undefined;
}

/**
 * Sets the same labels on each garment. A name that only repeated the old
 * labels follows the new ones; a name that the owner gave stays.
 */
export function relabel(
  garments: readonly Garment[],
  labels: Partial<Clothing>,
): Undoable {
  const edit: Undoable = { changes: [], undo: [] };
  for (const garment of garments) {
    const { id, name, kindId, clothing } = garment;
    const changed = pickBy(labels, (label, key) => label !== clothing[key]);
    if (Object.keys(changed).length === 0) continue;

    // Another type is another kind of thing, whatever it was taken for.
    const losesKind = changed.type && kindId;
    const relabelled = {
      ...(changed.type ? { name: '' } : garment),
      clothing: { ...clothing, ...changed },
    };
    const follows = isUnnamed(garment) || hasAutomaticName(garment);
    const newName = (follows && described(relabelled)) || name;
    const renamed = newName !== name;
    edit.changes.push(
      update('items', id, {
        clothing: changed,
        ...(renamed && { name: newName }),
      }),
    );
    edit.undo.push(
      update('items', id, {
        clothing: pickBy(clothing, (_, key) => key in changed),
        ...(renamed && { name }),
        ...(losesKind && { kindId }),
      }),
    );
  }
  return edit;
}

export type ShownCutout = Pick<Clothing, 'cutoutKey' | 'cutoutAspect'>;

export function shownCutout({
  key,
  width,
  height,
}: CutoutResponse): ShownCutout {
  return { cutoutKey: key, cutoutAspect: width / height };
}

type Recognised = Omit<ItemDraft, 'clothing'> & {
  clothing?: Partial<Clothing>;
};

/** The recognised fields that the owner has not set since the item `began`. */
export function fillBlanks(
  item: Item,
  began: Partial<Item>,
  { clothing: seen = {}, ...details }: Recognised,
): Fields<'items'> {
  const fields: Fields<'items'> = acceptable(details, item, {
    isProvisional: key =>
      key === 'name' ? isUnnamed(item) : item[key] === began[key],
  });

  // Filing it under a category of other things says that it is no garment.
  if (!item.clothing && item.categoryId !== began.categoryId) return fields;

  const own = item.clothing ?? BLANK_CLOTHING;
  const clothing = acceptable(seen, own);
  if (Object.keys(clothing).length > 0) fields.clothing = clothing;
  // The owner's type stands, so a kind of another type is not taken.
  if (own.type && own.type !== seen.type) delete fields.kindId;
  if (fields.name && (own.type ?? own.colour ?? own.pattern)) {
    const kindId = item.kindId ?? fields.kindId;
    fields.name =
      described({ name: '', kindId, clothing: { ...own, ...clothing } }) ??
      fields.name;
  }
  return fields;
}
