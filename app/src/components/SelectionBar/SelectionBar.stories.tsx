import type { ReactElement } from 'react';

import { Card, Row, SelectionBar, Stack, useSelection } from '..';

export default { title: 'SelectionBar' };

export function Selecting(): ReactElement {
  const { ids, toggle, set, stop } = useSelection();
  const names = ['Laptop', 'Violin'];
  return (
    <Stack gap="xl">
      <Card>
        {names.map(name => (
          <Row
            key={name}
            title={name}
            checked={ids.has(name)}
            onPress={() => toggle(name)}
          />
        ))}
      </Card>
      <SelectionBar
        count={ids.size}
        onCancel={stop}
        onSelectAll={() => set(names)}
        actions={[
          { label: 'Move', icon: 'door', onPress: stop },
          { label: 'Archive', icon: 'archive-outline', onPress: stop },
        ]}
      />
    </Stack>
  );
}
