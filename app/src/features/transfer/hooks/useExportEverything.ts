import { localDay } from '@almirah/core/basics/dates';

import { useAccount, useAttempt, useRequest } from '../../../hooks';
import { useServices } from '../../../services';

/** Fetches the ZIP of everything and offers it to the share sheet. */
export function useExportEverything(): {
  exportEverything(): Promise<unknown>;
  exporting: boolean;
} {
  const account = useAccount();
  const attempt = useAttempt();
  const { sharing } = useServices();

  async function share(): Promise<void> {
    // The server makes the ZIP, so it must first have what is queued here.
    await account.syncNow();
    const today = localDay();
    const path = account.filePath('export.zip');
    await account.api.download(`/export?today=${today}`, path);
    const name = `Almirah ${today}.zip`;
    await sharing.shareFile({ path, name, mimeType: 'application/zip' });
  }

  const { run, busy } = useRequest(() => attempt(share()));
  return { exportEverything: run, exporting: busy };
}
