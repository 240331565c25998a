export * from './AwayBadge';
export * from './ColourDot';
export * from './garmentLabels';
export * from './GarmentTile';
export * from './RankedTile';
export * from './useAddClothes';
