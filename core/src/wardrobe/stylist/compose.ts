import { difference, uniq } from 'es-toolkit/array';

import { MAX_PIECES } from '../../schemas';
import { inDressingOrder, type Piece, type Rail } from '../pieces';

import { coverings } from './coverings';
import { Draft } from './finish';
import type { Candidate, Judge } from './judge';
import { clothesKey, Pairings } from './owner';
import { drawUpShortlist, type Shortlist } from './shortlist';

interface Brief {
  /** The pieces that may be added. */
  pool: readonly Piece[];
  kept: readonly Piece[];
  seen: readonly (readonly Piece[])[];
  count: number;
  fewestPieces: number;
  /** Null leaves out all that depends on the day: rest, neglect and chance. */
  seed: number | null;
}

/** One way to cover the body, which the rest of a look is built on. */
interface Start {
  added: Candidate[];
  /** How well those go together, less the case against wearing them again. */
  score: number;
  /** What finishing it came to when it was last tried. */
  finish: number;
  /** The pieces of the looks that were already made of it. */
  triedWith: Candidate[];
  turns: number;
}

/** How many starts may be finished in search of the first look, and of each other. */
const FINALISTS = { first: 16, later: 5, whileShort: 40 };
/** A little more than finishing usually gains, so that untried starts get a turn. */
const HOPE = 0.5;
/** The most that a piece loses for being in other looks: less than a clash costs. */
const REUSE: Record<Rail, number> = {
  base: 3,
  'one-piece': 6,
  middle: 2.4,
  bottom: 1.6,
  outer: 0.8,
  shoes: 1,
  accessory: 2,
};
/** A bright or bold piece loses this much more, since it is noticed when it returns. */
const CONSPICUOUS = 1.5;
/** The share of that which a piece of a look from before a shuffle loses. */
const SEEN_SHARE = 0.3;
/** What a top or a dress also loses each time that it leads, so that none leads them all. */
const LEADING = 1;
/** What a start loses for having been in such a look, and for each turn in this deal. */
const AGAIN = { seen: 3.5, dealt: 5, samePiece: 1 };
/** A top and a bottom that go this badly are offered only if no others go at all. */
const CLASH = -2.5;
/** Stands in for the pairing that a one-piece has no need of. */
const ONE_PIECE_MATCH = 0.3;
/** Looks further than this behind the nearest are not worth showing. */
const MOST_BEHIND = 18;

function piecesOf(candidates: readonly Candidate[]): Piece[] {
  return candidates.map(({ profile }) => profile.piece);
}

function isShod(candidates: readonly Candidate[]): boolean {
  return candidates.some(({ profile }) => profile.rail === 'shoes');
}

/** Builds looks one after another, each steering away from the earlier ones. */
class Composer {
  private readonly shortlist: Shortlist;
  private readonly kept: Candidate[];
  private readonly merits: Map<Candidate, number>;
  private readonly uses = new Map<Candidate, number>();

  constructor(
    private readonly judge: Judge,
    private readonly brief: Brief,
  ) {
    this.kept = brief.kept.map(judge.consider);
    const { shortlist, merits } = drawUpShortlist(
      judge,
      brief.pool,
      this.kept,
      brief.seed,
    );
    this.shortlist = shortlist;
    this.merits = merits;
    for (const pieces of brief.seen) {
      this.countUses(pieces.map(judge.consider), SEEN_SHARE);
    }
  }

  compose(): Piece[][] {
    const { count, seen, fewestPieces } = this.brief;
    const seenKeys = new Set(seen.map(clothesKey));
    const looks = new Map<string, Piece[]>();
    const repeats = new Map<string, Piece[]>();
    let starts = this.starts();
    let nearest = Infinity;
    while (starts.length > 0 && looks.size < count) {
      const { start, draft } = this.bestDraft(starts, nearest);
      const pieces = inDressingOrder(piecesOf(draft.chosen));
      const key = clothesKey(pieces);
      const isWhole = pieces.length >= fewestPieces;
      const lostShoes = isShod(start.triedWith) && !isShod(draft.chosen);
      const isNew = !lostShoes && !looks.has(key) && !repeats.has(key);
      start.triedWith.push(...draft.chosen);
      start.score -= AGAIN.dealt;
      if (
        !isWhole ||
        ++start.turns > count + seenKeys.size ||
        (!isNew && start.turns > 2)
      ) {
        starts = starts.filter(other => other !== start);
      }
      if (!isWhole || !isNew || this.judge.owner.hasDismissed(pieces)) continue;

      const short = this.shortfallOf(draft);
      if (short > nearest + MOST_BEHIND) break;
      nearest = Math.min(nearest, short);
      this.countUses(draft.chosen, 1);
      const lead = start.added.find(it => it.profile.rail !== 'bottom');
      if (lead) this.merits.set(lead, this.merits.get(lead)! - LEADING);
      (seenKeys.has(key) ? repeats : looks).set(key, pieces);
    }
    return [...(looks.size > 0 ? looks : repeats).values()].slice(0, count);
  }

