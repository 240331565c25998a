import { MAX_PIECES, MIN_PIECES } from '../../schemas';
import { PLACE } from '../pieces';

import { callFor } from './accessories';
import { needsShirt } from './agreement';
import type { Candidate, Judge } from './judge';
import { baresFeet, baresLegs, isHalfASuit, type Profile } from './profile';
import type { Shortlist } from './shortlist';
import { isWinterCoat, warmthCost } from './weather';
import {
  baresArms,
  isOutdressed,
  isTooThin,
  keepsWarm,
  tooPlainTop,
} from './wholeLook';

/** What a look loses. Running shoes at work are nearer than none, and flip-flops are not. */
const LACK = { shoes: 7.5, warmth: 3, sleeves: 6, polish: 3 };
/** Shoes or tights that go worse than this are left off, even if there are no others. */
const WORST_MATCH = -3;
/** What a piece that is not needed must bring to be worth putting on. */
const BOTHER = 0.45;
/** Little shows of a top that is added under a jumper, so its faults count for less. */
const HIDDEN_SHARE = 0.3;

/** A look as it is being put together. */
export class Draft {
  readonly chosen: Candidate[] = [];
  private readonly profiles: Profile[] = [];
  private places = 0;
  private clo = 0;
  private gained = 0;

  constructor(
    private readonly judge: Judge,
    start: readonly Candidate[],
    /** The case for a piece, whatever it is worn with. */
    private readonly meritOf: (candidate: Candidate) => number,
  ) {
    for (const candidate of start) this.put(candidate);
  }

  /** The cost of what is not there at all. */
  get lack(): number {
    const { conditions } = this.judge;
    return (
      (this.places & PLACE.feet ? 0 : LACK.shoes) +
      this.chill +
      (tooPlainTop(this.profiles, conditions) ? LACK.polish : 0)
    );
  }

  /** Bare arms cost more, so that they count where every look is too thin. */
  private get chill(): number {
    if (!isTooThin(this.profiles, this.judge.conditions)) return 0;
    return LACK.warmth + (baresArms(this.profiles) ? LACK.sleeves : 0);
  }

  /** What all that was added comes to. */
  get score(): number {
    const { weather } = this.judge.conditions;
    return this.gained - warmthCost(this.clo, weather) - this.lack;
  }

  /** Adds what the day asks for, and then whatever helps. */
  finish({ base, middle, outer, shoes, accessory }: Shortlist): this {
    const { conditions } = this.judge;
    if (this.profiles.some(isHalfASuit)) {
      this.addBest(
        middle.filter(it => isHalfASuit(it.profile)),
        -Infinity,
      );
    }
    const isCold = conditions.weather === 'cold';
    if (isCold) this.addWarmCoat(outer);
    else if (conditions.rain) this.addBest(outer, -Infinity);
    this.addShoes(shoes, isCold);

    if (isCold && this.profiles.some(baresLegs)) {
      this.addBest(
        accessory.filter(it => it.profile.is.tights),
        WORST_MATCH,
      );
    }

    // A jumper is chosen as a look's top, and thrown over another only in need.
    const layers = [
      ...middle.filter(it => !it.profile.isPullover),
      ...(conditions.weather === 'hot' ? [] : [...outer, ...base]),
    ];
    while (this.addBest(layers, this.chill > 0 ? -BOTHER : BOTHER));
    if (this.chill > 0) this.addBest(middle, -this.chill);

    const call = ({ profile }: Candidate): number =>
      callFor(profile, this.places, conditions);
    if (this.addBest(accessory, BOTHER, call)) {
      this.addBest(accessory, 2 * BOTHER, call);
    }
    if (this.chosen.length < MIN_PIECES) {
      const barely = -2 * BOTHER;
      if (!this.addBest(layers, barely)) this.addBest(accessory, barely, call);
    }
    return this;
  }

  /** Warmth comes first, then dressiness, and only then colour and whose turn it is. */
  private addWarmCoat(coats: readonly Candidate[]): void {
    const { profiles } = this;
    const winter = coats.filter(it => isWinterCoat(it.profile));
    const warm =
      winter.length > 0
        ? winter
        : coats.filter(({ profile }) =>
            keepsWarm(profile, [...profiles, profile]),
          );
    const fitting = warm.filter(it => !isOutdressed(it.profile, profiles));
    [fitting, warm, coats].some(choice => this.addBest(choice, -Infinity));
  }

  /** In the cold, flats and mules wait while any boots will do. */
  private addShoes(shoes: readonly Candidate[], isCold: boolean): void {
    const matching = shoes.filter(
      it => this.judge.match(it, this.chosen) > WORST_MATCH,
    );
    const hasWarmer =
      isCold && matching.some(it => it.profile.is.boots && it.short === 0);
    this.addBest(
      hasWarmer ? matching.filter(it => !baresFeet(it.profile)) : matching,
      -LACK.shoes,
    );
  }

  private put(candidate: Candidate): void {
    this.chosen.push(candidate);
    this.profiles.push(candidate.profile);
    this.places |= candidate.profile.places;
    this.clo += candidate.profile.traits.clo;
  }

  /** Adds the piece that gains most, if that is more than `least`. */
  private addBest(
    candidates: readonly Candidate[],
    least: number,
    call?: (candidate: Candidate) => number,
  ): boolean {
    const { judge, chosen, places, clo } = this;
    if (chosen.length >= MAX_PIECES) return false;
    const { weather } = judge.conditions;
    const discomfort = warmthCost(clo, weather);
    let best: Candidate | undefined;
    let bestGain = least;
    let bestWorth = 0;
    for (let at = 0; at < candidates.length; at++) {
      const candidate = candidates[at]!;
      const { profile } = candidate;
      if (profile.places & places) continue;
      const called = call ? call(candidate) : 0;
      if (called === -Infinity) continue;
      if (!(places & PLACE.top) && needsShirt(profile)) continue;
      const match = judge.match(candidate, chosen);
      const merit = this.meritOf(candidate);
      // Faults add up, but praise does not: more pieces are not a better look.
      const worth =
        (merit < 0 && profile.rail === 'base' ? HIDDEN_SHARE * merit : merit) +
        called +
        (match > 0 ? match / Math.sqrt(chosen.length) : match);
      const gain =
        worth + discomfort - warmthCost(clo + profile.traits.clo, weather);
      if (gain > bestGain) {
        best = candidate;
        bestGain = gain;
        bestWorth = worth;
      }
    }
    if (!best) return false;
    this.put(best);
    this.gained += bestWorth - Math.max(0, least);
    return true;
  }
}
