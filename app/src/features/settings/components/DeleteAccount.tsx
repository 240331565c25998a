import type { ReactElement } from 'react';

import { ActionRow, useAsk, useConfirm } from '../../../components';
import {
  useAccount,
  useAttempt,
  useOfflineReason,
  useOnline,
  useRequest,
  useUser,
} from '../../../hooks';
import { useAuth } from '../../auth';
import { useExportEverything } from '../../transfer';

export function DeleteAccount(): ReactElement {
  const { email } = useUser();
  const { api } = useAccount();
  const auth = useAuth();
  const online = useOnline();
  const offlineReason = useOfflineReason();
  const ask = useAsk();
  const confirm = useConfirm();
  const attempt = useAttempt();
  const { exportEverything, exporting } = useExportEverything();

  const deletion = useRequest(() =>
    attempt(api.delete('/me').then(auth.forgetAccount)),
  );

  async function begin(): Promise<void> {
    const choice = await ask({
      title: 'Keep a copy first?',
      message: 'An export holds all your records and photos, in one ZIP file.',
      choices: [
        { value: 'export', label: 'Export everything' },
        { value: 'continue', label: 'Continue to delete', destructive: true },
      ],
    });
    if (choice === 'export') await exportEverything();
    if (choice !== 'continue') return;

    const agreed = await confirm({
      title: 'Delete your account?',
      message: `Every record and photo of ${email} is erased from the server and this phone. This cannot be undone.`,
      action: 'Delete for good',
      destructive: true,
    });
    if (agreed) await deletion.run();
  }

  return (
    <ActionRow
      destructive
      label="Delete account"
      busy={deletion.busy || exporting}
      disabled={!online}
      hint={
        exporting ? 'Preparing your export…' : online ? null : offlineReason
      }
      onPress={begin}
    />
  );
}
