import { useEffect, useMemo, useReducer, useState } from 'react';

import type { Services } from '../../../services';
import {
  type Account,
  openAccount,
  readSession,
  writeSession,
} from '../../../sync';

import type { Auth } from './useAuth';

type Standing = Account | 'busy' | 'unreadable' | 'signed-out';

interface AuthState {
  standing: Standing;
  auth: Auth;
  /** The address of an account that was deleted elsewhere, and so left this phone. */
  deleted: string | null;
  /** Tries again to open the stored session. */
  restore(): void;
  /** Gives up on it. Signing in as the same owner still finds their queue. */
  signInAfresh(): void;
}

async function storedStanding(services: Services): Promise<Standing> {
  try {
    const session = await readSession(services.vault);
    return session ? await openAccount(services, session) : 'signed-out';
  } catch {
    return 'unreadable';
  }
}

/** Who is signed in on this phone, from launch on. */
export function useAuthState(services: Services): AuthState {
  const [standing, setStanding] = useState<Standing>('busy');
  const [deleted, setDeleted] = useState<string | null>(null);
  const account = typeof standing === 'string' ? null : standing;

  const [attempt, restore] = useReducer((count: number) => count + 1, 0);

  useEffect(() => {
    let wanted = true;
    void storedStanding(services).then(found => {
      if (wanted) setStanding(found);
      else if (typeof found !== 'string') void found.close();
    });
    return () => {
      wanted = false;
    };
  }, [attempt, services]);
  useEffect(() => () => void account?.close(), [account]);

  const auth = useMemo<Auth>(
    () => ({
      async signIn(session) {
        await writeSession(services.vault, session);
        setDeleted(null);
        if (account) void account.resume(session.token);
        else setStanding(await openAccount(services, session));
      },

      async forgetAccount() {
        setStanding('busy');
        await Promise.allSettled([
          account?.erase(),
          services.vault.clear(),
          services.notifications.schedule([]),
        ]);
        restore();
      },
    }),
    [account, services],
  );

  useEffect(() => {
    if (!account) return;
    const { store, records } = account;
    const stop = store.subscribe(leaveIfDeleted);
    function leaveIfDeleted(): void {
      if (!store.getState().status.accountDeleted) return;
      stop();
      const { email } = records().user;
      void auth.forgetAccount().then(() => setDeleted(email));
    }
    leaveIfDeleted();
    return stop;
  }, [account, auth]);

  const signInAfresh = (): void => setStanding('signed-out');
  return { standing, auth, deleted, restore, signInAfresh };
}
