import { createPlane, isSolid, type Plane } from './plane';

/** How far each pixel is from the nearest solid one of its column. */
function downColumns(mask: Plane): Plane {
  const result = createPlane(mask);
  const { data, width, height } = result;
  for (let at = 0; at < data.length; at++) {
    if (!isSolid(mask.data[at]!))
      data[at] = at < width ? width + height : data[at - width]! + 1;
  }
  for (let at = data.length - width - 1; at >= 0; at--) {
    data[at] = Math.min(data[at]!, data[at + width]! + 1);
  }
  return result;
}

/**
 * How far each pixel is from the nearest solid one: the exact Euclidean
 * transform of Felzenszwalb and Huttenlocher, so corners stay round.
 */
export function distanceTo(mask: Plane): Plane {
  const result = downColumns(mask);
  const { data, width } = result;
  const lifts = new Float64Array(width);
  const lowest = new Int32Array(width);
  const takesOverAt = new Float64Array(width + 1);

  /** Each column's distance is a parabola; the lowest one counts. */
  function alongRow(row: number): void {
    for (let x = 0; x < width; x++) {
      const down = data[row + x]!;
      lifts[x] = down * down + x * x;
    }
    let count = 0;
    takesOverAt[0] = -Infinity;
    for (let x = 1; x < width; x++) {
      let crossing;
      do {
        const rival = lowest[count]!;
        crossing = (lifts[x]! - lifts[rival]!) / (2 * (x - rival));
      } while (crossing <= takesOverAt[count]! && count--);
      lowest[++count] = x;
      takesOverAt[count] = crossing;
    }
    takesOverAt[count + 1] = Infinity;
    for (let x = 0, current = 0; x < width; x++) {
      while (takesOverAt[current + 1]! < x) current++;
      const nearest = lowest[current]!;
      data[row + x] = Math.sqrt(lifts[nearest]! + x * (x - 2 * nearest));
    }
  }
  for (let row = 0; row < data.length; row += width) alongRow(row);
  return result;
}
