export { AwayBadge, awayLabel } from './AwayBadge';
export { ColourDot } from './ColourDot';
export {
  COLOUR_OPTIONS,
  FORMALITY_OPTIONS,
  PATTERN_OPTIONS,
  SEASON_OPTIONS,
  TYPE_OPTIONS,
} from './garmentOptions';
export { GarmentTile } from './GarmentTile';
export { RankedTile } from './RankedTile';
export { useAddClothes } from './useAddClothes';
