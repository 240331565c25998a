import type { ReactElement } from 'react';

import { Card, Row, SwipeRow, useToast } from '..';

export default { title: 'SwipeRow' };

export function Archiving(): ReactElement {
  const toast = useToast();

  return (
    <Card>
      <SwipeRow
        action={{
          label: 'Archive',
          icon: 'archive-arrow-down',
          onPress: () => toast('Archived'),
        }}
      >
        <Row title="Inkjet printer" subtitle="Swipe to the left" />
      </SwipeRow>
    </Card>
  );
}
