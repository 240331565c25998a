import { mapValues } from 'es-toolkit/object';

import type { Replica } from './replica';

/** Release 1.0.0 left a plan as it was when its outfit changed before its day. */
export function catchUpPlans(replica: Replica): Replica {
  const { tables } = replica;
  const calendarEntries = mapValues(tables.calendarEntries, entry => {
    const outfit = tables.outfits[entry.outfitId ?? ''];
    const isBehind =
      outfit &&
      entry.state === 'planned' &&
      entry.updatedAt < outfit.updatedAt &&
      entry.date >= outfit.updatedAt.slice(0, 10);
    return isBehind ? { ...entry, itemIds: outfit.itemIds } : entry;
  });
  return { ...replica, tables: { ...tables, calendarEntries } };
}
