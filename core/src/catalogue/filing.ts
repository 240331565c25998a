import {
  BLANK_CLOTHING,
  type Category,
  type Clothing,
  DEFAULT_RESIDUAL_PCT,
  type Item,
  SLOT_OF_TYPE,
} from '../schemas';

import { DRESS_CODES } from './dressCodes';
import { type Kind, kindOfType } from './kind';
import { kindsCalled } from './kindWords';
import { automaticName, hasAutomaticName } from './naming';
import { kindOf, type Named } from './readKind';
import type { Cut } from './row';

type Wear = Pick<Item, 'lifeYears' | 'residualPct'>;

/** One that the owner named after the kind, else its starter category, else Other. */
export function categoryFor(
  kind: Kind | null,
  categories: readonly Category[],
): Category | undefined {
  const own = categories.filter(category => category.kind === null);
  for (let wanted = kind; wanted; wanted = wanted.broader) {
    const named = own.find(({ name }) => kindsCalled(name)?.includes(wanted));
    // A category called Wardrobe may be for clothes.
    if (named && (!named.isClothing || wanted.category === 'clothing'))
      return named;
  }
  return (
    categories.find(category => category.kind === kind?.category) ??
    categories.find(category => category.kind === 'other')
  );
}

/** The kind's life and floor, unless it is filed elsewhere: a watch under Keepsakes. */
export function usualWear(
  kind: Kind | null,
  category: Pick<Category, 'kind' | 'defaultLifeYears'>,
): Wear {
  return kind && (category.kind === kind.category || category.kind === 'other')
    ? { lifeYears: kind.life, residualPct: kind.floor }
    : {
        lifeYears: category.defaultLifeYears,
        residualPct: DEFAULT_RESIDUAL_PCT,
      };
}

function staysIn(category: Category, kind: Kind, before: Kind | null): boolean {
  if (category.isClothing) return kind.garment !== null;
  if (category.kind === 'other') return false;
  return (
    category.kind === null ||
    category.kind === 'keepsakes' ||
    before?.category === kind.category
  );
}

/** Clears the labels that came from the old kind, or that the new one states. */
function relabelled(
  clothing: Clothing,
  cut: Cut,
  before?: Cut | null,
): Clothing {
  const plain = kindOfType(cut.type).garment!;
  const labels = { ...clothing, type: cut.type };
  const isSameSlot =
    !before || SLOT_OF_TYPE[before.type] === SLOT_OF_TYPE[cut.type];
  for (const label of ['sleeves', 'length', 'fabric', 'season'] as const) {
    if (labels[label] === before?.[label] || cut[label] !== plain[label])
      labels[label] = null;
  }
  if (!cut.sleeves) labels.sleeves = null;
  if (!isSameSlot || (before && before.length !== cut.length))
    labels.length = null;
  if (before && labels.formality === DRESS_CODES[before.code].formality)
    labels.formality = null;
  return labels;
}

type KindFields = Wear &
  Pick<Item, 'kindId' | 'name' | 'categoryId' | 'clothing'>;

/**
 * An item's fields once its kind is chosen or corrected. Whatever followed from
 * the old kind follows the new one, and whatever the owner set stays. An empty
 * name counts as automatic. `categories` must hold Other, as every account's do.
 */
export function withKind(
  item: Named & Partial<Wear & Pick<Item, 'categoryId'>>,
  kind: Kind,
  categories: readonly Category[],
): KindFields {
  const filed = categories.find(({ id }) => id === item.categoryId);
  const before = kindOf(item, filed);
  const category =
    filed && staysIn(filed, kind, before)
      ? filed
      : categoryFor(kind, categories)!;

  const isWorn =
    item.clothing || category.isClothing || kind.category === 'clothing';
  const clothing =
    kind.garment && isWorn
      ? relabelled(
          { ...BLANK_CLOTHING, ...item.clothing },
          kind.garment,
          before?.garment,
        )
      : null;

  const unchosen = filed
    ? [usualWear(before, filed), usualWear(null, filed)]
    : [];
  const follow = (field: keyof Wear): number =>
    item[field] === undefined ||
    unchosen.some(wear => wear[field] === item[field])
      ? usualWear(kind, category)[field]
      : item[field];

  return {
    kindId: kind.id,
    name:
      item.name && !hasAutomaticName(item)
        ? item.name
        : automaticName(kind, clothing),
    categoryId: category.id,
    lifeYears: follow('lifeYears'),
    residualPct: follow('residualPct'),
    clothing,
  };
}
