import { formatDay, relativeDay } from '../../basics/dates';
import { formatMoney } from '../../basics/money';
import { plural } from '../../basics/text';
import { STATUS_LABELS } from '../../belongings/browse';
import { boxesByItem } from '../../belongings/lists';
import { lastUseDay } from '../../belongings/value';
import { isOwned, type Item, type Status } from '../../schemas';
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
import { fallsIn } from '../period';
import type { Question } from '../question';

/** "Garage · Box 3 · Stored". */
export function whereabouts({
  evidence,
}: Question): (item: Item, otherwise?: string) => string {
  const boxes = boxesByItem(evidence.lists);
  return (item, otherwise = 'No room recorded') => {
    const status = STATUS_LABELS[item.status];
    if (!isOwned(item)) {
      return `${status} ${item.disposedOn ? formatDay(item.disposedOn) : ''}`;
    }
    const parts = [
      evidence.home.rooms[item.roomId ?? '']?.name,
      boxes.get(item.id),
      item.status !== 'active' && status,
    ];
    return parts.filter(Boolean).join(' · ') || otherwise;
  };
}

/** One thing is given in its own currency, several in the owner's. */
function amountText(
  question: Question,
  items: Item[],
  amountOf: AmountOf,
): string {
  const [only] = items;
  const { locale } = question.evidence;
  return only && items.length === 1
    ? formatMoney(amountOf(only) ?? 0, only.currency, locale, 'trim')
    : exactly(question, sumOf(question, items, amountOf));
}

function nameOrCount(items: Item[], noun = 'item'): string {
  return items.length === 1
    ? `“${items[0]?.name}”`
    : plural(items.length, noun);
}

function placeOf({ evidence }: Question, item: Item): string {
  const room = evidence.home.rooms[item.roomId ?? '']?.name;
  const box = boxesByItem(evidence.lists).get(item.id);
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
  const what = named
    ? nameOrCount(items, 'matching item')
    : plural(items.length, 'item');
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
    item => price(item) !== null && fallsIn(period, item.purchaseDate),
  );
  const day = bought.length === 1 && bought[0]?.purchaseDate;
  const when = period?.when ?? (day ? ` on ${formatDay(day)}` : '');
  if (bought.length === 0) {
    return { sentences: [`I have no price recorded for that${when}.`] };
  }
  return {
    sentences: [
      `You paid ${amountText(question, bought, price)} for ${nameOrCount(bought)}${within}${when}.`,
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
  const { named, within, evidence } = question;
  const items = highestFirst(
    question.items.filter(item => named || item.useCount > 0),
    item => item.useCount,
  );
  const [first] = items;
  const uses = (item: Item): string =>
    `${plural(item.useCount, 'time')}, most recently ${relativeDay(lastUseDay(item), evidence.home.today)}`;
  return {
    sentences: [
      first?.useCount
        ? `You have used “${first.name}”${items.length > 1 ? ' most:' : ''} ${uses(first)}.`
        : `No use is logged${named ? ' for that' : within} yet. Tap “Used today” on an item to start.`,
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

export function partedWith(
  status: 'sold' | 'donated',
): (question: Question) => Finding {
  return question => {
    const { gone, named, period, within } = question;
    const items = gone.filter(
      item => item.status === status && fallsIn(period, item.disposedOn),
    );
    const scope = within + (period?.when ?? '');
    if (items.length === 0) {
      const what = named ? 'that' : 'anything';
      return {
        sentences: [`I have no record that you ${status} ${what}${scope}.`],
      };
    }
    const price: AmountOf = item => item.soldPriceMinor;
    const priced = items.filter(price);
    return {
      sentences: [
        `You ${status} ${nameOrCount(items)}${scope}.`,
        priced.length > 0 &&
          `That brought in ${amountText(question, priced, price)}.`,
        priced.length > 1 && leftOut(question, priced),
      ],
      items,
      noteOf: item => ({
        caption: whereabouts(question)(item),
        amountMinor: price(item),
      }),
    };
  };
}

export function withStatus(
  status: Status,
  state: string,
): (question: Question) => Finding {
  return ({ items: all, named, within }) => {
    const items = all.filter(item => item.status === status);
    if (named && items.length === 0) {
      return {
        sentences: [`By your records, that is not ${state}.`],
        items: all,
      };
    }
    const count = items.length > 0 ? plural(items.length, 'item') : 'nothing';
    return { sentences: [`You have ${count}${within} ${state}.`], items };
  };
}
