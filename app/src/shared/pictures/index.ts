export * from './GarmentDrawing';
export * from './GarmentFan';
export * from './ItemPicture';
export * from './StoredPicture';
export * from './Thumbnail';
export * from './usePicturesAhead';
