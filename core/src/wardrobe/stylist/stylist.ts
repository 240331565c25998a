import { type Day, dayNumber } from '../../basics/dates';
import type { Slot } from '../../schemas';
import { idsOf, type Piece } from '../pieces';

import { type Addition, bestAddition } from './additions';
import { composeLooks } from './compose';
import { Judge } from './judge';
import { objectionTo, whatIsMissing } from './missing';
import { Owner, type Wardrobe } from './owner';
import { type RankedPiece, rankSlot } from './ranking';
import { type Reason, reasonsFor } from './reasons';
import { type Rails, railsOf } from './rules';
import type { Conditions } from './suitability';

interface LookRequest extends Conditions {
  /** Pieces that every look must hold, whether or not they suit the day. */
  keep?: readonly string[];
  count?: number;
  /** Another seed gives other looks. The same seed repeats them all day. */
  seed?: number;
  /** Looks that the owner has just passed over, to steer away from. */
  seen?: readonly (readonly string[])[];
}

export interface Look extends Reason {
  itemIds: string[];
}

interface Suggestions {
  looks: Look[];
  /** When there is no look, a sentence that says why. */
  missing: string | null;
}

export interface Stylist {
  suggest(request?: LookRequest): Suggestions;
  /** As `suggest`, but it takes whatever the owner chose, available or not. */
  complete(request: LookRequest): Suggestions;
  /** A null slot holds the garments of no known type. */
  rank(
    slot: Slot | null,
    chosenIds: readonly string[],
    conditions?: Conditions,
  ): RankedPiece[];
  bestAddition(): Addition | null;
}

/** How many looks are suggested unless a count is asked for. */
export const USUAL_LOOK_COUNT = 5;
/** Keeps one day's shuffles apart from the next day's. */
const SEEDS_PER_DAY = 10_007;

export function createStylist(wardrobe: Wardrobe, today: Day): Stylist {
  const { garments } = wardrobe;
  const knownRails = new Map<string, Rails>();
  let knownOwner: Owner | undefined;

  const owner = (): Owner => (knownOwner ??= new Owner(wardrobe, today));

  function railsFor(conditions: Conditions): Rails {
    const key = `${conditions.weather} ${conditions.occasion}`;
    const rails = knownRails.get(key) ?? railsOf(garments, conditions);
    knownRails.set(key, rails);
    return rails;
  }

  function judgeFor(request: LookRequest): Judge {
    const seed = dayNumber(today) * SEEDS_PER_DAY + (request.seed ?? 0);
    return new Judge(owner(), request, seed);
  }

  function keptIn({ keep = [] }: LookRequest): Piece[] {
    return owner().piecesOf([...new Set(keep)]);
  }

  function complete(request: LookRequest): Suggestions {
    const kept = keptIn(request);
    const rails = railsFor(request);
    const looks = composeLooks(judgeFor(request), rails, {
      kept,
      seen: (request.seen ?? []).map(itemIds => owner().piecesOf(itemIds)),
      count: request.count ?? USUAL_LOOK_COUNT,
    });
    return {
      looks: reasonsFor(looks, owner(), request).map((reason, at) => ({
        itemIds: idsOf(looks[at]!),
        ...reason,
      })),
      missing:
        looks.length > 0 ? null : whatIsMissing(garments, rails, kept, request),
    };
  }

  return {
    complete,

    suggest(request = {}) {
      const kept = keptIn(request);
      const missing =
        kept.length < new Set(request.keep).size
          ? 'A piece that you chose is no longer in your closet.'
          : objectionTo(kept);
      return missing ? { looks: [], missing } : complete(request);
    },

    rank: (slot, chosenIds, conditions = {}) =>
      rankSlot(
        judgeFor(conditions),
        garments,
        slot,
        owner().piecesOf(chosenIds),
      ),

    bestAddition: () => bestAddition(garments),
  };
}
