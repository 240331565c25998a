import { formatDay, relativeDay } from '../../dates';
import { STATUS_LABELS } from '../../inventory';
import { boxesByItem } from '../../lists';
import { formatMoney } from '../../money';
import { isOwned, type Item, type Status } from '../../schemas';
import { plural } from '../../text';
import { lastUseDay } from '../../valuation';
import {
  type AmountOf,
  dearestFirst,
  exactly,
  type Finding,
  highestFirst,
  leftOut,
  sumOf,
  valueOf,
} from '../finding';
import { inPlace } from '../naming';
import type { Question } from '../question';

/** "Garage · Box 3 · Stored". */
export function whereabouts({ household }: Question): (item: Item) => string {
  const boxes = boxesByItem(household.lists);
  return item => {
    const status = STATUS_LABELS[item.status];
    if (!isOwned(item)) {
      return `${status} ${item.disposedOn ? formatDay(item.disposedOn) : ''}`;
    }
    const parts = [
      household.home.rooms[item.roomId ?? '']?.name,
      boxes.get(item.id),
      item.status !== 'active' && status,
    ];
    return parts.filter(Boolean).join(' · ') || 'No room recorded';
  };
}

/** One thing is given in its own currency, several in the owner's. */
function amountText(
  question: Question,
  items: Item[],
  amountOf: AmountOf,
): string {
  const [only] = items;
  const { locale } = question.household;
  return only && items.length === 1
    ? formatMoney(amountOf(only) ?? 0, only.currency, locale, 'trim')
    : exactly(question, sumOf(question, items, amountOf));
}

function placeOf({ household }: Question, item: Item): string {
  const room = household.home.rooms[item.roomId ?? '']?.name;
  const box = boxesByItem(household.lists).get(item.id);
  const name = `“${item.name}”`;
  if (item.status === 'lent') return `You have lent ${name} out.`;
  if (box) return `Your moving list has ${name} in ${box}.`;
  if (!room) return `You have not said which room ${name} is in.`;
  return `${name} is ${item.status === 'stored' ? 'stored ' : ''}${inPlace(room)}.`;
}

export function where(question: Question): Finding {
  const { items, within } = question;
  const [only] = items;
  const caption = whereabouts(question);
  return {
    sentences: [
      only && items.length === 1
        ? placeOf(question, only)
        : `I found ${plural(items.length, 'item')}${within}.`,
    ],
    items,
    noteOf: item => ({ caption: caption(item) }),
  };
}

export function worth(question: Question): Finding {
  const { items, named, within } = question;
  const value = valueOf(question);
  const valued = items.filter(item => value(item) !== null);
  const unvalued = items.length - valued.length;
  const what =
    named && items.length === 1
      ? `“${items[0]?.name}”`
      : plural(items.length, named ? 'matching item' : 'item');
  const owned = `You have ${what}${within}`;
  return {
    sentences: [
      valued.length > 0
        ? `${owned}, worth ${amountText(question, valued, value)} today.`
        : `${owned}${unvalued > 0 ? ', with no value yet' : ''}.`,
      valued.length > 1 && leftOut(question, valued),
      valued.length > 0 &&
        unvalued > 0 &&
        `${plural(unvalued, 'item has', 'items have')} no value yet.`,
    ],
    items: dearestFirst(question, items, value),
  };
}

export function spending(question: Question): Finding {
  const { period, within } = question;
  const price: AmountOf = item => item.purchasePriceMinor;
  const bought = [...question.items, ...question.gone].filter(
    item =>
      price(item) !== null &&
      (!period || item.purchaseDate?.startsWith(period.prefix)),
  );
  const when = period ? ` in ${period.label}` : '';
  if (bought.length === 0) {
    return { sentences: [`I have no price recorded for that${when}.`] };
  }
  return {
    sentences: [
      `You paid ${amountText(question, bought, price)} for ${plural(bought.length, 'item')}${within}${when}.`,
      bought.length > 1 && leftOut(question, bought),
    ],
    items: dearestFirst(question, bought, price),
    noteOf: item => ({
      caption: item.purchaseDate
        ? `Bought ${formatDay(item.purchaseDate)}`
        : 'No purchase date',
      amountMinor: price(item),
      amountLabel: 'paid',
    }),
  };
}

export function usage(question: Question): Finding {
  const { named, within, household } = question;
  const items = highestFirst(
    question.items.filter(item => named || item.useCount > 0),
    item => item.useCount,
  );
  const [first] = items;
  const uses = (item: Item): string =>
    `${plural(item.useCount, 'time')}, most recently ${relativeDay(lastUseDay(item), household.home.today)}`;
  return {
    sentences: [
      first?.useCount
        ? `You have used “${first.name}”${items.length > 1 ? ' most:' : ''} ${uses(first)}.`
        : `No use is logged${within} yet. Tap “Used today” on an item to start.`,
    ],
    items,
    noteOf: item => ({
      caption:
        item.useCount > 0
          ? `Used ${plural(item.useCount, 'time')}`
          : 'No use logged',
    }),
  };
}

export function withStatus(
  status: Status,
  state: string,
): (question: Question) => Finding {
  return ({ items: all, within }) => {
    const items = all.filter(item => item.status === status);
    const count = items.length > 0 ? plural(items.length, 'item') : 'nothing';
    return { sentences: [`You have ${count}${within} ${state}.`], items };
  };
}
