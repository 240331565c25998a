import {
  findLook,
  looksOn,
  type Wearable,
} from '@almirah/core/wardrobe/calendar';

import type { Action } from '../../components';
import { useRows, useTakeBack, useToday } from '../../hooks';

import { useWearing } from './useWearing';

/** Logs a look for today or, once it is logged, takes it back. */
export function useWearAction(look: Wearable): Action & { worn: boolean } {
  const { wear, remove } = useWearing();
  const entry = findLook(
    looksOn(useToday(), useRows('calendarEntries')),
    look.itemIds,
  );
  const worn = entry?.state === 'worn';
  const onPress = useTakeBack(
    worn,
    () => wear(look),
    () => entry && remove(entry),
  );
  return worn
    ? { worn, onPress, label: 'Worn today', icon: 'check-circle' }
    : { worn, onPress, label: 'Wear this', icon: 'check' };
}
