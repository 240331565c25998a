import { useState } from 'react';

import { importChanges } from '@almirah/core/imports';
import type { Change, ImportedItem } from '@almirah/core/schemas';

import { useToast } from '../../../components';
import { useAccount, useSave } from '../../../hooks';
import { useServices } from '../../../services';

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
  const toast = useToast();
  const { haptics } = useServices();
  const [progress, setProgress] = useState<number | null>(null);

  async function saveAll(changes: Change[]): Promise<boolean> {
    const edits = inEdits(changes);
    let saved = true;
    for (const [done, edit] of edits.entries()) {
      setProgress(done / edits.length);
      saved = await save(edit);
      if (!saved) break;
    }
    setProgress(null);
    return saved;
  }

  async function saveImport(
    items: ImportedItem[],
    message: string,
  ): Promise<boolean> {
    const { changes, undo } = importChanges(items, account.records());
    if (!(await saveAll(changes))) return false;
    haptics.succeed();
    toast(message, { undo: () => saveAll(undo) });
    return true;
  }
  return { progress, saveImport };
}
