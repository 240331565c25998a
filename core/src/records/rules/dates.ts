import { type Day, formatDay } from '../../basics/dates';
import type { Item } from '../../schemas';
import { fieldError } from '../editError';
import type { Step } from '../step';

/** Why an item cannot have been used or parted with on a day, or null if it can. */
export function whyNotOn(
  day: Day,
  item: Item | undefined,
  today: Day,
): string | null {
  if (day > today) return 'That day is still to come';
  return item?.purchaseDate && day < item.purchaseDate
    ? `${item.name} was bought later, on ${formatDay(item.purchaseDate)}`
    : null;
}

/**
 * Refuses such a day from the API. A phone asks before it saves, and what it has
 * queued stands: the purchase may have been dated on another phone since.
 */
export function checkDay(
  step: Step,
  field: string,
  day: Day,
  item: Item | undefined,
): void {
  const reason =
    step.mode === 'direct' && !step.replayed && whyNotOn(day, item, step.today);
  if (reason) throw fieldError(field, reason);
}

/** Dates that an edit leaves alone are not judged again. */
export function checkParting(step: Step, item: Item, before?: Item): void {
  const { status, disposedOn, purchaseDate } = item;
  const stays =
    disposedOn === before?.disposedOn && purchaseDate === before.purchaseDate;
  if (disposedOn && status !== 'archived' && !stays)
    checkDay(step, 'disposedOn', disposedOn, item);
}
