import { compact, uniq } from 'es-toolkit/array';
import { pickBy } from 'es-toolkit/object';

import {
  categoryFor,
  isA,
  type Kind,
  kindById,
  traitsOf,
  withKind,
} from '@almirah/core/catalogue';
import type {
  Category,
  IdentifyResponse,
  ItemDraft,
} from '@almirah/core/schemas';
import type { Recognition } from '@almirah/imaging';

type Guesses<T> = { [K in keyof T]?: T[K] | null };

function known<T extends object>(guesses: Guesses<T>): Partial<T> {
  return pickBy(guesses, Boolean) as Partial<T>;
}

/** Leaves out what is unknown, so that a draft never clears a field. */
export function toDraft(
  fields: Guesses<Omit<ItemDraft, 'clothing'>>,
  clothing: Guesses<NonNullable<ItemDraft['clothing']>> | null,
): ItemDraft {
  return known<ItemDraft>({ ...fields, clothing: clothing && known(clothing) });
}

export function clothingCategory(categories: Category[]): Category | undefined {
  const forClothes = categories.filter(category => category.isClothing);
  return forClothes.find(({ kind }) => kind === 'clothing') ?? forClothes[0];
}

function sureDraft(
  kind: Kind,
  { labels }: Recognition,
  categories: Category[],
): ItemDraft {
  const clothing =
    kind.category === 'clothing'
      ? { ...labels, type: kind.garment?.type }
      : null;
  const item = withKind({ name: '', clothing }, kind, categories);
  const { name, kindId, categoryId } = item;
  return toDraft(
    { name, kindId, categoryId },
    clothing && { ...clothing, season: traitsOf(item).season },
  );
}

/** Only what holds whichever of the likely kinds it is. */
function unsureDraft(
  { kinds, labels: { colour } }: Recognition,
  categories: Category[],
): ItemDraft {
  const [category, other] = uniq(kinds.map(it => categoryFor(it, categories)));
  if (!category || other) return {};
  return toDraft(
    { categoryId: category.id },
    category.isClothing ? { colour } : null,
  );
}

export function fromRecognition(
  seen: Recognition | null,
  categories: Category[],
): Omit<IdentifyResponse, 'source'> {
  if (!seen) return { draft: {} };
  const { kind, kinds, colours } = seen;
  return {
    draft: kind
      ? sureDraft(kind, seen, categories)
      : unsureDraft(seen, categories),
    choices: {
      kinds: kinds.map(({ id }) => id),
      types: uniq(compact(kinds.map(({ garment }) => garment?.type))),
      colours,
    },
  };
}

/**
 * A model adds the make, and names what the catalogue lacks. Where it names
 * another of the catalogue's kinds, or a vaguer one, a sure recogniser stands.
 */
export function withModelsAnswer(
  seen: IdentifyResponse,
  { draft, source }: IdentifyResponse,
): IdentifyResponse {
  const [ours, theirs] = [seen.draft, draft].map(it => kindById(it.kindId));
  const stands = !draft.name || (ours && theirs && !isA(theirs, ours.id));
  const { brand, model } = draft;
  return {
    ...seen,
    draft: stands ? { ...seen.draft, brand, model } : draft,
    source,
  };
}
