import { type ReactElement, useState } from 'react';

import { Button, Menu } from '..';

export default { title: 'Menu' };

export function Sorting(): ReactElement {
  const [sort, setSort] = useState('Newest');
  const actions = ['Newest', 'Least worn', 'Cost per wear'].map(label => ({
    label,
    checked: label === sort,
    onPress: () => setSort(label),
  }));
  return (
    <Menu actions={actions}>
      {open => <Button label={sort} variant="tinted" onPress={open} />}
    </Menu>
  );
}
