import { MAX_PIECES } from '../../schemas';
import { PLACE } from '../pieces';

import { callFor } from './accessories';
import { needsShirt } from './agreement';
import { isDaywear } from './evening';
import type { Candidate, Judge } from './judge';
import { baresFeet, isHalfASuit, isMini, type Profile } from './profile';
import type { Shortlist } from './shortlist';
import { isWinterCoat, warmthCost } from './weather';
import {
  baresArms,
  isOutdressed,
  isTooThin,
  keepsWarm,
  letsDown,
  tooPlainTop,
  wantsTights,
} from './wholeLook';

/** What a look loses. */
const LACK = { shoes: 3, warmth: 3, sleeves: 11, polish: 3, evening: 2 };
/** Warmth counts this much at a party: want of a coat is no reason to go in a jumper. */
const PARTY_OUTDOORS = 0.4;
/** Few people record their tights, so these are no lack. A party is worth cold knees. */
const BARE_LEGS = { knees: 1.5, thighs: 2.5 };
/** Pieces that go worse than this are left off, even if there are no others. */
const WORST_MATCH = { shoes: -2.2, tights: -3, hidden: -3 };
/** Running shoes at work are nearer than none, and flip-flops are not. */
const WORST_SHOES = -4;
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
    const isShod = this.profiles.some(
      it => it.rail === 'shoes' && !letsDown(it, this.profiles, conditions),
    );
    return (
      (isShod ? 0 : LACK.shoes) +
      this.chill +
      (tooPlainTop(this.profiles, conditions) ? LACK.polish : 0)
    );
  }

  /** Bare arms cost more, so that they count where every look is too thin. */
  private get chill(): number {
    const { conditions } = this.judge;
    if (!isTooThin(this.profiles, conditions)) return 0;
    return (
      LACK.warmth * this.shareOutdoors +
      (baresArms(this.profiles, conditions) ? LACK.sleeves : 0)
    );
  }

  private get shareOutdoors(): number {
    return this.judge.conditions.occasion === 'party' ? PARTY_OUTDOORS : 1;
  }

  /** What all that was added comes to. */
  get score(): number {
    const { conditions } = this.judge;
    const discomfort =
      warmthCost(this.clo, conditions.weather) * this.shareOutdoors;
    const dullness = isDaywear(this.profiles, conditions) ? LACK.evening : 0;
    return this.gained - discomfort - dullness - this.lack - this.draught;
  }

  private get draught(): number {
    const { conditions } = this.judge;
    const skirt = wantsTights(this.profiles, conditions);
    if (!skirt) return 0;
    const isParty = conditions.occasion === 'party';
    if (isParty && skirt.is.dress) return 0;
    return (
      (isParty ? 0 : BARE_LEGS.knees) + (isMini(skirt) ? BARE_LEGS.thighs : 0)
    );
  }

  /** Adds what the day asks for, and then whatever helps. */
  finish(
    { base, middle, outer, shoes, accessory }: Shortlist,
    fewest: number,
  ): this {
    const { conditions } = this.judge;
    if (this.profiles.some(isHalfASuit)) {
      this.addBest(
        middle.filter(it => isHalfASuit(it.profile)),
        -Infinity,
      );
    }
    if (conditions.weather === 'cold') this.addWarmCoat(outer);
    else if (conditions.rain) this.addBest(outer, -Infinity);
    this.addShoes(shoes);

    if (wantsTights(this.profiles, conditions)) {
      this.addBest(
        accessory.filter(it => it.profile.is.tights),
        WORST_MATCH.tights,
      );
    }

    // A jumper is chosen as a look's top, and thrown over another only in need.
    const layers = [
      ...middle.filter(it => !it.profile.isPullover),
      ...(conditions.weather === 'hot' ? [] : [...outer, ...base]),
    ];
    while (this.addBest(layers, this.chill > 0 ? -BOTHER : BOTHER));
    if (this.chill > 0) this.addBest(middle, -this.chill);
    // It may have a zip.
    if (this.profiles.some(({ is }) => is.hoodie))
      this.addBest(base, WORST_MATCH.hidden);

    const call = ({ profile }: Candidate): number =>
      callFor(profile, this.places, conditions);
    if (this.addBest(accessory, BOTHER, call)) {
      this.addBest(accessory, 2 * BOTHER, call);
    }
    if (this.chosen.length < fewest) {
      const barely = -2 * BOTHER;
      if (
        !this.addBest(layers, barely) &&
        !this.addBest(accessory, barely, call)
      )
        this.addBest(shoes, -Infinity);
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

  /** Whose turn it is counts only among shoes that are equally right for the day. */
  private addShoes(shoes: readonly Candidate[]): void {
    const { judge, chosen, profiles } = this;
    const { conditions } = judge;
    // A coat comes off at the door, and is no reason to go without shoes.
    const indoors = chosen.filter(it => it.profile.rail !== 'outer');
    const bearable = shoes.filter(
      it =>
        it.aptness - it.shortfall > WORST_SHOES &&
        judge.match(it, indoors) > WORST_MATCH.shoes &&
        !letsDown(it.profile, profiles, conditions),
    );
    const right = bearable.filter(it => it.short === 0);
    const isWarm = ({ profile: it }: Candidate): unknown =>
      it.is.boots ?? (conditions.occasion === 'casual' && !baresFeet(it));
    const hasWarmer = conditions.weather === 'cold' && right.some(isWarm);
    const best = hasWarmer ? right.filter(it => !baresFeet(it.profile)) : right;
    this.addBest(best.length > 0 ? best : bearable, -Infinity);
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
