import { spanText } from '../../basics/dates';
import { parseAmount } from '../../basics/money';
import { plural } from '../../basics/text';
import { adviseOn } from '../../belongings/advice';
import { isIdleIn } from '../../belongings/browse';
import { bookWorking } from '../../belongings/value';
import type { Item } from '../../schemas';
import {
  dearestFirst,
  exactly,
  type Finding,
  leftOut,
  type Note,
  replacementOf,
  roughly,
  sumOf,
} from '../finding';
import { monthsIn } from '../period';
import type { Question } from '../question';

import { idleAdvisedTo, resaleOf } from './letGo';

const PRICE =
  /(?:[$£€₹¥] ?|\b(?:for|of|at|about|save|afford|costs?|costing) (?:an? )?)(\d(?:[\d.,]*\d)?)(?![\d.,]* ?(?:\d|day|week|month|year|inch))/i;

/** What is in use and fails within a year: the worn out, then the dearest. */
function wearingOut(question: Question): Item[] {
  const { evidence, factsOf } = question;
  const { home } = evidence;
  const wornOut: Item[] = [];
  const ageing: Item[] = [];
  for (const item of question.items) {
    const inUse = item.status === 'active' && !isIdleIn(home, item);
    if (!inUse || item.sentimental) continue;
    const worn = item.condition === 'poor' || item.condition === 'fair';
    const age = bookWorking(item, home.today)?.years;
    if (worn && adviseOn(factsOf(item)).verdict === 'replace') {
      wornOut.push(item);
    } else if (age && item.lifeYears > 0 && item.lifeYears - age < 1) {
      ageing.push(item);
    }
  }
  return [wornOut, ageing].flatMap(items =>
    dearestFirst(question, items, replacementOf(question)),
  );
}

function wearNote(question: Question): (item: Item) => Note {
  return item => {
    const facts = question.factsOf(item);
    const advice = adviseOn(facts);
    const daysLeft = Math.ceil((facts.yearsLeft ?? 0) * 365);
    const life =
      daysLeft > 0
        ? `About ${spanText(daysLeft)} to go`
        : `Past its ${item.lifeYears}-year life`;
    return {
      caption: advice.verdict === 'replace' ? advice.reason : life,
      amountMinor: replacementOf(question)(item),
      amountLabel: 'to replace',
    };
  };
}

export function replace(question: Question): Finding {
  const { within } = question;
  const items = wearingOut(question);
  const [first] = items;
  if (!first) {
    const none = `Nothing that you use${within} is due to wear out within a year.`;
    return { sentences: [none] };
  }
  const cost = sumOf(question, items, replacementOf(question));
  const urgent = adviseOn(question.factsOf(first)).verdict === 'replace';
  return {
    sentences: [
      `${plural(items.length, 'item')}${within} may need replacing within a year, for about ${roughly(question, cost)}.`,
      leftOut(question, items),
      urgent
        ? `Start with “${first.name}”: it is already worn out.`
        : 'Nothing is worn out yet, so there is time to wait for a good price.',
    ],
    items,
    noteOf: wearNote(question),
  };
}

function salesCouldRaise(question: Question): string | false {
  const everything = { ...question, items: [...question.evidence.items] };
  const sellable = idleAdvisedTo('sell', everything);
  const raised = sumOf(question, sellable, resaleOf(question));
  return (
    raised > 0 &&
    `Selling ${plural(sellable.length, 'idle item')} could raise about ${roughly(question, raised)}.`
  );
}

function saveFor(question: Question, priceMinor: number): Finding {
  const months = monthsIn(question.typed.toLowerCase()) ?? 12;
  const monthly = exactly(question, Math.ceil(priceMinor / months));
  return {
    sentences: [
      `Set aside ${monthly} a month to have ${exactly(question, priceMinor)} in ${plural(months, 'month')}.`,
      salesCouldRaise(question),
    ],
  };
}

export function plan(question: Question): Finding {
  const { typed, within, evidence } = question;
  const price = parseAmount(
    PRICE.exec(typed)?.[1] ?? '',
    evidence.home.currency,
    evidence.locale,
  );
  if (price) return saveFor(question, price);

  const items = wearingOut(question);
  const cost = sumOf(question, items, replacementOf(question));
  return {
    sentences: [
      items.length > 0
        ? `Set aside ${roughly(question, Math.ceil(cost / 12))} a month. That covers ${plural(items.length, 'item')}${within} likely to wear out within a year, at about ${roughly(question, cost)}.`
        : `Nothing that you use${within} is due to wear out within a year, so nothing needs setting aside.`,
      leftOut(question, items),
      salesCouldRaise(question),
      'For something new, give me its price: “Save 900 in 6 months”.',
    ],
    items,
    noteOf: wearNote(question),
  };
}
