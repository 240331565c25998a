import { clamp, sumBy } from 'es-toolkit/math';

import { addDays, type Day } from '../../basics/dates';
import { traitsOf } from '../../catalogue';
import type { Weather } from '../../schemas';
import { garmentTypeOf, type Piece, type Rail, railOf } from '../pieces';
import type { Wardrobe } from '../stylist';

import { daysFor } from './days';
import type { Pairing } from './looks';

export interface LikelyWears {
  aYear: number;
  years: number;
  /** Whether it goes by the owner's own log, or only by what the closet holds. */
  isFromLog: boolean;
}

const DAYS_A_YEAR = 365;

/**
 * Assumed: the share of days that call for such a piece, and how many nearly
 * everyone takes turns with, whether or not they are all recorded.
 */
const HABITS: Record<Rail, Record<Weather, number> & { fewest: number }> = {
  base: { cold: 0.7, mild: 0.75, hot: 0.8, fewest: 8 },
  bottom: { cold: 0.9, mild: 0.85, hot: 0.8, fewest: 4 },
  'one-piece': { cold: 0.15, mild: 0.2, hot: 0.35, fewest: 3 },
  middle: { cold: 0.9, mild: 0.5, hot: 0.05, fewest: 4 },
  outer: { cold: 1, mild: 0.5, hot: 0, fewest: 2 },
  shoes: { cold: 1, mild: 1, hot: 1, fewest: 3 },
  accessory: { cold: 0.4, mild: 0.3, hot: 0.3, fewest: 2 },
};

/** A shorter or thinner log has not seen every season. */
const FULL_LOG = { sinceDays: 300, days: 60 };
/** A piece that goes with this share of its partners gets its full turn. */
const EASY_SHARE = 0.7;
/** Taste moves on, however long a piece would last. */
const MOST_YEARS = 5;

/** Its turn on the days that it has a look for, among the pieces that suit them too. */
function shareOfDays(
  wanted: Piece,
  { days }: Pairing,
  closet: readonly Piece[],
): number {
  const rail = railOf(wanted)!;
  const habit = HABITS[rail];
  const rivals = closet.filter(piece =>
    rail === 'accessory'
      ? garmentTypeOf(piece) === garmentTypeOf(wanted)
      : railOf(piece) === rail,
  );
  return sumBy(days, day => {
    const others = rivals.filter(it => daysFor(it).includes(day)).length;
    const turns = Math.max(habit.fewest, others + 1);
    return (day.share * habit[day.weather]) / turns;
  });
}

/** Its share of the logged days that went to its type. Null with too little to go on. */
function shareOfLog(
  wanted: Piece,
  closet: readonly Piece[],
  daysUsed: Wardrobe['daysUsed'],
  today: Day,
): number | null {
  const yearAgo = addDays(today, -DAYS_A_YEAR);
  const wearsOf = ({ id }: Piece): Day[] =>
    daysUsed(id).filter(day => day > yearAgo);
  const logged = [...new Set(closet.flatMap(wearsOf))];
  const early = addDays(today, -FULL_LOG.sinceDays);
  const peers = closet.filter(
    piece => garmentTypeOf(piece) === garmentTypeOf(wanted),
  );
  const isFull =
    logged.length >= FULL_LOG.days && logged.some(day => day <= early);
  if (!isFull || peers.length === 0) return null;
  return peers.flatMap(wearsOf).length / logged.length / (peers.length + 1);
}

/** The less a piece goes with, the less it is worn. */
export function likelyWears(
  wanted: Piece,
  pairing: Pairing,
  closet: readonly Piece[],
  daysUsed: Wardrobe['daysUsed'],
  today: Day,
): LikelyWears {
  const logged = shareOfLog(wanted, closet, daysUsed, today);
  const fair = shareOfDays(wanted, pairing, closet);
  // A ball gown is not worn as the other dresses are.
  const ownDays = sumBy(pairing.days, day => day.share);
  const most = ownDays / HABITS[railOf(wanted)!].fewest;
  const ease = Math.min(
    1,
    pairing.looks.length / (EASY_SHARE * pairing.tried) || 0,
  );
  const aYear = DAYS_A_YEAR * Math.min(logged ?? fair, most) * ease;
  return {
    aYear: Math.ceil(aYear) || 1,
    years: clamp(
      Math.round(traitsOf(wanted).kind?.life || MOST_YEARS),
      1,
      MOST_YEARS,
    ),
    isFromLog: logged !== null,
  };
}
