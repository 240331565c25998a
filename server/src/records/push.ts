import { and, eq, sql } from 'drizzle-orm';
import { chunk } from 'es-toolkit/array';

import {
  dependsOn,
  Draft,
  draftEdit,
  EditError,
  mediaKeysOf,
  parseEdit,
  type RecordSource,
  SYNC_VERSION,
  undoOf,
} from '@almirah/core/records';
import type {
  Edit,
  EditResult,
  PushRequest,
  PushResponse,
} from '@almirah/core/schemas';

import type { ServerContext } from '../context';
import { appliedEdits, sessions } from '../db/schema';
import { among, given, statement } from '../db/sql';
import { refusalOf, signedOut } from '../http/errors';

import { isKnown, readCursor } from './cursors';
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

/** When each edit that was applied before was made, by its id. */
type Repeats = Record<string, number | null>;

/** When this phone last edited, and which of its edits were applied before. */
const selectProgress = statement(queries => {
  const { id, ownerId, madeAt } = appliedEdits;
  const receipts = queries
    .select({ repeats: sql`json_object_agg(${id}, ${madeAt})` })
    .from(appliedEdits)
    .where(and(eq(ownerId, given('ownerId')), among(id)));
  return queries
    .select({
      lastEditAt: sessions.lastEditAt,
      repeats: sql<Repeats>`coalesce(${receipts}, '{}')`,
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
/** As many of a full account's months as fit in memory together. */
const MONTHS_AT_ONCE = 3;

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
function applyAll(
  source: RecordSource,
  received: Received[],
  { repeats, behind }: { repeats: Repeats; behind: number },
  stamper: Stamper,
): {
  draft: Draft;
  results: EditResult[];
  applied: Edit[];
  times: PushResponse['times'];
} {
  const draft = new Draft(source);
  const applied = new Map<string, Edit>();
  const times: PushResponse['times'] = {};
  const blocked: object[] = [];

  function accept(sent: Received['sent'], madeAt: number | null): EditResult {
    if (madeAt && !sent.replayed && !sent.recovered) {
      stamper.follow(madeAt);
      times[sent.id] = new Date(madeAt).toISOString();
    }
    return { id: sent.id, status: 'applied' };
  }

  function reject(sent: Received['sent'], error: EditError): EditResult {
    blocked.push(sent);
    return { id: sent.id, status: 'rejected', error: refusalOf(error) };
  }

  const results = received.map(({ sent, edit }): EditResult => {
    const { id } = sent;
    if (id in repeats || applied.has(id))
      return accept(sent, repeats[id] ?? null);
    if (edit instanceof EditError) return reject(sent, edit);
    if (dependsOn(edit, blocked)) {
      blocked.push(edit);
      return { id, status: 'waiting' };
    }

    const stamped = stamper.queued(edit, behind);
    const outcome = orRefusal(() => draftEdit(draft, stamped));
    if (outcome instanceof EditError) {
      const missing = mediaKeysOf(edit).filter(
        key => source.picture(key) === 'unknown',
      );
      return { ...reject(sent, outcome), ...(missing.length && { missing }) };
    }
    if (edit.replayed || edit.recovered)
      stamped.undo = undoOf(draft, outcome.draft);
    draft.absorb(outcome.draft);
    applied.set(id, stamped);
    return accept(sent, Date.parse(stamped.updatedAt));
  });
  return { draft, results, times, applied: [...applied.values()] };
}

/** Applies edits in one transaction, each at most once ever. */
function pushTogether(
  context: ServerContext,
  { ownerId, tokenHash, arrivedAt }: Sender,
  { sentAt, after }: PushRequest,
  received: Received[],
): Promise<PushResponse> {
  const behind = arrivedAt - Date.parse(sentAt);
  const valid = received.flatMap(({ edit }) =>
    edit instanceof EditError ? [] : edit,
  );
  const ids = received.map(({ sent }) => sent.id);
  const version = SYNC_VERSION;

  return inWorkspace(context, ownerId, async workspace => {
    const { queries, owner } = workspace;
    const [session] = await selectProgress(queries, {
      ownerId,
      tokenHash,
      ids,
    });
    if (!session) throw signedOut();
    if (after && !(await isKnown(queries, ownerId, after)))
      return {
        version,
        times: {},
        results: ids.map(id => ({ id, status: 'waiting' })),
      };

    const now = Date.now();
    const { draft, applied, stamper, ...answer } = await workspace.run(
      valid,
      source => {
        const stamper = new Stamper(now, owner.clock, session.lastEditAt);
        const phone = { ...session, behind };
        return { stamper, ...applyAll(source, received, phone, stamper) };
      },
    );
    if (applied.length === 0) {
      const cursor = await readCursor(queries, ownerId, owner.revision);
      return { version, cursor, ...answer };
    }
    const cursor = await workspace.save(draft, applied);
    await saveProgress(queries, { tokenHash, lastEditAt: stamper.lastEditAt });
    return { version, cursor, ...answer };
  });
}

/** Applies a phone's queued edits. Each round passes over those of the rounds before. */
export async function push(
  context: ServerContext,
  sender: Sender,
  request: PushRequest,
): Promise<PushResponse> {
  const received = receive(request.edits);
  const months = received.flatMap(({ edit }, at) =>
    'changes' in edit && edit.changes.some(({ op }) => op === 'recordMonth')
      ? at
      : [],
  );
  for (const [next] of chunk(months, MONTHS_AT_ONCE).slice(1))
    await pushTogether(context, sender, request, received.slice(0, next));
  return pushTogether(context, sender, request, received);
}
