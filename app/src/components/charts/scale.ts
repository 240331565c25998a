/** A few round figures, ascending, that enclose `low` and `high`. */
export function roundLevels(low: number, high: number): number[] {
  // A nearly flat line is drawn flat, not stretched into a cliff.
  const span = Math.max(high - low, high / 5, 200);
  const magnitude = 10 ** Math.floor(Math.log10(span / 2.5));
  const step =
    magnitude *
    ([1, 2, 5].find(factor => factor * magnitude >= span / 2.5) ?? 10);
  const first = Math.floor(low / step);
  const count = Math.max(2, Math.ceil(high / step) - first + 1);
  return Array.from({ length: count }, (_, index) => (first + index) * step);
}

/** Maps the range of `values` onto `from` … `to`. */
export function linearScale(
  values: number[],
  from: number,
  to: number,
): (value: number) => number {
  const low = Math.min(...values);
  const span = Math.max(...values) - low || 1;
  return value => from + ((value - low) / span) * (to - from);
}
