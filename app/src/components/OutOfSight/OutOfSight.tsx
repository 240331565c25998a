import { type ReactNode, useDeferredValue } from 'react';

interface Props {
  /** Draws the children at once. */
  inSight?: boolean;
  children: ReactNode;
}

/** For what starts beyond the screen's edge: it is drawn just after the rest shows. */
export function OutOfSight({ inSight = false, children }: Props): ReactNode {
  return useDeferredValue(true, inSight) || inSight ? children : null;
}
