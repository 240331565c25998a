import type { Entity, Row, User, ValuePoint } from '../schemas';

import type { Clocks } from './clocks';
import { byDayThenTime } from './history';
import { ReferenceIndex, referredIds } from './referenceIndex';
import type { Presence, RecordSource } from './source';

export interface Write<E extends Entity = Entity> {
  entity: E;
  /** The row as written, or as it last stood when it is `removed`. */
  row: Row<E>;
  removed: boolean;
  /** The row of the same name that a removed one has joined. */
  mergedInto?: string;
  clocks: Clocks;
  at: number;
}

/** Writes laid over a source, which stays as it was. Reads see both. */
export class Draft implements RecordSource {
  user: User;
  settingsClocks: Clocks;
  private readonly writes = new Map<Entity, Map<string, Write>>();
  private readonly source: RecordSource;
  private readonly index = new ReferenceIndex();
  private readonly growth = new Map<Entity, number>();

  constructor(source: RecordSource) {
    this.source = source;
    this.user = source.user;
    this.settingsClocks = source.settingsClocks;
  }

  count(entity: Entity): number {
    return this.source.count(entity) + this.added(entity);
  }

  /** How many more rows it holds than its source. */
  added(entity: Entity): number {
    return this.growth.get(entity) ?? 0;
  }

  get<E extends Entity>(
    entity: E,
    id: string,
    itemId?: string,
  ): Row<E> | undefined {
    const write = this.writeOf(entity, id);
    if (!write) return this.source.get(entity, id, itemId);
    return write.removed ? undefined : write.row;
  }

  referring<E extends Entity>(entity: E, target: Entity, id: string): Row<E>[] {
    const rows = this.source.referring(entity, target, id);
    return this.overlay(entity, rows, target, id);
  }

  all<E extends 'categories' | 'rooms' | 'items'>(entity: E): Row<E>[] {
    const rows = this.source
      .all(entity)
      .filter(row => !this.writeOf(entity, row.id));
    for (const write of this.writesTo(entity)) {
      if (!write.removed) rows.push(write.row);
    }
    return rows;
  }

  estimates(itemId: string): ValuePoint[] {
    const points = this.source.estimates(itemId);
    return this.overlay('valuePoints', points, 'items', itemId)
      .filter(point => point.source !== 'depreciation')
      .sort(byDayThenTime);
  }

  clocks(entity: Entity, id: string): Clocks | undefined {
    return this.writeOf(entity, id)?.clocks ?? this.source.clocks(entity, id);
  }

  deletedAt(entity: Entity, id: string): number | null {
    return this.writeOf(entity, id)?.at ?? this.source.deletedAt(entity, id);
  }

  mergedInto(entity: Entity, id: string): string | undefined {
    const write = this.writeOf(entity, id);
    return write ? write.mergedInto : this.source.mergedInto(entity, id);
  }

  picture(key: string): Presence {
    return this.source.picture(key);
  }

  write<E extends Entity>(write: Write<E>): void {
    const { entity, row, removed } = write;
    const added = Number(!removed) - Number(!!this.get(entity, row.id));
    this.growth.set(entity, this.added(entity) + added);
    const writes = this.writes.get(entity) ?? new Map<string, Write>();
    this.writes.set(entity, writes.set(row.id, write));
    if (!removed) this.index.add(entity, row);
  }

  writesTo<E extends Entity>(entity: E): Write<E>[] {
    return Array.from(this.writes.get(entity)?.values() ?? []) as Write<E>[];
  }

  /** Takes over the writes of a draft that was laid over this one. */
  absorb(draft: Draft): void {
    this.user = draft.user;
    this.settingsClocks = draft.settingsClocks;
    draft.writes.forEach(writes => writes.forEach(write => this.write(write)));
  }

  private writeOf<E extends Entity>(
    entity: E,
    id: string,
  ): Write<E> | undefined {
    return this.writes.get(entity)?.get(id) as Write<E> | undefined;
  }

  private overlay<E extends Entity>(
    entity: E,
    sourceRows: Row<E>[],
    target: Entity,
    id: string,
  ): Row<E>[] {
    const rows = sourceRows.filter(row => !this.writeOf(entity, row.id));
    for (const writtenId of this.index.find(entity, target, id)) {
      const row = this.get(entity, writtenId);
      if (row && referredIds(entity, row, target).includes(id)) rows.push(row);
    }
    return rows;
  }
}
