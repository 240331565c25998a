import type { Rules } from './types';

export const chatMessageRules: Rules<'chatMessages'> = {
  // An answer's amounts keep their currency, whatever the item's becomes.
  prepare({ draft }, change) {
    const itemNotes = change.fields.itemNotes?.map(note => {
      const item = draft.get('items', note.itemId);
      return item ? { currency: item.currency, ...note } : note;
    });
    return itemNotes
      ? { ...change, fields: { ...change.fields, itemNotes } }
      : change;
  },

  defaults: ({ instant }) => ({ at: instant }),

  settle: (_step, message) => ({
    ...message,
    itemNotes: message.itemNotes.filter(({ itemId }) =>
      message.itemRefs.includes(itemId),
    ),
    looks: message.looks.filter(({ itemIds }) =>
      itemIds.every(id => message.itemRefs.includes(id)),
    ),
  }),
};
