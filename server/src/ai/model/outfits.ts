import { z } from 'zod';

import { OCCASIONS, type OutfitsResponse } from '@almirah/core/schemas';
import { lookKey } from '@almirah/core/wardrobe/pieces';
import {
  createStylist,
  type Look,
  USUAL_LOOK_COUNT,
} from '@almirah/core/wardrobe/stylist';

import type { Job, OutfitsInput } from '../provider';
import type { TextModelSettings } from '../settings';

import { prose, rowNumber, upTo } from './answerFields';
import { complete } from './completion';
import { ModelFailure } from './failure';

/** A wide enough choice that still fits a small model's context. */
const CANDIDATES = 24;

const INSTRUCTIONS = `You are a stylist. From the numbered looks, choose those that best suit the brief, best first, and no more than "count".
Fields:
- picks: a list of objects, each with look (its number) and reason (one short sentence on why it suits the brief, naming only its own pieces).`;

const pickSchema = z.object({ look: rowNumber, reason: prose(160) });

/** With no occasion chosen, the brief may mean any of them. */
function candidatesFor(input: OutfitsInput): {
  looks: Look[];
  missing?: string;
} {
  const { wardrobe, today, weather, rain, keep, seed, seen } = input;
  const stylist = createStylist(wardrobe, today);
  const occasions = input.occasion ? [input.occasion] : OCCASIONS;
  const count = CANDIDATES / occasions.length;
  const found = occasions.map(occasion =>
    stylist.suggest({ weather, rain, occasion, keep, seed, seen, count }),
  );
  const distinct = new Map(
    found
      .flatMap(({ looks }) => looks)
      .map(look => [lookKey(look.itemIds), look]),
  );
  const missing = found[0]?.missing ?? undefined;
  return { looks: [...distinct.values()], missing };
}

/** The model only ranks the stylist's looks, so it cannot break a rule. */
export async function chooseOutfits(
  settings: TextModelSettings,
  input: OutfitsInput,
  job: Job,
): Promise<OutfitsResponse> {
  const { wardrobe, brief, weather, rain, count = USUAL_LOOK_COUNT } = input;
  const { looks, missing } = candidatesFor(input);
  if (looks.length === 0) return { outfits: [], missing, source: 'built-in' };

  const descriptions = new Map(
    wardrobe.garments.map(({ id, name, clothing }) => {
      const { formality, colour, type } = clothing;
      return [id, [name, formality, colour, type].filter(Boolean).join(', ')];
    }),
  );
  const data = {
    looks: looks.map(({ itemIds }, index) => ({
      look: index + 1,
      pieces: itemIds.map(id => descriptions.get(id)),
    })),
    weather,
    rain,
    count,
    brief,
  };
  const answer = z.object({ picks: upTo(count, pickSchema) });
  const { picks } = await complete(
    settings,
    { name: 'outfits', instructions: INSTRUCTIONS, data, answer },
    job,
  );

  const chosen = new Map<Look, string>();
  for (const pick of picks) {
    const look = looks[(pick.look ?? 0) - 1];
    if (look && !chosen.has(look)) chosen.set(look, pick.reason || look.reason);
  }
  if (chosen.size === 0) {
    throw new ModelFailure('unreadable', 'It chose none of the looks offered');
  }
  const outfits = [...chosen].slice(0, count).map(([look, reason]) => ({
    itemIds: look.itemIds,
    reason,
    missing: look.missing,
  }));
  return { outfits, source: 'model' };
}
