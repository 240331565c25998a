import { createContext, useContext } from 'react';
import { useSelector } from 'react-redux';

import { selectOnline, type State } from '../store';
import type { Account } from '../sync';

export const AccountContext = createContext<Account | null>(null);

export const useAccountState = useSelector.withTypes<State>();

export function useAccount(): Account {
  const account = useContext(AccountContext);
  if (!account) throw new Error('useAccount needs an AccountContext above it');
  return account;
}

/** Whether the server answers and the session still holds. */
export function useOnline(): boolean {
  return useAccountState(selectOnline);
}

/** What to tell an owner who is not online, such as "Connect to use this". */
export function useOfflineReason(purpose = 'use this'): string {
  const expired = useAccountState(({ status }) => status.sessionExpired);
  return `${expired ? 'Sign in again' : 'Connect'} to ${purpose}`;
}
