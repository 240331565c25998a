import { clamp } from '../../maths/numbers';
import type { Box, Outline } from '../../maths/points';

import { createField, type Field } from './field';

/** Scan lines to a row of cells, which is what smooths near-level edges. */
const SCANS = 4;
/** Running sums leave crumbs, which must not count as cover. */
const CRUMB = 1e-3;

/** How much of each cell in the box lies inside the outlines and outside the holes. */
export function coverageOf(
  box: Box,
  cell: number,
  outlines: readonly Outline[],
  holes: readonly Outline[] = [],
): Field {
  const field = createField(box, cell);
  for (const outline of outlines) markEdges(field, outline);
  const cut = holes.length > 0 ? coverageOf(box, cell, holes).data : null;
  const { data } = field;
  for (let at = 0, sum = 0; at < data.length; at++) {
    sum += data[at]!;
    data[at] =
      sum < CRUMB ? 0 : (sum > 1 - CRUMB ? 1 : sum) * (cut ? 1 - cut[at]! : 1);
  }
  return field;
}

/** Adds where a row enters the outline and subtracts where it leaves, ready to be summed. */
function markEdges(
  { data, width, height, box, cell }: Field,
  outline: Outline,
): void {
  const xs = Float64Array.from(outline, point => (point[0] - box.left) / cell);
  const ys = Float64Array.from(
    outline,
    point => ((point[1] - box.top) / cell) * SCANS - 0.5,
  );
  const winding = Math.sign(
    xs.reduce(
      (area, x, at) => area + (x + xs.at(at - 1)!) * (ys.at(at - 1)! - ys[at]!),
      0,
    ),
  );

  for (let to = 0, from = xs.length - 1; to < xs.length; from = to++) {
    const rise = ys[to]! - ys[from]!;
    const weight = (winding * Math.sign(rise)) / SCANS;
    const last = Math.min(Math.max(ys[from]!, ys[to]!), height * SCANS);
    for (
      let scan = Math.max(0, Math.ceil(Math.min(ys[from]!, ys[to]!)));
      scan < last;
      scan++
    ) {
      const x = clamp(
        xs[from]! + ((xs[to]! - xs[from]!) * (scan - ys[from]!)) / rise,
        0,
        width - 2,
      );
      const at = ((scan / SCANS) | 0) * width + (x | 0);
      data[at]! += weight * (1 - (x - (x | 0)));
      data[at + 1]! += weight * (x - (x | 0));
    }
  }
}
