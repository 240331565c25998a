import type { Day } from '../../basics/dates';
import { formatMoney, toMajor } from '../../basics/money';
import type { CategoryKind, Item } from '../../schemas';
import { type Home, isIdleIn, isLowValueIn, valueIn } from '../browse';
import { replacementCost, resaleValue } from '../estimate';
import { bookWorking, daysUnused } from '../value';

/** Everything that advice on one item rests on. Amounts are in its currency. */
export interface AdviceFacts {
  item: Item;
  today: Day;
  kind: CategoryKind;
  idle: boolean;
  daysUnused: number;
  lowValue: boolean;
  valueMinor: number | null;
  /** This and the next are estimated where the item has none. */
  resaleMinor: number | null;
  replacementMinor: number | null;
  upkeepMinor: number;
  /** What the next year will take off its book value. */
  yearlyLossMinor: number;
  /** Negative once its expected life is over; null when it has none. */
  yearsLeft: number | null;
  /** The value of the home's average item; null in another currency. */
  averageMinor: number | null;
  money(amountMinor: number, options?: { isExact: boolean }): string;
}

/** Advice is approximate, so only small amounts keep their cents. */
const CENTS_MATTER_BELOW = 10;

export function adviceFacts(
  item: Item,
  home: Home,
  locale: string,
  { upkeepMinor = 0 }: { upkeepMinor?: number } = {},
): AdviceFacts {
  const book = bookWorking(item, home.today);
  const { totalMinor, owned, otherCurrencies } = home.value;
  const counted = Math.max(1, owned - otherCurrencies);
  const category = home.categories[item.categoryId];
  const valueMinor = valueIn(home, item);
  return {
    item,
    today: home.today,
    kind: item.clothing ? 'clothing' : (category?.kind ?? 'other'),
    idle: isIdleIn(home, item),
    daysUnused: daysUnused(item, home.today),
    lowValue: isLowValueIn(home, item),
    valueMinor,
    resaleMinor: resaleValue(item, category, valueMinor, home.today),
    replacementMinor: replacementCost(item, category, valueMinor, home.today),
    upkeepMinor,
    yearlyLossMinor: book
      ? Math.min(book.yearlyLossMinor, book.amountMinor - book.floorMinor)
      : 0,
    yearsLeft: book && item.lifeYears > 0 ? item.lifeYears - book.years : null,
    averageMinor: item.currency === home.currency ? totalMinor / counted : null,
    money(amountMinor, options) {
      const small = toMajor(amountMinor, item.currency) < CENTS_MATTER_BELOW;
      const style = small || options?.isExact ? 'trim' : 'whole';
      return formatMoney(amountMinor, item.currency, locale, style);
    },
  };
}

/** The warranty's last day, while it still runs. */
export function warrantyUntil({ item, today }: AdviceFacts): Day | null {
  return item.warrantyEnd && item.warrantyEnd >= today
    ? item.warrantyEnd
    : null;
}
