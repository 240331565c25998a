export { ImagingError } from './error';
export { centredJpeg, toJpeg } from './jpeg';
export { createImaging } from './pool';
export { openWeights } from './recognition/weights';
export { type Format, formatOf, PICTURE_SIZES, render } from './renditions';
export type { Imaging, PieceToDress, Recognition } from './types';
