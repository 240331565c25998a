import { useState } from 'react';

import { importChanges } from '@almirah/core/imports';
import type { Change, ImportedItem } from '@almirah/core/schemas';

import { useAccount, useSave } from '../../../hooks';

/** Keeps each queued edit well under the 2 MB that Android can read back. */
const EDIT_LENGTH = 300_000;

function inEdits(changes: Change[]): Change[][] {
  const edits: Change[][] = [];
  let length = Infinity;
  for (const change of changes) {
    if (length > EDIT_LENGTH) {
      edits.push([]);
      length = 0;
    }
    edits[edits.length - 1]?.push(change);
    length += JSON.stringify(change).length;
  }
  return edits;
}

export function useSaveImport(): {
  /** From 0 to 1 while saving. */
  progress: number | null;
  saveImport(items: ImportedItem[], message: string): Promise<boolean>;
} {
  const account = useAccount();
  const save = useSave();
  const [progress, setProgress] = useState<number | null>(null);

  async function saveImport(
    items: ImportedItem[],
    message: string,
  ): Promise<boolean> {
    const { tables } = account.records();
    const edits = inEdits(
      importChanges(items, {
        items: Object.values(tables.items),
        categories: Object.values(tables.categories),
        rooms: Object.values(tables.rooms),
      }),
    );
    let saved = true;
    for (const [done, changes] of edits.entries()) {
      setProgress(done / edits.length);
      saved = await save(changes, done === edits.length - 1 ? { message } : {});
      if (!saved) break;
    }
    setProgress(null);
    return saved;
  }
  return { progress, saveImport };
}
