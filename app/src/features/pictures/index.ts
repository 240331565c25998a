export { GarmentDrawing } from './components/GarmentDrawing';
export { GarmentFan } from './components/GarmentFan';
export { ItemPicture } from './components/ItemPicture';
export { StoredPicture } from './components/StoredPicture';
