import { useCallback, useEffect, useMemo, useState } from 'react';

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
  restore(): Promise<void>;
}

/** Who is signed in on this phone, from launch on. */
export function useAuthState(services: Services): AuthState {
  const [standing, setStanding] = useState<Standing>('busy');
  const account = typeof standing === 'string' ? null : standing;

  const restore = useCallback(async () => {
    setStanding('busy');
    try {
      const session = await readSession(services.vault);
      setStanding(
        session ? await openAccount(services, session) : 'signed-out',
      );
    } catch {
      setStanding('unreadable');
    }
  }, [services]);

  useEffect(() => void restore(), [restore]);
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
        await restore();
      },
    }),
    [account, restore, services],
  );

  return { standing, auth, restore };
}
