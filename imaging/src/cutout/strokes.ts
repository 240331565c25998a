import { sumBy } from 'es-toolkit/math';

import type { Stroke } from '@almirah/core/schemas';

import type { Point, Size } from '../maths/points';
import { ALPHA, type Bitmap } from '../raster/bitmap';

/** Four corners' marks add up without mixing: kept ones count in eights. */
const MARKS = { erase: 1, keep: 8 };
/** Rows that all the moves together may paint: about a quarter of a second. */
const MOST_SPANS = 4e6;

/** A round brush's move in a straight line, in pixels. */
interface Move {
  from: Point;
  to: Point;
  radius: number;
  mark: number;
}

/** The last brush over each pixel's corner. Its rows lie `step` pixels apart. */
interface Marks {
  data: Uint8Array;
  columns: number;
  step: number;
}

function movesOf(strokes: Stroke[], { width, height }: Size): Move[] {
  return strokes.flatMap(stroke => {
    const radius = stroke.radius * Math.max(width, height);
    const route = stroke.points.map(([x, y]): Point => [x * width, y * height]);
    const mark = MARKS[stroke.brush];
    return route.map((to, at) => ({
      from: route[at - 1] ?? to,
      to,
      radius,
      mark,
    }));
  });
}

/** On each row a move covers one span, which ends on a round end or a side. */
function drag(
  { data, columns, step }: Marks,
  { from, to, radius, mark }: Move,
): void {
  const [[fromX, fromY], [toX, toY]] = [from, to];
  const [across, down] = [toX - fromX, toY - fromY];
  const reach = radius / Math.hypot(across, down);
  const first = Math.max(0, Math.ceil((Math.min(fromY, toY) - radius) / step));
  const last = Math.min(
    data.length / columns - 1,
    (Math.max(fromY, toY) + radius) / step,
  );

  for (let row = first; row <= last; row++) {
    let left = Infinity;
    let right = -Infinity;
    for (let side = -1; side <= 1; side += 2) {
      const endX = side < 0 ? fromX : toX;
      const rise = row * step - (side < 0 ? fromY : toY);
      if (Math.abs(rise) <= radius) {
        const half = Math.sqrt(radius * radius - rise * rise);
        left = Math.min(left, endX - half);
        right = Math.max(right, endX + half);
      }
      const along = (row * step - fromY - side * reach * across) / down;
      if (along >= 0 && along <= 1) {
        const x = fromX + along * across - side * reach * down;
        left = Math.min(left, x);
        right = Math.max(right, x);
      }
    }
    const start = row * columns + Math.max(0, Math.floor(left) + 1);
    const end = row * columns + Math.min(columns, Math.ceil(right));
    if (start < end) data.fill(mark, start, end);
  }
}

/** Strokes far longer and wider than a finger draws are painted on fewer rows. */
function paint(strokes: Stroke[], size: Size): Marks {
  const moves = movesOf(strokes, size);
  const spans = sumBy(
    moves,
    ({ from, to, radius }) => Math.abs(to[1] - from[1]) + 2 * radius,
  );
  const step = Math.ceil(spans / MOST_SPANS);
  const [columns, rows] = [size.width + 1, Math.round(size.height / step) + 1];
  const marks = { data: new Uint8Array(columns * rows), columns, step };
  for (const move of moves) drag(marks, move);
  return marks;
}

/** Brings the photo back under the keep brush and clears it under the eraser. */
export function applyStrokes(
  cutout: Bitmap,
  photo: Bitmap,
  strokes: Stroke[],
): void {
  const { data, columns, step } = paint(strokes, photo);
  for (let y = 0, at = 0; y < photo.height; y++) {
    const above = Math.round(y / step) * columns;
    const below = Math.round((y + 1) / step) * columns;
    for (let x = 0; x < photo.width; x++, at += 4) {
      const corners =
        data[above + x]! +
        data[above + x + 1]! +
        data[below + x]! +
        data[below + x + 1]!;
      if (corners === 0) continue;
      const kept = Math.floor(corners / MARKS.keep);
      const bare = 4 - kept - (corners % MARKS.keep);
      const alpha =
        (cutout.data[at + ALPHA]! * bare + photo.data[at + ALPHA]! * kept) / 4;
      // What is erased must not stay in the file, hidden under a zero alpha.
      for (let byte = at; byte < at + ALPHA; byte++) {
        cutout.data[byte] = alpha > 0 ? photo.data[byte]! : 0;
      }
      cutout.data[at + ALPHA] = alpha;
    }
  }
}
