import { maxBy } from 'es-toolkit/array';

import { MAX_AMOUNT_MINOR, toMinor } from '../../../basics/money';
import type { Context } from '../../evidence';
import type { AmountFilter, Figure, Filter, Saving } from '../../query';
import { isMoney } from '../../things/figures';
import { exactly } from '../../wording';
import type { Tag } from '../words/tags';

import { readFields } from './fields';
import { isCue, type Sentence } from './sentence';

type Bound = 'over' | 'under' | 'at least' | 'at most' | 'around' | 'exactly';

const AROUND = 0.15;
/** Nobody knows these to the cent, so "worth $500" is about that. */
const WORKED_OUT: Figure[] = ['value', 'resale', 'replacement'];

/** Amounts are whole, so one more is the least that is over. */
const RANGES: Record<Bound, (amount: number) => [number, number]> = {
  over: amount => [amount + 1, Infinity],
  under: amount => [-Infinity, amount - 1],
  'at least': amount => [amount, Infinity],
  'at most': amount => [-Infinity, amount],
  around: amount => [amount * (1 - AROUND), amount * (1 + AROUND)],
  exactly: amount => [amount, amount],
};

const isSum = ({ text }: Tag): boolean => text.startsWith('$');

/** Takes the words that make a number a limit. */
function takeBound(s: Sentence, tag: Tag): Bound | null {
  const [before] = s.before(tag);
  const after = s.after(tag).find(it => it.text !== 'times');
  if (before?.cue === 'than') {
    const side = s
      .before(tag)
      .find(it => isCue(it, 'more', 'less', 'cheap', 'dearest'));
    s.take(before, side, s.find('dear', 'valuable'));
    return isCue(side, 'less', 'cheap') ? 'under' : 'over';
  }
  if (before?.cue === 'over' || before?.cue === 'under') return before.cue;
  if (isCue(before, 'atLeast') || isCue(after, 'atLeast')) return 'at least';
  if (isCue(before, 'atMost') || isCue(after, 'atMost')) return 'at most';
  if (isCue(before, 'around') || (tag.before === 'about' && s.asksMoney))
    return 'around';
  const isAmount =
    isSum(tag) ||
    tag.after === 'times' ||
    isCue(before, 'cost', 'pay', 'value');
  return isAmount ? 'exactly' : null;
}

/** In "cost over 1000 but is worth under 600", each number has its own verb. */
function verbOf(s: Sentence, tag: Tag): Tag | undefined {
  return [...s.before(tag), ...s.after(tag)].find(it =>
    isCue(it, 'value', 'cost', 'pay', 'spend'),
  );
}

function figureFor(s: Sentence, tag: Tag): Figure {
  const [money, other] = readFields(s).filter(isMoney);
  if (/^(times?|wears|uses)$/.test(tag.after)) return 'uses';
  if (tag.after === 'percent') return s.has('loss', 'lose') ? 'loss' : 'value';
  if (
    !isSum(tag) &&
    !money &&
    s.has('have') &&
    (s.says('of') || tag.number === 1)
  )
    return 'quantity';
  if (other) return verbOf(s, tag)?.cue === 'value' ? 'value' : 'paid';
  const isPrice = money
    ? isCue(
        s.before(tag).find(it => isCue(it, 'buy', 'value')),
        'buy',
      ) && money === 'value'
    : s.has('buy');
  return isPrice ? 'paid' : (money ?? 'value');
}

/** In "do I have more than 10 tops?" the number counts them, and is no price. */
function isCount(s: Sentence, tag: Tag): boolean {
  const [next] = s.after(tag);
  const isOfNoun =
    next?.before === tag.text &&
    (next.term ?? next.filter ?? isCue(next, 'things'));
  return Boolean(isOfNoun) && !isSum(tag) && !s.asksMoney;
}

