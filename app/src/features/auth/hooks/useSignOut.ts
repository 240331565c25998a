import { noContent } from '../../../api';
import { useConfirm } from '../../../components';
import { useAccount } from '../../../hooks';
import { selectUnsentWork } from '../../../store';

import { useAuth } from './useAuth';

/** Signs out after asking, and names any work that would be lost. */
export function useSignOut(): () => Promise<void> {
  const { api, store } = useAccount();
  const auth = useAuth();
  const confirm = useConfirm();

  return async () => {
    const unsent = selectUnsentWork(store.getState());
    const agreed = await confirm(
      unsent
        ? {
            title: 'Sign out and lose unsynced work?',
            message: `This phone holds ${unsent} that the server doesn’t have. Sync first to lose nothing.`,
            action: 'Sign out anyway',
            destructive: true,
          }
        : {
            title: 'Sign out?',
            message:
              'Your records and pictures leave this phone, and stay on the server.',
            action: 'Sign out',
          },
    );
    if (!agreed) return;
    // Offline, the token cannot be revoked: it is forgotten, and expires.
    api.post('/auth/sign-out', {}, noContent).catch(() => null);
    await auth.forgetAccount();
  };
}
