import { toMajor } from './arithmetic';
import { exponentOf } from './currencies';

/** $1,240.00, the same without empty cents, rounded, and $1.2k. */
export type MoneyStyle = 'exact' | 'trim' | 'whole' | 'compact';

const MAGNITUDES = [
  [1e9, 'bn'],
  [1e6, 'm'],
  [1e3, 'k'],
] as const;

// Making a formatter costs far more than using one, and lists format each row.
const formatters = new Map<string, Intl.NumberFormat>();

function formatter(
  locale: string,
  decimals: number,
  currency?: string,
): Intl.NumberFormat {
  const key = `${locale} ${decimals} ${currency}`;
  let known = formatters.get(key);
  if (!known) {
    known = new Intl.NumberFormat(locale, {
      ...(currency && { style: 'currency', currency }),
      minimumFractionDigits: decimals,
      maximumFractionDigits: decimals,
    });
    formatters.set(key, known);
  }
  return known;
}

function compact(amount: number, currency: string, locale: string): string {
  const [unit, suffix] = MAGNITUDES.find(
    ([size]) => Math.abs(amount) >= size * 0.9995,
  ) ?? [1, ''];
  const tenths = Math.round((amount / unit) * 10);
  const decimals = suffix && Math.abs(tenths) < 1000 && tenths % 10 ? 1 : 0;
  return formatter(locale, decimals, currency)
    .format(amount / unit)
    .replace(/\d(?=\D*$)/, digit => digit + suffix);
}

export function formatMoney(
  amountMinor: number,
  currency: string,
  locale: string,
  style: MoneyStyle = 'exact',
): string {
  const amount = toMajor(amountMinor, currency);
  if (style === 'compact') return compact(amount, currency, locale);
  const whole =
    style === 'whole' || (style === 'trim' && Number.isInteger(amount));
  const decimals = whole ? 0 : exponentOf(currency);
  return formatter(locale, decimals, currency).format(amount);
}

export function currencySymbol(currency: string, locale: string): string {
  return formatter(locale, 0, currency)
    .format(0)
    .replace(formatter(locale, 0).format(0), '')
    .trim();
}

export function decimalSignOf(locale: string): '.' | ',' {
  return formatter(locale, 1).format(0.5).includes(',') ? ',' : '.';
}

/** The bare number, for a field or a spreadsheet cell: `1234.50`. */
export function amountText(
  amountMinor: number,
  currency: string,
  locale = 'en',
): string {
  return toMajor(amountMinor, currency)
    .toFixed(exponentOf(currency))
    .replace('.', decimalSignOf(locale));
}

export function decimalText(value: number, locale: string): string {
  return String(value).replace('.', decimalSignOf(locale));
}
