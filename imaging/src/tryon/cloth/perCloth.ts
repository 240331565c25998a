/**
 * Works a thing out once for each cloth or mask and its other arguments, since
 * a swap or a nudge leaves most of a look as it was.
 */
export function perCloth<Cloth extends object, More extends unknown[], Result>(
  work: (cloth: Cloth, ...more: More) => Result,
): typeof work {
  const known = new WeakMap<Cloth, Map<string, Result>>();
  return (cloth, ...more) => {
    const results = known.get(cloth) ?? new Map<string, Result>();
    const key = JSON.stringify(more);
    const result = results.get(key) ?? work(cloth, ...more);
    known.set(cloth, results.set(key, result));
    return result;
  };
}
