import { and, eq, sql } from 'drizzle-orm';

import {
  dependsOn,
  Draft,
  draftEdit,
  EditError,
  parseEdit,
  type RecordSource,
} from '@almirah/core/records';
import type { Edit, EditResult, PushRequest } from '@almirah/core/schemas';

import type { ServerContext } from '../context';
import { appliedEdits, sessions } from '../db/schema';
import { among, given, statement } from '../db/sql';
import { upsert } from '../db/upsert';
import { refusalOf, signedOut } from '../http/errors';

import { Stamper } from './stamps';
import { inWorkspace } from './workspace';

interface Sender {
  ownerId: string;
  tokenHash: string;
  /** When the request began to arrive. */
  arrivedAt: number;
}

interface Received {
  sent: PushRequest['edits'][number];
  edit: Edit | EditError;
}

const THIS_SESSION = eq(sessions.tokenHash, given('tokenHash'));

/** When this phone last edited, and which of its edits were applied before. */
const selectProgress = statement(queries => {
  const { id, ownerId } = appliedEdits;
  const receipts = queries
    .select({ id })
    .from(appliedEdits)
    .where(and(eq(ownerId, given('ownerId')), among(id)));
  return queries
    .select({
      lastEditAt: sessions.lastEditAt,
      repeats: sql<string[]>`array${receipts}`,
    })
    .from(sessions)
    .where(THIS_SESSION);
});

const saveProgress = statement(queries =>
  queries
    .update(sessions)
    .set({ lastEditAt: given('lastEditAt') })
    .where(THIS_SESSION),
);

function orRefusal<T>(work: () => T): T | EditError {
  try {
    return work();
  } catch (error) {
    if (error instanceof EditError) return error;
    throw error;
  }
}

/** Each is a few bytes that write a point for every item. */
const MAX_MONTHS_PER_PUSH = 24;

function receive(edits: PushRequest['edits']): Received[] {
  let months = 0;
  function parse(sent: unknown): Edit {
    const edit = parseEdit(sent);
    for (const { op } of edit.changes) {
      if (op === 'recordMonth' && ++months > MAX_MONTHS_PER_PUSH) {
        throw new EditError('limit', 'Too many months were sent at once');
      }
    }
    return edit;
  }
  return edits.map(sent => ({ sent, edit: orRefusal(() => parse(sent)) }));
}

/** Applies edits in order. One that is refused leaves no trace in the draft. */
function replay(
  source: RecordSource,
  received: Received[],
  repeats: ReadonlySet<string>,
  stamp: (edit: Edit) => number,
): { draft: Draft; results: EditResult[]; applied: Set<string> } {
  const draft = new Draft(source);
  const applied = new Set<string>();
  const blocked: object[] = [];

  const results = received.map(({ sent, edit }): EditResult => {
    const { id } = sent;
    if (repeats.has(id) || applied.has(id)) return { id, status: 'applied' };

    if (!(edit instanceof EditError) && dependsOn(edit, blocked)) {
      blocked.push(edit);
      return { id, status: 'waiting' };
    }
    const outcome =
      edit instanceof EditError
        ? edit
        : orRefusal(() => draftEdit(draft, edit, stamp(edit)));
    if (outcome instanceof EditError) {
      blocked.push(sent);
      return { id, status: 'rejected', error: refusalOf(outcome) };
    }
    draft.absorb(outcome.draft);
    applied.add(id);
    return { id, status: 'applied' };
  });
  return { draft, results, applied };
}

/** Applies a phone's queued edits in one transaction, each at most once ever. */
export function push(
  context: ServerContext,
  { ownerId, tokenHash, arrivedAt }: Sender,
  { sentAt, edits }: PushRequest,
): Promise<EditResult[]> {
  const behind = arrivedAt - Date.parse(sentAt);
  const received = receive(edits);
  const valid = received.flatMap(({ edit }) =>
    edit instanceof EditError ? [] : edit,
  );
  const ids = edits.map(({ id }) => id);

  return inWorkspace(context, ownerId, async workspace => {
    const { queries, owner } = workspace;
    const [session] = await selectProgress(queries, {
      ownerId,
      tokenHash,
      ids,
    });
    if (!session) throw signedOut();
    const repeats = new Set(session.repeats);

    const now = new Date();
    const { draft, results, applied, stamper } = await workspace.run(
      valid,
      source => {
        const stamper = new Stamper(+now, owner.clock, session.lastEditAt);
        const stamp = (edit: Edit): number => stamper.stamp(edit, behind);
        return { stamper, ...replay(source, received, repeats, stamp) };
      },
    );
    if (applied.size === 0) return results;

    const { clock, lastEditAt } = stamper;
    const receipts = [...applied].map(id => ({ ownerId, id, appliedAt: now }));
    await workspace.save(draft, clock);
    await upsert(queries, appliedEdits, receipts);
    await saveProgress(queries, { tokenHash, lastEditAt });
    return results;
  });
}
