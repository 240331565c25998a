import {
  type Occasion,
  OCCASIONS,
  type Weather,
  WEATHERS,
} from '../../schemas';
import { oncePerPiece } from '../pieces';
import { suits } from '../stylist';

/** One sort of day, and the share of the year that has one. */
export interface SortOfDay {
  weather: Weather;
  occasion: Occasion;
  share: number;
}

// Assumed, for a temperate year and an office on some weekdays.
const WEATHER_SHARES: Record<Weather, number> = {
  cold: 0.3,
  mild: 0.45,
  hot: 0.25,
};
const OCCASION_SHARES: Record<Occasion, number> = {
  casual: 0.55,
  work: 0.3,
  party: 0.05,
  sport: 0.1,
};

const SORTS_OF_DAY: SortOfDay[] = OCCASIONS.flatMap(occasion =>
  WEATHERS.map(weather => ({
    weather,
    occasion,
    share: WEATHER_SHARES[weather] * OCCASION_SHARES[occasion],
  })),
).sort((one, other) => other.share - one.share);

/** The sorts of day that the stylist would offer a piece on, commonest first. */
export const daysFor = oncePerPiece(piece =>
  SORTS_OF_DAY.filter(day => suits(piece, day)),
);
