import type { Bitmap, Channels } from '../raster/bitmap';
import type { Plane } from '../raster/plane';

/** A cut-out made ready for drawing. */
export interface Surfaces {
  photo: Bitmap;
  /**
   * At half size, which is enough to find lines and patches in. They run on
   * past the outline, so no filter sees an edge there.
   */
  colours: Channels;
  /** Those without weave or noise. */
  flat: Channels;
  /** A calmer outline than the photo's. */
  shape: Plane;
  /** Rises from 0.5 on the outline to 1 about five pixels inside it. */
  depth: Plane;
  paper: Plane;
}
