import { useState } from 'react';

import type { Day } from '@almirah/core/basics/dates';
import { create, diff } from '@almirah/core/records';
import { type Fields, MAX_PIECES, type Outfit } from '@almirah/core/schemas';
import { findLook } from '@almirah/core/wardrobe/calendar';
import { suggestName } from '@almirah/core/wardrobe/stylist';

import { useRowsById, useSave, useToday } from '../../../hooks';
import { usePiecesOf, useWearing } from '../../../shared/looks';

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
  const piecesOf = usePiecesOf();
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

  /**
   * The outfit that a new look would only double: one that its try-on has just
   * made, or any with these pieces unless the owner named or duplicated it.
   */
  function twinOf({ name, itemIds }: OutfitDraft): Outfit | undefined {
    const isDeliberate = Boolean(name || duplicateOf);
    const others = Object.values(outfits).filter(
      ({ id }) => !isDeliberate || !outfitsAtStart[id],
    );
    return findLook(others, itemIds);
  }

  /** Only what was changed here, so that another phone's changes survive. */
  function editsTo(outfit: Outfit, draft: OutfitDraft): Fields<'outfits'> {
    return (
      diff('outfits', outfitsAtStart[outfit.id] ?? outfit, draft)?.fields ?? {}
    );
  }

  async function saveDraft(entered: OutfitDraft): Promise<boolean> {
    const edited = outfits[outfitId ?? ''];
    const twin = edited ? undefined : twinOf(entered);
    const outfit = edited ?? twin;
    const draft = {
      itemIds: entered.itemIds,
      name:
        entered.name || twin?.name || suggestName(piecesOf(entered.itemIds)),
      occasion: entered.occasion ?? twin?.occasion ?? null,
      layout: entered.layout ?? twin?.layout ?? null,
    };
    const whole = create('outfits', draft, outfit?.id ?? outfitId);
    const edits = outfit && diff('outfits', outfit, editsTo(outfit, draft));
    // Another phone may have deleted it without this one knowing yet.
    const changes = outfit
      ? edits && [edits, { ...whole, ifMissing: true }]
      : [whole];
    const message = planFor ? undefined : 'Outfit saved';
    if (changes && !(await save(changes, { message }))) return false;
    if (!planFor) return true;
    const look = { itemIds: draft.itemIds, outfitId: whole.id };
    return planFor > today ? plan(look, planFor) : wear(look, planFor);
  }

  return { first, saveDraft };
}
