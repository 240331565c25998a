export * from './AwayBadge';
export * from './ColourDot';
export * from './garmentOptions';
export * from './GarmentTile';
export * from './RankedTile';
export * from './useAddClothes';
