export { type Conditions, FOR_OCCASION } from './conditions';
export { suggestName } from './naming';
export { isFor } from './occasion';
export { daysWorn, type Wardrobe } from './owner';
export type { Fit, RankedPiece } from './ranking';
export type { ReasonKind } from './reasons';
export {
  createStylist,
  type Look,
  type Stylist,
  USUAL_LOOK_COUNT,
} from './stylist';
export { conditionsFor, isOnOffer, leftOutAsChildrens, suits } from './suiting';
export { tasteOfNames } from './taste/taste';
