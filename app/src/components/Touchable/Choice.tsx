import type { ComponentProps, ReactElement } from 'react';

import { useServices } from '../../services';

import { Touchable } from './Touchable';

/** A touchable that chooses something, and so answers with a light tick. */
export function Choice({
  onPress,
  ...rest
}: ComponentProps<typeof Touchable>): ReactElement {
  const { haptics } = useServices();
  return (
    <Touchable
      {...rest}
      onPress={() => {
        haptics.select();
        onPress?.();
      }}
    />
  );
}
