import type { ReactElement } from 'react';

import { Badge, Touchable, useToast } from '..';

export default { title: 'Touchable' };

export function AroundAnything(): ReactElement {
  const toast = useToast();

  return (
    <Touchable label="About book value" onPress={() => toast('Pressed')}>
      <Badge label="Book value" icon="information-outline" />
    </Touchable>
  );
}
