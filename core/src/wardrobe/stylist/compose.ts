import { MAX_PIECES, MIN_PIECES, type Slot, SLOTS } from '../../schemas';
import {
  idsOf,
  inDressingOrder,
  isBase,
  lookKey,
  type Piece,
  piecesClash,
} from '../pieces';

import type { Judge } from './judge';
import { baseKey } from './owner';
import { fills, type Rails, slotsToFill } from './rules';

/** Only each rail's most deserving pieces compete, whatever the closet's size. */
const SHORTLIST: Record<Slot, number> = {
  top: 24,
  bottom: 16,
  'one-piece': 20,
  layer: 10,
  shoes: 14,
  accessory: 16,
};
/** The bases that are dressed in full before the best look is taken. */
const FINALISTS = 3;
/** What a piece loses for each look that it is already in. */
const REUSE = { base: 1.5, other: 0.7 };
/** A look from before a shuffle: what its base loses, and its share of REUSE. */
const SEEN = { base: 3, reuse: 0.4 };
/** The least that an optional piece must bring, its merit included. */
const WORTH_ADDING = { layer: 1.25, accessories: [0.9, 1.5] };
/** Neglect alone never earns an optional piece a place in a look. */
const LEAST_OPTIONAL_MATCH = -0.1;
/** How the top goes with the bottom matters more than any other pairing. */
const BASE_MATCH = 2;
/** Stands in for the pairing that a one-piece has no need of. */
const ONE_PIECE_MATCH = 0.6;

interface Brief {
  kept: readonly Piece[];
  seen: readonly (readonly Piece[])[];
  count: number;
}

interface LookSoFar {
  pieces: Piece[];
  score: number;
}

interface Base extends LookSoFar {
  added: Piece[];
}

/** Builds looks one after another, each steering away from the earlier ones. */
class Composer {
  private readonly shortlist = {} as Rails;
  private readonly seenBases: ReadonlySet<string>;
  private readonly reuse = new Map<Piece, number>();

  constructor(
    private readonly judge: Judge,
    private readonly rails: Rails,
    private readonly kept: Brief['kept'],
    seen: Brief['seen'],
  ) {
    this.seenBases = new Set(seen.map(baseKey));
    for (const pieces of seen) this.countUses(pieces, SEEN.reuse);
    for (const slot of SLOTS) {
      this.shortlist[slot] = rails[slot]
        .filter(piece => !kept.some(other => piecesClash(piece, other)))
        .map(piece => ({ piece, gain: this.gain(piece, kept) }))
        .sort((one, other) => other.gain - one.gain)
        .slice(0, SHORTLIST[slot])
        .map(({ piece }) => piece);
    }
  }

  compose(count: number): Piece[][] {
    const looks = new Map<string, Piece[]>();
    let bases = this.bases();
    // A base is dressed again only after every other one has had its turn.
    for (let round = 0; round < count && looks.size < count; round++) {
      let waiting = bases;
      while (waiting.length > 0 && looks.size < count) {
        const { base, pieces } = this.bestLook(waiting);
        waiting = waiting.filter(other => other !== base);
        this.countUses(pieces);
        if (pieces.length < MIN_PIECES) {
          bases = bases.filter(other => other !== base);
        } else if (!this.judge.owner.hasDismissed(pieces)) {
          looks.set(lookKey(idsOf(pieces)), inDressingOrder(pieces));
        }
      }
    }
    return [...looks.values()];
  }

  private gain(piece: Piece, chosen: readonly Piece[]): number {
    return (
      this.judge.merit(piece) +
      (chosen.length > 0 ? this.judge.match(piece, chosen) : 0) -
      (this.reuse.get(piece) ?? 0)
    );
  }

