import type { Day } from '../../basics/dates';
import type { UsageEvent } from '../../schemas';
import { usageEventId } from '../ids';
import { addRow, dropRow, recordFields, saveRow, type Step } from '../step';

import { checkDay } from './dates';
import type { Rules } from './types';

/** An instant that falls on the day from Hawaii to New Zealand. */
const middayOf = (day: Day): string => `${day}T10:00:00.000Z`;

function timeOfUse({ today, instant }: Step, day: Day): string {
  return day === today ? instant : middayOf(day);
}

export const usageRules: Rules<'usageEvents'> = {
  defaults: (step, { day = step.today }) => ({ day, at: timeOfUse(step, day) }),

  settle(step, use, before) {
    if (use.day !== before?.day || use.itemId !== before.itemId)
      checkDay(step, 'day', use.day, step.draft.get('items', use.itemId));
    return use.at === before?.at && use.day !== before.day
      ? { ...use, at: middayOf(use.day) }
      : use;
  },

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

export function usageOn(
  step: Step,
  itemId: string,
  day: Day,
): UsageEvent | undefined {
  return step.draft.get('usageEvents', usageEventId(itemId, day), itemId);
}

/** Logs a use that follows from another record, by the same rules as any. */
export function addUse(step: Step, itemId: string, day: Day): void {
  const fields = { itemId, day, at: timeOfUse(step, day) };
  const made = { ...recordFields(step, usageEventId(itemId, day)), ...fields };
  const use = usageRules.settle?.(step, made, undefined, fields) ?? made;
  addRow(step, 'usageEvents', use);
  usageRules.changed?.(step, use, true);
}

export function dropUse(step: Step, itemId: string, day: Day): void {
  const use = usageOn(step, itemId, day);
  if (!use) return;
  dropRow(step, 'usageEvents', use);
  usageRules.changed?.(step, use, false);
}
