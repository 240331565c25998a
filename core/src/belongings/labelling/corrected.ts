import { mapValues, pickBy } from 'es-toolkit/object';

import {
  automaticName,
  categoryFor,
  hasAutomaticName,
  type Kind,
  kindOf,
  labelsInName,
  type Named,
  readBrand,
  traitsOf,
  usualWear,
  withKind,
} from '../../catalogue';
import {
  BLANK_CLOTHING,
  type Category,
  type Clothing,
  FOLLOWING_FIELDS,
  type Season,
} from '../../schemas';

import {
  type Correction,
  type Described,
  isUnnamed,
  ownersLabels,
} from './described';
import { kindAfter } from './kindAfter';

function ownersFields(
  item: Described,
  said: Correction,
): Described['setByOwner'] {
  const kindId = said.clothing?.type ?? said.kindId;
  const given = { ...said, ...said.clothing, kindId };
  return FOLLOWING_FIELDS.filter(field =>
    given[field] === undefined
      ? item.setByOwner.includes(field)
      : given[field] !== null,
  );
}

/** `labels` are those that suit its kind. A new name's words replace the old one's. */
function labelsAfter(
  item: Described,
  labels: Clothing,
  said: Correction,
): Clothing {
  const then = labelsInName(item.name, labels.type);
  const named = pickBy(
    labelsInName(said.name ?? '', labels.type),
    (label, key) => label !== null && (labels[key] ?? then[key]) === then[key],
  );
  return { ...labels, ...named, ...ownersLabels(item), ...said.clothing };
}

function usualSeason({ name, kindId, clothing }: Named): Season {
  return traitsOf({ name, kindId, clothing: { ...clothing, season: null } })
    .season;
}

function hasAutomaticSeason(item: Described): boolean {
  const { season, type } = item.clothing ?? BLANK_CLOTHING;
  // Release 1.0.0 stored winter for these, which the catalogue has for all year.
  if (season === 'winter' && (type === 'sweater' || type === 'boots'))
    return true;
  return season === usualSeason(item);
}

function nameOf(kind: Kind | null, clothing: Clothing | null): string {
  return kind ? automaticName(kind, clothing) : '';
}

/** A new name's brand replaces none, or the old name's. */
function brandAfter(
  { name, brand }: Described,
  was: Kind | null,
  newName: string | undefined,
  kind: Kind | null,
): string | null {
  const isOwners = brand !== null && brand !== readBrand(name, was)?.name;
  if (newName === undefined || isOwners) return brand;
  return readBrand(newName, kind)?.name ?? brand;
}

interface Filing {
  kind: Kind | null;
  category: Category;
}

/** The life and residual follow the filing, if they were the usual ones. */
function wearAfter(
  item: Described,
  said: Correction,
  from: Filing,
  to: Filing,
): Pick<Described, 'lifeYears' | 'residualPct'> {
  const isRefiled =
    said.kindId || from.kind !== to.kind || from.category !== to.category;
  return mapValues(usualWear(to.kind, to.category), (usual, field) => {
    if (said[field] !== undefined) return said[field] ?? usual;
    const follows =
      isRefiled &&
      !item.setByOwner.includes(field) &&
      [from.kind, kindOf(item), null].some(
        kind => usualWear(kind, from.category)[field] === item[field],
      );
    return follows ? usual : item[field];
  });
}

/** The category and labels that suit a new kind. */
function suitedTo(
  kind: Kind | null,
  item: Described,
  categories: readonly Category[],
): Pick<Described, 'categoryId' | 'clothing'> {
  if (kind) return withKind(item, kind, categories);
  if (item.clothing) return item;
  return { categoryId: categoryFor(null, categories)!.id, clothing: null };
}

/**
 * A thing once the owner has corrected it. What was worked out from a corrected
 * field follows it, and what the owner set, now or earlier, stays. The name is
 * empty while there is none to give.
 */
export function corrected(
  held: Described,
  said: Correction,
  categories: readonly Category[],
): Described {
  const item = isUnnamed(held) ? { ...held, name: '' } : held;
  const categoryOf = (id = item.categoryId): Category =>
    categories.find(each => each.id === id) ?? categoryFor(null, categories)!;
  const filed = categoryOf();
  const was = kindOf(item, filed);
  const kind = kindAfter(item, was, said, categoryOf(said.categoryId));
  const isNewKind = kind !== was || Boolean(said.kindId);
  const usual = isNewKind ? suitedTo(kind, item, categories) : item;

  const isFiledApart =
    item.name &&
    filed.kind !== 'other' &&
    filed !== categoryFor(was, categories);
  const staysFiled =
    (item.setByOwner.includes('categoryId') ||
      (isFiledApart && !said.kindId)) &&
    (usual.clothing || !filed.isClothing);
  const categoryId = said.categoryId ?? (staysFiled ? item : usual).categoryId;
  const category = categoryOf(categoryId);

  const isWorn =
    category.isClothing ||
    (said.inWardrobe ?? (item.clothing && usual.clothing));
  const type = kind?.garment?.type ?? null;
  const clothing = isWorn
    ? labelsAfter(item, usual.clothing ?? { ...BLANK_CLOTHING, type }, said)
    : null;

  const isRenamed =
    (!item.name || hasAutomaticName(item)) &&
    (isNewKind || nameOf(kind, clothing) !== nameOf(was, item.clothing));
  const next = {
    ...item,
    ...wearAfter(
      held,
      said,
      { kind: was, category: filed },
      { kind, category },
    ),
    name: said.name ?? (isRenamed ? nameOf(kind, clothing) : item.name),
    brand: brandAfter(item, was, said.name, kind),
    categoryId,
    clothing,
    setByOwner: ownersFields(item, said),
  };

  // A kind that the name gives is not stored as well, unless it was chosen.
  const isStored =
    said.kindId || kindOf({ ...next, kindId: null }, category) !== kind;
  if (isNewKind || !item.kindId)
    next.kindId = isStored && kind ? kind.id : null;

  const isOwnSeason =
    said.clothing?.season === null || next.setByOwner.includes('season');
  if (clothing && !isOwnSeason && hasAutomaticSeason(item)) {
    const season = usualSeason(next);
    if (isNewKind || season !== usualSeason(item)) clothing.season = season;
  }
  return next;
}
