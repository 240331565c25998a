/** As `Promise.all`, but a failure waits for the rest, so that none outlasts its transaction. */
export async function together<T extends Promise<unknown>[]>(
  steps: [...T],
): Promise<{ [K in keyof T]: Awaited<T[K]> }> {
  const all = Promise.all(steps);
  await Promise.allSettled([all, ...steps]);
  return all;
}
