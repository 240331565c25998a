/** PostgreSQL's answer to every query that follows a failed one in its transaction. */
const IN_FAILED_TRANSACTION = '25P02';

/** Drizzle gives PostgreSQL's error as the cause of its own. */
function isKnockOn(error: {
  code?: string;
  cause?: { code?: string };
}): boolean {
  return (error.cause ?? error).code === IN_FAILED_TRANSACTION;
}

/**
 * As `Promise.all`, but a failure waits for the rest, so that none outlasts its
 * transaction. Of several failures, it throws the one that caused the others.
 */
export async function together<T extends Promise<unknown>[]>(
  steps: [...T],
): Promise<{ [K in keyof T]: Awaited<T[K]> }> {
  for (const step of await Promise.allSettled(steps))
    if (step.status === 'rejected' && !isKnockOn(step.reason))
      throw step.reason;
  return Promise.all(steps);
}
