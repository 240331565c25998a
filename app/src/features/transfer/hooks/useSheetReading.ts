import { useRef } from 'react';

import { newId } from '@almirah/core/records';
import {
  type ImportChoices,
  type ImportReading,
  importReadingSchema,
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
  reading: ImportReading;
}

interface SheetReading {
  sheet: ReadSheet | undefined;
  busy: boolean;
  failure: string | undefined;
  pick(): void;
  correct(choices: ImportChoices): void;
}

type Picked = { uri: string; size: number | null };

/** Picks a spreadsheet, and has the server read its rows. */
export function useSheetReading(): SheetReading {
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
    async (signal, asked: Omit<ReadSheet, 'reading'>, picked?: Picked) => {
      if (picked) await keep(picked, asked.path);
      // Another phone may have added some of these things, or a room for them.
      await account.syncNow();
      const reading = await account.api.upload(
        '/imports/rows',
        { path: asked.path, mimeType: 'application/octet-stream' },
        importReadingSchema,
        { signal, fields: { choices: JSON.stringify(asked.choices) } },
      );
      return { ...asked, reading };
    },
  );
  const sheet = request.result;
  // A second answer may be given before the first has come back.
  const lastAsked = useRef<ReadSheet>(null);

  async function pick(): Promise<void> {
    const picked = await documentPicker.pickSpreadsheet();
    if (!picked) return;
    const path = account.filePath(`import-${newId()}`);
    await request.run({ name: picked.name, path, choices: {} }, picked);
  }

  function correct(change: ImportChoices): void {
    if (!sheet) return;
    const { choices } =
      lastAsked.current?.path === sheet.path ? lastAsked.current : sheet;
    // Other sheets have other columns.
    const columns = change.sheets
      ? {}
      : { ...choices.columns, ...change.columns };
    lastAsked.current = {
      ...sheet,
      choices: { ...choices, ...change, columns },
    };
    void request.run(lastAsked.current);
  }

  return {
    sheet,
    busy: request.busy,
    failure: request.error?.message,
    pick: () => void attempt(pick()),
    correct,
  };
}
