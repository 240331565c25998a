import { useEffect } from 'react';
import { AppState } from 'react-native';

import { addDays, atLocalTime, localDay } from '@almirah/core/basics/dates';
import { needsMonthlyPoints } from '@almirah/core/records';

import { statusChanged } from '../store';

import { useAccount } from './account';
import { useToday } from './records';
import { useCapabilitiesRefresh } from './useCapabilities';

/** Lets the first screen settle before work that nobody is waiting for. */
const AFTER_LAUNCH_MS = 1500;

/** Timers sleep with the app, so coming back also checks the day and syncs. */
function useDayAndReturn(): void {
  const { store, syncNow } = useAccount();

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const checkDay = (): void => {
      const today = localDay();
      store.dispatch(statusChanged({ today }));
      clearTimeout(timer);
      const midnight = atLocalTime(addDays(today, 1), 0).getTime();
      timer = setTimeout(checkDay, midnight - Date.now());
    };
    checkDay();

    const listener = AppState.addEventListener('change', state => {
      if (state !== 'active') return;
      checkDay();
      void syncNow();
    });
    return () => {
      clearTimeout(timer);
      listener.remove();
    };
  }, [store, syncNow]);
}

/** If either fails it is simply tried again at the next launch. */
function useDailyChores(): void {
  const account = useAccount();
  const today = useToday();

  useEffect(() => {
    const timer = setTimeout(() => {
      if (needsMonthlyPoints(account.records(), today))
        account.save([{ op: 'recordMonth' }]).catch(() => null);
      account.prunePictures().catch(() => null);
    }, AFTER_LAUNCH_MS);
    return () => clearTimeout(timer);
  }, [account, today]);
}

/** What keeps an open account current while the owner does other things. */
export function useUpkeep(): void {
  useDayAndReturn();
  useDailyChores();
  useCapabilitiesRefresh();
}
