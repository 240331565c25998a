import { addDays, dayNumber, formatDay, relativeDay } from '../../basics/dates';
import { listWords, plural } from '../../basics/text';
import { adviseOn } from '../../belongings/advice';
import type { Item, Reminder } from '../../schemas';
import { type Finding, highestFirst } from '../finding';
import type { Question } from '../question';

const SOON_DAYS = 30;

/** Each item's earliest maintenance that is overdue or due soon. */
function dueSoon({ evidence }: Question): Map<string | null, Reminder> {
  const horizon = addDays(evidence.home.today, SOON_DAYS);
  const latestFirst = evidence.reminders
    .filter(({ kind, state }) => kind === 'maintenance' && state !== 'done')
    .filter(({ dueDate }) => dueDate <= horizon)
    .sort((a, b) => dayNumber(b.dueDate) - dayNumber(a.dueDate));
  return new Map(latestFirst.map(reminder => [reminder.itemId, reminder]));
}

export function maintenance(question: Question): Finding {
  const { within, factsOf, evidence } = question;
  const { today } = evidence.home;
  const reminders = dueSoon(question);
  const due = highestFirst(
    question.items.filter(item => reminders.has(item.id)),
    item => -dayNumber(reminders.get(item.id)?.dueDate ?? today),
  );
  const toRepair = question.items.filter(
    item =>
      (item.condition === 'poor' || item.condition === 'fair') &&
      adviseOn(factsOf(item)).verdict === 'repair',
  );
  const needs = [
    due.length > 0 &&
      `${plural(due.length, 'item')} with maintenance due within ${SOON_DAYS} days`,
    toRepair.length > 0 && `${plural(toRepair.length, 'item')} worth repairing`,
  ].filter(need => need !== false);
  if (needs.length === 0) {
    return {
      sentences: [
        `Nothing${within} needs a repair, and no maintenance is due within ${SOON_DAYS} days.`,
        'Name a thing and I will say how to look after it.',
      ],
    };
  }

  function caption(item: Item): string {
    const reminder = reminders.get(item.id);
    return reminder
      ? `${reminder.note || 'Maintenance'}, due ${relativeDay(reminder.dueDate, today)}`
      : adviseOn(factsOf(item)).reason;
  }
  return {
    sentences: [`You have ${listWords(needs)}${within}.`],
    items: [...new Set([...due, ...toRepair])],
    noteOf: item => ({ caption: caption(item) }),
  };
}

export function warranty(question: Question): Finding {
  const { named, within, evidence } = question;
  const { today } = evidence.home;
  const covered = highestFirst(
    question.items.filter(({ warrantyEnd }) => (warrantyEnd ?? '') >= today),
    item => -dayNumber(item.warrantyEnd ?? today),
  );
  const firstEnd = covered[0]?.warrantyEnd;

  function caption({ warrantyEnd }: Item): string {
    if (!warrantyEnd) return 'No warranty recorded';
    const state = warrantyEnd >= today ? 'Covered until' : 'Warranty ended';
    return `${state} ${formatDay(warrantyEnd)}`;
  }
  return {
    sentences: [
      firstEnd
        ? `${plural(covered.length, `item${within} is`, `items${within} are`)} under warranty. ${covered.length > 1 ? 'The first' : 'It'} ends ${relativeDay(firstEnd, today)}.`
        : `I have no record of a warranty${within} that still runs${named ? ' for that' : ''}.`,
    ],
    items: named ? question.items : covered,
    noteOf: item => ({ caption: caption(item) }),
  };
}
