import { clamp } from '../maths/numbers';

import { createPlane, mapPlane, type Plane } from './plane';

function averageAcross(from: Plane, to: Plane, radius: number): void {
  const { data, width, height } = from;
  const share = 1 / (2 * radius + 1);
  for (let start = 0; start < width * height; start += width) {
    const end = start + width - 1;
    let sum = data[start]! * radius;
    for (let step = 0; step <= radius; step++) {
      sum += data[Math.min(start + step, end)]!;
    }
    for (let index = start; index <= end; index++) {
      to.data[index] = sum * share;
      sum +=
        data[Math.min(index + radius + 1, end)]! -
        data[Math.max(index - radius, start)]!;
    }
  }
}

function averageDown(from: Plane, to: Plane, radius: number): void {
  const { data, width, height } = from;
  const share = 1 / (2 * radius + 1);
  const sums = new Float64Array(width);
  for (let y = -radius; y <= radius; y++) {
    const row = clamp(y, 0, height - 1) * width;
    for (let x = 0; x < width; x++) sums[x]! += data[row + x]!;
  }
  for (let y = 0; y < height; y++) {
    const entering = Math.min(y + radius + 1, height - 1) * width;
    const leaving = Math.max(y - radius, 0) * width;
    for (let x = 0; x < width; x++) {
      to.data[y * width + x] = sums[x]! * share;
      sums[x]! += data[entering + x]! - data[leaving + x]!;
    }
  }
}

/** Two box blurs: close to a Gaussian, at the same cost for any radius. */
export function blur(plane: Plane, radius: number): Plane {
  const between = createPlane(plane);
  const blurred = createPlane(plane);
  for (const from of [plane, blurred]) {
    averageAcross(from, between, radius);
    averageDown(between, blurred, radius);
  }
  return blurred;
}

/** A blur that draws only on the pixels that `weights` marks. */
export function blurWithin(
  weights: Plane,
  radius: number,
): (plane: Plane) => Plane {
  // Far from any marked pixel this leaves a plain blur, not 0 ÷ 0.
  const floored = mapPlane(weights, weight => weight + 1e-4);
  const totals = blur(floored, radius).data;
  return plane => {
    const weighted = mapPlane(plane, (value, at) => value * floored.data[at]!);
    return mapPlane(blur(weighted, radius), (sum, at) => sum / totals[at]!);
  };
}
