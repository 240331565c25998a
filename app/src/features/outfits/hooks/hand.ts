import { z } from 'zod';

import { samePieces } from '@almirah/core/records';
import { lookKey } from '@almirah/core/wardrobe/pieces';
import type { Look } from '@almirah/core/wardrobe/stylist';

const ids = z.array(z.string());

/** All that the owner has done to a day's suggestions. */
export const handSchema = z.object({
  day: z.string(),
  /** What the stylist is asked. A lock joins `keep` at the next deal. */
  request: z.object({ seed: z.int(), keep: ids, seen: z.array(ids) }),
  locked: ids,
  /** The looks in which a piece was swapped or locked, the latest last. */
  held: z.array(z.object({ place: z.int(), itemIds: ids })),
});
export type Hand = z.infer<typeof handSchema>;

export const NEW_HAND: Hand = {
  day: '',
  request: { seed: 0, keep: [], seen: [] },
  locked: [],
  held: [],
};

/** A swap drops the reason, which may no longer be true. */
export type DealtLook = Partial<Look> & Hand['held'][number] & { key: string };

/** What still stands: nothing of another day, or of a piece that is away. */
export function standing(
  hand: Hand,
  day: string,
  isReady: (itemId: string) => boolean,
): Hand {
  const { request, locked, held } = hand.day === day ? hand : NEW_HAND;
  return {
    day,
    request: { ...request, keep: request.keep.filter(isReady) },
    locked: locked.filter(isReady),
    held: held.filter(({ itemIds }) => itemIds.every(isReady)),
  };
}

/** The stylist's looks, with the owner's own in their places. */
export function withHeld(
  looks: readonly Look[],
  held: Hand['held'],
): DealtLook[] {
  const dealt = looks.map((look, place): DealtLook => {
    const key = lookKey(look.itemIds);
    const own = held.find(it => it.place === place);
    return own && !samePieces(own.itemIds, look.itemIds)
      ? { ...own, key }
      : { ...look, place, key };
  });
  const beyond = held.filter(({ place }) => place >= looks.length);
  return [...dealt, ...beyond.map(own => ({ ...own, key: `${own.place}` }))];
}
