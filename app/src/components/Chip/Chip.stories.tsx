import { type ReactElement, useState } from 'react';

import { Chip, ChipDivider, ChipRow, useToast } from '..';

export default { title: 'Chip' };

export function Filters(): ReactElement {
  const toast = useToast();
  const [weather, setWeather] = useState('Mild');
  return (
    <ChipRow label="Weather">
      {['Cold', 'Mild', 'Hot'].map(label => (
        <Chip
          key={label}
          label={label}
          selected={label === weather}
          onPress={() => setWeather(label)}
        />
      ))}
      <ChipDivider />
      <Chip dropdown label="Room" onPress={() => toast('Pressed')} />
      <Chip tinted label="Underused items" onPress={() => toast('Pressed')} />
    </ChipRow>
  );
}
