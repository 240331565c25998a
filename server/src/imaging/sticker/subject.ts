import {
  ALPHA,
  type Bitmap,
  channelOf,
  type Channels,
  CLEAR,
  coloursOf,
  fromBitmap,
  mapChannels,
  toBitmap,
} from '../raster/bitmap';
import { blur, blurWithin } from '../raster/blur';
import { clamp, lerp, quantile, ramp } from '../raster/numbers';
import { mapPlane, type Plane } from '../raster/plane';

/** Every cut-out is drawn at one size, so that line widths match across a set. */
const SIDE = 584;
/** Room for the border. */
const MARGIN = 28;
/** Indoor photos are dim. Highlights are lifted towards this, within a limit. */
const EXPOSURE = { highlight: 0.92, mostGain: 1.3 };

/** A cut-out made ready for drawing. */
export interface Subject {
  /** They run on past the outline, so that no filter sees an edge there. */
  colours: Channels;
  /** A calmer outline than the photo's. */
  shape: Plane;
  /** Rises from 0.5 on the outline to 1 about six pixels inside it. */
  depth: Plane;
}

export function lightnessOf([red, green, blue]: Channels): Plane {
  return mapPlane(
    red,
    (value, at) => 0.3 * value + 0.59 * green.data[at]! + 0.11 * blue.data[at]!,
  );
}

/** The value that this share of the subject stays under. */
export function quantileWithin(
  plane: Plane,
  shape: Plane,
  share: number,
): number {
  const values = [];
  for (let at = 0; at < plane.data.length; at += 29) {
    if (shape.data[at]! > 0.5) values.push(plane.data[at]!);
  }
  return quantile(values, share);
}

export async function prepareSubject(cutout: Bitmap): Promise<Subject> {
  const bitmap = await toBitmap(
    fromBitmap(cutout)
      .resize(SIDE, SIDE, { fit: 'inside', kernel: 'mitchell' })
      .extend({
        top: MARGIN,
        right: MARGIN,
        bottom: MARGIN,
        left: MARGIN,
        background: CLEAR,
      }),
  );
  const alpha = channelOf(bitmap, ALPHA);
  const depth = blur(alpha, 3);
  const shape = mapPlane(depth, value => ramp(value, 0.38, 0.58));

  const taken = coloursOf(bitmap);
  const [red, green, blue] = taken;
  const brightest = mapPlane(red, (value, at) =>
    Math.max(value, green.data[at]!, blue.data[at]!),
  );
  const gain = clamp(
    EXPOSURE.highlight / quantileWithin(brightest, shape, 0.9),
    1,
    EXPOSURE.mostGain,
  );
  const spread = blurWithin(alpha, 5);
  const colours = mapChannels(taken, plane =>
    mapPlane(spread(plane), (nearby, at) =>
      Math.min(gain * lerp(nearby, plane.data[at]!, alpha.data[at]!), 1),
    ),
  );
  return { colours, shape, depth };
}
