export { ImagingError } from './error';
export { createImaging } from './pool';
export { Child, newsFrom } from './processes/child';
export { MemoryBudget } from './processes/memoryBudget';
export { serveParent } from './processes/serveParent';
export { openWeights } from './recognition/weights';
export { type Format, formatOf, PICTURE_SIZES } from './renditions';
export type {
  Imaging,
  PictureFile,
  PieceToDress,
  Recognition,
  Renditions,
  Source,
} from './types';
