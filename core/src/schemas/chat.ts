import { z } from 'zod';

import {
  amountMinor,
  currency,
  id,
  instant,
  recordFields,
  text,
} from './fields';

/** Who made a result. Screens say it in plain words. */
export const aiSource = z.enum(['built-in', 'model', 'stand-in']);
export type AiSource = z.infer<typeof aiSource>;

/** What an answer says beside one of its linked items. */
const itemNoteSchema = z.object({
  itemId: id,
  caption: text(200),
  amountMinor: amountMinor.nullable(),
  /** Left out, it becomes the item's at the time. */
  currency: currency.optional(),
  amountLabel: text(40).nullable(),
});
export type ItemNote = z.infer<typeof itemNoteSchema>;

export const NEXT_STEPS = ['donate', 'sell', 'store', 'insure'] as const;
export type NextStep = (typeof NEXT_STEPS)[number];

export const chatMessageSchema = z.object({
  ...recordFields,
  role: z.enum(['user', 'ai']),
  text: text(8000),
  itemRefs: z.array(id).max(200),
  itemNotes: z.array(itemNoteSchema).max(200),
  nextSteps: z.array(z.enum(NEXT_STEPS)).max(NEXT_STEPS.length),
  source: aiSource.nullable(),
  at: instant,
});
export type ChatMessage = z.infer<typeof chatMessageSchema>;
