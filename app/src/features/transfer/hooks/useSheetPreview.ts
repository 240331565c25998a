import { newId } from '@almirah/core/records';
import {
  type ImportChoices,
  type ImportPreview,
  importPreviewSchema,
  MAX_IMPORT_MEGABYTES,
} from '@almirah/core/schemas';

import { ApiError } from '../../../api';
import { useAccount, useAttempt, useRequest } from '../../../hooks';
import { useServices } from '../../../services';

export interface ReadSheet {
  name: string;
  /** Where the app keeps its copy, which is sent again for each correction. */
  path: string;
  choices: ImportChoices;
  preview: ImportPreview;
}

interface SheetPreview {
  sheet: ReadSheet | undefined;
  reading: boolean;
  failure: string | undefined;
  pick(): void;
  correct(choices: ImportChoices): void;
}

type Picked = { uri: string; size: number | null };

/** Picks a spreadsheet, and asks the server what importing it would do. */
export function useSheetPreview(): SheetPreview {
  const account = useAccount();
  const attempt = useAttempt();
  const { documentPicker, files } = useServices();

  async function keep({ uri, size }: Picked, path: string): Promise<void> {
    if ((size ?? 0) > MAX_IMPORT_MEGABYTES * 1024 * 1024) {
      const message = `This file is larger than ${MAX_IMPORT_MEGABYTES} MB`;
      throw new ApiError('refused', { message });
    }
    await files.keep(uri, path);
  }

  const request = useRequest(
    async (signal, asked: Omit<ReadSheet, 'preview'>, picked?: Picked) => {
      if (picked) await keep(picked, asked.path);
      // The server finds what is there already, so it must have the queue first.
      await account.syncNow();
      const preview = await account.api.upload(
        '/imports/preview',
        { path: asked.path, mimeType: 'text/csv' },
        importPreviewSchema,
        { signal, fields: { choices: JSON.stringify(asked.choices) } },
      );
      return { ...asked, preview };
    },
  );
  const sheet = request.result;

  async function pick(): Promise<void> {
    const picked = await documentPicker.pickSpreadsheet();
    if (!picked) return;
    const path = account.filePath(`import-${newId()}.csv`);
    await request.run({ name: picked.name, path, choices: {} }, picked);
  }

  function correct(change: ImportChoices): void {
    if (!sheet) return;
    const columns = { ...sheet.choices.columns, ...change.columns };
    void request.run({
      ...sheet,
      choices: { ...sheet.choices, ...change, columns },
    });
  }

  return {
    sheet,
    reading: request.busy,
    failure: request.error?.message,
    pick: () => void attempt(pick()),
    correct,
  };
}