/** "Over $500", "between 100 and 200", "more than 10 times". */
export function readAmounts(s: Sentence, context: Context): Filter[] {
  const filters: Filter[] = [];
  for (const tag of s.tags) {
    if (tag.number === undefined || !s.left().includes(tag)) continue;
    if (isCount(s, tag) && takeBound(s, tag)) {
      s.take(tag, s.find('more'), s.find('less'));
      continue;
    }
    const upper = s
      .after(tag)
      .slice(0, 2)
      .find(
        it =>
          it.number !== undefined &&
          (s.has('between') || tag.after === 'to' || tag.after === it.text),
      );
    const field = figureFor(s, upper ?? tag);
    const isOfPrice = (upper ?? tag).after === 'percent';
    const isCash = isMoney(field) && !isOfPrice;
    const amountOf = ({ number = 0 }: Tag): number =>
      isCash
        ? toMinor(number, context.home.currency)
        : number * (isOfPrice ? 100 : 1);
    const say = (amount: number): string =>
      isCash
        ? exactly(context, amount)
        : isOfPrice
          ? `${amount / 100}% of the price`
          : `${amount}`;

    let range: Pick<AmountFilter, 'least' | 'most' | 'text'>;
    if (upper) {
      const [least, most] = [amountOf(tag), amountOf(upper)];
      range = { least, most, text: `${say(least)} to ${say(most)}` };
      s.take(upper);
    } else {
      const said = takeBound(s, tag);
      if (!said) continue;
      const bound =
        said === 'exactly' && WORKED_OUT.includes(field) ? 'around' : said;
      const [least, most] = RANGES[bound](amountOf(tag));
      range = { least, most, text: `${bound} ${say(amountOf(tag))}` };
    }
    s.take(tag);
    const verb = field === 'uses' ? s.find('wear', 'use') : verbOf(s, tag);
    if (isOfPrice) s.take(s.find('share'), s.find('pay', 'cost'));
    filters.push({
      by: 'amount',
      field,
      isOfPrice,
      ...range,
      isNegated: s.takeDenial(tag, verb),
    });
  }
  return filters;
}

/** In "did I spend over 1000 in March?" the sum is set against the total, and limits nothing. */
export function takeTotal(s: Sentence, { home }: Context): number | undefined {
  const [tag, ...more] = s.tags.filter(it => it.number);
  const isOfAll =
    /^(did|have|is|are|was)$/.test(
      s.tags.find(it => it.cue !== 'and')?.text ?? '',
    ) &&
    (s.has('spend', 'total') || (s.has('value') && s.has('all', 'things'))) &&
    !s.has('thing', 'one', 'each', 'not', 'what') &&
    !s.says('any', 'anything', 'something', 'there', 'ever', 'single') &&
    !s.tags.some(it => it.term?.kinds);
  if (!tag || more.length > 0 || !isOfAll || !takeBound(s, tag))
    return undefined;
  s.take(tag);
  return toMinor(tag.number!, home.currency);
}

/** A sum that is no limit and no count: "the quote is 300", "to raise $800". */
export function takeSum(s: Sentence, { home }: Context): number | undefined {
  if (s.has('over', 'under', 'than', 'atMost', 'between')) return undefined;
  const tag = s.left().find(it => {
    if (!it.number) return false;
    const next = s.after(it).find(({ before }) => before === it.text);
    const counts =
      next?.term ||
      isCue(next, 'things', 'one', 'often') ||
      /^(top|best|first|which|what)$/.test(it.before);
    return isSum(it) || !counts;
  });
  const minor = tag && toMinor(tag.number!, home.currency);
  if (!minor || minor > MAX_AMOUNT_MINOR) return undefined;
  s.take(tag);
  return minor;
}

/** "I have 200 and save 50 a week. How long until 900?" */
export function readSaving(s: Sentence, { home }: Context): Saving {
  const minor = (tag?: Tag): number | undefined =>
    tag && toMinor(tag.number!, home.currency);
  const sums = s.tags.filter(
    tag => tag.number && minor(tag)! > 0 && minor(tag)! <= MAX_AMOUNT_MINOR,
  );
  const rate = sums.find(
    tag =>
      /^(a|per|each|every|monthly|weekly|pm)$/.test(tag.after) &&
      s
        .after(tag)
        .slice(0, 2)
        .some(it => isCue(it, 'month', 'week')),
  );
  const others = sums.filter(tag => tag !== rate);
  const goal = maxBy(others, tag => tag.number!);
  const saved = s.says('already', 'saved', 'have', 'got')
    ? others.find(tag => tag !== goal)
    : undefined;
  s.take(rate, goal, saved);
  const isWeekly =
    s.has('week') || (!s.has('month') && /week|days/.test(s.time?.text ?? ''));
  return {
    goal: minor(goal),
    saved: minor(saved),
    rate: minor(rate),
    per: isWeekly ? 'week' : 'month',
  };
}
