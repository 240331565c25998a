import {
  hasAutomaticName,
  isA,
  type Kind,
  kindById,
  kindsCalled,
  readKind,
} from '../../catalogue';
import type { Category } from '../../schemas';

import type { Correction, Described } from './described';

function kindNamed(
  name: string,
  item: Described,
  was: Kind | null,
  clues: { category?: Category['kind']; isGarment: boolean },
): Kind | null {
  const type = item.clothing?.type;
  // A type that the old name did not give was chosen apart from it, and stays.
  const cameWithName =
    !item.name ||
    readKind(item.name, { isGarment: true })?.garment?.type === type;
  if (type && !cameWithName) return readKind(name, { type });

  const [only, another] = kindsCalled(name) ?? [];
  if (only && !another) return only;
  return readKind(name, type ? { heading: was } : clues);
}

/** What a thing that was taken for `was` is, once the owner has spoken. */
export function kindAfter(
  item: Described,
  was: Kind | null,
  said: Correction,
  category: Category | undefined,
): Kind | null {
  if (said.kindId) return kindById(said.kindId);
  const ownName = said.name ?? (hasAutomaticName(item) ? '' : item.name);
  const type = said.clothing?.type;
  if (type && type !== was?.garment?.type) return readKind(ownName, { type });
  if (said.kindId === null) return readKind(ownName);
  if (type || !said.name || item.setByOwner.includes('kindId')) return was;

  const named = kindNamed(said.name, item, was, {
    category: category?.kind,
    isGarment: Boolean(
      said.inWardrobe ??
      item.clothing ??
      (said.categoryId && category?.isClothing),
    ),
  });
  // "Gran's chair" is still the rocking chair that its photo shows.
  return !named || (item.kindId && isA(was, named.id)) ? was : named;
}
