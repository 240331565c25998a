import { eq } from 'drizzle-orm';

import {
  DEFINITIONS,
  type Draft,
  EditError,
  mediaKeysOfRow,
  type RecordSource,
} from '@almirah/core/records';
import { type Edit, ENTITIES, TABLE_ENTITIES } from '@almirah/core/schemas';

import type { ServerContext } from '../context';
import type { Queries } from '../db/database';
import { media, users } from '../db/schema';
import { among, given, statement } from '../db/sql';
import { signedOut } from '../http/errors';
import type { Limits } from '../limits';
import { expectPictures } from '../media/lacking';
import { condemnUnused, startGrace } from '../media/unused';

import { LoadedRecords } from './loadedRecords';
import type { Owner } from './rows';
import { saveDraft } from './saveDraft';

type ChangedPictures = Record<'added' | 'deleted' | 'replaced', string[]>;

const lockOwner = statement(
  queries =>
    queries
      .select()
      .from(users)
      .where(eq(users.id, given('ownerId')))
      .for('no key update'),
  'lock_owner',
);

/** One owner's records, locked against every other writer until commit. */
export class Workspace {
  readonly queries: Queries;
  readonly owner: Owner;
  /** Whether some picture's files are to go once the transaction commits. */
  condemned = false;
  readonly records: LoadedRecords;
  private readonly limits: Limits;

  private constructor(queries: Queries, owner: Owner, limits: Limits) {
    this.limits = limits;
    this.queries = queries;
    this.owner = owner;
    this.records = new LoadedRecords(queries, owner, limits.atOnce);
  }

  static async lock(
    queries: Queries,
    ownerId: string,
    limits: Limits,
  ): Promise<Workspace> {
    const [owner] = await lockOwner(queries, { ownerId });
    if (!owner) throw signedOut();
    return new Workspace(queries, owner, limits);
  }

  /** Runs pure rules on these edits, several times if they must load rows. */
  run<T>(edits: Edit[], rules: (source: RecordSource) => T): Promise<T> {
    const { records } = this;
    // Asking first for what the edits name saves a round.
    for (const change of edits.flatMap(edit => edit.changes)) {
      if (!('entity' in change)) continue;
      records.get(change.entity, change.id);
      const { references } = DEFINITIONS[change.entity];
      const filed = references.some(({ to }) => to === 'categories');
      if (filed && change.op === 'create') records.all('categories');
    }
    return records.loader.run(() => rules(records));
  }

  /** Stores the draft of these stamped edits, and gives the cursor after them. */
  async save(draft: Draft, edits: Edit[]): Promise<string> {
    const { queries, limits } = this;
    const owner = { ...this.owner, rowCounts: this.records.countsAfter(draft) };
    // Deleting a row that was never here also adds a line to the ledger.
    const grows = ENTITIES.some(
      entity =>
        draft.added(entity) > 0 ||
        draft
          .writesTo(entity)
          .some(
            ({ row, removed }) =>
              removed && !this.records.before(entity, row.id),
          ),
    );
    if (grows && owner.rowCounts.deleted > limits.deletedRecords) {
      const message = 'This account has made and deleted too many records';
      throw new EditError('limit', message);
    }
    const cursor = await saveDraft(queries, owner, draft, edits, limits);

    const { added, deleted, replaced } = this.changedPictures(draft);
    if (added.length > 0 && edits.some(one => one.replayed || one.recovered))
      await expectPictures(queries, owner.id, added, limits.pictures);
    if (replaced.length > 0) await startGrace(queries, owner.id, replaced);
    this.condemned =
      deleted.length > 0 &&
      (await condemnUnused(queries, owner.id, among(media.key, deleted)));
    return cursor;
  }

  /**
   * A deleted record's pictures go at once, and so do those that showed it.
   * One that was only replaced stays a while, for Undo.
   */
  private changedPictures(draft: Draft): ChangedPictures {
    const pictures: ChangedPictures = { added: [], deleted: [], replaced: [] };

    for (const entity of TABLE_ENTITIES) {
      const shown = DEFINITIONS[entity].picturesShow;
      const shownWent = shown && draft.writesTo(shown).some(one => one.removed);
      for (const { row, removed } of draft.writesTo(entity)) {
        const before = this.records.before(entity, row.id);
        const had = before ? mediaKeysOfRow(entity, before) : [];
        const has = mediaKeysOfRow(entity, row);
        const lost = had.filter(key => !has.includes(key));
        pictures.added.push(...has.filter(key => !had.includes(key)));
        if (removed) pictures.deleted.push(...had, ...has);
        else if (shownWent) pictures.deleted.push(...lost);
        else pictures.replaced.push(...lost);
      }
    }
    return pictures;
  }
}

export async function inWorkspace<T>(
  context: ServerContext,
  ownerId: string,
  work: (workspace: Workspace) => Promise<T>,
): Promise<T> {
  const { database, limits, writers } = context;
  // Waiting for the lock in the database would hold a connection meanwhile.
  const { result, condemned } = await writers.take(ownerId, () =>
    database.transaction(async queries => {
      const workspace = await Workspace.lock(queries, ownerId, limits);
      return { result: await work(workspace), condemned: workspace.condemned };
    }),
  );
  if (condemned) await context.media.removeCondemned(ownerId);
  return result;
}
