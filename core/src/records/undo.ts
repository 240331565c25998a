import {
  type Change,
  type Entity,
  settingsSchema,
  TABLE_ENTITIES,
} from '../schemas';

import { create, remove } from './changes';
import { diff } from './diff';
import type { Draft } from './draft';
import { changedKeys } from './merges';
import type { RecordSource } from './source';

/** The changes that take a draft's settings and tables back to its source's. */
export function undoOf(source: RecordSource, draft: Draft): Change[] {
  const rows = TABLE_ENTITIES.flatMap(entity =>
    draft.writesTo<Entity>(entity).flatMap(({ row, removed }) => {
      const before = source.get<Entity>(entity, row.id);
      if (!before) return removed ? [] : remove(entity, row.id);
      const change = removed
        ? create<Entity>(entity, before, row.id)
        : diff<Entity>(entity, row, before);
      return (change as Change | null) ?? [];
    }),
  );
  if (draft.user === source.user) return rows;
  const fields = changedKeys(draft.user, settingsSchema.parse(source.user));
  return [{ op: 'settings', fields }, ...rows];
}
