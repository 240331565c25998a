import { type Wearable, wornEntry } from '@almirah/core/wardrobe/calendar';

import type { Action } from '../../components';
import { useAccountState, useToday } from '../../hooks';
import { selectRecords } from '../../store';

import { useWearing } from './useWearing';

/** Logs a look for today or, once it is logged, takes it back. */
export function useWearAction(look: Wearable): Action & { worn: boolean } {
  const { wear, remove } = useWearing();
  const entry = wornEntry(look, useToday(), useAccountState(selectRecords));
  const worn = entry !== undefined;
  const onPress = (): unknown => (entry ? remove(entry) : wear(look));
  return worn
    ? { worn, onPress, label: 'Worn today', icon: 'check-circle' }
    : { worn, onPress, label: 'Wear this', icon: 'check' };
}
