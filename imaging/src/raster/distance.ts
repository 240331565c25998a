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

/** The parabolas of one row's columns, and those among them that are lowest somewhere. */
interface Envelope {
  lifts: Float64Array;
  lowest: Int32Array;
  takesOverAt: Float64Array;
}

/** Each column's distance is a parabola; the lowest one counts. */
function alongRow(
  { data, width }: Plane,
  row: number,
  { lifts, lowest, takesOverAt }: Envelope,
): void {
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

/**
 * How far each pixel is from the nearest solid one: the exact Euclidean
 * transform of Felzenszwalb and Huttenlocher, so corners stay round.
 */
export function distanceTo(mask: Plane): Plane {
  const result = downColumns(mask);
  const { data, width } = result;
  const envelope = {
    lifts: new Float64Array(width),
    lowest: new Int32Array(width),
    takesOverAt: new Float64Array(width + 1),
  };
  for (let row = 0; row < data.length; row += width)
    alongRow(result, row, envelope);
  return result;
}
