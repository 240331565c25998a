import type { Box, Outline } from '../geometry/points';

import { Field } from './field';

/** Scan lines to a row of pixels, which is what smooths near-level edges. */
const SCANS = 4;

/** How much of each pixel in the box lies inside the outlines and outside the holes. */
export function coverageOf(
  box: Box,
  outlines: readonly Outline[],
  holes: readonly Outline[] = [],
): Field {
  const field = new Field(box, 1);
  for (const outline of outlines) fill(field, outline, 1 / SCANS);
  for (const hole of holes) fill(field, hole, -1 / SCANS);
  return field;
}

function fill(
  { box, columns, values }: Field,
  outline: Outline,
  weight: number,
): void {
  crossingsOf(outline, box).forEach((crossings, scan) => {
    crossings.sort((a, b) => a - b);
    const row = Math.floor(scan / SCANS) * columns;
    for (let pair = 0; pair + 1 < crossings.length; pair += 2) {
      const from = Math.max(0, crossings[pair]!);
      const to = Math.min(box.width, crossings[pair + 1]!);
      for (let x = Math.floor(from); x < to; x++) {
        const share =
          x >= from && x + 1 <= to
            ? 1
            : Math.min(to, x + 1) - Math.max(from, x);
        const sum = values[row + x]! + share * weight;
        values[row + x] = sum > 1 ? 1 : sum < 0 ? 0 : sum;
      }
    }
  });
}

/** Where the outline crosses each scan line. Lines that it misses are left out. */
function crossingsOf(outline: Outline, box: Box): number[][] {
  const crossings: number[][] = [];
  outline.forEach((from, index) => {
    const to = outline[(index + 1) % outline.length]!;
    const start = (from[1] - box.top) * SCANS - 0.5;
    const end = (to[1] - box.top) * SCANS - 0.5;
    const last = Math.min(Math.max(start, end), box.height * SCANS);
    for (
      let scan = Math.max(0, Math.ceil(Math.min(start, end)));
      scan < last;
      scan++
    ) {
      const x = from[0] + ((to[0] - from[0]) * (scan - start)) / (end - start);
      (crossings[scan] ??= []).push(x - box.left);
    }
  });
  return crossings;
}
