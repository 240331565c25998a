import { type Day, dayNumber } from '../../basics/dates';
import { isOwned, MIN_PIECES, OCCASIONS, type Slot } from '../../schemas';
import {
  idsOf,
  missingSlots,
  type Piece,
  piecesClash,
  type Rail,
  railOf,
  slotOf,
  unavailability,
} from '../pieces';

import { type Addition, bestAddition } from './additions';
import { GOOD_LOOK, scoreOf } from './appraise';
import { composeLooks, unlikeFirst } from './compose';
import type { Conditions } from './conditions';
import { Judge } from './judge';
import { lacksOf } from './lacks';
import { missingFrom, noteOn, objectionTo, whyNoLook } from './missing';
import { Owner, type Wardrobe } from './owner';
import { isChilds, isChildsCloset } from './profile';
import { type RankedPiece, rankPieces } from './ranking';
import { type Reason, reasonsFor } from './reasons';
import { isOnOffer } from './suiting';

interface LookRequest extends Conditions {
  /** Pieces that every look must hold, whether or not they suit the day. */
  keep?: readonly string[];
  /** More of those, which need not be in the closet. */
  imagined?: readonly Piece[];
  /** The only pieces that may be added, whether or not they are clean. */
  pool?: readonly Piece[];
  count?: number;
  /** With 1, a dress that no shoes suit is a look, though it cannot be saved as an outfit. */
  fewestPieces?: number;
  /**
   * Another seed gives other looks, and the same one repeats them all day. Null
   * gives the best for any day, whatever was worn lately.
   */
  seed?: number | null;
  /** Looks not to offer again while there are others. */
  seen?: readonly (readonly string[])[];
}

export interface Look extends Reason {
  itemIds: string[];
  /** What it lacks, when it is only the nearest that the closet has. */
  missing?: string;
}

interface Suggestions {
  looks: Look[];
  /** When there is no look, a sentence that says why. */
  missing: string | null;
}

interface Appraisal {
  /** Higher is better, on any day. Minus infinity if it breaks a rule. */
  score: number;
  missing?: string;
  /** It lacks nothing, and has no real fault. */
  isGood: boolean;
}

export interface Stylist {
  suggest(request?: LookRequest): Suggestions;
  /** As `suggest`, but it takes whatever the owner chose, available or not. */
  complete(request: LookRequest): Suggestions;
  appraise(pieces: readonly Piece[], conditions?: Conditions): Appraisal;
  /** Null ranks the garments of no known type. */
  rank(
    among: Rail | Slot | null,
    chosenIds: readonly string[],
    conditions?: Conditions,
  ): RankedPiece[];
  /** What could take one piece's place in a look, and leave the rest on. */
  swaps(
    piece: Piece,
    itemIds: readonly string[],
    conditions?: Conditions,
  ): RankedPiece[];
  bestAddition(): Addition | null;
}

/** How many looks are suggested unless a count is asked for. */
export const USUAL_LOOK_COUNT = 5;
/** Keep one day's shuffles apart from the next day's, and from another occasion's. */
const SEEDS = { day: 10_007, occasion: 2003 };

export function createStylist(wardrobe: Wardrobe, today: Day): Stylist {
  const { garments } = wardrobe;
  const judges = new Map<string, Judge>();
  const isForChildren = isChildsCloset(garments);
  let knownOwner: Owner | undefined;

  const owner = (): Owner => (knownOwner ??= new Owner(wardrobe, today));

  /** Children's clothes join only one of theirs, unless most of the closet is. */
  function judgeFor(
    { weather, rain, occasion }: Conditions = {},
    chosen: readonly Piece[],
  ): Judge {
    const isForChild = isForChildren || chosen.some(isChilds);
    const key = `${weather} ${Boolean(rain)} ${occasion} ${isForChild}`;
    const judge =
      judges.get(key) ??
      new Judge(owner(), { weather, rain, occasion }, isForChild);
    judges.set(key, judge);
    return judge;
  }

  function keptIn({ keep = [] }: LookRequest): Piece[] {
    return owner().piecesOf([...new Set(keep)]);
  }

  function seedOf({
    seed = 0,
    occasion = 'casual',
  }: LookRequest): number | null {
    if (seed === null) return null;
    return (
      dayNumber(today) * SEEDS.day +
      OCCASIONS.indexOf(occasion) * SEEDS.occasion +
      seed
    );
  }

  function complete(request: LookRequest): Suggestions {
    const kept = [...keptIn(request), ...(request.imagined ?? [])];
    const judge = judgeFor(request, kept);
    const pool = request.pool ?? garments.filter(isOnOffer);
    const brief = {
      pool,
      kept,
      seen: (request.seen ?? []).map(itemIds => owner().piecesOf(itemIds)),
      count: request.count ?? USUAL_LOOK_COUNT,
      fewestPieces: request.fewestPieces ?? MIN_PIECES,
      seed: seedOf(request),
    };
    const forWork = { ...request, occasion: 'work' } as const;
    const best = composeLooks(judge, brief);
    const looks =
      request.occasion === 'party' && best.length > 1
        ? unlikeFirst(judgeFor(forWork, kept), best, {
            ...brief,
            seed: seedOf(forWork),
          })
        : best;
    return {
      looks: reasonsFor(looks, judge).map((reason, at) => ({
        itemIds: idsOf(looks[at]!),
        ...reason,
        missing: missingFrom(judge, garments, looks[at]!, kept),
      })),
      missing: looks.length > 0 ? null : whyNoLook(judge, garments, pool, kept),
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

    appraise(pieces, conditions) {
      const judge = judgeFor(conditions, pieces);
      const score = scoreOf(judge, pieces);
      const missing = noteOn(judge, garments, lacksOf(judge, pieces));
      return { score, missing, isGood: score >= GOOD_LOOK && !missing };
    },

    rank: (among, chosenIds, conditions) =>
      rankPieces(
        judgeFor(conditions, owner().piecesOf(chosenIds)),
        garments.filter(
          it => isOwned(it) && (slotOf(it) === among || railOf(it) === among),
        ),
        owner().piecesOf(chosenIds),
      ),

    swaps(piece, itemIds, conditions) {
      const staying = owner().piecesOf(itemIds.filter(id => id !== piece.id));
      const bare = missingSlots([...staying, piece]).length;
      const canStandIn = (option: Piece): boolean =>
        (slotOf(option) === slotOf(piece) ||
          railOf(option) === railOf(piece)) &&
        !itemIds.includes(option.id) &&
        !unavailability(option) &&
        staying.every(
          it => !piecesClash(it, option) || piecesClash(it, piece),
        ) &&
        missingSlots([...staying, option]).length <= bare;
      return rankPieces(
        judgeFor(conditions, staying),
        garments.filter(canStandIn),
        staying,
      );
    },

    bestAddition: () => bestAddition(garments),
  };
}
