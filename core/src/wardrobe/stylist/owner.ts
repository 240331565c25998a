import { clamp } from 'es-toolkit/math';

import { addDays, type Day, dayNumber } from '../../basics/dates';
import { traitsOf } from '../../catalogue';
import type { CalendarEntry, DismissedLook, Outfit } from '../../schemas';
import {
  garmentTypeOf,
  idsOf,
  lookKey,
  mainPieces,
  oncePerPiece,
  type Piece,
  slotOf,
} from '../pieces';

export interface Wardrobe {
  /** All of them: the stylist sets aside what cannot be worn. */
  garments: readonly Piece[];
  /** The days of an item's usage events, oldest first. */
  daysUsed(itemId: string): readonly Day[];
  outfits: readonly Pick<Outfit, 'itemIds'>[];
  calendarEntries: readonly Pick<CalendarEntry, 'date' | 'itemIds' | 'state'>[];
  dismissedLooks: readonly Pick<DismissedLook, 'itemIds'>[];
}

// Scores share the taste model's scale, on which a good pair earns about 0.5.

/**
 * A piece's pull grows for a month, by when it outweighs a weak pairing. One that
 * was never worn pulls harder as the others are, so the safest come first.
 */
const NEGLECT = { pull: 1.8, days: 30, neverWorn: 4 };
/** Yesterday's top is noticed more, and for longer, than yesterday's shoes. */
const REST = {
  main: { push: 2.5, days: 6 },
  other: { push: 0.8, days: 3 },
};
/** A pairing worn or planned this near today returns only to avoid a clash. */
const REPEAT = { push: 4.5, days: 30 };
/** A piece planned for the coming week rests as if it was worn yesterday. */
const PLANS_AHEAD_DAYS = 7;
const VOTES = { saved: 2, worn: 1, dismissed: -2 };
/** What a vote earns the pair itself, and pairs of its types and colours. */
const PAIR_VOTE = 0.12;
const KIND_VOTE = 0.06;
/** Votes count up to here, so that a habit does not crowd out all else. */
const MOST_VOTES = 4;

class PairTally {
  private readonly counts = new Map<string, Map<string, number>>();

  add(keys: readonly string[], amount: number): void {
    for (const key of keys) {
      const row = this.counts.get(key) ?? new Map<string, number>();
      this.counts.set(key, row);
      for (const other of keys) {
        if (other !== key) row.set(other, (row.get(other) ?? 0) + amount);
      }
    }
  }

  get(one: string, other: string): number {
    return this.counts.get(one)?.get(other) ?? 0;
  }
}

const kindOf = oncePerPiece(
  piece =>
    `${piece.clothing.colour ?? traitsOf(piece).colour} ${garmentTypeOf(piece)}`,
);

function capped(votes: number): number {
  return clamp(votes, -MOST_VOTES, MOST_VOTES);
}

/** The days on which every piece was used, oldest first, however it was logged. */
export function daysWorn(
  itemIds: readonly string[],
  daysUsed: Wardrobe['daysUsed'],
): Day[] {
  const [rarest = [], ...others] = itemIds
    .map(itemId => daysUsed(itemId))
    .sort((one, other) => one.length - other.length);
  return rarest.filter(day => others.every(days => days.includes(day)));
}

/** Looks, remembered by their main pieces alone. */
export class Pairings {
  private readonly keys = new Set<string>();

  constructor(looks: readonly (readonly Piece[])[] = []) {
    for (const pieces of looks) this.add(pieces);
  }

  add(pieces: readonly Piece[]): void {
    this.keys.add(lookKey(idsOf(mainPieces(pieces))));
  }

  has(pieces: readonly Piece[]): boolean {
    return (
      this.keys.size > 0 && this.keys.has(lookKey(idsOf(mainPieces(pieces))))
    );
  }
}

/** Accessories aside, so that a dismissed look cannot return with a new belt. */
export function clothesKey(pieces: readonly Piece[]): string {
  return lookKey(idsOf(pieces.filter(piece => slotOf(piece) !== 'accessory')));
}

/** What the owner's history says about pieces, pairs and looks. */
export class Owner {
  private readonly byId: ReadonlyMap<string, Piece>;
  private readonly today: number;
  private readonly pairVotes = new PairTally();
  private readonly kindVotes = new PairTally();
  private readonly wornShare: number;
  private readonly recentFrom: Day;
  private readonly recentUses = new Map<Piece, number>();
  private readonly tired = new Pairings();
  private readonly planned = new Set<string>();
  private readonly dismissed = new Set<string>();

