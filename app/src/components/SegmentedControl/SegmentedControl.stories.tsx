import { type ReactElement, useState } from 'react';

import { SegmentedControl, Stack, TextTabs } from '..';

export default { title: 'SegmentedControl' };

export function Kinds(): ReactElement {
  const [value, onChange] = useState('Tops');
  const options = ['Tops', 'Bottoms', 'Shoes'].map(label => ({
    value: label,
    label,
    done: label === 'Shoes',
  }));
  const tabs = { label: 'Slot', options, value, onChange };
  return (
    <Stack gap="md">
      <SegmentedControl {...tabs} />
      <TextTabs {...tabs} />
    </Stack>
  );
}
