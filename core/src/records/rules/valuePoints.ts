import type { Day } from '../../basics/dates';
import { exponentOf } from '../../basics/money';
import { isOwned, type Item, type ValueMark } from '../../schemas';
import { storedIn } from '../amounts';
import { monthlyPointId, valueEditPointId } from '../ids';
import { addRow, recordFields, saveRow, type Step } from '../step';
import { bookValue, currentAmount } from '../value';

/** What an item's monthly point would hold, or null when it gets none. */
export function monthlyValue(
  item: Item,
  estimates: () => readonly ValueMark[],
  today: Day,
): number | null {
  if (!isOwned(item)) return null;
  return bookValue(item, today) ?? currentAmount(item, estimates(), today);
}

/** The first phone to record a month writes its points; later ones add none. */
export function recordMonth(step: Step): void {
  const { draft, today } = step;
  for (const item of draft.all('items')) {
    const estimates = (): ValueMark[] => draft.estimates(item.id);
    const valueMinor = monthlyValue(item, estimates, today);
    if (valueMinor === null) continue;
    const id = monthlyPointId(item.id, today);
    if (draft.get('valuePoints', id)) continue;
    addRow(step, 'valuePoints', {
      ...recordFields(step, id),
      itemId: item.id,
      at: today,
      valueMinor,
      source: 'depreciation',
    });
  }
}

export function recordValueEdit(step: Step, item: Item): void {
  if (item.estValueMinor === null || step.appraised.has(item.id)) return;
  addRow(step, 'valuePoints', {
    ...recordFields(step, valueEditPointId(item.id, step.editId)),
    itemId: item.id,
    at: step.today,
    valueMinor: item.estValueMinor,
    source: item.estConfidence ? 'ai' : 'manual',
  });
}

/** Keeps the numbers shown in an item's points and maintenance entries. */
export function rescaleHistory(step: Step, item: Item, from: string): void {
  if (exponentOf(from) === exponentOf(item.currency)) return;
  for (const entity of ['valuePoints', 'maintenanceEntries'] as const) {
    for (const row of step.draft.referring(entity, 'items', item.id)) {
      // Its `updatedAt` orders a point within its day, so it has to stay.
      const unstamped = { ...step, instant: row.updatedAt };
      saveRow(unstamped, entity, storedIn(row, from, item.currency));
    }
  }
}
