import { type Piece, PLACE, type Rail } from '../pieces';

import { agree } from './agreement';
import type { Conditions } from './conditions';
import { harmony } from './harmony';
import { stepsShort } from './occasion';
import { occasionCost } from './occasionCost';
import type { Owner } from './owner';
import { type Profile, profileOf } from './profile';
import { riskOf } from './risk';
import { weatherMisfit } from './weather';
import { weatherCost } from './weatherCost';

/** A piece as it stands in one set of conditions. */
export interface Candidate {
  profile: Profile;
  /** Steps short of the occasion. Without end, it is never offered. */
  short: number;
  /** What that costs a look. */
  shortfall: number;
  /** About zero for an ideal piece, and less for one that will merely do. */
  aptness: number;
  matches: Map<Candidate, number> | null;
}

/** What a step short costs: more than taste or rotation can earn. */
const USUAL_SHORTFALL = 12;
const SHORTFALL: Partial<Record<Rail, number>> = { shoes: 2, outer: 3 };

function aptnessOf(profile: Profile, { conditions, owner }: Judge): number {
  if (profile.is.tights) return 0;
  const isTrusted =
    owner.hasWornMost() || owner.daysSinceWorn(profile.piece) !== null;
  return -(
    weatherCost(profile, conditions) +
    occasionCost(profile, conditions) +
    riskOf(profile, conditions, isTrusted)
  );
}

/** How the top goes with the bottom matters more than any other pairing. */
const MAIN_PAIR = 1.8;
/** A one-piece is a look's top and its bottom, so its pairings count for more. */
const WITH_ONE_PIECE = 1.6;

function weightOf(one: Profile, other: Profile): number {
  if (one.rail === 'one-piece' || other.rail === 'one-piece')
    return WITH_ONE_PIECE;
  const places = one.places | other.places;
  const hasTop = places & PLACE.top || one.isPullover || other.isPullover;
  return hasTop && places & PLACE.legs ? MAIN_PAIR : 1;
}

/** Scores pieces and pairs for one owner in one set of conditions, on any day. */
export class Judge {
  private readonly candidates = new WeakMap<Piece, Candidate>();

  constructor(
    readonly owner: Owner,
    readonly conditions: Conditions,
    private readonly isForChild: boolean,
  ) {}

  readonly consider = (piece: Piece): Candidate => {
    let candidate = this.candidates.get(piece);
    if (!candidate) {
      const { conditions } = this;
      const profile = profileOf(piece);
      const short = weatherMisfit(profile, conditions)
        ? Infinity
        : stepsShort(profile, conditions, this.isForChild);
      const aptness = short === Infinity ? 0 : aptnessOf(profile, this);
      const shortfall = short * (SHORTFALL[profile.rail!] ?? USUAL_SHORTFALL);
      candidate = { profile, short, shortfall, aptness, matches: null };
      this.candidates.set(piece, candidate);
    }
    return candidate;
  };

  /** What a piece adds to those chosen: minus infinity if it breaks a rule. */
  match(candidate: Candidate, chosen: readonly Candidate[]): number {
    const known = (candidate.matches ??= new Map());
    let total = 0;
    for (let at = 0; at < chosen.length && total > -Infinity; at++) {
      const other = chosen[at]!;
      let score = known.get(other);
      if (score === undefined) {
        score = this.pair(candidate.profile, other.profile);
        known.set(other, score);
      }
      total += score;
    }
    return total;
  }

  private pair(one: Profile, other: Profile): number {
    if (!agree(one, other)) return -Infinity;
    const liking = this.owner.liking(one.piece, other.piece);
    return weightOf(one, other) * (harmony(one, other) + liking);
  }
}
