import type { Day } from '../../basics/dates';
import type { Edit } from '../../schemas';

import { copyEdits } from './copies';
import { replayEdits } from './edits';
import type { Replica } from './replica';
import { withoutUnseen } from './unseen';

interface Knowledge {
  /** The phone's records, and when it pulled them. */
  replica: Replica;
  pulledAt: string;
  /** When its journal began, and the edits in it that the server lacks. */
  seenAt: string;
  lost: Edit[];
}

/**
 * What a phone sends to a restored server when its journal does not reach back
 * to the backup. Only what the journal cannot explain goes as a copy, dated at
 * the journal's start, so that it undoes nothing that came later.
 */
export function recoveryEdits(
  { replica, pulledAt, seenAt, lost }: Knowledge,
  server: { replica: Replica; journal: Edit[] },
  today: Day,
): Edit[] {
  const restored = withoutUnseen(server.replica, server.journal, replica);
  const beyond = (edits: Edit[], at: string): Edit[] =>
    copyEdits(replica, replayEdits(restored, edits), { seenAt: at, today });

  const replayed = lost.filter(edit => !edit.recovered);
  const edits = [...beyond(replayed, seenAt), ...replayed];
  if (replayed.length === 0) return edits;

  // A copied amount holds the outcome of a sale, say, which divides it again.
  const repairs = beyond(edits, pulledAt).filter(({ changes }) =>
    changes.every(({ op }) => op !== 'delete'),
  );
  return [...edits, ...repairs];
}

/** The queue may still hold deletions that an earlier restore undid. */
export function sparingDeletions(lost: Edit[], queued: Edit[]): Edit[] {
  const deleted = new Set(
    queued
      .flatMap(edit => (edit.recovered ? edit.changes : []))
      .map(change => change.op === 'delete' && change.id),
  );
  return lost.map(edit => ({
    ...edit,
    changes: edit.changes.filter(
      change => change.op !== 'create' || !deleted.has(change.id),
    ),
  }));
}
