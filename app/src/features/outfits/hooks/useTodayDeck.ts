import { useState } from 'react';
import { last, xor } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';

import type { CalendarEntry } from '@almirah/core/schemas';
import { changePlan, findLook, looksOn } from '@almirah/core/wardrobe/calendar';
import { unavailability } from '@almirah/core/wardrobe/pieces';
import type { Look } from '@almirah/core/wardrobe/stylist';

import {
  localValue,
  useAccount,
  useLocalValue,
  useRows,
  useSave,
  useToday,
} from '../../../hooks';
import {
  type DayConditions,
  useConditions,
  usePiecesOf,
  useStylist,
} from '../../../shared/looks';

import {
  type DealtLook,
  type Hand,
  handSchema,
  NEW_HAND,
  standing,
  withHeld,
} from './hand';
import { useClosetVersion } from './useClosetVersion';
import { useDealtAhead } from './useDealtAhead';

export interface LookCard extends Omit<DealtLook, 'place'> {
  /** Its place among the suggestions, if it is one. */
  place?: number;
  /** Set when the look is planned for today, or was worn today. */
  entry?: CalendarEntry;
}

export interface TodayDeck {
  conditions: DayConditions;
  cards: LookCard[];
  /** Why there is no suggestion. */
  missing: string | null;
  index: number;
  locked: readonly string[];
  setConditions(conditions: DayConditions): void;
  show(index: number): void;
  shuffle(): void;
  toggleLock(card: LookCard, itemId: string): void;
  unlockAll(): void;
  swap(card: LookCard, oldId: string, newId: string): void;
}

interface Deal {
  /** What the looks were dealt for. */
  basis: { request: Hand['request'] };
  looks: Look[];
  missing: string | null;
}

/** Three shuffles back, a look may come round again. */
const LOOKS_REMEMBERED = 15;

const HAND = localValue('outfits.hand', handSchema, NEW_HAND);

/**
 * Today's plans, then suggestions. Wearing or saving a look changes what the
 * stylist would say, so a deal is held: cards never move under a finger.
 */
export function useTodayDeck({ canShuffle = false } = {}): TodayDeck {
  const account = useAccount();
  const stylist = useStylist();
  const piecesOf = usePiecesOf();
  const today = useToday();
  const entries = looksOn(today, useRows('calendarEntries'));
  const dismissed = useRows('dismissedLooks');
  const save = useSave();
  const [conditions, storeConditions] = useConditions();
  const [stored, storeHand] = useLocalValue(HAND);
  const hand = standing(stored, today, id =>
    piecesOf([id]).some(piece => !unavailability(piece)),
  );
  const { request, locked, held } = hand;
  const basis = { today, closet: useClosetVersion(), conditions, request };

  function dealFor(next: typeof basis): Deal {
    const asked = { ...next.conditions, ...next.request, fewestPieces: 1 };
    return { basis: next, ...stylist.suggest(asked) };
  }

  function cardsOf({ looks }: Deal, own: Hand['held']): LookCard[] {
    const offered = withHeld(looks, own).filter(
      look => !findLook(dismissed, look.itemIds),
    );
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

  /** The look that was worn, or else the one last worked on. */
  function firstToShow(dealt: Deal): number {
    const cards = cardsOf(dealt, held);
    const worn = cards.findIndex(({ entry }) => entry?.state === 'worn');
    const own = cards.findIndex(({ place }) => place === last(held)?.place);
    return worn >= 0 ? worn : Math.max(0, own);
  }

  const [deal, setDeal] = useState(() => dealFor(basis));
  const [index, show] = useState(() => firstToShow(deal));
  if (!isEqual(deal.basis, basis)) {
    const next = dealFor(basis);
    setDeal(next);
    show(firstToShow(next));
  }

  const afresh = { seed: request.seed, keep: locked, seen: [] };
  const seen = [...request.seen, ...deal.looks.map(look => look.itemIds)];
  const shuffled = {
    seed: request.seed + 1,
    keep: locked,
    seen: seen.slice(-LOOKS_REMEMBERED),
  };
  const dealShuffled = useDealtAhead(
    stylist,
    { ...conditions, ...shuffled },
    canShuffle,
  );

  /** The owner asked for other looks, so the first of them is shown. */
  function redeal(next: Deal): void {
    const asked = next.basis.request;
    storeHand({ ...hand, request: asked, locked: asked.keep, held: [] });
    setDeal(next);
    show(
      Math.max(
        0,
        cardsOf(next, []).findIndex(card => !card.entry),
      ),
    );
  }

  function hold({ place, itemIds }: LookCard, locks: string[]): void {
    const own = place === undefined ? [] : [{ place, itemIds }];
    const others = held.filter(look => look.place !== place);
    storeHand({ ...hand, locked: locks, held: [...others, ...own] });
  }

  const cards = cardsOf(deal, held);
  return {
    conditions,
    cards,
    missing: deal.missing,
    index: Math.min(index, cards.length - 1),
    locked,
    show,

    setConditions(next) {
      storeConditions(next);
      redeal(dealFor({ ...basis, conditions: next, request: afresh }));
    },

    shuffle: () =>
      redeal({ basis: { ...basis, request: shuffled }, ...dealShuffled() }),

    toggleLock: (card, itemId) => hold(card, xor(locked, [itemId])),

    unlockAll: () =>
      redeal(dealFor({ ...basis, request: { ...afresh, keep: [] } })),

    swap(card, oldId, newId) {
      const swapped = (ids: string[]): string[] =>
        ids.map(id => (id === oldId ? newId : id));
      const itemIds = swapped(card.itemIds);
      if (card.entry)
        save([changePlan(card.entry, itemIds, account.records())]);
      hold({ ...card, itemIds }, swapped(locked));
    },
  };
}
