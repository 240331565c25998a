import { maxBy, partition } from 'es-toolkit/array';

import { garmentTypeOf, type Piece, type Rail, RAILS } from '../pieces';

import type { Candidate, Judge } from './judge';

export type Shortlist = Record<Rail, Candidate[]>;

/** Only each rail's most deserving pieces compete, whatever the closet's size. */
const SHORTLIST: Record<Rail, number> = {
  base: 18,
  bottom: 14,
  'one-piece': 12,
  middle: 14,
  outer: 8,
  shoes: 12,
  accessory: 16,
};
/** In a closet this large, only so many suitable pieces of each type are even read. */
const CROWDED = { pieces: 300, ofEachType: 8 };
/** Enough chance to reorder close calls, and too little to pick a poor look. */
const WHIM = 0.35;

/** A fixed number from 0 to 1 for each text and seed. */
function chance(text: string, seed: number): number {
  let hash = Math.imul(seed + 1, 0x9e3779b1);
  // The end of an id is as random as the whole.
  for (let at = Math.max(0, text.length - 12); at < text.length; at++) {
    hash = Math.imul(hash ^ text.charCodeAt(at), 0x85ebca6b);
    hash ^= hash >>> 15;
  }
  return (hash >>> 0) / 2 ** 32;
}

/** For work, being left unworn never lifts jeans above every smarter bottom. */
function holdBackJeans(
  bottoms: readonly Candidate[],
  merits: Map<Candidate, number>,
): void {
  const [jeans, others] = partition(
    bottoms,
    ({ profile: { is, piece } }) =>
      Boolean(is.jeans) && !piece.clothing.occasions?.work,
  );
  const smarter = others.filter(
    it => it.short === 0 && it.profile.traits.wornTo.includes('work'),
  );
  const best = maxBy(smarter, it => merits.get(it)!);
  if (!best) return;
  const mostDue = merits.get(best)! - best.aptness;
  for (const pair of jeans) {
    merits.set(pair, Math.min(merits.get(pair)!, pair.aptness + mostDue));
  }
}

/** The pieces that may join the kept ones, each with the case for wearing it today. */
export function drawUpShortlist(
  judge: Judge,
  pool: readonly Piece[],
  kept: readonly Candidate[],
  seed: number | null,
): { shortlist: Shortlist; merits: Map<Candidate, number> } {
  const queue = pool.map(piece => ({
    piece,
    due:
      seed === null
        ? 0
        : judge.owner.freshness(piece) + WHIM * chance(piece.id, seed),
  }));
  const isCrowded =
    seed !== null && kept.length === 0 && pool.length > CROWDED.pieces;
  if (isCrowded) queue.sort((one, other) => other.due - one.due);

  const shortlist = {} as Shortlist;
  for (const rail of RAILS) shortlist[rail] = [];
  const merits = new Map<Candidate, number>();
  const promise = new Map<Candidate, number>();
  const suitable = new Map<string | null, number>();
  for (const { piece, due } of queue) {
    const type = garmentTypeOf(piece);
    const found = suitable.get(type) ?? 0;
    if (isCrowded && found >= CROWDED.ofEachType) continue;
    const candidate = judge.consider(piece);
    const { rail } = candidate.profile;
    if (!rail || candidate.short === Infinity) continue;
    // Every coat is read, since one may be the only warm or waterproof one.
    if (candidate.short === 0 && rail !== 'outer')
      suitable.set(type, found + 1);
    const match = kept.length > 0 ? judge.match(candidate, kept) : 0;
    if (match === -Infinity) continue;
    const merit = candidate.aptness - candidate.shortfall + due;
    merits.set(candidate, merit);
    promise.set(candidate, merit + match);
    shortlist[rail].push(candidate);
  }
  for (const rail of RAILS) {
    shortlist[rail]
      .sort((one, other) => promise.get(other)! - promise.get(one)!)
      .splice(SHORTLIST[rail]);
  }
  if (judge.conditions.occasion === 'work')
    holdBackJeans(shortlist.bottom, merits);
  return { shortlist, merits };
}
