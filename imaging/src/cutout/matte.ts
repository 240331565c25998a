import { clamp, lerp, ramp } from '../maths/numbers';
import type { Box } from '../maths/points';
import {
  ALPHA,
  type Bitmap,
  type Channels,
  coloursOf,
  createBitmap,
  fromBitmap,
  mapChannels,
  packed,
  toBitmap,
} from '../raster/bitmap';
import { blur, blurWithin } from '../raster/blur';
import {
  createPlane,
  mapPlane,
  type Plane,
  rampPlane,
  sample,
} from '../raster/plane';

/** How far colour may move the edge, as depth: about one pixel of the mask. */
const PULL = 0.36;
/** The edge lies a little inside the outline, where no background is left. */
const EDGE_DEPTH = 0.56;
/** Only between these depths can colour change the answer, so the rest is copied or left. */
const RIM = { outer: 0.05, inner: 0.99 };
/** Colours around an edge are gathered from every `step`th pixel of the mask, `reach` steps far. */
const NEIGHBOURHOOD = { step: 2, reach: 2 };
/** How much the mask counts beside its depth, which blurs a strap or a sliver away. */
const SHARPNESS = 0.4;
/** Squared colour distance that a camera's noise accounts for. */
const NOISE = 0.004;

/** The usual colour near each pixel on one side of the edge. */
interface Side {
  colours: Channels;
  variance: Plane;
}

function thinned({ data, width, height }: Plane): Plane {
  const { step } = NEIGHBOURHOOD;
  const few = createPlane({ width: width / step, height: height / step });
  return mapPlane(
    few,
    (_, at) =>
      data[step * (Math.floor(at / few.width) * width + (at % few.width))]!,
  );
}

function describeSide(colours: Channels, weights: Plane): Side {
  const average = blurWithin(weights, NEIGHBOURHOOD.reach);
  const squared = ([red, green, blue]: Channels): Plane =>
    mapPlane(
      red,
      (value, at) => value ** 2 + green.data[at]! ** 2 + blue.data[at]! ** 2,
    );
  const means = mapChannels(colours, average);
  const { data } = squared(means);
  return {
    colours: means,
    variance: mapPlane(average(squared(colours)), (value, at) =>
      Math.max(value - data[at]!, 0),
    ),
  };
}

/**
 * Applies a small mask at the photo's own resolution. Near the outline each
 * pixel leans to the side whose colour it has, as far as the two sides can be
 * told apart, and the background's share is taken out of its colour.
 */
export async function matte(
  photo: Bitmap,
  mask: Plane,
  area: Box,
): Promise<Bitmap> {
  const small = coloursOf(
    await toBitmap(
      fromBitmap(photo)
        .extract(area)
        .flatten()
        .resize(mask.width, mask.height, { fit: 'fill', kernel: 'linear' }),
    ),
  );
  // Rises from 0 outside to 1 inside over about four pixels of the mask.
  const depths = blur(mask, 1);
  const [colours, fewDepths] = [mapChannels(small, thinned), thinned(depths)];
  const front = describeSide(colours, rampPlane(fewDepths, 0.9, 1));
  // The gap beside a sleeve is too thin to be deep, but shows its own colour.
  const gaps = rampPlane(thinned(mask), 0.7, 0.1).data;
  const back = describeSide(
    colours,
    mapPlane(fewDepths, (depth, at) => ramp(depth, 0.1, 0) + 0.2 * gaps[at]!),
  );

  const scaleX = mask.width / area.width;
  const scaleY = mask.height / area.height;
  // About a pixel of the photo, whatever its size.
  const softness = clamp(0.2 * (scaleX + scaleY), 0.15, 0.25);
  const cutout = createBitmap(photo);
  const [pixels, kept] = [packed(photo), packed(cutout)];
  const contrast = new Float32Array(3);

  function blendEdge(at: number, x: number, y: number, depth: number): void {
    const across = x / NEIGHBOURHOOD.step;
    const down = y / NEIGHBOURHOOD.step;
    let along = 0;
    let distance = 0;
    for (let channel = 0; channel < 3; channel++) {
      const behind = sample(back.colours[channel]!, across, down);
      const step = sample(front.colours[channel]!, across, down) - behind;
      contrast[channel] = step;
      along += (photo.data[at + channel]! / 255 - behind) * step;
      distance += step * step;
    }
    const share = clamp(along / (distance + 1e-6), 0, 1);
    const clutter =
      sample(front.variance, across, down) +
      sample(back.variance, across, down);
    const trust = distance / (distance + 2 * clutter + NOISE);
    const cover = lerp(depth, sample(mask, x, y), SHARPNESS);
    const lean = cover + PULL * trust * (2 * share - 1) - EDGE_DEPTH;
    const spread = softness + (PULL * trust) / 2;
    const alpha = ramp(lean, -spread, spread);
    if (alpha === 0) return;
    for (let channel = 0; channel < 3; channel++) {
      const spill = trust * (1 - share) * contrast[channel]! * 255;
      cutout.data[at + channel] =
        photo.data[at + channel]! + spill * ramp(depth, 1, 0.8);
    }
    cutout.data[at + ALPHA] = alpha * 255;
  }

  for (let row = 0; row < area.height; row++) {
    const y = (row + 0.5) * scaleY - 0.5;
    let at = ((area.top + row) * photo.width + area.left) * 4;
    for (let column = 0; column < area.width; column++, at += 4) {
      const x = (column + 0.5) * scaleX - 0.5;
      const depth = sample(depths, x, y);
      if (depth > RIM.inner) kept[at / 4] = pixels[at / 4]!;
      else if (depth > RIM.outer) blendEdge(at, x, y, depth);
    }
  }
  return cutout;
}
