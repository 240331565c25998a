import { and, eq } from 'drizzle-orm';

import {
  type Clocks,
  type Draft,
  type Presence,
  type RecordSource,
  ReferenceIndex,
} from '@almirah/core/records';
import {
  ENTITIES,
  type Entity,
  isTableEntity,
  type Row,
  type User,
  type ValuePoint,
} from '@almirah/core/schemas';

import type { Queries } from '../db/database';
import { ledger, media, type RowCounts } from '../db/schema';
import { among, given, statement } from '../db/sql';
import type { Bounds } from '../fairness/largeWork';

import { Loader } from './loader';
import {
  type Owner,
  type Selection,
  selectRows,
  tableOf,
  userOf,
} from './rows';

const selectLines = statement(queries => {
  const { ownerId, id, entity, clocks, deletedAt, mergedInto } = ledger;
  return queries
    .select({ id, entity, clocks, deletedAt, mergedInto })
    .from(ledger)
    .where(and(eq(ownerId, given('ownerId')), among(id)));
});

type LedgerLine = Awaited<ReturnType<typeof selectLines>>[number];

const selectPictures = statement(queries =>
  queries
    .select({ key: media.key, state: media.state, isPdf: media.isPdf })
    .from(media)
    .where(and(eq(media.ownerId, given('ownerId')), among(media.key))),
);

/** An owner's records, read by the rules as if they were all in memory. */
export class LoadedRecords implements RecordSource {
  readonly user: User;
  readonly settingsClocks: Clocks;
  readonly loader: Loader;

  private readonly queries: Queries;
  private readonly rows = new Map<Entity, Map<string, Row>>();
  private readonly counts: RowCounts;
  private readonly index = new ReferenceIndex();
  private readonly lines = new Map<string, LedgerLine>();
  private readonly pictures = new Map<string, Presence>();
  private readonly left: Bounds;

  constructor(queries: Queries, owner: Owner, bounds: Bounds) {
    this.loader = new Loader(bounds.milliseconds);
    this.left = { ...bounds };
    this.queries = queries;
    this.user = userOf(owner);
    this.settingsClocks = owner.settingsClocks;
    this.counts = { ...owner.rowCounts };
  }

  count(entity: Entity): number {
    if (!(entity in this.counts)) {
      this.loader.has(`count ${entity}`, entity, async () => {
        const table = tableOf(entity);
        const own = eq(table.ownerId, this.user.id);
        this.counts[entity] = await this.queries.$count(table, own);
      });
    }
    return this.counts[entity] ?? 0;
  }

  get<E extends Entity>(entity: E, id: string): Row<E> | undefined {
    const row = this.before(entity, id);
    if (row) return row;

    this.hasLine(id);
    this.loader.has(`${entity} by id`, id, async ids => {
      const wanted = ids.filter(one => this.mayExist(entity, one));
      if (wanted.length === 0) return;
      await this.load(entity, { by: 'id', ids: wanted });
    });
    return undefined;
  }

  referring<E extends Entity>(entity: E, target: Entity, id: string): Row<E>[] {
    this.loader.has(`${entity} by ${target}`, id, ids =>
      this.load(entity, { by: target, ids }),
    );
    return this.indexed(entity, target, id);
  }

  all<E extends 'categories' | 'rooms' | 'items'>(entity: E): Row<E>[] {
    this.loader.has(`all ${entity}`, entity, () =>
      this.load(entity, { by: 'owner' }),
    );
    return [...(this.rows.get(entity)?.values() ?? [])] as Row<E>[];
  }

  estimates(itemId: string): ValuePoint[] {
    this.loader.has('estimates', itemId, ids =>
      this.load('valuePoints', { by: 'estimates', ids }),
    );
    return this.indexed('valuePoints', 'items', itemId).filter(
      point => point.source !== 'depreciation',
    );
  }

  clocks(entity: Entity, id: string): Clocks | undefined {
    if (!this.hasLine(id)) return undefined;
    return this.lines.get(entity + id)?.clocks ?? undefined;
  }

  mergedInto(entity: Entity, id: string): string | undefined {
    if (!this.hasLine(id)) return undefined;
    return this.lines.get(entity + id)?.mergedInto ?? undefined;
  }

  // Until these two are loaded, they give the answer that lets the rules go on
  // and ask for the rest in the same round.

  deletedAt(entity: Entity, id: string): number | null {
    if (!this.hasLine(id)) return 0;
    return this.lines.get(entity + id)?.deletedAt ?? null;
  }

  picture(key: string): Presence {
    const load = (keys: string[]): Promise<void> => this.loadPictures(keys);
    if (!this.loader.has('pictures', key, load)) return 'present';
    return this.pictures.get(key) ?? 'unknown';
  }

  /** Spares the look-up of an id that the server has just made. */
  knowUnused(id: string): void {
    this.loader.markLoaded('ledger', [id]);
  }

  /** A row as it stood before the edits, if they read it. */
  before<E extends Entity>(entity: E, id: string): Row<E> | undefined {
    return this.rows.get(entity)?.get(id) as Row<E> | undefined;
  }

  /** The counts that are known, as they stand once a draft is stored. */
  countsAfter(draft: Draft): RowCounts & { deleted: number } {
    const counts = { deleted: 0, ...this.counts };
    for (const entity of ENTITIES) {
      const count = counts[entity];
      if (count !== undefined) counts[entity] = count + draft.added(entity);
      counts.deleted += draft
        .writesTo(entity)
        .filter(one => one.removed).length;
    }
    return counts;
  }

  private indexed<E extends Entity>(
    entity: E,
    target: Entity,
    id: string,
  ): Row<E>[] {
    const ids = this.index.find(entity, target, id);
    return ids.flatMap(rowId => this.before(entity, rowId) ?? []);
  }

  /** Saves a query for a new id, once the ledger is known not to have it. */
  private mayExist(entity: Entity, id: string): boolean {
    if (!isTableEntity(entity) || !this.hasLine(id)) return true;
    return this.lines.has(entity + id);
  }

  private hasLine(id: string): boolean {
    return this.loader.has('ledger', id, async ids => {
      const lines = await selectLines(this.queries, {
        ownerId: this.user.id,
        ids,
      });
      for (const line of lines) this.lines.set(line.entity + line.id, line);
    });
  }

  private async load(entity: Entity, selection: Selection): Promise<void> {
    const rows = await selectRows(
      this.queries,
      this.user.id,
      entity,
      selection,
      this.left,
    );
    this.left.rows -= rows.length;
    const loaded = this.rows.get(entity) ?? new Map<string, Row>();
    this.rows.set(entity, loaded);
    for (const row of rows) {
      loaded.set(row.id, row);
      this.index.add(entity, row);
    }
  }

  private async loadPictures(keys: string[]): Promise<void> {
    const pictures = await selectPictures(this.queries, {
      ownerId: this.user.id,
      ids: keys,
    });
    for (const { key, state, isPdf } of pictures) {
      if (state === 'writing') continue;
      const stored = isPdf ? 'pdf' : 'present';
      this.pictures.set(key, state === 'stored' ? stored : 'deleted');
    }
  }
}
