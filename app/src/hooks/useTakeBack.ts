import { useRef } from 'react';

/** A little longer than either platform's double tap. */
const DOUBLE_TAP_MS = 400;

/**
 * The press of a button that does something or, once it is done, takes it back.
 * The second half of a double tap does not take it back.
 */
export function useTakeBack(
  isDone: boolean,
  act: () => unknown,
  takeBack: () => unknown,
): () => void {
  const actedAt = useRef(0);
  return () => {
    if (!isDone) {
      actedAt.current = Date.now();
      act();
    } else if (Math.abs(Date.now() - actedAt.current) > DOUBLE_TAP_MS) {
      takeBack();
    }
  };
}
