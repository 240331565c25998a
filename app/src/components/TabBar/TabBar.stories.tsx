import { type ReactElement, useState } from 'react';

import { TabBar } from '..';

export default { title: 'TabBar' };

export function Tabs(): ReactElement {
  const [index, setIndex] = useState(0);
  return (
    <TabBar
      index={index}
      onPress={tab => setIndex(Number(tab.key))}
      tabs={[
        {
          key: '0',
          title: 'Dashboard',
          focusedIcon: 'view-dashboard',
          unfocusedIcon: 'view-dashboard-outline',
        },
        {
          key: '1',
          title: 'Wardrobe',
          focusedIcon: 'hanger',
          unfocusedIcon: 'hanger',
        },
      ]}
    />
  );
}
