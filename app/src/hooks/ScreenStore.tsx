import {
  type ReactElement,
  type ReactNode,
  useLayoutEffect,
  useMemo,
} from 'react';
import { useIsFocused } from '@react-navigation/native';
import { configureStore, Tuple } from '@reduxjs/toolkit';
import { Provider } from 'react-redux';

import { useAccount } from './account';

/** Long enough for an edit to be sent and pulled back, so both draw as one. */
const QUIET_MS = 700;

/**
 * A screen's own view of the store. In front it follows every change. Behind
 * another it waits until changes pause, so that a tap redraws only what shows.
 */
export function ScreenStore({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const { store } = useAccount();
  const focused = useIsFocused();
  const view = useMemo(
    () =>
      configureStore({
        reducer: () => store.getState(),
        middleware: () => new Tuple(),
        devTools: false,
      }),
    [store],
  );

  useLayoutEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const catchUp = (): unknown => view.dispatch({ type: 'screen/caughtUp' });
    catchUp();
    const unsubscribe = store.subscribe(() => {
      clearTimeout(timer);
      if (focused) catchUp();
      else timer = setTimeout(catchUp, QUIET_MS);
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [focused, store, view]);

  return <Provider store={view}>{children}</Provider>;
}
