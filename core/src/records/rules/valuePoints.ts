import type { Day } from '../../basics/dates';
import { exponentOf, rescale } from '../../basics/money';
import { ENTITIES, isOwned, type Item, type ValueMark } from '../../schemas';
import { hasCurrency, storedIn } from '../amounts';
import { DEFINITIONS } from '../definitions';
import { monthlyPointId } from '../ids';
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

function writeMonthlyPoint(
  step: Step,
  itemId: string,
  valueMinor: number,
): void {
  const row = recordFields(step, monthlyPointId(itemId, step.today));
  const point = {
    itemId,
    at: step.today,
    valueMinor,
    source: 'depreciation',
    confidence: null,
  } as const;
  // They come by the thousand, and spreading takes several times as long.
  addRow(step, 'valuePoints', Object.assign(row, point));
}

/** The first phone to record a month writes its points; later ones add none. */
export function recordMonth(step: Step): void {
  const { draft, today } = step;
  for (const item of draft.all('items')) {
    const estimates = (): ValueMark[] => draft.estimates(item.id);
    const valueMinor = monthlyValue(item, estimates, today);
    if (valueMinor === null) continue;
    if (draft.get('valuePoints', monthlyPointId(item.id, today))) continue;
    writeMonthlyPoint(step, item.id, valueMinor);
  }
}

/** An edit that gives another book value corrects the month's point. */
export function recordBookEdit(step: Step, item: Item, before: Item): void {
  const book = bookValue(item, step.today);
  const was = bookValue(before, step.today);
  const shown = was && rescale(was, before.currency, item.currency);
  if (book !== null && book !== shown) writeMonthlyPoint(step, item.id, book);
}

const IN_ITEM_CURRENCY = ENTITIES.filter(
  entity => DEFINITIONS[entity].money && !hasCurrency(entity),
);

/** Keeps the numbers shown in the records that share an item's currency. */
export function rescaleHistory(step: Step, item: Item, from: string): void {
  if (exponentOf(from) === exponentOf(item.currency)) return;
  for (const entity of IN_ITEM_CURRENCY) {
    for (const row of step.draft.referring(entity, 'items', item.id)) {
      // Its `updatedAt` orders a point within its day, so it has to stay.
      const unstamped = { ...step, instant: row.updatedAt };
      saveRow(unstamped, entity, storedIn(entity, row, from, item.currency));
    }
  }
}
