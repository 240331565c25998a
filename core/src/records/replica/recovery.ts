import type { Day } from '../../basics/dates';
import type { Change, Edit } from '../../schemas';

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
  queued: Edit[];
}

function idsOf(op: Change['op'], { changes }: Edit): string[] {
  return changes.flatMap(one => (one.op === op && 'id' in one ? one.id : []));
}

/**
 * What a phone sends to a restored server when its journal does not reach back
 * to the backup. Only what the journal cannot explain goes as a copy, dated at
 * the journal's start, so that it undoes nothing that came later.
 */
export function recoveryEdits(
  { replica, pulledAt, seenAt, lost, queued }: Knowledge,
  server: { replica: Replica; journal: Edit[] },
  today: Day,
): Edit[] {
  const restored = withoutUnseen(server.replica, server.journal, replica);
  // The queue may still hold the deletions that an earlier restore undid.
  const copied = queued.filter(edit => edit.recovered);
  const deleted = new Set(copied.flatMap(edit => idsOf('delete', edit)));
  const beyond = (edits: Edit[], at: string): Edit[] =>
    copyEdits(replica, replayEdits(restored, edits), {
      seenAt: at,
      today,
    }).filter(copy => !idsOf('create', copy).some(id => deleted.has(id)));

  const replayed = lost.filter(edit => !edit.recovered);
  const edits = [...beyond(replayed, seenAt), ...replayed];
  if (replayed.length === 0) return edits;

  // A copied amount holds the outcome of a sale, say, which divides it again.
  const repairs = beyond(edits, pulledAt);
  return [...edits, ...repairs.filter(copy => !idsOf('delete', copy).length)];
}
