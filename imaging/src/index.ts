export { ImagingError } from './error';
export { createImaging } from './pool';
export { openWeights } from './recognition/weights';
export {
  type Format,
  formatOf,
  PICTURE_SIZES,
  type Renditions,
} from './renditions';
export type { Imaging, PieceToDress, Recognition } from './types';
