import { useMemo, useState } from 'react';
import { xor } from 'es-toolkit/array';

import { update } from '@almirah/core/records';
import type { CalendarEntry, Garment } from '@almirah/core/schemas';
import { findLook, looksOn } from '@almirah/core/wardrobe/calendar';
import { lookKey } from '@almirah/core/wardrobe/pieces';
import type { Look } from '@almirah/core/wardrobe/stylist';

import { useRows, useSave, useToday } from '../../../hooks';
import {
  type DayConditions,
  useGarments,
  useStylist,
} from '../../../shared/looks';

/** A swap drops the reason, which may no longer be true. */
type DealtLook = Pick<Look, 'itemIds'> & Partial<Look> & { key: string };

export interface LookCard extends DealtLook {
  /** Set when the look is planned for today, or was worn today. */
  entry?: CalendarEntry;
}

export interface TodayDeck {
  cards: LookCard[];
  /** Why there is no suggestion. */
  missing: string | null;
  index: number;
  locked: readonly string[];
  show(index: number): void;
  shuffle(): void;
  toggleLock(itemId: string): void;
  unlockAll(): void;
  swap(card: LookCard, oldId: string, newId: string): void;
}

interface Deal {
  /** What the looks were dealt for. */
  closet: string;
  conditions: DayConditions;
  seed: number;
  looks: DealtLook[];
  seen: string[][];
  missing: string | null;
}

/** Three shuffles back, a look may come round again. */
const LOOKS_REMEMBERED = 15;

/** Changes with whatever a rule reads, but not with a wear or a new picture. */
function fingerprint(garments: readonly Garment[]): string {
  return lookKey(
    garments.map(({ id, name, status, clothing: it }) =>
      [
        id,
        name,
        status,
        it.type,
        it.colour,
        it.pattern,
        it.season,
        it.formality,
        it.inLaundry,
        it.skipSuggestions,
      ].join(),
    ),
  );
}

/**
 * Today's plans, then suggestions. Wearing or saving a look changes what the
 * stylist would say, so a deal is held: cards never move under a finger.
 */
export function useTodayDeck(conditions: DayConditions): TodayDeck {
  const stylist = useStylist();
  const garments = useGarments();
  const today = useToday();
  const entries = looksOn(today, useRows('calendarEntries'));
  const dismissed = useRows('dismissedLooks');
  const save = useSave();
  const closet = useMemo(
    () => today + fingerprint(garments),
    [today, garments],
  );

  function dealLooks(
    keep: readonly string[],
    seed: number,
    seen: string[][],
  ): Deal {
    const { looks, missing } = stylist.suggest({
      ...conditions,
      keep,
      seed,
      seen,
    });
    const keyed = looks.map(look => ({ ...look, key: lookKey(look.itemIds) }));
    return { closet, conditions, seed, seen, missing, looks: keyed };
  }

  function cardsOf({ looks }: Deal): LookCard[] {
    const offered = looks.filter(look => !findLook(dismissed, look.itemIds));
    return [
      ...entries
        .filter(entry => !findLook(offered, entry.itemIds))
        .map(entry => ({ key: entry.id, itemIds: entry.itemIds, entry })),
      ...offered.map(look => ({
        ...look,
        entry: findLook(entries, look.itemIds),
      })),
    ];
  }

  const [deal, setDeal] = useState(() => dealLooks([], 0, []));
  const [locked, setLocked] = useState<readonly string[]>([]);
  const [index, show] = useState(0);

  /** The owner asked for other looks, so the first of them is shown. */
  function redeal(next: Deal): void {
    setDeal(next);
    show(
      Math.max(
        0,
        cardsOf(next).findIndex(card => !card.entry),
      ),
    );
  }

  if (deal.closet !== closet) {
    setDeal(dealLooks([], 0, []));
    setLocked([]);
    show(0);
  } else if (deal.conditions !== conditions) {
    redeal(dealLooks(locked, deal.seed, []));
  }

  const cards = cardsOf(deal);
  return {
    cards,
    missing: deal.missing,
    index: Math.min(index, cards.length - 1),
    locked,
    show,

    shuffle() {
      const seen = [...deal.seen, ...deal.looks.map(look => look.itemIds)];
      redeal(dealLooks(locked, deal.seed + 1, seen.slice(-LOOKS_REMEMBERED)));
    },

    toggleLock: itemId => setLocked(xor(locked, [itemId])),

    unlockAll() {
      setLocked([]);
      redeal(dealLooks([], deal.seed, []));
    },

    swap({ key, entry, itemIds: before }, oldId, newId) {
      const swapped = (ids: readonly string[]): string[] =>
        ids.map(id => (id === oldId ? newId : id));
      const itemIds = swapped(before);
      if (entry)
        save([
          update('calendarEntries', entry.id, { itemIds, outfitId: null }),
        ]);
      setLocked(swapped(locked));
      setDeal({
        ...deal,
        looks: deal.looks.map(look =>
          look.key === key ? { key, itemIds } : look,
        ),
      });
    },
  };
}
