import { localDay } from '@almirah/core/basics/dates';
import { plural } from '@almirah/core/basics/text';
import { lackingPicturesSchema } from '@almirah/core/schemas';

import { useConfirm } from '../../../components';
import { useAccount, useAttempt, useRequest } from '../../../hooks';
import { useServices } from '../../../services';
import { selectUnsentWork } from '../../../store';
import { picturesInUse } from '../../../sync';

/** Fetches the ZIP of everything and offers it to the share sheet, saying first what it lacks. */
export function useExportEverything(): {
  exportEverything(): Promise<unknown>;
  exporting: boolean;
} {
  const account = useAccount();
  const attempt = useAttempt();
  const confirm = useConfirm();
  const { sharing } = useServices();
  const { api, store } = account;

  /** Making the ZIP has shown the server which of its files are gone. */
  async function countLostPictures(): Promise<number> {
    const lacking = await api.get('/sync/lacking', lackingPicturesSchema);
    const inUse = picturesInUse(store.getState());
    return Object.keys(lacking).filter(key => inUse.has(key)).length;
  }

  async function share(): Promise<void> {
    // The server makes the ZIP, so it must first have what is queued here.
    await account.syncNow();
    const unsent = selectUnsentWork(store.getState());
    const today = localDay();
    const path = account.filePath('export.zip');
    await api.download(
      `/export?today=${today}&unsent=${encodeURIComponent(unsent)}`,
      path,
    );

    const lost = await countLostPictures();
    const gaps = [
      unsent &&
        `It lacks ${unsent} that this phone could not send yet. Sync, under More, says why.`,
      lost &&
        `It lacks ${plural(lost, 'picture')} that the server has lost. MISSING.txt, in the ZIP, says which.`,
    ].filter(Boolean);
    const question = {
      title: 'This export is not complete',
      message: gaps.join('\n\n'),
      action: 'Share it anyway',
    };
    if (gaps.length > 0 && !(await confirm(question))) return;

    const name = `Almirah ${today}${gaps.length > 0 ? ' (incomplete)' : ''}.zip`;
    await sharing.shareFile({ path, name, mimeType: 'application/zip' });
  }

  const { run, busy } = useRequest(() => attempt(share()));
  return { exportEverything: run, exporting: busy };
}
