import { formatDay, relativeDay, spanText } from '../../basics/dates';
import { capitalise, plural } from '../../basics/text';
import { kindOf, traitsOf } from '../../catalogue';
import { costPerWear, lastUseDay } from '../value';

import { type AdviceFacts, warrantyUntil } from './facts';

export type Verdict = 'keep' | 'repair' | 'sell' | 'donate' | 'replace';

interface Advice {
  verdict: Verdict;
  headline: string;
  /** One line from the item's own figures, with no full stop. */
  reason: string;
}

/** The repairer's rule of thumb: mend it for under half the price of new. */
const REPAIR_LIMIT = 0.5;

/**
 * In a large home nearly everything is low value, a good camera included.
 * What would fetch a quarter of the average item is still worth a listing.
 */
const WORTH_LISTING = 0.25;

function keep(reason: string): Advice {
  return { verdict: 'keep', headline: 'Keep it', reason };
}

function repair(reason: string): Advice {
  return { verdict: 'repair', headline: 'Repair it', reason };
}

function sell({ resaleMinor, money }: AdviceFacts, reason: string): Advice {
  const headline = resaleMinor
    ? `Sell for about ${money(resaleMinor)}`
    : 'Sell it';
  return { verdict: 'sell', headline, reason };
}

function andItsWorth(facts: AdviceFacts): string {
  const { yearlyLossMinor, valueMinor, money } = facts;
  if (yearlyLossMinor > 0)
    return ` and losing ${money(yearlyLossMinor)} a year`;
  return valueMinor ? ` and worth ${money(valueMinor)}` : '';
}

function whenSentimental({ item }: AdviceFacts): Advice {
  return item.condition === 'poor'
    ? repair('In poor condition, and nothing could take its place')
    : keep('It means more to you than it would fetch');
}

function whenIdle(facts: AdviceFacts): Advice {
  const { item, averageMinor, valueMinor, money } = facts;
  const idle = `Idle ${plural(facts.daysUnused, 'day')}`;
  const season = item.clothing && traitsOf(item).season;
  if (season && season !== 'all' && facts.daysUnused < 365) {
    return keep(`${idle}, which is usual for ${season} clothes`);
  }

  const fetches = facts.resaleMinor ?? valueMinor;
  if (fetches === null) {
    return keep(`${idle}. Add a price to see whether it is worth selling`);
  }
  if (facts.lowValue && fetches < (averageMinor ?? 0) * WORTH_LISTING) {
    const reason =
      fetches > 0
        ? `${idle} and would fetch only about ${money(fetches)}`
        : `${idle} with no resale value left`;
    return { verdict: 'donate', headline: 'Donate it', reason };
  }
  return fetches > 0
    ? sell(facts, idle + andItsWorth(facts))
    : keep(`${idle}, but a sale would bring nothing`);
}

/** The most that a repair is worth: it only buys back the life that is left. */
export function repairLimit(
  { item, yearsLeft }: AdviceFacts,
  newPriceMinor: number,
): number {
  const left = yearsLeft === null ? 1 : Math.max(0, yearsLeft) / item.lifeYears;
  return Math.round(newPriceMinor * Math.min(REPAIR_LIMIT, left));
}

function whenWorn(facts: AdviceFacts): Advice | null {
  const { item, upkeepMinor, yearsLeft, money } = facts;
  if (item.condition !== 'poor' && item.condition !== 'fair') return null;
  const worn = `In ${item.condition} condition`;

  const warranty = warrantyUntil(facts);
  if (warranty) {
    return repair(`${worn} and under warranty until ${formatDay(warranty)}`);
  }

  const newPrice = facts.replacementMinor;
  const headline = newPrice
    ? `Replace for about ${money(newPrice)}`
    : 'Replace it';
  if (newPrice && upkeepMinor >= newPrice * REPAIR_LIMIT) {
    const reason = `${worn} after ${money(upkeepMinor)} of maintenance`;
    return { verdict: 'replace', headline, reason };
  }
  if (yearsLeft !== null && yearsLeft <= 0) {
    const reason = `${worn} and past its ${item.lifeYears}-year life`;
    return { verdict: 'replace', headline, reason };
  }

  if (item.condition === 'fair') return null;
  if (!newPrice) return repair(`${worn}. Get a quote before you replace it`);
  const limit = money(repairLimit(facts, newPrice));
  return repair(`${worn}. A repair under ${limit} beats buying new`);
}

function stillServes(facts: AdviceFacts): string {
  const { item, today } = facts;
  if (item.lastUsedAt) {
    const when =
      facts.daysUnused < 7
        ? 'in the last week'
        : relativeDay(lastUseDay(item), today);
    return `${item.clothing ? 'Worn' : 'Used'} ${when}`;
  }
  const kind = kindOf(item, facts);
  return kind?.life
    ? `${capitalise(kind.plural)} last about ${plural(kind.life, 'year')}`
    : `In ${item.condition} condition`;
}

function costOfParting(facts: AdviceFacts): string | null {
  const { resaleMinor, replacementMinor, money } = facts;
  return resaleMinor && replacementMinor
    ? `It would fetch about ${money(resaleMinor)}, and cost ${money(replacementMinor)} to replace`
    : null;
}

function whyKeep(facts: AdviceFacts): string {
  const { item, yearsLeft, valueMinor, money } = facts;
  if (item.useCount > 1) {
    const used = `${item.clothing ? 'Worn' : 'Used'} ${plural(item.useCount, 'time')}`;
    const each = costPerWear(item);
    return each ? `${used}, at ${money(each, { isExact: true })} a time` : used;
  }
  if (yearsLeft !== null) {
    return yearsLeft > 0
      ? `About ${spanText(Math.ceil(yearsLeft * 365))} of its expected life to go`
      : `Past its ${item.lifeYears}-year life and still in good shape`;
  }
  if (item.lifeYears === 0 && valueMinor) {
    return `It holds its value of ${money(valueMinor)}`;
  }
  return [stillServes(facts), costOfParting(facts)].filter(Boolean).join('. ');
}

/** Sentiment comes first: such things are never advised for sale or donation. */
export function adviseOn(facts: AdviceFacts): Advice {
  if (facts.item.sentimental) return whenSentimental(facts);
  if (facts.item.status === 'for_sale') {
    return sell(facts, `Marked for sale${andItsWorth(facts)}`);
  }
  if (facts.idle) return whenIdle(facts);
  return whenWorn(facts) ?? keep(whyKeep(facts));
}
