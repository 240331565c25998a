import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { OCCASION_LABELS, WEATHER_LABELS } from '@almirah/core/catalogue';
import { OCCASIONS, WEATHERS } from '@almirah/core/schemas';

import { Chip, ChipDivider, ChipRow, Menu } from '../../../components';
import type { DayConditions } from '../../../shared/looks';

interface Props {
  value: DayConditions;
  weatherOnly?: boolean;
  onChange: (next: DayConditions) => unknown;
}

export function ConditionChips({
  value,
  weatherOnly,
  onChange,
}: Props): ReactElement {
  const navigation = useNavigation();
  const occasions = OCCASIONS.map(occasion => ({
    label: OCCASION_LABELS[occasion],
    checked: occasion === value.occasion,
    onPress: () => onChange({ ...value, occasion }),
  }));
  const sort = {
    label: 'What you wear where',
    onPress: () => navigation.navigate('Occasions'),
  };
  return (
    <ChipRow label="Weather and occasion">
      {WEATHERS.map(weather => (
        <Chip
          key={weather}
          label={WEATHER_LABELS[weather]}
          selected={weather === value.weather}
          onPress={() => onChange({ ...value, weather })}
        />
      ))}
      <Chip
        label="Rain"
        selected={value.rain}
        onPress={() => onChange({ ...value, rain: !value.rain })}
      />
      {!weatherOnly && <ChipDivider />}
      {!weatherOnly && (
        <Menu actions={[...occasions, sort]}>
          {open => (
            <Chip
              dropdown
              selected
              label={OCCASION_LABELS[value.occasion]}
              onPress={open}
            />
          )}
        </Menu>
      )}
    </ChipRow>
  );
}
