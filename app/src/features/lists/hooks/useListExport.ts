import { useState } from 'react';

import { plural, wordsOf } from '@almirah/core/basics/text';
import {
  type Contents,
  lighterPictures,
  listCsv,
  listSummary,
  picturesPrinted,
  reportHtml,
} from '@almirah/core/belongings/lists';
import type { PictureSize } from '@almirah/core/schemas';

import { ShowableError } from '../../../api';
import { type Action, useToast } from '../../../components';
import {
  useAccount,
  useAttempt,
  useOfflineReason,
  useRequest,
  useUser,
} from '../../../hooks';
import { useServices } from '../../../services';

export interface ListExport {
  pdf: Action;
  csv: Action;
  summary: Action;
  /** From 0 to 1 while a PDF is being made. */
  progress: number | null;
  cancel(): void;
}

/** Pictures are read this many at a time, between updates of the progress. */
const PICTURE_BATCH = 24;

export function useListExport(contents: Contents): ListExport {
  const { list } = contents;
  const { device, files, printer, sharing } = useServices();
  const { locale } = device;
  const { pictures, filePath } = useAccount();
  const offlineReason = useOfflineReason('export it whole');
  const { email: owner } = useUser();
  const attempt = useAttempt();
  const toast = useToast();
  const [progress, setProgress] = useState(0);
  // Only the title's words, since a file name cannot hold every sign.
  const name = wordsOf(list.title).join(' ').slice(0, 60) || 'List';

  async function readPictures(
    sizes: Map<string, PictureSize>,
    signal: AbortSignal,
  ): Promise<{ found: Map<string, string>; lacking: number }> {
    const wanted = [...sizes];
    const found = new Map<string, string>();
    for (
      let at = 0;
      at < wanted.length && !signal.aborted;
      at += PICTURE_BATCH
    ) {
      setProgress(at / wanted.length);
      await Promise.allSettled(
        wanted.slice(at, at + PICTURE_BATCH).map(async ([key, size]) => {
          const path = await pictures.closestPath(key, size, signal);
          if (path) found.set(key, await files.readBase64(path));
        }),
      );
    }
    setProgress(1);
    return { found, lacking: wanted.length - found.size };
  }

  async function sharePdf(
    sizes: Map<string, PictureSize>,
    signal: AbortSignal,
    isLightened = false,
  ): Promise<void> {
    const { found, lacking } = await readPictures(sizes, signal);
    if (signal.aborted) return;
    const path = filePath('list.pdf');
    const outcome = await printer.writePdf(
      reportHtml(contents, { locale, owner, pictures: found }),
      path,
    );
    if (signal.aborted) return;
    if (outcome === 'too long') {
      if (found.size > 0) return sharePdf(lighterPictures(sizes), signal, true);
      throw new ShowableError(
        'Too long for this phone to print. Export a CSV.',
      );
    }
    if (lacking > 0) {
      toast(`The PDF lacks ${plural(lacking, 'photo')}. ${offlineReason}.`);
    } else if (isLightened) {
      const has = sizes.size > 0 ? 'small photos and no receipts' : 'no photos';
      toast(`Too long for this phone to print whole, so the PDF has ${has}.`);
    }
    await sharing.shareFile({
      path,
      name: `${name}.pdf`,
      mimeType: 'application/pdf',
    });
  }

  const printing = useRequest(
    signal => sharePdf(picturesPrinted(contents), signal),
    { onError: error => toast(error.message) },
  );

  async function shareCsv(): Promise<void> {
    const path = filePath('list.csv');
    await files.writeText(path, listCsv(contents));
    await sharing.shareFile({
      path,
      name: `${name}.csv`,
      mimeType: 'text/csv',
    });
  }

  return {
    pdf: {
      label: 'Export PDF',
      icon: 'file-document-outline',
      disabled: printing.busy,
      onPress: () => printing.run(),
    },
    csv: {
      label: 'Export CSV',
      icon: 'table',
      onPress: () => attempt(shareCsv()),
    },
    summary: {
      label: 'Share summary',
      icon: 'message-text-outline',
      onPress: () => attempt(sharing.shareText(listSummary(contents, locale))),
    },
    progress: printing.busy ? progress : null,
    cancel: printing.cancel,
  };
}
