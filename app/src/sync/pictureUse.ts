import {
  mediaKeysOf,
  mediaKeysOfRow,
  TABLE_ENTITIES,
} from '@almirah/core/records';
import type { Edit } from '@almirah/core/schemas';

import type { State } from '../store';

export function picturesInUse({ records, photos }: State): Set<string> {
  return new Set([
    ...Object.keys(photos),
    ...records.queue.flatMap(({ edit }) => mediaKeysOf(edit)),
    ...TABLE_ENTITIES.flatMap(entity =>
      Object.values(records.current.tables[entity]).flatMap(row =>
        mediaKeysOfRow(entity, row),
      ),
    ),
  ]);
}

/** The edit with a photo or a paper taken out of every list that names it. */
export function withoutPhoto(edit: Edit, key: string): Edit {
  if (!mediaKeysOf(edit).includes(key)) return edit;
  return JSON.parse(JSON.stringify(edit), (_name, value: unknown) =>
    Array.isArray(value)
      ? value.filter(entry => (entry?.key ?? entry) !== key)
      : value,
  ) as Edit;
}
