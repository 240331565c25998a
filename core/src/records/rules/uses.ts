import type { Day } from '../../basics/dates';
import { saveRow } from '../step';

import type { Rules } from './types';

const middayOf = (day: Day): string => `${day}T12:00:00.000Z`;

export const usageRules: Rules<'usageEvents'> = {
  defaults: ({ today, instant }, { day = today }) => ({
    day,
    at: day === today ? instant : middayOf(day),
  }),

  settle: (_step, use, before) =>
    use.at === before?.at && use.day !== before.day
      ? { ...use, at: middayOf(use.day) }
      : use,

  changed(step, use, isNew) {
    const item = step.draft.get('items', use.itemId);
    if (!item) return;

    // A new use only adds to the tally. Any other change counts them afresh.
    const uses = isNew
      ? [use]
      : step.draft.referring('usageEvents', 'items', item.id);
    const useCount = uses.length + (isNew ? item.useCount : 0);
    let lastUsedAt = isNew ? item.lastUsedAt : null;
    for (const { at } of uses) {
      if (lastUsedAt === null || at > lastUsedAt) lastUsedAt = at;
    }
    if (item.useCount !== useCount || item.lastUsedAt !== lastUsedAt) {
      saveRow(step, 'items', { ...item, useCount, lastUsedAt });
    }
  },
};
