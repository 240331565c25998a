import { difference, uniq } from 'es-toolkit/array';

import { formatDay, localDay } from '@almirah/core/basics/dates';
import { listWords } from '@almirah/core/basics/text';
import {
  outfitsLostWith,
  plansWith,
  type Replica,
} from '@almirah/core/records';
import type { CalendarEntry } from '@almirah/core/schemas';

const MOST_DAYS_NAMED = 3;

function sentence(plans: CalendarEntry[], one: string, many: string): string {
  if (plans.length === 0) return '';
  const days = uniq(plans.map(({ date }) => formatDay(date, 'dayMonth')));
  const when =
    days.length > MOST_DAYS_NAMED ? `${days.length} days` : listWords(days);
  return plans.length === 1
    ? `The plan for ${when} ${one}. `
    : `The plans for ${when} ${many}. `;
}

/** What deleting these items does to the calendar's plans, if anything. */
export function planWarning(itemIds: string[], { tables }: Replica): string {
  const plans = plansWith(
    itemIds,
    Object.values(tables.calendarEntries),
    localDay(),
  );
  const lost = outfitsLostWith(itemIds, plans);
  return (
    sentence(lost, 'is removed', 'are removed') +
    sentence(difference(plans, lost), 'loses a piece', 'lose a piece')
  );
}
