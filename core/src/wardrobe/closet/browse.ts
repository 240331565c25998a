import { costPerWear } from '../../belongings/value';
import { traitsOf } from '../../catalogue';
import {
  type Colour,
  type Garment,
  isGarment,
  isOwned,
  type Item,
  type Season,
  type Slot,
} from '../../schemas';
import { slotOf } from '../pieces';

export interface ClosetFilter {
  slot?: Slot;
  colour?: Colour;
  season?: Season;
  inLaundry?: boolean;
}

export const CLOSET_SORT_LABELS = {
  newest: 'Newest',
  leastWorn: 'Least worn',
  costPerWear: 'Cost per wear',
} as const;
export type ClosetSort = keyof typeof CLOSET_SORT_LABELS;

/** The garments that are still owned, newest first. */
export function closetOf(items: readonly Item[]): Garment[] {
  return items
    .filter(isGarment)
    .filter(isOwned)
    .map(garment => ({ garment, added: Date.parse(garment.createdAt) }))
    .sort((a, b) => b.added - a.added || (a.garment.id < b.garment.id ? -1 : 1))
    .map(({ garment }) => garment);
}

/** A garment for all year belongs to every season. */
function suitsSeason(garment: Garment, season: Season): boolean {
  return [season, 'all'].includes(traitsOf(garment).season);
}

export function filterCloset(
  closet: readonly Garment[],
  { slot, colour, season, inLaundry }: ClosetFilter,
): Garment[] {
  return closet.filter(
    garment =>
      (!colour || traitsOf(garment).colour === colour) &&
      (!inLaundry || garment.clothing.inLaundry) &&
      (!season || suitsSeason(garment, season)) &&
      (!slot || slotOf(garment) === slot),
  );
}

/** Dearest first. Nothing converts currencies, so the others follow the owner's. */
function byCostPerWear(
  closet: readonly Garment[],
  currency: string,
): Garment[] {
  return closet
    .map(garment => {
      const cost = costPerWear(garment);
      const priced = garment.currency === currency ? '' : garment.currency;
      return {
        garment,
        cost: cost ?? 0,
        group: cost === null ? 'unpriced' : priced,
      };
    })
    .sort((a, b) =>
      a.group === b.group ? b.cost - a.cost : a.group < b.group ? -1 : 1,
    )
    .map(({ garment }) => garment);
}

/** Takes garments newest first, which is also how ties stay. */
export function sortCloset(
  closet: readonly Garment[],
  sort: ClosetSort,
  currency: string,
): readonly Garment[] {
  if (sort === 'newest') return closet;
  if (sort === 'costPerWear') return byCostPerWear(closet, currency);
  return [...closet].sort((a, b) => a.useCount - b.useCount);
}

export interface ColourCount {
  colour: Colour;
  count: number;
}

/** The closet's colours, commonest first. */
export function paletteOf(closet: readonly Garment[]): ColourCount[] {
  const counts = new Map<Colour, number>();
  for (const colour of closet.map(garment => traitsOf(garment).colour)) {
    if (colour) counts.set(colour, (counts.get(colour) ?? 0) + 1);
  }
  return Array.from(counts, ([colour, count]) => ({ colour, count })).sort(
    (a, b) => b.count - a.count,
  );
}
