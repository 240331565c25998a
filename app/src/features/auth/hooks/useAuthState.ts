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
        if (account?.records().user.id === session.user.id) {
          void account.resume(session.token);
          return;
        }
        await account?.erase();
        setStanding(await openAccount(services, session));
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

  const signInAfresh = (): void => setStanding('signed-out');
  return { standing, auth, restore, signInAfresh };
}
