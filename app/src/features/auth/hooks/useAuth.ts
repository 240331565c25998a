import { createContext, useContext } from 'react';

import type { Session } from '../../../sync';

export interface Auth {
  /** Opens the session's account, or carries on with it if it is open. */
  signIn(session: Session): Promise<void>;
  /** Wipes the token, records, pictures and notifications from this phone. */
  forgetAccount(): Promise<void>;
}

export const AuthContext = createContext<Auth | null>(null);

export function useAuth(): Auth {
  const auth = useContext(AuthContext);
  if (!auth) throw new Error('useAuth needs an AuthContext above it');
  return auth;
}
