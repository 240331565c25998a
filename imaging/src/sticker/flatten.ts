import { type Channels, mapChannels } from '../raster/bitmap';
import { sized } from '../raster/plane';

/** In pixels at half size. */
const REACH = 6;
/** A change of colour in one pixel, summed over the channels, that is an edge. */
const EDGE = 0.16;

/** How much of the pixel `step` before it flows into each pixel. */
function openness(
  [{ data: red }, { data: green }, { data: blue }]: Channels,
  step: number,
  reach: number,
): Float32Array {
  const open = new Float32Array(red.length);
  const most = reach / (reach + Math.SQRT2);
  for (let at = step; at < open.length; at++) {
    const change =
      (Math.abs(red[at]! - red[at - step]!) +
        Math.abs(green[at]! - green[at - step]!) +
        Math.abs(blue[at]! - blue[at - step]!)) /
      EDGE;
    open[at] = most / (1 + change * change * (1 + change));
  }
  return open;
}

/** One sweep each way. The channels go together, since each waits on itself. */
function flow(colours: Channels, open: Float32Array, step: number): void {
  const [{ data: red }, { data: green }, { data: blue }] = colours;
  for (const back of [step, -step]) {
    const onward = back > 0 ? 1 : -1;
    const gate = back > 0 ? 0 : step;
    let at = back > 0 ? step : open.length - 1 - step;
    for (; at >= 0 && at < open.length; at += onward) {
      const share = open[at + gate]!;
      red[at]! += share * (red[at - back]! - red[at]!);
      green[at]! += share * (green[at - back]! - green[at]!);
      blue[at]! += share * (blue[at - back]! - blue[at]!);
    }
  }
}

/** Irons out weave and noise with a recursive filter that stops at edges. */
export function flatten(colours: Channels): Channels {
  const flat = mapChannels(colours, plane => sized(plane.data.slice(), plane));
  // A row's end flows into the next row's start, which the margin makes harmless.
  for (const reach of [REACH, REACH / 2]) {
    for (const step of [1, flat[0].width]) {
      flow(flat, openness(flat, step, reach), step);
    }
  }
  return flat;
}
