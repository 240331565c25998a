import { type ReactNode, useState } from 'react';

import { addDays } from '@almirah/core/basics/dates';
import type { Wearable } from '@almirah/core/wardrobe/calendar';

import type { Action } from '../../components';
import { useToday } from '../../hooks';
import { useServices } from '../../services';

import { useWearing } from './useWearing';

/** The action asks for a day in `picker`, which the caller renders. */
export function usePlanAction(look: Wearable): {
  action: Action;
  picker: ReactNode;
} {
  const { DatePicker } = useServices();
  const { plan } = useWearing();
  const today = useToday();
  const [picking, setPicking] = useState(false);
  return {
    action: {
      label: 'Plan',
      icon: 'calendar-plus',
      onPress: () => setPicking(true),
    },
    picker: picking && (
      <DatePicker
        title="Wear it on"
        value={addDays(today, 1)}
        earliest={today}
        onCancel={() => setPicking(false)}
        onPick={day => {
          setPicking(false);
          plan(look, day);
        }}
      />
    ),
  };
}
