import { createPlane, type Plane } from '../raster/plane';

/**
 * `blur(plane, 1)` in one pass instead of four. The outermost two pixels come
 * out wrong, which a subject's margin makes harmless.
 */
export function soften(plane: Plane): Plane {
  const { data, width } = plane;
  const softened = createPlane(plane);
  const out = softened.data;
  let first = 0;
  let second = 0;
  let middle = 0;
  let fourth = 0;
  for (let at = 2 * width; at < data.length - 2 * width; at++) {
    const column =
      data[at - 2 * width]! +
      data[at + 2 * width]! +
      2 * (data[at - width]! + data[at + width]!) +
      3 * data[at]!;
    out[at - 2] =
      (first + column + 2 * (second + fourth) + 3 * middle) * (1 / 81);
    first = second;
    second = middle;
    middle = fourth;
    fourth = column;
  }
  return softened;
}
