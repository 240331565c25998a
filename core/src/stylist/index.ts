export { readGarmentName } from './names';
export { suggestName } from './naming';
export type { Wardrobe } from './owner';
export {
  garmentTypeOf,
  idsOf,
  lookKey,
  type Piece,
  slotOf,
  unavailability,
  withPiece,
} from './pieces';
export type { Fit, RankedPiece } from './ranking';
export type { ReasonKind } from './reasons';
export {
  createStylist,
  type Look,
  type LookRequest,
  type Stylist,
} from './stylist';
export type { Conditions } from './suitability';
export { tasteOfNames } from './taste/taste';
