import { differenceBy } from 'es-toolkit/array';

import { localDay } from '@almirah/core/basics/dates';
import {
  copyEdits,
  recoveryEdits,
  type Replica,
  upgradeEdit,
} from '@almirah/core/records';
import {
  type Edit,
  MAX_JOURNAL_LENGTH,
  type PullResponse,
} from '@almirah/core/schemas';

import { endOf, type Stretch } from '../store';

import { getJournal, isLost } from './syncApi';
import type { SyncContext } from './types';

type Entries = Stretch['entries'];

interface Comparison {
  /** What brings the phone's journal up to the server's. */
  stretch: Stretch;
  /** What the server has lost, in order and ready to queue. */
  lost: Edit[];
}

/** A stretch with the server's edits up to a pull, or null if it has lost its end. */
async function extended(
  context: SyncContext,
  from: Stretch,
  { cursor: until, editedAt }: { cursor: string; editedAt?: string },
): Promise<Stretch | null> {
  let stretch = { ...from, entries: [...from.entries] };
  let length = 0;
  while (endOf(stretch) !== until && length <= MAX_JOURNAL_LENGTH) {
    const { reset, entries } = await getJournal(context, endOf(stretch), until);
    if (reset) return null;
    if (!entries.length) break;
    length += JSON.stringify(entries).length;
    for (const { cursor, edit } of entries) {
      if (edit) stretch.entries.push({ cursor, edit });
      else stretch = { since: cursor, entries: [] };
    }
  }
  if (length > MAX_JOURNAL_LENGTH || !stretch.since)
    stretch = { since: until, entries: [] };
  const { seenAt = stretch.entries[0]?.edit.arrivedAt ?? editedAt } = stretch;
  return { ...stretch, seenAt };
}

/** The edits up to the last push, which need not wait for the pull's pages. */
export async function pushedStretch(
  context: SyncContext,
): Promise<Stretch | null> {
  const { journal, store, pushedTo: cursor } = context;
  const since = cursor && (await journal.end());
  if (!since) return null;
  const seenAt = store.getState().records.cache?.pulledAt;
  return extended(context, { since, seenAt, entries: [] }, { cursor });
}

/** How many of the cursors, which are in order, the server still knows. */
async function countKnown(
  context: SyncContext,
  cursors: string[],
): Promise<number> {
  let [least, most] = [0, cursors.length];
  while (least < most) {
    const middle = Math.floor((least + most) / 2);
    if (await isLost(context, cursors[middle] ?? '')) most = middle;
    else least = middle + 1;
  }
  return least;
}

function editsOnlyIn(ours: Entries, theirs: Entries): Edit[] {
  return differenceBy(ours, theirs, ({ edit }) => edit.id).map(({ edit }) =>
    upgradeEdit(edit),
  );
}

/**
 * Holds the phone's journal against the server's, and changes neither. After a
 * pull that was reset, `restored` is all that the server holds.
 */
export async function compareJournals(
  context: SyncContext,
  last: PullResponse,
  begun: Stretch | null,
  restored?: Replica,
): Promise<Comparison> {
  const { journal, store } = context;
  const { cache } = store.getState().records;
  const pulledAt = cache?.pulledAt ?? last.editedAt;
  const end = (await journal.end()) ?? cache?.cursor ?? last.cursor;
  const onward = { since: end, seenAt: pulledAt, entries: [] };
  const followed = await extended(context, begun ?? onward, last);
  if (followed && !restored) return { stretch: followed, lost: [] };

  const {
    since,
    seenAt = pulledAt,
    entries,
  } = (await journal.read()) ?? onward;
  const cursors = [since, ...entries.map(({ cursor }) => cursor)];
  const known = await countKnown(context, cursors);
  const shared = known
    ? { since, seenAt, entries: entries.slice(0, known - 1) }
    : { since: '', entries: [] };
  const stretch = await extended(context, shared, last);
  if (!stretch) return compareJournals(context, last, null, restored);

  // Another phone may have sent some of them back already.
  const lost = editsOnlyIn(
    entries.slice(shared.entries.length),
    stretch.entries,
  ).map(edit => ({ ...edit, replayed: true, undo: undefined }));
  const today = localDay(last.serverTime);
  if (!cache || !restored) return { stretch, lost };
  if ((followed && followed.since !== end) || !cursors.includes(cache.cursor)) {
    // The journal is older than the server's receipts, or fell behind on a full phone.
    const copies = copyEdits(cache.replica, restored, {
      seenAt: pulledAt,
      today,
    });
    return { stretch, lost: [...lost, ...copies] };
  }
  if (known) return { stretch, lost };

  const theirs = editsOnlyIn(stretch.entries, entries);
  return {
    // The phone has still not seen what others did between then and the restore.
    stretch: { ...stretch, seenAt },
    lost: recoveryEdits(
      { ...cache, seenAt, lost },
      { replica: restored, journal: theirs },
      today,
    ),
  };
}
