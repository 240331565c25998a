import { upgradeEdit } from '@almirah/core/records';
import { type Edit, MAX_JOURNAL_LENGTH } from '@almirah/core/schemas';

import { endOf, type Stretch } from '../store';

import { getJournal, isLost } from './syncApi';
import type { SyncContext } from './types';

interface Comparison {
  /** What brings the phone's journal up to the server's. */
  stretch: Stretch;
  /** The edits that the server has lost, in order and ready to queue. */
  lost: Edit[];
  /** The cursors that those edits, with what the server has, add up to. */
  covered: string[];
}

/** The server's edits between two cursors, or null if it has lost the first. */
async function fetchStretch(
  context: SyncContext,
  since: string,
  until: string,
): Promise<Stretch | null> {
  let stretch: Stretch = { since, entries: [] };
  let length = 0;
  while (endOf(stretch) !== until) {
    if (length > MAX_JOURNAL_LENGTH) return { since: until, entries: [] };
    const { reset, entries } = await getJournal(context, endOf(stretch), until);
    if (reset) return null;
    if (!entries.length) break;
    length += JSON.stringify(entries).length;
    for (const { cursor, edit } of entries) {
      if (edit) stretch.entries.push({ cursor, edit });
      else stretch = { since: cursor, entries: [] };
    }
  }
  return stretch;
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

/** Holds the phone's journal against the server's, and changes neither. */
export async function compareJournals(
  context: SyncContext,
  until: string,
): Promise<Comparison> {
  const { journal, store } = context;
  const end =
    (await journal.end()) ?? store.getState().records.cache?.cursor ?? until;
  const followed = await fetchStretch(context, end, until);
  if (followed) return { stretch: followed, lost: [], covered: [end] };

  const { since = end, entries = [] } = (await journal.read()) ?? {};
  const cursors = [since, ...entries.map(({ cursor }) => cursor)];
  const shared = (await countKnown(context, cursors)) - 1;
  const fork = cursors[shared];
  const afresh = { since: until, entries: [] };
  if (!fork) return { stretch: afresh, lost: [], covered: [] };

  const theirs = await fetchStretch(context, fork, until);
  if (!theirs) return compareJournals(context, until);
  // Another phone may have sent them back already.
  const applied = new Set(theirs.entries.map(({ edit }) => edit.id));
  return {
    stretch:
      theirs.since === fork
        ? { since, entries: [...entries.slice(0, shared), ...theirs.entries] }
        : theirs,
    lost: entries
      .slice(shared)
      .filter(({ edit }) => !applied.has(edit.id))
      .map(({ edit }) => ({ ...upgradeEdit(edit), replayed: true })),
    covered: cursors,
  };
}