  /** Each further use costs half as much, so that variety never buys a fault. */
  private countUses(candidates: readonly Candidate[], share: number): void {
    for (const candidate of candidates) {
      const merit = this.merits.get(candidate);
      if (merit === undefined) continue;
      const before = this.uses.get(candidate) ?? 0;
      const { rail, brightness, isBold } = candidate.profile;
      const most = REUSE[rail!] + (isBold ? 1 : brightness) * CONSPICUOUS;
      const cost = most * (0.5 ** before - 0.5 ** (before + share));
      this.uses.set(candidate, before + share);
      this.merits.set(candidate, merit - cost);
    }
  }

  private shortfallOf({ chosen, lack }: Draft): number {
    return chosen
      .slice(this.kept.length)
      .reduce((sum, it) => sum + it.shortfall, lack);
  }

  private starts(): Start[] {
    const { judge, kept, brief } = this;
    const seen = new Pairings(brief.seen);
    const starts: Start[] = [];
    const clashing: Start[] = [];
    for (const added of coverings(this.shortlist, kept)) {
      const chosen = kept.slice();
      let score = added[0]?.profile.rail === 'one-piece' ? ONE_PIECE_MATCH : 0;
      for (const candidate of added) {
        score += judge.match(candidate, chosen);
        chosen.push(candidate);
      }
      if (score === -Infinity || chosen.length > MAX_PIECES) continue;
      const sort = score < CLASH * Math.max(1, kept.length) ? clashing : starts;
      const pieces = piecesOf(chosen);
      if (seen.has(pieces)) score -= AGAIN.seen;
      if (brief.seed !== null) score -= judge.owner.weariness(pieces);
      sort.push({ added, score, finish: HOPE, triedWith: [], turns: 0 });
    }
    return starts.length > 0 ? starts : clashing;
  }

  /** A one-piece is as much of a look as a top and a bottom are. */
  private promiseOf({ added, score, finish }: Start): number {
    let promise = score + finish;
    for (let at = 0; at < added.length; at++) {
      const { profile, aptness } = added[at]!;
      promise += this.merits.get(added[at]!)!;
      if (profile.rail === 'one-piece') promise += aptness;
    }
    return promise;
  }

  /** Finishes the most promising starts, until none could beat the best so far. */
  private bestDraft(
    starts: readonly Start[],
    nearest: number,
  ): { start: Start; draft: Draft } {
    const promises = starts.map(start => this.promiseOf(start));
    const isFirst = nearest === Infinity;
    const finalists = isFirst ? FINALISTS.first : FINALISTS.later;
    let best: { start: Start; draft: Draft; score: number } | undefined;
    for (let tried = 0; tried < FINALISTS.whileShort; tried++) {
      const highest = Math.max(...promises);
      const isNearEnough =
        best && this.shortfallOf(best.draft) <= (isFirst ? 0 : nearest);
      if (
        best &&
        (highest <= best.score || (tried >= finalists && isNearEnough))
      )
        break;
      const at = promises.indexOf(highest);
      const start = starts[at]!;
      const draft = this.finished(start);
      promises[at] = -Infinity;
      start.finish = draft.score;
      const score = this.promiseOf(start);
      if (!best || score > best.score) best = { start, draft, score };
    }
    return best!;
  }

  private finished({ added, triedWith }: Start): Draft {
    const meritOf = (candidate: Candidate): number => {
      const merit = this.merits.get(candidate)!;
      return triedWith.includes(candidate) ? merit - AGAIN.samePiece : merit;
    };
    return new Draft(this.judge, [...this.kept, ...added], meritOf).finish(
      this.shortlist,
      this.brief.fewestPieces,
    );
  }
}

/** Up to `count` different looks around the kept pieces, best first. */
export function composeLooks(judge: Judge, brief: Brief): Piece[][] {
  return new Composer(judge, brief).compose();
}

/** Lets the second look lead if another occasion opens with the first. */
export function unlikeFirst(
  other: Judge,
  looks: Piece[][],
  brief: Brief,
): Piece[][] {
  const pool = difference(uniq(looks.flat()), brief.kept);
  const opening = new Pairings(
    composeLooks(other, { ...brief, pool, count: 1 }),
  );
  const [first = [], second = [], ...rest] = looks;
  return opening.has(first) ? [second, first, ...rest] : looks;
}
