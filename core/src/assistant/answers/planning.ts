import { difference } from 'es-toolkit/array';

import { daysBetween, formatDay, spanText } from '../../basics/dates';
import { plural } from '../../basics/text';
import { adviseOn } from '../../belongings/advice';
import { isIdleIn } from '../../belongings/browse';
import type { Item } from '../../schemas';
import {
  among,
  amountOf,
  dearestFirst,
  type Finding,
  leftOut,
  type Note,
  type Question,
  sumOf,
} from '../finding';
import { LATEST } from '../reading/words/dates';
import { measure } from '../things/figures';
import { inNumber, namesOf, type Optional, quoted, roughly } from '../wording';

const MOST_NAMED = 3;

/** How far ahead a plan looks: a year, unless the question says. */
export function horizonOf({ query, home }: Question): {
  years: number;
  when: string;
} {
  const end = query.period?.to;
  return end && end > home.today && end < LATEST
    ? {
        years: daysBetween(home.today, end) / 365.25,
        when: `by ${formatDay(end)}`,
      }
    : { years: 1, when: 'within a year' };
}

const isInUse = (item: Item, { home }: Question): boolean =>
  item.status === 'active' && !isIdleIn(home, item);

function ageingIn(question: Question): Item[] {
  const { years } = horizonOf(question);
  return question.items.filter(
    item =>
      !item.sentimental && (measure('life', item, question) ?? years) < years,
  );
}

/** What is in use and fails before the horizon: the worn out, then the dearest. */
export function wearingOut(question: Question): Item[] {
  const wornOut = question.items.filter(
    item =>
      (item.condition === 'poor' || item.condition === 'fair') &&
      !item.sentimental &&
      isInUse(item, question) &&
      adviseOn(question.factsOf(item)).verdict === 'replace',
  );
  const ageing = difference(ageingIn(question), wornOut).filter(item =>
    isInUse(item, question),
  );
  return [wornOut, ageing].flatMap(items =>
    dearestFirst(question, items, amountOf(question, 'replacement')),
  );
}

export function wearNote(question: Question): (item: Item) => Note {
  return item => {
    const facts = question.factsOf(item);
    const advice = adviseOn(facts);
    const daysLeft = Math.ceil((facts.yearsLeft ?? 0) * 365);
    const life =
      daysLeft > 0
        ? `About ${spanText(daysLeft)} to go`
        : `Past its ${item.lifeYears}-year life, in ${item.condition} condition`;
    return {
      caption: advice.verdict === 'replace' ? advice.reason : life,
      amountMinor: amountOf(question, 'replacement')(item),
      amountLabel: 'to replace',
    };
  };
}

const namedUpTo = (most: number, items: Item[]): string =>
  items.length > most ? plural(items.length, 'item') : namesOf(items);

function worthRepairing({ items, factsOf }: Question): Optional {
  const poor = items.filter(
    item =>
      item.condition === 'poor' && adviseOn(factsOf(item)).verdict === 'repair',
  );
  return (
    poor.length > 0 &&
    `Try a repair first for ${namedUpTo(MOST_NAMED, poor)}, in poor condition.`
  );
}

function notInUse(question: Question): Optional {
  const spare = ageingIn(question).filter(item => !isInUse(item, question));
  return (
    spare.length > 0 &&
    `Also near or past the end of life, but not in use: ${namedUpTo(3 * MOST_NAMED, spare)}.`
  );
}

export function replace(question: Question): Finding {
  const within = among(question);
  const { when } = horizonOf(question);
  const items = wearingOut(question).slice(0, question.query.limit);
  const [first] = items;
  if (!first) {
    const none = `Nothing that you use${within} is due to wear out ${when}.`;
    return { sentences: [none, worthRepairing(question), notInUse(question)] };
  }
  const cost = sumOf(question, items, amountOf(question, 'replacement'));
  const urgent = adviseOn(question.factsOf(first)).verdict === 'replace';
  return {
    sentences: [
      `${plural(items.length, 'item')}${within} may need replacing ${when}, for about ${roughly(question, cost)}.`,
      leftOut(question, items, amountOf(question, 'replacement')),
      urgent
        ? inNumber(
            first,
            `Start with ${quoted(first.name)}: it is already worn out.`,
          )
        : 'By their condition none is urgent, so there is time to wait for a good price.',
      worthRepairing(question),
      notInUse(question),
    ],
    items,
    noteOf: wearNote(question),
  };
}
