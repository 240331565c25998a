import { mapValues } from 'es-toolkit/object';

import type { ChatMessage, ItemList } from '../../schemas';

import type { Replica } from './replica';

/**
 * Release 1.0.0 left completed lists and the assistant's answers to read some
 * facts from the live records. This gives them their own copies.
 */
export function keepWhatWasShown(replica: Replica): Replica {
  const { items, categories, lists, chatMessages } = replica.tables;
  const starters = Object.values(categories).filter(({ kind }) => kind);

  const withFacts = (list: ItemList): ItemList => ({
    ...list,
    entries: list.entries.map(entry => {
      const { frozen, itemId } = entry;
      if (!frozen) return entry;
      const { photoKeys = [], replacementConfidence } = items[itemId] ?? {};
      const facts = {
        categoryKind:
          starters.find(({ name }) => name === frozen.category)?.kind ?? null,
        photoKeys: list.type === 'moving' ? [] : photoKeys.slice(0, 1),
        replacementIsEstimate:
          frozen.replacementCostMinor === null || !!replacementConfidence,
      };
      return { ...entry, frozen: { ...frozen, ...facts } };
    }),
  });

  const withCurrencies = (message: ChatMessage): ChatMessage => ({
    ...message,
    itemNotes: message.itemNotes.map(note => ({
      ...note,
      currency: items[note.itemId]?.currency,
    })),
  });

  const tables = {
    ...replica.tables,
    lists: mapValues(lists, withFacts),
    chatMessages: mapValues(chatMessages, withCurrencies),
  };
  return { ...replica, tables };
}
