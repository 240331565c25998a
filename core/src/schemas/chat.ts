import { z } from 'zod';

import {
  amountMinor,
  currency,
  id,
  instant,
  recordFields,
  text,
} from './fields';
import { OCCASIONS } from './garment';
import { MAX_ITEMS } from './item';
import { MAX_PIECES } from './outfit';

export const MAX_ANSWER_LENGTH = 8000;
export const MAX_CAPTION_LENGTH = 200;
export const MAX_ANSWER_LOOKS = 8;
const MAX_SUGGESTIONS = 5;

/** Who made a result. Screens say it in plain words. */
export const aiSource = z.enum(['built-in', 'model', 'stand-in']);
export type AiSource = z.infer<typeof aiSource>;

/** What an answer says beside one of its linked items. */
const itemNoteSchema = z.object({
  itemId: id,
  caption: text(MAX_CAPTION_LENGTH),
  amountMinor: amountMinor.nullable(),
  /** Left out, it becomes the item's at the time. */
  currency: currency.optional(),
  amountLabel: text(40).nullable(),
});
export type ItemNote = z.infer<typeof itemNoteSchema>;

/** A look that an answer pictures. Its pieces are among the answer's `itemRefs`. */
const answerLookSchema = z.object({
  itemIds: z.array(id).max(MAX_PIECES),
  reason: text(MAX_CAPTION_LENGTH),
  occasion: z.enum(OCCASIONS),
});

export const NEXT_STEPS = ['donate', 'sell', 'store', 'insure'] as const;
export type NextStep = (typeof NEXT_STEPS)[number];

export const chatMessageSchema = z.object({
  ...recordFields,
  role: z.enum(['user', 'ai']),
  text: text(MAX_ANSWER_LENGTH),
  itemRefs: z.array(id).max(200),
  itemNotes: z.array(itemNoteSchema).max(200),
  nextSteps: z.array(z.enum(NEXT_STEPS)).max(NEXT_STEPS.length),
  /** The matches beyond those linked, for a next step to act on. Some may be gone. */
  moreRefs: z.array(id).max(MAX_ITEMS),
  looks: z.array(answerLookSchema).max(MAX_ANSWER_LOOKS),
  /** Questions to tap. */
  suggestions: z.array(text(MAX_CAPTION_LENGTH)).max(MAX_SUGGESTIONS),
  source: aiSource.nullable(),
  at: instant,
});
export type ChatMessage = z.infer<typeof chatMessageSchema>;
