import { keyBy, uniq } from 'es-toolkit/array';

import { plural } from '../../basics/text';
import { remindersThatAre, reminderTitle } from '../../belongings/reminders';
import type { Item, Reminder, ReminderKind } from '../../schemas';
import { among, type Finding, type Question } from '../finding';
import type { Field } from '../query';
import { fallsIn } from '../things/figures';
import { dated, joined, namesOf } from '../wording';

const KINDS: Partial<Record<Field, ReminderKind>> = {
  upkeep: 'maintenance',
  insurance: 'insurance',
  warranty: 'warranty',
};

export function reminders(question: Question): Finding {
  const { query, home, items, isParticular } = question;
  const { today } = home;
  const kind = KINDS[query.fields[0] ?? 'notes'];
  const byId: Record<string, Item> = keyBy(items, item => item.id);
  const open = remindersThatAre(
    ['due', 'upcoming'],
    question.reminders,
    byId,
    today,
  )
    .filter(({ itemId }) =>
      itemId ? itemId in byId : query.filters.length === 0,
    )
    .filter(reminder => !kind || reminder.kind === kind);
  const meant = open.filter(({ dueDate }) => fallsIn(query.period, dueDate));
  const overdue = open.filter(({ dueDate }) => dueDate < today);
  const due = remindersThatAre(['due'], meant, byId, today);
  const unlisted = overdue.filter(reminder => !meant.includes(reminder));

  function lineFor(reminder: Reminder): string {
    const { dueDate, itemId } = reminder;
    const title = joined(
      [byId[itemId ?? '']?.name, reminderTitle(reminder, byId, today)],
      ': ',
    );
    return `${title}, ${dueDate < today ? 'overdue since' : 'due'} ${dated(dueDate, question)}`;
  }
  const noun = joined(['open', kind, 'reminder']);
  const count = meant.length > 0 ? plural(meant.length, noun) : `no ${noun}s`;
  const whose = isParticular ? ` for ${namesOf(items)}` : among(question);
  return {
    sentences: [
      `You have ${count}${whose}${query.period ? ` due ${query.period.when}` : ''}.`,
      !query.period &&
        due.length > 0 &&
        due.length < meant.length &&
        `The first ${due.length > 1 ? `${due.length} are` : 'is'} due now, and the rest come later.`,
      unlisted.length > 0 &&
        `Apart from that, ${plural(unlisted.length, 'is', 'are')} overdue.`,
    ],
    lines: [...meant, ...unlisted].map(lineFor),
    items: isParticular
      ? items
      : uniq(meant.flatMap(({ itemId }) => byId[itemId ?? ''] ?? [])),
  };
}
