import {
  type ReactElement,
  type Ref,
  useDeferredValue,
  useLayoutEffect,
  useMemo,
  useState,
} from 'react';
import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';

export type LongListRef<T> = FlashListRef<T>;

/** Anchoring to a row would hide those that arrive above it. */
const UNANCHORED = { disabled: true };

/** The value, except in a background render, where it waits for the commit. */
function useCommitted<T>(value: T): T {
  // Only a background render is given a deferred value at once.
  const inBackground = useDeferredValue(value) === value;
  const [committed, commit] = useState(value);
  useLayoutEffect(() => commit(value), [value]);
  return inBackground ? committed : value;
}

/**
 * A list that draws only the rows in view. FlashList records its rows while it
 * renders, so after a render that React abandons it would ask for rows that are
 * not there. It is therefore kept out of any render that can be abandoned.
 */
export function LongList<T>(
  props: FlashListProps<T> & { ref?: Ref<LongListRef<T>> },
): ReactElement {
  const committed = useCommitted(props);
  return useMemo(
    () => (
      <FlashList
        maintainVisibleContentPosition={UNANCHORED}
        keyboardShouldPersistTaps="handled"
        {...committed}
      />
    ),
    [committed],
  );
}
