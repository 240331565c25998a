import { compact, uniq } from 'es-toolkit/array';
import { pick } from 'es-toolkit/object';

import {
  allKinds,
  automaticName,
  isA,
  type Kind,
  kindById,
  kindOf,
  kindOfType,
} from '../../catalogue';
import { acceptable } from '../../records';
import {
  BLANK_CLOTHING,
  type Category,
  type Clothing,
  type GarmentType,
} from '../../schemas';

import { corrected } from './corrected';
import {
  type Described,
  isUnnamed,
  namedKindOf,
  ownersLabels,
} from './described';

export type Recognised = Partial<Omit<Described, 'clothing'>> & {
  clothing?: Partial<Clothing>;
};

/** Whether what a photo was taken for can be what the owner says that it is. */
function agrees(item: Described, draft: Recognised): boolean {
  const seen = kindOf({ ...draft, name: draft.name ?? '' });
  const known = namedKindOf(item);
  // Clothes stay clothes.
  if (!known) return !item.clothing || !seen || seen.garment !== null;
  const type = item.clothing?.type;
  if (item.kindId) return seen === known;
  return type && known === kindOfType(type)
    ? seen?.garment?.type === type
    : isA(seen, known.id);
}

/** The recognised fields that the owner has said nothing against. */
export function fillBlanks(
  item: Described,
  draft: Recognised,
  categories: readonly Category[],
): Recognised {
  const filed = categories.find(({ id }) => id === item.categoryId);
  const isUnfiled =
    !item.setByOwner.includes('categoryId') &&
    !item.clothing &&
    (isUnnamed(item) || filed?.kind === 'other');
  const { clothing: seen, ...details } = draft;
  const isBelieved = agrees(item, draft);

  const fields: Recognised = acceptable<typeof details>(
    isBelieved ? details : pick(details, ['brand', 'model', 'condition']),
    {
      ...item,
      name: isUnnamed(item) ? null : item.name,
      categoryId: isUnfiled ? null : item.categoryId,
      condition: item.condition === 'good' ? null : item.condition,
    },
  );
  if (seen && (item.clothing || (isBelieved && isUnfiled))) {
    const own = item.clothing ?? BLANK_CLOTHING;
    const labels = isBelieved ? seen : pick(seen, ['colour', 'pattern']);
    fields.clothing = acceptable(labels, own);
    const clothing = { ...own, ...fields.clothing };
    const kind = kindOf({ ...item, ...fields, name: '', clothing });
    if (fields.name && kind && (own.colour ?? own.pattern ?? own.fabric))
      fields.name = automaticName(kind, clothing);
  }
  if (!fields.kindId && !fields.categoryId) return fields;

  const filing = pick(fields, ['kindId', 'categoryId']);
  const { lifeYears, residualPct } = corrected(item, filing, categories);
  return { ...fields, lifeYears, residualPct };
}

/** A thing with no name, and nothing else that an earlier photo may have given. */
export function unrecognised(
  item: Described,
  categories: readonly Category[],
): Described {
  const isOwnKind = item.setByOwner.includes('kindId');
  const said = { name: '', kindId: isOwnKind ? undefined : null };
  const { clothing, ...rest } = corrected(item, said, categories);
  const type = isOwnKind && clothing ? clothing.type : null;
  return {
    ...rest,
    clothing: clothing && { ...BLANK_CLOTHING, ...ownersLabels(item), type },
  };
}

const MOST_LIKELY = 5;

/** What its photo may show, best first; failing that, the kinds next to its own. */
export function likeliestKinds(
  choices: { kinds?: string[]; types?: GarmentType[] } | undefined,
  kind: Kind | null = null,
): Kind[] {
  const seen = choices?.kinds?.length
    ? choices.kinds.map(id => kindById(id))
    : (choices?.types?.map(kindOfType) ?? []);
  if (seen.length > 0 || !kind) return compact(seen).slice(0, MOST_LIKELY);
  const under = (broader: Kind | null): Kind[] =>
    allKinds().filter(each => broader && each.broader === broader);
  return uniq(
    compact([kind, ...under(kind), kind.broader, ...under(kind.broader)]),
  )
    .filter(each => each === kind || !each.isGroup)
    .slice(0, MOST_LIKELY);
}
