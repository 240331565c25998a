import type { Entity } from '../../schemas';

import { categoryRules } from './categories';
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
  usageEvents: usageRules,
  valuePoints: valuePointRules,
  maintenanceEntries: { defaults: ({ today }) => ({ date: today }) },
  reminders: reminderRules,
  outfits: outfitRules,
  lists: listRules,
  chatMessages: {
    defaults: ({ instant }) => ({ at: instant }),
    settle: (_step, message) => ({
      ...message,
      itemNotes: message.itemNotes.filter(({ itemId }) =>
        message.itemRefs.includes(itemId),
      ),
    }),
  },
};
