import type { Box, Outline } from '../maths/points';

import { createField, type Field, type Run } from './field';
import { Scratch } from './scratch';

/** Scan lines to a row of cells, which is what smooths near-level edges. */
const SCANS = 4;
/** Running sums leave crumbs, which must not count as cover. */
const CRUMB = 1e-3;

/** A bit for each cell, set where an edge passes, so that the rest need no sums. */
const bits = new Scratch(Int32Array);

/** How much of each cell in the box lies inside the outlines. A hole cuts through one of them. */
export function coverageOf(
  box: Box,
  cell: number,
  outlines: readonly Outline[],
  holes: readonly Outline[] = [],
): Field {
  const field = createField(box, cell);
  fillOutlines(field, outlines, holes);
  return field;
}

/** The same in an empty field. It gives the cells that are covered at all. */
export function fillOutlines(
  field: Field,
  outlines: readonly Outline[],
  holes: readonly Outline[] = [],
): Run[] {
  bits.reclaim();
  const crossed = bits.take((field.data.length >> 5) + 1);
  for (const outline of outlines) markEdges(field, crossed, outline, 1);
  for (const hole of holes) markEdges(field, crossed, hole, -1);
  return sumUp(field, crossed);
}

function sumUp({ data, width }: Field, crossed: Int32Array): Run[] {
  const runs: Run[] = [];
  let sum = 0;
  let cover = 0;
  let last = 0;
  let start = 0;
  for (let word = 0; word < crossed.length; word++) {
    for (let left = crossed[word]!; left !== 0; left &= left - 1) {
      const at = 32 * word + 31 - Math.clz32(left & -left);
      const wasInside = cover > 0;
      if (wasInside) while (++last < at) data[last] = cover;
      else start = at;
      sum += data[at]!;
      cover = sum < CRUMB ? 0 : sum > 1 - CRUMB ? 1 : sum;
      data[at] = cover;
      last = at;
      if (wasInside && cover === 0) {
        const y = (start / width) | 0;
        runs.push({ y, from: start - y * width, to: at - y * width });
      }
    }
  }
  return runs;
}

/** Adds where a row enters the outline and subtracts where it leaves, ready to be summed. */
function markEdges(
  { data, width, height, box, cell }: Field,
  crossed: Int32Array,
  outline: Outline,
  cover: number,
): void {
  let area = 0;
  let from = outline[outline.length - 1]!;
  for (const to of outline) {
    area += (to[0] + from[0]) * (from[1] - to[1]);
    from = to;
  }

  for (const to of outline) {
    const x = (from[0] - box.left) / cell;
    const y = ((from[1] - box.top) / cell) * SCANS - 0.5;
    const endY = ((to[1] - box.top) / cell) * SCANS - 0.5;
    const slope = (to[0] - from[0]) / cell / (endY - y);
    const weight = (area > 0 === endY > y ? cover : -cover) / SCANS;
    const last = Math.min(Math.max(y, endY), height * SCANS);
    for (
      let scan = Math.max(0, Math.ceil(Math.min(y, endY))) | 0;
      scan < last;
      scan++
    ) {
      const edge = Math.min(Math.max(x + slope * (scan - y), 0), width - 2);
      const at = ((scan / SCANS) | 0) * width + (edge | 0);
      const past = weight * (edge - (edge | 0));
      data[at]! += weight - past;
      data[at + 1]! += past;
      crossed[at >> 5]! |= 1 << at;
      crossed[(at + 1) >> 5]! |= 1 << (at + 1);
    }
    from = to;
  }
}
