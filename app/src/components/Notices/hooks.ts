import { useCallback, useContext } from 'react';

import type { Action } from '../action';
import type { Question } from '../Dialog/Dialog';

import { type NoticeControls, NoticeControlsContext } from './context';

export function useNoticeControls(): NoticeControls {
  const controls = useContext(NoticeControlsContext);
  if (!controls) throw new Error('Toasts and dialogs need a DesignProvider');
  return controls;
}

type ShowToast = (
  message: string,
  options?: { undo?: () => unknown; action?: Action },
) => void;

export function useToast(): ShowToast {
  const { showToast } = useNoticeControls();
  return useCallback<ShowToast>(
    (message, { undo, action } = {}) =>
      showToast({
        message,
        action: undo ? { label: 'Undo', onPress: undo } : action,
      }),
    [showToast],
  );
}

/** Asks a question. The answer is null when the owner cancels. */
export function useAsk(): <T extends string>(
  question: Question<T>,
) => Promise<T | null> {
  const { showDialog } = useNoticeControls();
  return useCallback(
    <T extends string>(question: Question<T>) =>
      new Promise<T | null>(resolve =>
        showDialog({
          ...question,
          onAnswer: value => resolve(value as T | null),
        }),
      ),
    [showDialog],
  );
}

interface Confirmation extends Omit<Question, 'choices'> {
  /** The verb on the button that goes ahead. */
  action: string;
  destructive?: boolean;
}

export function useConfirm(): (question: Confirmation) => Promise<boolean> {
  const ask = useAsk();
  return useCallback(
    async ({ action, destructive, ...question }) => {
      const choices = [{ value: action, label: action, destructive }];
      return (await ask({ ...question, choices })) !== null;
    },
    [ask],
  );
}