  constructor(
    private readonly wardrobe: Wardrobe,
    today: Day,
  ) {
    this.byId = new Map(wardrobe.garments.map(piece => [piece.id, piece]));
    this.today = dayNumber(today);
    this.recentFrom = addDays(today, -REPEAT.days);
    const { garments, daysUsed } = wardrobe;
    const worn = garments.filter(({ id }) => daysUsed(id).length > 0);
    this.wornShare = worn.length / Math.max(1, garments.length);
    const weekUntil = addDays(today, PLANS_AHEAD_DAYS);
    const soonUntil = addDays(today, REPEAT.days);
    for (const { itemIds } of wardrobe.outfits) {
      this.vote(this.piecesOf(itemIds), VOTES.saved);
    }
    for (const { itemIds, date, state } of wardrobe.calendarEntries) {
      const pieces = this.piecesOf(itemIds);
      if (state === 'worn') {
        this.vote(pieces, VOTES.worn);
      } else if (date >= today && date <= soonUntil) {
        if (date <= weekUntil) itemIds.forEach(id => this.planned.add(id));
        this.tired.add(pieces);
      }
    }
    for (const { itemIds } of wardrobe.dismissedLooks) {
      const pieces = this.piecesOf(itemIds);
      this.vote(pieces, VOTES.dismissed);
      this.tired.add(pieces);
      this.dismissed.add(clothesKey(pieces));
    }
  }

  /** Unknown ids are skipped. */
  piecesOf(itemIds: readonly string[]): Piece[] {
    return itemIds.flatMap(id => this.byId.get(id) ?? []);
  }

  /** Null for a piece that was never worn. */
  daysSinceWorn(piece: Piece): number | null {
    const days = this.wardrobe.daysUsed(piece.id);
    const latest = days[days.length - 1];
    return latest ? this.daysSince(latest) : null;
  }

  /** Positive for a piece more neglected than most, negative for one just worn. */
  freshness(piece: Piece): number {
    const lastWorn = this.daysSinceWorn(piece);
    const sinceWorn = lastWorn ?? NEGLECT.days;
    const days = this.planned.has(piece.id)
      ? Math.min(1, sinceWorn)
      : sinceWorn;
    const usual = 1 - this.wornShare / 2;
    const slot = slotOf(piece);
    const isMain = slot === 'top' || slot === 'bottom' || slot === 'one-piece';
    const rest = isMain ? REST.main : REST.other;
    // A dress has to pull as hard as a top and a bottom together.
    const novelty = NEGLECT.neverWorn * (slot === 'one-piece' ? 2 : 1);
    return (
      (lastWorn === null ? novelty * this.wornShare : 0) +
      NEGLECT.pull * (Math.min(1, days / NEGLECT.days) - usual) -
      rest.push * Math.max(0, 1 - days / rest.days)
    );
  }

  liking(one: Piece, other: Piece): number {
    return (
      PAIR_VOTE * capped(this.pairVotes.get(one.id, other.id)) +
      KIND_VOTE * capped(this.kindVotes.get(kindOf(one), kindOf(other)))
    );
  }

  timesWornTogether(top: Piece, bottom: Piece): number {
    return daysWorn(idsOf([top, bottom]), this.wardrobe.daysUsed).length;
  }

  /** How much to avoid a pairing that was lately worn, planned or dismissed. */
  weariness(pieces: readonly Piece[]): number {
    const wornTogether = mainPieces(pieces).reduce(
      (days, piece) => days & this.recentUsesOf(piece),
      ~0,
    );
    return wornTogether !== 0 || this.tired.has(pieces) ? REPEAT.push : 0;
  }

  hasDismissed(pieces: readonly Piece[]): boolean {
    return this.dismissed.has(clothesKey(pieces));
  }

  get hasDismissedAny(): boolean {
    return this.dismissed.size > 0;
  }

  hasWornMost(): boolean {
    return this.wornShare > 0.5;
  }

  private daysSince(day: Day): number {
    return Math.max(0, this.today - dayNumber(day));
  }

  /** Bit n is set when the piece was worn n days ago. */
  private recentUsesOf(piece: Piece): number {
    let bits = this.recentUses.get(piece);
    if (bits === undefined) {
      bits = this.wardrobe
        .daysUsed(piece.id)
        .filter(day => day >= this.recentFrom)
        .reduce((days, day) => days | (1 << this.daysSince(day)), 0);
      this.recentUses.set(piece, bits);
    }
    return bits;
  }

  private vote(pieces: readonly Piece[], amount: number): void {
    this.pairVotes.add(idsOf(pieces), amount);
    this.kindVotes.add(pieces.map(kindOf), amount);
  }
}
