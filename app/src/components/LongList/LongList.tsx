import { type ReactElement, useEffect, useRef, useState } from 'react';
import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';

import { Cell, IsSettled } from './Cell';

interface Props<T> extends FlashListProps<T> {
  /** What the rows answer, such as a search. A new one starts again from the top. */
  question?: unknown;
}

/** Anchoring to a row would hide those that arrive above it. */
const UNANCHORED = { disabled: true };

const DRAW_DISTANCE = 250;
/** More than a screen holds. FlashList finds a place for every row that it is given. */
const FIRST_ROWS = 120;
/** Time for the first rows' pictures to arrive, or for the next letter to be typed. */
const SETTLING_MS = 250;

function useSettled(question: unknown): boolean {
  const [settled, settle] = useState<{ question: unknown }>();
  useEffect(() => {
    const timer = setTimeout(() => settle({ question }), SETTLING_MS);
    return () => clearTimeout(timer);
  }, [question]);
  return settled !== undefined && settled.question === question;
}

/**
 * A list that draws only the rows in view, and then those just beyond. FlashList
 * records its rows while it renders, so never give it data in a transition or as
 * a deferred value: React may abandon that render.
 */
export function LongList<T>({ question, ...props }: Props<T>): ReactElement {
  const list = useRef<FlashListRef<T>>(null);
  const answered = useRef(question);
  useEffect(() => {
    if (answered.current === question) return;
    answered.current = question;
    list.current?.scrollToTop({ animated: false });
  }, [question]);

  const isSettled = useSettled(question);
  const whileSettling = !isSettled && {
    data: props.data?.slice(0, FIRST_ROWS),
    drawDistance: 0,
  };
  return (
    <IsSettled value={isSettled}>
      <FlashList
        ref={list}
        CellRendererComponent={Cell}
        maintainVisibleContentPosition={UNANCHORED}
        keyboardShouldPersistTaps="handled"
        drawDistance={DRAW_DISTANCE}
        {...props}
        {...whileSettling}
      />
    </IsSettled>
  );
}
