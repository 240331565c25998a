import { ramp } from '../../maths/numbers';
import type { Point } from '../../maths/points';
import { type Bitmap, packed } from '../../raster/bitmap';
import { blur } from '../../raster/blur';
import { mixed, shaded } from '../../raster/colour';
import {
  createField,
  type Field,
  readRow,
  stretchesOf,
} from '../../raster/field';
import { sized } from '../../raster/plane';

import type { Canvas } from './canvas';

/** The shadow that all that was painted throws on the backdrop, in pixels. */
export interface CastShadow {
  offset: Point;
  softness: number;
  depth: number;
  /** The rows between which it fades out, where a wall becomes the floor. */
  fades?: readonly [from: number, to: number];
}

/** Of 255. Less of the silhouette than this darkens nothing. */
const FAINTEST = 2;

function silhouetteOf({ pixels, size }: Canvas, shadow: CastShadow): Field {
  const cell = shadow.softness;
  const field = createField(size, cell);
  const [dx, dy] = shadow.offset;
  for (let at = 0; at < field.data.length; at++) {
    const x = (((at % field.width) + 0.5) * cell - dx) | 0;
    const y = ((((at / field.width) | 0) + 0.5) * cell - dy) | 0;
    if (x >= 0 && x < size.width && y >= 0 && y < size.height)
      field.data[at] = pixels[y * size.width + x]! >>> 24;
  }
  field.data = blur(field, 1).data;
  return field;
}

/** Where each row has paint or shadow. The rest of it is only backdrop. */
function touchedIn(
  { painted, size }: Canvas,
  silhouette: Field,
): Canvas['painted'] {
  const { cell } = silhouette;
  const [lefts, rights] = [painted.lefts.slice(), painted.rights.slice()];
  for (const run of stretchesOf(silhouette, FAINTEST, Infinity)) {
    const bottom = Math.min((run.y + 2) * cell, size.height);
    for (let y = run.y * cell; y < bottom; y++) {
      lefts[y] = Math.min(lefts[y]!, run.from * cell);
      rights[y] = Math.max(
        rights[y]!,
        Math.min((run.to + 1) * cell, size.width),
      );
    }
  }
  return { lefts, rights };
}

function setOn(scene: Int32Array, canvas: Canvas, shadow: CastShadow): void {
  const { pixels } = canvas;
  const { width, height } = canvas.size;
  const silhouette = silhouetteOf(canvas, shadow);
  const { lefts, rights } = touchedIn(canvas, silhouette);
  const line = new Float32Array(width);
  let copied = 0;
  for (let y = 0; y < height; y++) {
    const [from, to] = [lefts[y]!, rights[y]!];
    if (from >= to) continue;
    const start = y * width;
    const fade = shadow.fades ? 1 - ramp(y, ...shadow.fades) : 1;
    readRow(silhouette, y, from, to, line);
    pixels.set(scene.subarray(copied, start + from), copied);
    setRow(
      scene,
      pixels,
      start + from,
      line.subarray(from, to),
      shadow.depth * fade,
    );
    copied = start + to;
  }
  pixels.set(scene.subarray(copied), copied);
}

function setRow(
  scene: Int32Array,
  pixels: Int32Array,
  start: number,
  shadow: Float32Array,
  strength: number,
): void {
  for (let x = 0, at = start; x < shadow.length; x++, at++) {
    const painted = pixels[at]!;
    const alpha = painted >>> 24;
    if (alpha === 255) continue;
    const depth = (shadow[x]! * strength) | 0;
    const behind = depth > 0 ? shaded(scene[at]!, depth) : scene[at]!;
    pixels[at] = alpha ? (painted + mixed(behind, 0, alpha + 1)) | 0 : behind;
  }
}

/** Sets a backdrop of the same size behind what was painted. The picture takes the canvas's pixels. */
export function photograph(
  canvas: Canvas,
  backdrop: Bitmap,
  shadow: CastShadow,
): Bitmap {
  setOn(packed(backdrop), canvas, shadow);
  return sized(new Uint8ClampedArray(canvas.pixels.buffer), canvas.size);
}
