import { useState } from 'react';

import type { Day } from '@almirah/core/basics/dates';
import { create, diff, newId } from '@almirah/core/records';
import { type Fields, MAX_PIECES, type Outfit } from '@almirah/core/schemas';
import { findLook } from '@almirah/core/wardrobe/calendar';
import { suggestName } from '@almirah/core/wardrobe/stylist';

import { useAsk, useToast } from '../../../components';
import { useRowsById, useSave, useToday } from '../../../hooks';
import { usePiecesOf, useWearing } from '../../../shared/looks';

export type BuilderParams = {
  outfitId?: string;
  duplicateOf?: string;
  itemIds?: string[];
  occasion?: string;
  /** On saving, a later day is planned and any other is logged as worn. */
  planFor?: Day;
  /** What the builder's try-on last saved. */
  triedOn?: { itemIds: string[]; tryOnKey: string };
};

type OutfitDraft = Pick<Outfit, 'name' | 'occasion' | 'itemIds' | 'layout'>;

/** What the builder starts from, and how its result is saved. */
export function useOutfitDraft(params: BuilderParams): {
  /** Chosen at the start, so that the builder and its try-on make one outfit. */
  id: string;
  first: OutfitDraft;
  saveDraft(draft: OutfitDraft): Promise<boolean>;
} {
  const { outfitId, duplicateOf, planFor, triedOn } = params;
  const outfits = useRowsById('outfits');
  const piecesOf = usePiecesOf();
  const today = useToday();
  const save = useSave();
  const ask = useAsk();
  const toast = useToast();
  const { wear, plan } = useWearing();
  const [id] = useState(() => outfitId ?? newId());
  const [first] = useState((): OutfitDraft => {
    const source = outfits[outfitId ?? duplicateOf ?? ''];
    return {
      name: outfitId && source ? source.name : '',
      occasion: source?.occasion ?? params.occasion ?? null,
      itemIds: source?.itemIds ?? params.itemIds?.slice(0, MAX_PIECES) ?? [],
      layout: source?.layout ?? null,
    };
  });
  const message = planFor ? undefined : 'Outfit saved';

  /** Only what was changed here, so that another phone's changes survive. */
  function editsTo(outfit: Outfit, draft: OutfitDraft): Fields<'outfits'> {
    const { name, occasion } = first;
    const seen = outfitId && (triedOn ? { name, occasion } : first);
    return diff('outfits', { ...outfit, ...seen }, draft)?.fields ?? {};
  }

  /** Each of these gives the id of the outfit that the draft ended in. */
  async function saveOwn(entered: OutfitDraft): Promise<string | null> {
    const draft = {
      ...(triedOn && findLook([triedOn], entered.itemIds)),
      ...entered,
      name: entered.name || suggestName(piecesOf(entered.itemIds)),
    };
    const outfit = outfits[id];
    const whole = create('outfits', draft, id);
    const edits = outfit && diff('outfits', outfit, editsTo(outfit, draft));
    // Another phone may have deleted it without this one knowing yet.
    const changes = outfit
      ? edits && [edits, { ...whole, ifMissing: true }]
      : [whole];
    return !changes || (await save(changes, { message })) ? id : null;
  }

  async function saveBeside(
    twin: Outfit,
    entered: OutfitDraft,
  ): Promise<string | null> {
    const edits = diff('outfits', twin, {
      occasion: entered.occasion ?? twin.occasion,
      layout: entered.layout ?? twin.layout,
    });
    if (!edits) {
      if (!planFor) toast(`Already saved as “${twin.name}”`);
      return twin.id;
    }
    const choice = await ask({
      title: 'You already have this outfit',
      message: `“${twin.name}” has the same pieces, but not this ${edits.fields.occasion ? 'occasion' : 'layout'}.`,
      choices: [
        { value: 'both', label: 'Keep both' },
        { value: 'update', label: 'Update it' },
      ],
    });
    if (choice === 'both') return saveOwn(entered);
    return choice && (await save([edits], { message })) ? twin.id : null;
  }

  async function saveDraft(entered: OutfitDraft): Promise<boolean> {
    const { name, itemIds } = entered;
    const isDeliberate = Boolean(name || duplicateOf || outfits[id]);
    const twin = !isDeliberate && findLook(Object.values(outfits), itemIds);
    const savedId = await (twin ? saveBeside(twin, entered) : saveOwn(entered));
    if (!savedId || !planFor) return savedId !== null;
    const look = { itemIds, outfitId: savedId };
    return planFor > today ? plan(look, planFor) : wear(look, planFor);
  }

  return { id, first, saveDraft };
}
