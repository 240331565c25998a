import type { ReactElement } from 'react';

import { WEATHER_LABELS } from '@almirah/core/catalogue';
import { WEATHERS } from '@almirah/core/schemas';
import type { Conditions } from '@almirah/core/wardrobe/stylist';

import { Chip, Menu } from '../../../../components';

interface Props {
  value: Conditions;
  onChange: (next: Conditions) => void;
}

/** The weather that the tray, Shuffle and Complete the look dress for. */
export function WeatherMenu({ value, onChange }: Props): ReactElement {
  const { weather, rain } = value;
  const choices = [undefined, ...WEATHERS].map(it => ({
    label: it ? WEATHER_LABELS[it] : 'Any weather',
    checked: it === weather,
    onPress: () => onChange({ weather: it, rain }),
  }));
  const wet = {
    label: 'Rain',
    checked: Boolean(rain),
    onPress: () => onChange({ weather, rain: !rain }),
  };
  const chosen = weather ? WEATHER_LABELS[weather] : 'Any day';
  return (
    <Menu actions={[...choices, wet]}>
      {open => (
        <Chip
          dropdown
          label={rain ? `${chosen}, rain` : chosen}
          onPress={open}
        />
      )}
    </Menu>
  );
}
