import { addMonths, formatDay } from '../../basics/dates';
import { plural } from '../../basics/text';
import { isIdleIn } from '../../belongings/browse';
import { bookValue, currentAmount, valueSeries } from '../../belongings/value';
import {
  amountOf,
  described,
  type Finding,
  type Question,
  smallPrint,
  sumOf,
} from '../finding';
import { passing } from '../things/select';
import { exactly, namesOf } from '../wording';

import { grouped } from './groups';

export function overview(question: Question): Finding {
  const { home, items, query } = question;
  const idle = items.filter(item => isIdleIn(home, item));
  const byCategory = grouped(
    { ...question, query: { ...query, fields: ['value'] } },
    'category',
  );
  return {
    ...byCategory,
    sentences: [
      ...byCategory.sentences,
      `You paid ${exactly(question, home.value.purchaseMinor)}, and ${plural(idle.length, 'item is', 'items are')} idle.`,
    ],
  };
}

/** What things were worth on another day, as on the dashboard's line, or will be. */
export function trend(question: Question): Finding {
  const { home, query, items, marksOf, isParticular } = question;
  const { today, currency } = home;
  const { from, to, on } = query.period ?? {
    from: addMonths(today, -12),
    to: today,
  };
  const day = on ?? (from < today && to >= today ? from : to);
  const value = sumOf(question, items, amountOf(question, 'value'));
  const now = exactly(question, value);
  const things = isParticular ? namesOf(items) : `your ${described(question)}`;
  const worthOn = sumOf(question, items, item =>
    currentAmount(item, marksOf(item.id), day),
  );
  if (day > today) {
    return {
      sentences: [
        `By book value, expect ${exactly(question, worthOn)} for ${things} on ${formatDay(day)}, against ${now} today: a fall of ${exactly(question, Math.max(0, value - worthOn))}.`,
        smallPrint(question, items, 'value'),
      ],
      about: items,
    };
  }

  const [then = 0] = valueSeries(
    passing(query.filters, question),
    marksOf,
    currency,
    [day, today],
  );
  const [start, end] = on ? [on, today] : [from, to < today ? to : today];
  const worn = sumOf(
    question,
    items,
    item => (bookValue(item, start) ?? 0) - (bookValue(item, end) ?? 0),
  );
  const rest = end === today ? value - then + worn : 0;
  return {
    sentences: [
      `The value of ${things} is ${now} today. On ${formatDay(day)} it was ${exactly(question, then)}${value === then ? ' too' : `, so it is ${value > then ? 'up' : 'down'} ${exactly(question, Math.abs(value - then))}`}.`,
      `From ${formatDay(start)} to ${formatDay(end)}, depreciation took off ${exactly(question, worn)}.`,
      rest !== 0 &&
        `Purchases, disposals and valuations ${rest > 0 ? 'added' : 'took off'} ${exactly(question, Math.abs(rest))}.`,
      smallPrint(question, items, 'value'),
    ],
    about: items,
  };
}
