import type { ReactElement } from 'react';

import {
  addMonths,
  type Day,
  daysBetween,
  spanText,
} from '@almirah/core/basics/dates';
import { capitalise } from '@almirah/core/basics/text';
import { type Tier, TIERS } from '@almirah/core/schemas';

import { SelectField } from '../../components';
import { useToday } from '../../hooks';

interface Props<Value> {
  value: Value | null;
  onChange: (value: Value | null) => void;
}

const TIER_OPTIONS = TIERS.map(value => ({ value, label: capitalise(value) }));
const AGES_IN_MONTHS = [3, 12, 24, 36, 60, 120, 240, 480];

export function TierField(props: Props<Tier>): ReactElement {
  return (
    <SelectField
      label="Price range"
      noneLabel="Not sure"
      options={TIER_OPTIONS}
      {...props}
    />
  );
}

/** An age is kept as the day that the thing was new, so that it grows. */
export function AgeField(props: Props<Day>): ReactElement {
  const today = useToday();
  const days = AGES_IN_MONTHS.map(months => addMonths(today, -months));
  const byLabel = new Map(
    days
      .concat(props.value ?? [])
      .map(day => [`About ${spanText(daysBetween(day, today))} old`, day]),
  );
  const options = [...byLabel]
    .map(([label, value]) => ({ label, value }))
    .sort((a, b) => daysBetween(a.value, b.value));
  return (
    <SelectField
      label="Age"
      noneLabel="Not sure"
      options={options}
      {...props}
    />
  );
}
