import { minBy, uniq } from 'es-toolkit/array';
import { memoize } from 'es-toolkit/function';

import { MIN_PIECES } from '../../schemas';
import { idsOf, isPullover, type Piece, PLACE, placesOf } from '../pieces';
import { type Conditions, type Stylist, suits } from '../stylist';

import { likenessKey, type Suitcase } from './suitcase';

interface Choice {
  pieces: Piece[];
  cost: number;
}

// In pieces, as the suitcase's costs are.

/** A look pays for each point of the stylist's score that it is short of this. */
const TASTE = { enough: 0.5, perPoint: 0.7 };
/** For lacking what the stylist's nearest look lacks, or something else. */
const LACKS = { same: 6, other: 9 };
const REFUSED = 12;

function standsInFor(piece: Piece, other: Piece): boolean {
  const places = placesOf(piece);
  return (
    piece !== other &&
    places > 0 &&
    places === placesOf(other) &&
    isPullover(piece) === isPullover(other)
  );
}

/** The look with one piece changed for another, or else left off. */
function variations(look: Piece[], piece: Piece, options: Piece[]): Piece[][] {
  const swapped = options
    .filter(option => standsInFor(option, piece))
    .map(option => look.map(it => (it === piece ? option : it)));
  const isNeeded = placesOf(piece) & (PLACE.legs | PLACE.feet);
  return isNeeded || look.length <= MIN_PIECES
    ? swapped
    : [look.filter(it => it !== piece), ...swapped];
}

/** The stylist's looks for one occasion, and what a suitcase can make of them. */
export class Choices {
  private readonly appraise = memoize(
    (look: Piece[]) => this.stylist.appraise(look, this.conditions),
    { getCacheKey: look => idsOf(look).join() },
  );

  constructor(
    private readonly stylist: Stylist,
    private readonly conditions: Conditions,
    /** Best first. */
    readonly ideas: Piece[][],
    private readonly refused: ReadonlySet<string>,
  ) {}

  /** The look that is best for what it adds, reached from any of `starts`. */
  cheapest(starts: Piece[][], suitcase: Suitcase): Piece[] {
    // Shoes are walked in all day, so they have to be the stylist's own choice.
    const willDo = (piece: Piece): boolean =>
      placesOf(piece) !== PLACE.feet && suits(piece, this.conditions);
    const options = uniq([
      ...suitcase.pieces.filter(willDo),
      ...this.ideas.flat(),
    ]);
    const reached = starts.map(look => this.improved(look, options, suitcase));
    return minBy(reached, ({ cost }) => cost)?.pieces ?? [];
  }

  /** Tries others in each piece's place in turn, from the shoes up. */
  private improved(
    start: Piece[],
    options: Piece[],
    suitcase: Suitcase,
  ): Choice {
    const { missing } = this.appraise(start);
    let best = {
      pieces: start,
      cost: suitcase.costOf(start) + this.faultsOf(start, missing),
    };
    for (const piece of [...start].reverse()) {
      for (const pieces of variations(best.pieces, piece, options)) {
        const toCarry = suitcase.costOf(pieces);
        if (toCarry >= best.cost) continue;
        const cost = toCarry + this.faultsOf(pieces, missing);
        if (cost < best.cost) best = { pieces, cost };
      }
    }
    return best;
  }

  /** No saving may leave a look lacking more than it began with. */
  private faultsOf(look: Piece[], mayLack: string | undefined): number {
    const { score, missing } = this.appraise(look);
    let cost = TASTE.perPoint * Math.max(0, TASTE.enough - score);
    if (this.refused.size > 0 && this.refused.has(likenessKey(look)))
      cost += REFUSED;
    if (!missing) return cost;
    if (missing !== mayLack) return Infinity;
    const nearest = this.appraise(this.ideas[0]!);
    return cost + LACKS[missing === nearest.missing ? 'same' : 'other'];
  }
}
