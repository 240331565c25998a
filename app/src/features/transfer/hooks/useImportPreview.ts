import { useMemo, useState } from 'react';

import {
  compareImport,
  type ExistingRecords,
  whyTooMany,
} from '@almirah/core/imports';
import type { Replica } from '@almirah/core/records';
import type { ImportPreview, MatchAnswer } from '@almirah/core/schemas';

import { useAccount } from '../../../hooks';

import type { ReadSheet } from './useSheetReading';

export type Answers = Record<string, MatchAnswer>;

function existingIn({ tables }: Replica): ExistingRecords {
  return {
    items: Object.values(tables.items),
    categories: Object.values(tables.categories),
    rooms: Object.values(tables.rooms),
  };
}

/** Compares a file with the phone's records, which hold the edits that it has yet to send. */
export function useImportPreview(sheet: ReadSheet | undefined): {
  preview?: ImportPreview;
  tooMany?: string | null;
  answer(more: Answers): void;
} {
  const account = useAccount();
  const [byFile, setByFile] = useState<Record<string, Answers>>({});
  const path = sheet?.path ?? '';
  const answers = byFile[path];

  // Saving changes the records edit by edit, so they are read and not watched.
  const comparison = useMemo(() => {
    const existing = existingIn(account.records());
    return (
      sheet && { existing, previewWith: compareImport(sheet.reading, existing) }
    );
  }, [account, sheet]);
  const compared = useMemo(() => {
    if (!comparison) return {};
    const preview = comparison.previewWith(answers);
    return { preview, tooMany: whyTooMany(preview, comparison.existing) };
  }, [comparison, answers]);

  return {
    ...compared,
    answer: more => setByFile({ [path]: { ...answers, ...more } }),
  };
}
