export { GarmentDrawing } from './GarmentDrawing';
export { GarmentFan } from './GarmentFan';
export { ItemPicture } from './ItemPicture';
export { StoredPicture } from './StoredPicture';
