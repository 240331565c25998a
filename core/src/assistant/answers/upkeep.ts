import { addDays, dayNumber, formatDay, relativeDay } from '../../basics/dates';
import { listWords, plural } from '../../basics/text';
import { adviseOn } from '../../belongings/advice';
import type { Item, Reminder } from '../../schemas';
import { among, type Finding, highestFirst, type Question } from '../finding';

const SOON_DAYS = 30;

/** Each item's earliest maintenance that is overdue or due soon. */
function dueSoon({
  home,
  query,
  reminders,
}: Question): Map<string | null, Reminder> {
  const horizon = query.period?.to ?? addDays(home.today, SOON_DAYS);
  const latestFirst = reminders
    .filter(({ kind, state }) => kind === 'maintenance' && state !== 'done')
    .filter(({ dueDate }) => dueDate <= horizon)
    .sort((a, b) => dayNumber(b.dueDate) - dayNumber(a.dueDate));
  return new Map(latestFirst.map(reminder => [reminder.itemId, reminder]));
}

export function maintenance(question: Question): Finding {
  const { factsOf, home } = question;
  const within = among(question);
  const { today } = home;
  const end = question.query.period?.to;
  const when = end ? `by ${formatDay(end)}` : `within ${SOON_DAYS} days`;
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
      `${plural(due.length, 'item')} with maintenance due ${when}`,
    toRepair.length > 0 && `${plural(toRepair.length, 'item')} worth repairing`,
  ].filter(need => need !== false);
  if (needs.length === 0) {
    return {
      sentences: [
        `Nothing${within} needs a repair, and no maintenance is due ${when}.`,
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
