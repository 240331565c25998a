import { spanText } from '../../basics/dates';
import { plural } from '../../basics/text';
import { adviseOn } from '../../belongings/advice';
import { isIdleIn } from '../../belongings/browse';
import { bookWorking } from '../../belongings/value';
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
import { namesOf, type Optional, roughly } from '../wording';

const MOST_NAMED = 3;

/** What is in use and fails within a year: the worn out, then the dearest. */
export function wearingOut(question: Question): Item[] {
  const { home, factsOf } = question;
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
        : `Past its ${item.lifeYears}-year life`;
    return {
      caption: advice.verdict === 'replace' ? advice.reason : life,
      amountMinor: amountOf(question, 'replacement')(item),
      amountLabel: 'to replace',
    };
  };
}

function worthRepairing({ items, factsOf }: Question): Optional {
  const poor = items.filter(
    item =>
      item.condition === 'poor' && adviseOn(factsOf(item)).verdict === 'repair',
  );
  const which =
    poor.length > MOST_NAMED ? plural(poor.length, 'item') : namesOf(poor);
  return (
    poor.length > 0 && `Try a repair first for ${which}, in poor condition.`
  );
}

export function replace(question: Question): Finding {
  const within = among(question);
  const items = wearingOut(question).slice(0, question.query.limit);
  const [first] = items;
  if (!first) {
    const none = `Nothing that you use${within} is due to wear out within a year.`;
    return { sentences: [none, worthRepairing(question)] };
  }
  const cost = sumOf(question, items, amountOf(question, 'replacement'));
  const urgent = adviseOn(question.factsOf(first)).verdict === 'replace';
  return {
    sentences: [
      `${plural(items.length, 'item')}${within} may need replacing within a year, for about ${roughly(question, cost)}.`,
      leftOut(question, items, amountOf(question, 'replacement')),
      urgent
        ? `Start with “${first.name}”: it is already worn out.`
        : 'None of these is worn out yet, so there is time to wait for a good price.',
      worthRepairing(question),
    ],
    items,
    noteOf: wearNote(question),
  };
}
