import { saveRow } from '../step';

import type { Rules } from './types';

export const usageRules: Rules<'usageEvents'> = {
  defaults: ({ today, instant }, { day = today }) => ({
    day,
    at: day === today ? instant : `${day}T12:00:00.000Z`,
  }),

  changed(step, { itemId }) {
    const item = step.draft.get('items', itemId);
    if (!item) return;

    const uses = step.draft.referring('usageEvents', 'items', itemId);
    let lastUsedAt: string | null = null;
    for (const { at } of uses) {
      if (lastUsedAt === null || at > lastUsedAt) lastUsedAt = at;
    }
    if (item.useCount !== uses.length || item.lastUsedAt !== lastUsedAt) {
      saveRow(step, 'items', { ...item, useCount: uses.length, lastUsedAt });
    }
  },
};
