import { useState } from 'react';

import { create, diff } from '@almirah/core/records';
import {
  type Day,
  type Fields,
  MAX_PIECES,
  type Outfit,
} from '@almirah/core/schemas';
import { findLook } from '@almirah/core/wearing';

import { useRowsById, useSave, useToday } from '../../../hooks';

import { useWearing } from './useWearing';

export type BuilderParams = {
  outfitId?: string;
  duplicateOf?: string;
  itemIds?: string[];
  occasion?: string;
  /** On saving, a later day is planned and any other is logged as worn. */
  planFor?: Day;
};

type OutfitDraft = Pick<Outfit, 'name' | 'occasion' | 'itemIds' | 'layout'>;

/** What the builder starts from, and how its result is saved. */
export function useOutfitDraft(params: BuilderParams): {
  first: OutfitDraft;
  saveDraft(draft: OutfitDraft): Promise<boolean>;
} {
  const { outfitId, duplicateOf, planFor } = params;
  const outfits = useRowsById('outfits');
  const today = useToday();
  const save = useSave();
  const { wear, plan } = useWearing();
  const [outfitsAtStart] = useState(outfits);
  const [first] = useState((): OutfitDraft => {
    const source = outfits[outfitId ?? duplicateOf ?? ''];
    return {
      name: outfitId && source ? source.name : '',
      occasion: source?.occasion ?? params.occasion ?? null,
      itemIds: source?.itemIds ?? params.itemIds?.slice(0, MAX_PIECES) ?? [],
      layout: source?.layout ?? null,
    };
  });

  /** Saving a try-on makes an outfit of a new look, which must not be doubled. */
  function savedMeanwhile(itemIds: string[]): Outfit | undefined {
    const added = Object.values(outfits).filter(
      ({ id }) => !outfitsAtStart[id],
    );
    return findLook(added, itemIds);
  }

  /** Only what was changed here, so that another phone's changes survive. */
  function editsTo(outfit: Outfit, draft: OutfitDraft): Fields<'outfits'> {
    return (
      diff('outfits', outfitsAtStart[outfit.id] ?? outfit, draft)?.fields ?? {}
    );
  }

  async function saveDraft(draft: OutfitDraft): Promise<boolean> {
    const outfit = outfits[outfitId ?? ''] ?? savedMeanwhile(draft.itemIds);
    const change = outfit
      ? diff('outfits', outfit, editsTo(outfit, draft))
      : create('outfits', draft);
    const message = planFor ? undefined : 'Outfit saved';
    if (change && !(await save([change], { message }))) return false;
    if (!planFor) return true;
    const look = { itemIds: draft.itemIds, outfitId: (outfit ?? change)?.id };
    return planFor > today ? plan(look, planFor) : wear(look, planFor);
  }

  return { first, saveDraft };
}
