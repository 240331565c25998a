import { type Piece, PLACE, type Rail } from '../pieces';

import { agree } from './agreement';
import type { Conditions } from './conditions';
import { harmony } from './harmony';
import { occasionCost, stepsShort } from './occasion';
import type { Owner } from './owner';
import { type Profile, profileOf } from './profile';
import { weatherCost, weatherMisfit } from './weather';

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
const SHORTFALL: Partial<Record<Rail, number>> = { shoes: 5, outer: 3 };
/** Less than other shoes, so that plain sandals beat having none. */
const SANDALS_IN_HEAT = 3.5;
/** Bright or printed trousers, coats and shoes are hard to wear well. */
const LOUD = 0.5;
const NOT_WATERPROOF = { outer: 3, shoes: 0.4 };
const NEEDLESS_RAINWEAR = 1.3;

const SQUAT = 1.15;
const DOUBT = 8;

/** A "dress" or "trousers" whose cut-out is wider than it is long may be a skirt or shorts. */
function looksMislabelled({ piece, traits, rail, is }: Profile): boolean {
  const shouldBeLong =
    is.trousers ?? (rail === 'one-piece' && traits.sleeves !== 'long');
  return shouldBeLong && (piece.clothing.cutoutAspect ?? 0) > SQUAT;
}

function costOfStep(
  { rail, traits }: Profile,
  { weather }: Conditions,
): number {
  if (traits.type === 'sandals' && weather === 'hot') return SANDALS_IN_HEAT;
  return SHORTFALL[rail!] ?? USUAL_SHORTFALL;
}

function aptnessOf(profile: Profile, conditions: Conditions): number {
  const { rail, traits, is, brightness, isPatterned } = profile;
  if (is.tights) return 0;
  let cost =
    weatherCost(profile, conditions) + occasionCost(profile, conditions);
  if (
    rail === 'outer' ||
    rail === 'shoes' ||
    is.hat ||
    (rail === 'bottom' && !is.skirt)
  ) {
    cost += LOUD * (brightness + Number(isPatterned));
  }
  if (looksMislabelled(profile)) cost += DOUBT;
  if (!conditions.rain) {
    if (is['rain-boots'] ?? is['rain-jacket'] ?? is.raincoat)
      cost += NEEDLESS_RAINWEAR;
  } else if (
    (rail === 'outer' || rail === 'shoes') &&
    traits.rain !== 'proof'
  ) {
    cost += is.boots ? 0 : NOT_WATERPROOF[rail];
  }
  return -cost;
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
      const aptness = short === Infinity ? 0 : aptnessOf(profile, conditions);
      const shortfall = short * costOfStep(profile, conditions);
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
