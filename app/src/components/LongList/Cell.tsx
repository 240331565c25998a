import {
  createContext,
  type ReactElement,
  useContext,
  useDeferredValue,
  useLayoutEffect,
  useRef,
} from 'react';
import { View, type ViewProps } from 'react-native';
import { useFlashListContext } from '@shopify/flash-list';

export const IsSettled = createContext(true);

export function Cell({
  index,
  onLayout,
  children,
  ...view
}: ViewProps & { index: number }): ReactElement {
  // A row's size can arrive after the row has gone, and FlashList then throws.
  const report = useRef(onLayout);
  useLayoutEffect(() => {
    report.current = onLayout;
    return () => void (report.current = undefined);
  }, [onLayout]);

  const list = useFlashListContext()?.getRef();
  const canWait =
    !useContext(IsSettled) &&
    list &&
    index > list.computeVisibleIndices().endIndex;
  const lagging = useDeferredValue(children);

  return (
    <View {...view} onLayout={event => report.current?.(event)}>
      {canWait ? lagging : children}
    </View>
  );
}
