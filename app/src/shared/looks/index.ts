export {
  Collage,
  type FramedPiece,
  frameStyle,
  useFramedPieces,
} from './Collage';
export { LookMenu } from './LookMenu';
export { OutfitTile } from './OutfitTile';
export { SuggestionCard } from './SuggestionCard';
export { type DayConditions, useConditions } from './useConditions';
export { useLookActions } from './useLookActions';
export { usePieces, usePiecesOf } from './usePieces';
export { usePlanAction } from './usePlanAction';
export { useSaveOutfit } from './useSaveOutfit';
export { useGarments, useStylist } from './useStylist';
export { useTryOnAction } from './useTryOnAction';
export { useWearAction } from './useWearAction';
export { useWearing } from './useWearing';
