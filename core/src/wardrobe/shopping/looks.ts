import { groupBy, intersection, maxBy, sortBy, uniq } from 'es-toolkit/array';
import { clamp } from 'es-toolkit/math';

import {
  isPullover,
  mainPieces,
  type Piece,
  PLACE,
  placesOf,
  railOf,
} from '../pieces';
import type { Stylist } from '../stylist';

import { daysFor, type SortOfDay } from './days';

interface GoodLook {
  pieces: Piece[];
  day: SortOfDay;
  score: number;
}

/** What a piece is paired with. Each one that it goes with counts as one look. */
interface Partners {
  noun: string;
  includes(piece: Piece): boolean;
}

export interface Pairing {
  /** What the owner calls the partners, such as "bottoms". */
  noun: string;
  /** Those in the closet, those drawn from them, and of these any for the same days. */
  owned: number;
  drawn: number;
  tried: number;
  /** The sorts of day that it has a good look for. */
  days: SortOfDay[];
  /** The best good look with each partner that has one. */
  looks: GoodLook[];
}

/**
 * A look that would merely do is no reason to buy. A good one scores nearly as
 * the closet's own best do, so that its odd shoes are not held against a skirt.
 */
const STANDARD = { behind: 0.5, least: -0.75, most: 0.25 };
/** The stylist's best looks for a day supply the shoes and layers for the rest. */
const IDEAS = 5;
/** A pair that is poor on this many sorts of day is given up. */
const MOST_TRIES = 4;
/** A larger closet is judged by this many partners, and others of each rail. */
const SAMPLE = { partners: 80, others: 24 };
/** What a look loses, among the best, for each piece of a better one. */
const REPEATED_PIECE = 0.6;

const covers = (piece: Piece, place: number): boolean =>
  (placesOf(piece) & place) > 0;
const isTop = (piece: Piece): boolean =>
  placesOf(piece) === PLACE.top || isPullover(piece);
const isShoes = (piece: Piece): boolean => covers(piece, PLACE.feet);

function partnersOf(piece: Piece): Partners {
  if (covers(piece, PLACE.legs)) {
    return covers(piece, PLACE.top)
      ? { noun: 'pairs of shoes', includes: isShoes }
      : { noun: 'tops', includes: isTop };
  }
  return isTop(piece)
    ? {
        noun: 'bottoms',
        includes: it => covers(it, PLACE.legs) && !covers(it, PLACE.top),
      }
    : { noun: 'bottoms and dresses', includes: it => covers(it, PLACE.legs) };
}

/** The ends of ids are random, so the lowest are a fair sample that is the same each time. */
function sampleOf(pieces: readonly Piece[], most: number): readonly Piece[] {
  return pieces.length > most
    ? sortBy(pieces, [({ id }) => id.slice(-12)]).slice(0, most)
    : pieces;
}

/** How many of all its partners a piece makes a good look with. */
export function matchesIn({ looks, owned, drawn }: Pairing): number {
  return Math.round((looks.length * owned) / drawn) || 0;
}

function standardOf(pool: readonly Piece[], stylist: Stylist): number {
  const day = { weather: 'mild', occasion: 'casual' } as const;
  const scores = stylist
    .complete({ ...day, pool, count: IDEAS, seed: null })
    .looks.map(({ itemIds }) => pool.filter(({ id }) => itemIds.includes(id)))
    .map(pieces => stylist.appraise(pieces, day).score);
  const { behind, least, most } = STANDARD;
  return scores.length > 0
    ? clamp(Math.min(...scores) - behind, least, most)
    : least;
}

/**
 * Has the stylist dress a piece with each of its partners in turn. Other shoes
 * or another scarf would multiply the count, and make no look that feels new.
 */
export function pairUp(
  wanted: Piece,
  closet: readonly Piece[],
  stylist: Stylist,
): Pairing {
  const { noun, includes } = partnersOf(wanted);
  const owned = closet.filter(includes);
  const partners = sampleOf(owned, SAMPLE.partners);
  const byId = new Map([...closet, wanted].map(piece => [piece.id, piece]));
  const hasShoes = [...byId.values()].some(isShoes);
  // No scarf is to flatter it, and no jumper to hide it.
  const hides = (piece: Piece): boolean =>
    covers(wanted, PLACE.top) && isPullover(piece);
  const rails = groupBy(
    closet.filter(it => placesOf(it) > 0 && !includes(it)),
    it => railOf(it)!,
  );
  const clothes = partners.concat(
    ...Object.values(rails).map(rail => sampleOf(rail, SAMPLE.others)),
  );
  const companions = clothes.filter(it => !hides(it));
  const standard = standardOf(clothes, stylist);
  const days = new Set<SortOfDay>();
  const best = new Map<Piece, GoodLook>();
  const tries = new Map<Piece, number>();

  /** Null for a poor look. Bare feet are no fault while no shoes are recorded. */
  function scoreOf(pieces: Piece[], day: SortOfDay): number | null {
    const { score, isGood } = stylist.appraise(pieces, day);
    return (isGood || !hasShoes) && score >= standard ? score : null;
  }

  function dress(
    day: SortOfDay,
    pool: readonly Piece[],
    kept?: Piece,
  ): Piece[][] {
    const { looks } = stylist.complete({
      ...day,
      imagined: kept ? [wanted, kept] : [wanted],
      pool,
      count: kept ? 1 : IDEAS,
      seed: null,
    });
    return looks.map(({ itemIds }) => itemIds.map(id => byId.get(id)!));
  }

  function note(pieces: Piece[], day: SortOfDay): void {
    const partner = [...mainPieces(pieces), ...pieces].find(includes);
    const score = scoreOf(pieces, day);
    if (!partner || score === null) return;
    days.add(day);
    if (score > (best.get(partner)?.score ?? -Infinity))
      best.set(partner, { pieces, day, score });
  }

  for (const day of daysFor(wanted)) {
    const isForDay = (piece: Piece): boolean => daysFor(piece).includes(day);
    const ideas = dress(day, companions.filter(isForDay));
    for (const pieces of ideas) note(pieces, day);
    const extras = uniq(ideas.flat()).filter(
      it => it !== wanted && !includes(it),
    );
    for (const partner of partners.filter(isForDay)) {
      const before = tries.get(partner) ?? 0;
      const isHopeful =
        days.has(day) && !best.has(partner) && before < MOST_TRIES;
      tries.set(partner, before + Number(isHopeful));
      if (!isHopeful) continue;
      for (const pieces of dress(day, extras, partner)) note(pieces, day);
    }
  }

  return {
    noun,
    owned: owned.length,
    drawn: partners.length,
    tried: tries.size,
    days: [...days],
    looks: [...best.values()],
  };
}

/** The best looks that are also unlike each other. */
export function bestOf(looks: readonly GoodLook[], count: number): GoodLook[] {
  const chosen: GoodLook[] = [];
  while (chosen.length < Math.min(count, looks.length)) {
    const shown = chosen.flatMap(look => look.pieces);
    const merit = ({ score, pieces }: GoodLook): number =>
      score - REPEATED_PIECE * intersection(pieces, shown).length;
    chosen.push(
      maxBy(
        looks.filter(look => !chosen.includes(look)),
        merit,
      )!,
    );
  }
  return chosen;
}
