import type { Box, Outline } from '../maths/points';

import { createField, type Field } from './field';

/** Scan lines to a row of cells, which is what smooths near-level edges. */
const SCANS = 4;
/** Running sums leave crumbs, which must not count as cover. */
const CRUMB = 1e-3;

/** How much of each cell in the box lies inside the outlines. A hole cuts through one of them. */
export function coverageOf(
  box: Box,
  cell: number,
  outlines: readonly Outline[],
  holes: readonly Outline[] = [],
): Field {
  const field = createField(box, cell);
  for (const outline of outlines) markEdges(field, outline, 1);
  for (const hole of holes) markEdges(field, hole, -1);
  const { data } = field;
  for (let at = 0, sum = 0; at < data.length; at++) {
    sum += data[at]!;
    data[at] = sum < CRUMB ? 0 : sum > 1 - CRUMB ? 1 : sum;
  }
  return field;
}

/** Adds where a row enters the outline and subtracts where it leaves, ready to be summed. */
function markEdges(
  { data, width, height, box, cell }: Field,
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
    }
    from = to;
  }
}
