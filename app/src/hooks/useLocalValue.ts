import { useCallback } from 'react';

import type { LocalValue, NextValue } from '../sync';

import { useAccount, useAccountState } from './account';
import { useAttempt } from './useSave';

/** Like `useState`, but kept for this account across launches. */
export function useLocalValue<T>(
  value: LocalValue<T>,
): [T, (next: NextValue<T>) => Promise<void>] {
  const { local } = useAccount();
  const attempt = useAttempt();
  const set = useCallback(
    async (next: NextValue<T>) => {
      await attempt(local.set(value, next));
    },
    [attempt, local, value],
  );
  return [useAccountState(() => local.get(value)), set];
}
