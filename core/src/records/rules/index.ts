import type { Entity } from '../../schemas';

import { calendarRules, followUse } from './calendar';
import { categoryRules } from './categories';
import { chatMessageRules } from './chatMessages';
import { itemRules } from './items';
import { listRules } from './lists';
import { outfitRules } from './outfits';
import { reminderRules } from './reminders';
import type { Rules } from './types';
import { usageRules } from './uses';
import { valuePointRules } from './valuations';

export const RULES: { [E in Entity]?: Rules<E> } = {
  categories: categoryRules,
  items: itemRules,
  usageEvents: {
    ...usageRules,
    changed(step, use, isNew) {
      usageRules.changed?.(step, use, isNew);
      if (!isNew) followUse(step, use);
    },
  },
  valuePoints: valuePointRules,
  maintenanceEntries: { defaults: ({ today }) => ({ date: today }) },
  reminders: reminderRules,
  outfits: outfitRules,
  calendarEntries: calendarRules,
  lists: listRules,
  chatMessages: chatMessageRules,
};
