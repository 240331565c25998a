import type { Evidence } from '@almirah/core/assistant';

import { useHome, useRows, useUseDays, useValueMarks } from '../../../hooks';
import { useServices } from '../../../services';

export function useEvidence(): Evidence {
  const marks = useValueMarks();
  const uses = useUseDays();
  return {
    items: useRows('items'),
    home: useHome(),
    locale: useServices().device.locale,
    marksOf: itemId => marks[itemId] ?? [],
    daysUsed: itemId => uses[itemId] ?? [],
    reminders: useRows('reminders'),
    lists: useRows('lists'),
    maintenanceEntries: useRows('maintenanceEntries'),
    outfits: useRows('outfits'),
    calendarEntries: useRows('calendarEntries'),
    dismissedLooks: useRows('dismissedLooks'),
  };
}
