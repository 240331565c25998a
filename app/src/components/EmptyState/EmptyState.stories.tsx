import type { ReactElement } from 'react';

import { Card, EmptyState, useToast } from '..';

export default { title: 'EmptyState' };

export function WithNextStep(): ReactElement {
  const toast = useToast();

  return (
    <Card>
      <EmptyState
        icon="package-variant-closed"
        title="Nothing here yet"
        message="Start with something that you would hate to lose."
        action={{
          label: 'Add your first item',
          onPress: () => toast('Pressed'),
        }}
      />
    </Card>
  );
}
