export interface Random {
  /** A whole number from 0 up to, but not including, `limit`. */
  below(limit: number): number;
  pick<T>(options: readonly T[]): T;
}

/** The Park–Miller generator: plenty for sample data, and the same on every run. */
export function seededRandom(seed: number): Random {
  const MODULUS = 2 ** 31 - 1;
  let state = (seed % (MODULUS - 1)) + 1;
  function below(limit: number): number {
    state = (state * 48_271) % MODULUS;
    return Math.floor((state / MODULUS) * limit);
  }
  return { below, pick: options => options[below(options.length)]! };
}