  /** Every way to cover the body, given what is kept. */
  private bases(): Base[] {
    const { judge, kept, rails, shortlist } = this;
    const choices = (slot: Slot): Piece[][] =>
      fills(kept, slot) ? [[]] : shortlist[slot].map(piece => [piece]);
    const bottoms = choices('bottom');
    const separates = choices('top').flatMap(top =>
      bottoms.map(bottom => [...top, ...bottom]),
    );
    const canBeFinished = ([added]: Piece[][]): boolean => {
      const pieces = [...kept, ...(added ?? [])];
      const toFill = slotsToFill(pieces, rails, judge.conditions);
      return (
        pieces.length + toFill.length <= MAX_PIECES &&
        toFill.every(slot => rails[slot].length > 0)
      );
    };
    return [separates, choices('one-piece')]
      .filter(canBeFinished)
      .flat()
      .map(added => {
        const pieces = [...kept];
        let score = fills(added, 'one-piece') ? ONE_PIECE_MATCH : 0;
        for (const piece of added) {
          score += BASE_MATCH * judge.match(piece, pieces);
          score += (2 * judge.merit(piece)) / added.length;
          pieces.push(piece);
        }
        if (this.seenBases.has(baseKey(pieces))) score -= SEEN.base;
        return { pieces, added, score: score - judge.owner.weariness(pieces) };
      });
  }

  private bestLook(bases: readonly Base[]): LookSoFar & { base: Base } {
    const finalists: { base: Base; score: number }[] = [];
    for (const base of bases) {
      let { score } = base;
      for (const piece of base.added) score -= this.reuse.get(piece) ?? 0;
      if (score <= (finalists[FINALISTS - 1]?.score ?? -Infinity)) continue;
      finalists.push({ base, score });
      finalists.sort((one, other) => other.score - one.score).splice(FINALISTS);
    }
    return finalists
      .map(({ base, score }) => ({ base, ...this.finish(base.pieces, score) }))
      .reduce((best, draft) => (draft.score > best.score ? draft : best));
  }

  /** Adds what the rules ask for, and then whatever helps. */
  private finish(start: readonly Piece[], baseScore: number): LookSoFar {
    const { judge, rails, shortlist } = this;
    const pieces = [...start];
    let score = baseScore;
    for (const slot of slotsToFill(pieces, rails, judge.conditions)) {
      score += this.addBest(pieces, shortlist[slot]);
    }
    this.addBest(pieces, shortlist.layer, WORTH_ADDING.layer);
    for (const least of WORTH_ADDING.accessories) {
      this.addBest(pieces, shortlist.accessory, least);
    }
    if (pieces.length < MIN_PIECES) {
      this.addBest(pieces, [...shortlist.layer, ...shortlist.accessory]);
    }
    return { pieces, score };
  }

  /** With `least`, the piece is optional. Gives what the added piece gained. */
  private addBest(
    pieces: Piece[],
    candidates: readonly Piece[],
    least = -Infinity,
  ): number {
    if (pieces.length >= MAX_PIECES) return 0;
    let best: Piece | undefined;
    let bestGain = least;
    for (const piece of candidates) {
      const gain = this.gain(piece, pieces);
      const isBetter =
        gain > bestGain &&
        !pieces.some(other => piecesClash(piece, other)) &&
        (least === -Infinity ||
          this.judge.match(piece, pieces) >= LEAST_OPTIONAL_MATCH);
      if (isBetter) [best, bestGain] = [piece, gain];
    }
    if (!best) return 0;
    pieces.push(best);
    return bestGain;
  }

  private countUses(pieces: readonly Piece[], share = 1): void {
    for (const piece of pieces) {
      const cost = share * (isBase(piece) ? REUSE.base : REUSE.other);
      this.reuse.set(piece, (this.reuse.get(piece) ?? 0) + cost);
    }
  }
}

/** Up to `count` different looks around the kept pieces, best first. */
export function composeLooks(
  judge: Judge,
  rails: Rails,
  { kept, seen, count }: Brief,
): Piece[][] {
  return new Composer(judge, rails, kept, seen).compose(count);
}
