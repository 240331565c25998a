import { create } from '../records';
import {
  type Change,
  type ChatMessage,
  type ChatRequest,
  type ChatResponse,
  isOwned,
  type Item,
  MAX_QUESTION_LENGTH,
  type NextStep,
} from '../schemas';

/** The suggested questions. Each is understood by its words, like any other. */
export const CHIPS = [
  'Underused items',
  'Resale opportunities',
  'Replacement priorities',
  'High-value items',
  'Plan a purchase',
] as const;

/** The owner's side of a conversation, which is all that a follow-up leans on. */
export function questionsOf(history: ChatRequest['history'] = []): string[] {
  return history
    .filter(({ role }) => role === 'user')
    .map(({ text }) => text.slice(0, MAX_QUESTION_LENGTH));
}

/** A question that failed has no answer. */
export interface Exchange {
  id: string;
  question?: ChatMessage;
  answer?: ChatMessage;
}

export function exchangesOf(messages: readonly ChatMessage[]): Exchange[] {
  const inOrder = [...messages].sort(
    (a, b) => Date.parse(a.at) - Date.parse(b.at),
  );
  const exchanges: Exchange[] = [];
  for (const message of inOrder) {
    const { id, role } = message;
    const last = exchanges.at(-1);
    if (role === 'user') exchanges.push({ id, question: message });
    else if (last && !last.answer) last.answer = message;
    else exchanges.push({ id, answer: message });
  }
  return exchanges;
}

/** After every other message, even one from a phone whose clock runs fast. */
export function nextMoment(
  messages: readonly ChatMessage[],
  now: number,
): string {
  const moment = messages.reduce(
    (latest, { at }) => Math.max(latest, Date.parse(at) + 1),
    now,
  );
  return new Date(moment).toISOString();
}

/** An item may have been deleted while the answer was on its way. */
export function keepAnswer(
  answer: ChatResponse,
  items: Readonly<Record<string, Item>>,
  at: string,
): Change {
  return create('chatMessages', {
    ...answer,
    role: 'ai',
    at,
    itemRefs: answer.itemRefs.filter(id => items[id]),
    itemNotes: answer.itemNotes.filter(({ itemId }) => items[itemId]),
  });
}

const STEP_APPLIES: Record<NextStep, (item: Item) => boolean> = {
  sell: item => !item.sentimental && item.status !== 'for_sale',
  donate: item => !item.sentimental,
  store: item => item.status === 'active',
  insure: () => true,
};

/** Which of an answer's items a next step would still do something to. */
export function itemsForStep(step: NextStep, items: readonly Item[]): Item[] {
  return items.filter(isOwned).filter(STEP_APPLIES[step]);
}
