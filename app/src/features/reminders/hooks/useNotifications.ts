import { useEffect, useMemo, useRef } from 'react';
import { z } from 'zod';

import { planDigests } from '@almirah/core/belongings/reminders';

import {
  localValue,
  useAccount,
  useLocalValue,
  useRows,
  useRowsById,
  useToday,
} from '../../../hooks';
import { useServices } from '../../../services';

/** Null until the phone has been asked. */
export const notificationsAllowed = localValue(
  'reminders.notificationsAllowed',
  z.boolean().nullable(),
  null,
);

/** Keeps the phone's pending notifications in step with the reminders. */
export function useReminderNotifications(): void {
  const { notifications } = useServices();
  const { signal } = useAccount();
  const reminders = useRows('reminders');
  const items = useRowsById('items');
  const today = useToday();
  const [allowed, setAllowed] = useLocalValue(notificationsAllowed);
  const anyOpen = useMemo(
    () => reminders.some(({ state }) => state !== 'done'),
    [reminders],
  );

  useEffect(() => {
    if (anyOpen && allowed === null)
      notifications.askPermission().then(setAllowed, () => null);
  }, [allowed, anyOpen, notifications, setAllowed]);

  const last = useRef({ text: '', done: Promise.resolve() });
  useEffect(() => {
    if (allowed === null) return;
    const plan = planDigests(reminders, items, new Date());
    const text = JSON.stringify([allowed, plan]);
    if (text === last.current.text) return;

    // Scheduling takes many native calls, so two plans must not interleave.
    const done = last.current.done
      .then(() => (signal.aborted ? undefined : notifications.schedule(plan)))
      .catch(() => {
        last.current.text = '';
      });
    last.current = { text, done };
  }, [allowed, items, notifications, reminders, signal, today]);
}
