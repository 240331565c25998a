import { useMemo } from 'react';

import {
  type Evidence,
  type Exchange,
  exchangesOf,
  keepAnswer,
  nextMoment,
  questionsOf,
  summarise,
} from '@almirah/core/assistant';
import { create, remove } from '@almirah/core/records';
import {
  type ChatRequest,
  chatResponseSchema,
  MAX_HISTORY_TURNS,
} from '@almirah/core/schemas';

import { useAccount, useRequest, useRows, useSave } from '../../../hooks';

import { useEvidence } from './useEvidence';

export interface Conversation {
  exchanges: Exchange[];
  thinking: boolean;
  /** Why the last question has no answer. */
  failure: string | undefined;
  /** Resolves once the question is saved, to whether it was. */
  ask(question: string): Promise<boolean>;
  askAgain(question: string): void;
  stop(): void;
  clear(): Promise<boolean>;
}

/** Edits go up in a moment, but a queue of photos could take minutes. */
const SYNC_PATIENCE_MS = 2000;

function requestFor(
  question: string,
  exchanges: Exchange[],
  evidence: Evidence,
): ChatRequest {
  const history = exchanges
    .flatMap(each =>
      each.question && each.answer ? [each.question, each.answer] : [],
    )
    .slice(-MAX_HISTORY_TURNS)
    .map(({ role, text }) => ({ role, text }));
  return {
    question,
    history,
    today: evidence.home.today,
    locale: evidence.locale,
    summary: summarise(question, evidence, questionsOf(history)),
  };
}

export function useConversation(): Conversation {
  const account = useAccount();
  const save = useSave();
  const evidence = useEvidence();
  const messages = useRows('chatMessages');
  const exchanges = useMemo(() => exchangesOf(messages), [messages]);

  const answering = useRequest(async (signal, question: string) => {
    // The server answers from its own copy, which should have the latest edits.
    await Promise.race([
      account.syncNow(),
      new Promise<void>(resolve => setTimeout(resolve, SYNC_PATIENCE_MS)),
    ]);
    const answer = await account.api.post(
      '/ai/chat',
      requestFor(question, exchanges, evidence),
      chatResponseSchema,
      { signal },
    );
    const { items, chatMessages } = account.records().tables;
    const at = nextMoment(Object.values(chatMessages), Date.now());
    await account.save([keepAnswer(answer, items, at)]);
  });

  return {
    exchanges,
    thinking: answering.busy,
    failure: answering.error?.message,
    askAgain: answering.run,
    stop: answering.cancel,

    async ask(text) {
      const at = nextMoment(messages, Date.now());
      const saving = save([create('chatMessages', { role: 'user', text, at })]);
      void answering.run(text);
      const saved = await saving;
      if (!saved) answering.cancel();
      return saved;
    },

    clear() {
      answering.cancel();
      return save(messages.map(({ id }) => remove('chatMessages', id)));
    },
  };
}
