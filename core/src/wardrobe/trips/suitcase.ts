import type { Occasion, Weather } from '../../schemas';
import {
  idsOf,
  isPullover,
  lookKey,
  mainPieces,
  type Piece,
  PLACE,
  placesOf,
  type Rail,
  railOf,
} from '../pieces';

/** A look on one day of a trip. */
export interface Outing {
  dayIndex: number;
  occasion: Occasion;
  pieces: Piece[];
}

/** A piece to do without, and what it costs however many looks share it. */
export interface Unwelcome {
  piece: Piece;
  cost: number;
}

/** On a longer trip, everything is washed once a week. */
const DAYS_BETWEEN_WASHES = 7;

/** How often a piece is worn between washes. Coats and shoes have no limit. */
const WEARS = {
  top: { usual: 2, hot: 1, sport: 1 },
  other: { usual: 4, hot: 3, sport: 2 },
};

// Costs are counted in pieces: 1 is as bad as one more shirt to carry.

/** These are bulky, but for a dress, which makes only one look. */
const BULK: Partial<Record<Rail, number>> = {
  'one-piece': 1.3,
  middle: 1.6,
  shoes: 1.6,
  outer: 2,
};
/** One of these is worn on the way, and takes no room. */
const FIRST_IS_FREE: readonly (Rail | null)[] = [
  'outer',
  'bottom',
  'accessory',
];
/** What is left of a piece's cost for each other look that shares it. */
const SHARED = 0.2;
const ONE_WEAR_TOO_MANY = 4;
const SAME_TOP_AS_NEXT_DAY = 4;
const SAME_LOOK = { sameWeek: 8, otherWeek: 0.4 };

/** Equal for two looks that nobody would tell apart the next day. */
export function likenessKey(pieces: readonly Piece[]): string {
  return lookKey(idsOf(mainPieces(pieces)));
}

function isTop(piece: Piece): boolean {
  return (placesOf(piece) & PLACE.top) > 0;
}

function shownTop(pieces: readonly Piece[]): Piece | undefined {
  return pieces.find(isPullover) ?? pieces.find(isTop);
}

function weekOf({ dayIndex }: Outing): number {
  return Math.floor(dayIndex / DAYS_BETWEEN_WASHES);
}

/** What is packed for the rest of a trip, as one of its looks finds it. */
export class Suitcase {
  private readonly uses = new Map<Piece, number>();
  /** How near each piece is to needing a wash, which it does at 1. */
  private readonly wear = new Map<Piece, number>();
  private readonly repeats = new Map<string, number>();
  private readonly nearbyTops = new Set<Piece | undefined>();
  private readonly rails: Set<Rail | null>;

  constructor(
    private readonly outing: Outing,
    others: readonly Outing[],
    private readonly weather: Weather,
    taken: readonly Piece[],
    /** Multiplies what a piece costs to carry. */
    private readonly thrift: number,
    private readonly unwelcome?: Unwelcome,
  ) {
    for (const piece of taken) this.uses.set(piece, 1);
    for (const other of others) this.note(other);
    this.rails = new Set(this.pieces.map(railOf));
  }

  get pieces(): Piece[] {
    return [...this.uses.keys()];
  }

  /** What a look adds to carry, and the case against wearing it that day. */
  costOf(look: readonly Piece[]): number {
    let cost = this.repeats.get(likenessKey(look)) ?? 0;
    if (look.some(piece => this.nearbyTops.has(piece)))
      cost += SAME_TOP_AS_NEXT_DAY;
    for (const piece of look) {
      cost += this.bulkOf(piece);
      const wear = this.wear.get(piece);
      if (!wear) continue;
      const more = this.wearOf(piece, look, this.outing.occasion);
      cost += (ONE_WEAR_TOO_MANY * Math.max(0, wear + more - 1)) / more;
    }
    return cost;
  }

  private bulkOf(piece: Piece): number {
    if (piece === this.unwelcome?.piece) return this.unwelcome.cost;
    const rail = railOf(piece);
    if (!this.rails.has(rail) && FIRST_IS_FREE.includes(rail))
      return this.thrift - 1;
    const share = SHARED ** (this.uses.get(piece) ?? 0);
    return this.thrift * (BULK[rail!] ?? 1) * share;
  }

  private wearOf(
    piece: Piece,
    look: readonly Piece[],
    occasion: Occasion,
  ): number {
    if (!(placesOf(piece) & (PLACE.top | PLACE.knit | PLACE.legs))) return 0;
    const isOnSkin = piece === (look.find(isTop) ?? shownTop(look));
    const { usual, hot, sport } = WEARS[isOnSkin ? 'top' : 'other'];
    if (occasion === 'sport') return 1 / sport;
    return 1 / (this.weather === 'hot' ? hot : usual);
  }

  private note(other: Outing): void {
    const { uses, wear, repeats, outing } = this;
    const { pieces, occasion, dayIndex } = other;
    const isSameWeek = weekOf(other) === weekOf(outing);
    for (const piece of pieces) {
      uses.set(piece, (uses.get(piece) ?? 0) + 1);
      const worn = isSameWeek ? this.wearOf(piece, pieces, occasion) : 0;
      wear.set(piece, (wear.get(piece) ?? 0) + worn);
    }
    const key = likenessKey(pieces);
    const again = SAME_LOOK[isSameWeek ? 'sameWeek' : 'otherWeek'];
    repeats.set(key, (repeats.get(key) ?? 0) + again);
    if (Math.abs(dayIndex - outing.dayIndex) <= 1)
      this.nearbyTops.add(shownTop(pieces)).add(pieces.find(isTop));
  }
}
