import {
  type ReactElement,
  type Ref,
  useCallback,
  useDeferredValue,
  useEffect,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import { View, type ViewProps } from 'react-native';
import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';

export type LongListRef<T> = FlashListRef<T>;

/** Anchoring to a row would hide those that arrive above it. */
const UNANCHORED = { disabled: true };

const DRAW_DISTANCE = 250;
/** More than a screen holds. FlashList finds a place for every row that it is given. */
const FIRST_ROWS = 120;
/** Time for the first rows' pictures to arrive, but not for a hand to scroll. */
const SETTLING_MS = 100;

/** Whether rows beyond the screen may be drawn yet, and what to call once the first show. */
function useSettled(): [boolean, () => void] {
  const [isSettled, setSettled] = useState(false);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timer.current), []);
  const onLoad = useCallback(() => {
    timer.current = setTimeout(() => setSettled(true), SETTLING_MS);
  }, []);
  return [isSettled, onLoad];
}

/** The value, except in a background render, where it waits for the commit. */
function useCommitted<T>(value: T): T {
  // Only a background render is given a deferred value at once.
  const inBackground = useDeferredValue(value) === value;
  const [committed, commit] = useState(value);
  useLayoutEffect(() => commit(value), [value]);
  return inBackground ? committed : value;
}

/** A row's size can arrive after the row has gone, and FlashList then throws. */
function Cell({ onLayout, ...view }: ViewProps): ReactElement {
  const report = useRef(onLayout);
  useLayoutEffect(() => {
    report.current = onLayout;
    return () => void (report.current = undefined);
  }, [onLayout]);
  return <View {...view} onLayout={event => report.current?.(event)} />;
}

/**
 * A list that draws only the rows in view. FlashList records its rows while it
 * renders, so after a render that React abandons it would ask for rows that are
 * not there. It is therefore kept out of any render that can be abandoned.
 */
export function LongList<T>(
  props: Omit<FlashListProps<T>, 'onLoad'> & { ref?: Ref<LongListRef<T>> },
): ReactElement {
  const committed = useCommitted(props);
  const [isSettled, onLoad] = useSettled();
  return useMemo(
    () => (
      <FlashList
        CellRendererComponent={Cell}
        maintainVisibleContentPosition={UNANCHORED}
        keyboardShouldPersistTaps="handled"
        drawDistance={DRAW_DISTANCE}
        {...committed}
        onLoad={onLoad}
        {...(!isSettled && {
          drawDistance: 0,
          data: committed.data?.slice(0, FIRST_ROWS),
        })}
      />
    ),
    [committed, isSettled, onLoad],
  );
}
