import { looksOn } from '@almirah/core/closet';
import { findLook, type Wearable } from '@almirah/core/wearing';

import type { Action } from '../../../components';
import { useRows, useToday } from '../../../hooks';

import { useWearing } from './useWearing';

/** Logs a look for today or, once it is logged, takes it back. */
export function useWearAction(look: Wearable): Action & { worn: boolean } {
  const { wear, remove } = useWearing();
  const entry = findLook(
    looksOn(useToday(), useRows('calendarEntries')),
    look.itemIds,
  );
  return entry?.state === 'worn'
    ? {
        worn: true,
        label: 'Worn today',
        icon: 'check-circle',
        onPress: () => remove(entry),
      }
    : {
        worn: false,
        label: 'Wear this',
        icon: 'check',
        onPress: () => wear(look),
      };
}
