import type { ReactElement } from 'react';

import { OCCASION_LABELS, WEATHER_LABELS } from '@almirah/core/catalogue';
import { OCCASIONS, WEATHERS } from '@almirah/core/schemas';

import { Chip, ChipDivider, ChipRow } from '../../../components';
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
      {!weatherOnly && <ChipDivider />}
      {!weatherOnly &&
        OCCASIONS.map(occasion => (
          <Chip
            key={occasion}
            label={OCCASION_LABELS[occasion]}
            selected={occasion === value.occasion}
            onPress={() => onChange({ ...value, occasion })}
          />
        ))}
    </ChipRow>
  );
}
