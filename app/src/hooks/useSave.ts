import { useCallback } from 'react';

import type { Change } from '@almirah/core/schemas';

import { messageOf } from '../api';
import { useToast } from '../components';
import { useServices } from '../services';

import { useAccount } from './account';

interface SaveOptions {
  /** Says in a toast what was done. */
  message?: string;
  /** The changes that the toast's Undo saves. */
  undo?: Change[];
}

type Save = (changes: Change[], options?: SaveOptions) => Promise<boolean>;

/** Awaits work, and resolves to false after showing why if it fails. */
export function useAttempt(): (work: Promise<unknown>) => Promise<boolean> {
  const toast = useToast();
  return useCallback(
    async work => {
      try {
        await work;
        return true;
      } catch (error) {
        toast(messageOf(error));
        return false;
      }
    },
    [toast],
  );
}

/**
 * Screens show the changes at once. The result is true when they are durably
 * queued; otherwise they are taken back and the reason is shown.
 */
export function useSave(): Save {
  const account = useAccount();
  const attempt = useAttempt();
  const toast = useToast();
  const { haptics } = useServices();

  return useCallback(
    async (changes, { message, undo } = {}) => {
      const saved = await attempt(account.save(changes));
      if (saved && message) {
        haptics.succeed();
        toast(message, undo && { undo: () => attempt(account.save(undo)) });
      }
      return saved;
    },
    [account, attempt, haptics, toast],
  );
}
