import { type Channels, mapChannels } from '../raster/bitmap';
import { blur } from '../raster/blur';
import type { Plane } from '../raster/plane';

/** In pixels. */
const REACH = 12;
/** A change of colour in one pixel, summed over the channels, that is an edge. */
const EDGE = 0.09;

/** How much of the pixel `step` before it flows into each pixel. */
function openness(
  [red, green, blue]: Channels,
  step: number,
  reach: number,
): Float32Array {
  const open = new Float32Array(red.data.length);
  const most = reach / (reach + Math.SQRT2);
  for (let at = step; at < open.length; at++) {
    const change =
      (Math.abs(red.data[at]! - red.data[at - step]!) +
        Math.abs(green.data[at]! - green.data[at - step]!) +
        Math.abs(blue.data[at]! - blue.data[at - step]!)) /
      EDGE;
    open[at] = most / (1 + change * change * (1 + change));
  }
  return open;
}

function flow({ data }: Plane, open: Float32Array, step: number): void {
  for (let at = step; at < data.length; at++) {
    data[at]! += open[at]! * (data[at - step]! - data[at]!);
  }
  for (let at = data.length - step - 1; at >= 0; at--) {
    data[at]! += open[at + step]! * (data[at + step]! - data[at]!);
  }
}

/**
 * Irons out weave and noise, but stops at edges. It is a recursive filter whose
 * first guide is blurred, so that fine texture is no edge to it.
 */
export function flatten(colours: Channels): Channels {
  const flat = mapChannels(colours, plane => ({
    ...plane,
    data: plane.data.slice(),
  }));
  const blurred = mapChannels(colours, plane => blur(plane, 1));
  let reach = REACH;
  // A row's end flows into the next row's start, which the margin makes harmless.
  for (const guide of [blurred, flat]) {
    for (const step of [1, flat[0].width]) {
      const open = openness(guide, step, reach);
      for (const plane of flat) flow(plane, open, step);
    }
    reach /= 2;
  }
  return flat;
}
