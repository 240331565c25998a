import { sortBy, uniq } from 'es-toolkit/array';
import { memoize } from 'es-toolkit/function';

import { type Day, daysBetween } from '../../basics/dates';
import type { Occasion, TripLook } from '../../schemas';
import { idsOf, type Piece, unavailability } from '../pieces';
import { isOnOffer, type Stylist, type Wardrobe } from '../stylist';

import { Choices } from './choices';
import type { Itinerary } from './itinerary';
import { likenessKey, type Outing, Suitcase, type Unwelcome } from './suitcase';

interface Closet extends Pick<Wardrobe, 'garments' | 'dismissedLooks'> {
  stylist: Stylist;
  today: Day;
}

export interface PackingWishes {
  /** What is coming along anyway, and so costs nothing to wear. */
  taken?: readonly string[];
  /** Looks to stay away from while there are others. */
  refused?: readonly (readonly string[])[];
  /** Another seed starts from other looks. */
  seed?: number | null;
}

/** The hardest to dress for come first, so that easy days reuse their pieces. */
const PACKING_ORDER: Occasion[] = ['work', 'party', 'sport', 'casual'];
/** How many looks the stylist offers: some more than there are days for. */
const IDEAS = { spare: 2, most: 8 };
/** A week fits a cabin bag. Each look after that may add a piece. */
const CABIN_BAG = { pieces: 14, looks: 7 };
/** Until a trip fits, taste gives way, and then a piece is worn once more. */
const THRIFTS = [2, 3, 5];
/** Then each piece in turn costs this much. The last is worth repeating a look for. */
const EVICTIONS = [7, 14];
/** With this many days to go, what is in the laundry will be clean. */
const DAYS_TO_WASH = 3;

function packable({ garments, today }: Closet, date: Day): Piece[] {
  const hasTime = daysBetween(today, date) >= DAYS_TO_WASH;
  const willBeClean = (piece: Piece): boolean =>
    unavailability(piece) === 'laundry' && !piece.clothing.skipSuggestions;
  return garments.filter(it => isOnOffer(it) || (hasTime && willBeClean(it)));
}

/**
 * Fills each look that has no pieces, adding as few to the suitcase as will do.
 * The stylist proposes and judges every look; this only weighs it against what
 * it takes to carry and how often its pieces are worn. A look that the closet
 * cannot make stays empty.
 */
export function packLooks(
  closet: Closet,
  { date, forecast, looks }: Itinerary,
  { taken = [], refused = [], seed = null }: PackingWishes = {},
): TripLook[] {
  const { stylist } = closet;
  const pool = packable(closet, date);
  const byId = new Map(pool.map(piece => [piece.id, piece]));
  const piecesOf = (itemIds: readonly string[]): Piece[] =>
    itemIds.flatMap(id => byId.get(id) ?? []);

  const outings = looks.map(it => ({ ...it, pieces: piecesOf(it.itemIds) }));
  const open = sortBy(
    outings.filter(({ itemIds }) => itemIds.length === 0),
    [({ occasion }) => PACKING_ORDER.indexOf(occasion), 'dayIndex'],
  );
  const unwanted = new Set(
    [...refused, ...closet.dismissedLooks.map(it => it.itemIds)].map(itemIds =>
      likenessKey(piecesOf(itemIds)),
    ),
  );

  const choicesFor = memoize((occasion: Occasion) => {
    const conditions = { ...forecast, occasion };
    const days = looks.filter(look => look.occasion === occasion).length;
    const count = Math.min(IDEAS.most, days + IDEAS.spare);
    const ideas = stylist
      .suggest({ ...conditions, pool, count, seed, seen: refused })
      .looks.map(({ itemIds }) => piecesOf(itemIds));
    return new Choices(stylist, conditions, ideas, unwanted);
  });

  function dress(
    outing: Outing,
    starts: Piece[][],
    thrift: number,
    unwelcome?: Unwelcome,
  ): void {
    const others = outings.filter(it => it !== outing && it.pieces.length > 0);
    outing.pieces = choicesFor(outing.occasion).cheapest(
      starts.filter(pieces => pieces.length > 0),
      new Suitcase(
        outing,
        others,
        forecast.weather,
        piecesOf(taken),
        thrift,
        unwelcome,
      ),
    );
  }

  for (const it of open) dress(it, choicesFor(it.occasion).ideas, 1);
  // The first days were dressed before the later ones' pieces were known.
  for (const it of open) dress(it, [it.pieces], 1);

  const room = CABIN_BAG.pieces + Math.max(0, looks.length - CABIN_BAG.looks);
  const packed = (): Piece[] => uniq(open.flatMap(it => it.pieces));
  for (const thrift of THRIFTS) {
    if (packed().length <= room) break;
    for (const it of open)
      dress(it, [it.pieces, ...choicesFor(it.occasion).ideas], thrift);
  }

  // No one day gains by giving up a piece that others share, so they try it together.
  const wearersOf = (piece: Piece): Outing[] =>
    open.filter(it => it.pieces.includes(piece));
  function evict(unwelcome: Unwelcome): void {
    const before = packed().length;
    if (before <= room) return;
    const held = wearersOf(unwelcome.piece).map(it => [it, it.pieces] as const);
    for (const [it, pieces] of held)
      dress(it, [pieces], Math.max(...THRIFTS), unwelcome);
    if (packed().length >= before)
      for (const [it, pieces] of held) it.pieces = pieces;
  }
  for (const cost of EVICTIONS) {
    for (const piece of sortBy(packed(), [it => wearersOf(it).length]))
      evict({ piece, cost });
  }

  return outings.map(({ pieces, ...look }) =>
    look.itemIds.length > 0 ? look : { ...look, itemIds: idsOf(pieces) },
  );
}
