export { suggestName } from './naming';
export { daysWorn, type Wardrobe } from './owner';
export { type Fit, partnersOf, type RankedPiece } from './ranking';
export type { ReasonKind } from './reasons';
export {
  createStylist,
  type Look,
  type Stylist,
  USUAL_LOOK_COUNT,
} from './stylist';
export { type Conditions, conditionsFor } from './suitability';
export { tasteOfNames } from './taste/taste';
