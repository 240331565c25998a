import type { Evidence } from '@almirah/core/assistant';

import { useHome, useMarksOf, useRows, useUseDays } from '../../../hooks';
import { useServices } from '../../../services';

export function useEvidence(): Evidence {
  const marksOf = useMarksOf();
  const uses = useUseDays();
  return {
    items: useRows('items'),
    home: useHome(),
    locale: useServices().device.locale,
    marksOf,
    daysUsed: itemId => uses[itemId] ?? [],
    reminders: useRows('reminders'),
    lists: useRows('lists'),
    maintenanceEntries: useRows('maintenanceEntries'),
    outfits: useRows('outfits'),
    calendarEntries: useRows('calendarEntries'),
    dismissedLooks: useRows('dismissedLooks'),
  };
}
