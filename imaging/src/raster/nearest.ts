/** Further than any pixel of a picture is from another. */
export const UNREACHED = 30_000;

function sweep(
  values: Int32Array,
  away: Uint16Array,
  width: number,
  onward: 1 | -1,
): void {
  const rise = onward * width;
  const end = onward > 0 ? away.length : -1;
  for (
    let at = onward > 0 ? width : away.length - 1 - width;
    at !== end;
    at += onward
  ) {
    if (away[at] === 0) continue;
    const from =
      away[at - onward]! < away[at - rise]! ? at - onward : at - rise;
    if (away[from]! + 1 >= away[at]!) continue;
    away[at] = away[from]! + 1;
    values[at] = values[from]!;
  }
}

/**
 * In place: each pixel takes the value of the nearest one that is 0 `away`, if
 * that is nearer than its own `away`.
 */
export function spreadNearest(
  values: Int32Array,
  away: Uint16Array,
  width: number,
): void {
  sweep(values, away, width, 1);
  sweep(values, away, width, -1);
}
