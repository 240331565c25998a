import { useMemo } from 'react';

import {
  answerQuestion,
  type Exchange,
  exchangesOf,
  keepAnswer,
  nextMoment,
  questionsOf,
  summarise,
} from '@almirah/core/assistant';
import { create, remove } from '@almirah/core/records';
import {
  type Change,
  type ChatRequest,
  type ChatResponse,
  chatResponseSchema,
  MAX_HISTORY_TURNS,
} from '@almirah/core/schemas';

import {
  useAccount,
  useCapabilities,
  useRequest,
  useRows,
  useSave,
} from '../../../hooks';

import { useEvidence } from './useEvidence';
import { usePreparation } from './usePreparation';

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

function historyOf(exchanges: Exchange[]): ChatRequest['history'] {
  return exchanges
    .flatMap(each =>
      each.question && each.answer ? [each.question, each.answer] : [],
    )
    .slice(-MAX_HISTORY_TURNS)
    .map(({ role, text }) => ({ role, text }));
}

export function useConversation(): Conversation {
  const account = useAccount();
  const save = useSave();
  const { textModel } = useCapabilities();
  const evidence = useEvidence();
  usePreparation(evidence);
  const messages = useRows('chatMessages');
  const exchanges = useMemo(() => exchangesOf(messages), [messages]);
  const history = historyOf(exchanges);
  const earlier = questionsOf(history);

  function kept(answer: ChatResponse, notBefore: number): Change {
    const { items, chatMessages } = account.records().tables;
    const at = nextMoment(Object.values(chatMessages), notBefore);
    return keepAnswer(answer, items, at);
  }

  const model = useRequest(async (signal, question: string) => {
    // The server checks the items against its copy, which should have the latest edits.
    await Promise.race([
      account.syncNow(),
      new Promise<void>(resolve => setTimeout(resolve, SYNC_PATIENCE_MS)),
    ]);
    const request: ChatRequest = {
      question,
      history,
      today: evidence.home.today,
      locale: evidence.locale,
      summary: summarise(question, evidence, earlier),
    };
    const answer = await account.api.post(
      '/ai/chat',
      request,
      chatResponseSchema,
      { signal },
    );
    await account.save([kept(answer, Date.now())]);
  });

  /** `unsaved` has the question, if it is new: it is saved and drawn with its answer. */
  async function answer(
    question: string,
    askedAt: number,
    unsaved: Change[] = [],
  ): Promise<boolean> {
    const { reply, isExact } = answerQuestion(question, evidence, earlier);
    if (isExact || !textModel) {
      model.cancel();
      const own = kept({ ...reply, source: 'built-in' }, askedAt + 1);
      return save([...unsaved, own]);
    }
    const saving = unsaved.length === 0 || save(unsaved);
    void model.run(question);
    const saved = await saving;
    if (!saved) model.cancel();
    return saved;
  }

  return {
    exchanges,
    thinking: model.busy,
    failure: model.error?.message,
    askAgain: question => answer(question, Date.now()),
    stop: model.cancel,

    ask(text) {
      const at = nextMoment(messages, Date.now());
      const asked = create('chatMessages', { role: 'user', text, at });
      return answer(text, Date.parse(at), [asked]);
    },

    clear() {
      model.cancel();
      return save(messages.map(({ id }) => remove('chatMessages', id)));
    },
  };
}
