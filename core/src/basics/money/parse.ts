import { exponentOf } from './currencies';
import { currencySymbol, decimalSignOf } from './format';

interface Digits {
  whole: string;
  fraction: string;
}

/** The zeros of Arabic, Persian, Devanagari, Bengali and full-width keypads. */
const ZEROS = [0x660, 0x6f0, 0x966, 0x9e6, 0xff10];
const CURRENCY_SIGN = /^[A-Z]{0,2}[$¢-¥₠-₿฿]|[$¢-¥₠-₿฿]$/;
/** Thousands, or India's lakhs and crores, with one kind of separator. */
const GROUPED = /^[1-9]\d{0,2}([., ])(\d{2,3}\1)*\d{3}$/;

function westernise(character: string): string {
  if (character === '٫') return '.';
  if (/[\s'’٬]/.test(character)) return ' ';
  const code = character.charCodeAt(0);
  const zero = ZEROS.find(start => code >= start && code < start + 10);
  return zero ? String(code - zero) : character;
}

function readDigits(typed: string, locale: string): Digits | null {
  const text = typed.trim().replace(/[^\d.,]/g, westernise);
  if (!/\d/.test(text)) return null;

  const [, whole = text, sign, fraction = ''] =
    /^(.*)([.,])(\d*)$/.exec(text) ?? [];
  const plain = /^\d*$/.test(whole);
  // "1,234" reads both ways, and only then does the locale decide.
  if (GROUPED.test(text) && !(plain && sign === decimalSignOf(locale))) {
    return { whole: text.replace(/\D/g, ''), fraction: '' };
  }
  const grouped = sign && GROUPED.test(whole) && !whole.includes(sign);
  return plain || grouped
    ? { whole: whole.replace(/\D/g, ''), fraction }
    : null;
}

function withoutCurrency(
  typed: string,
  currency: string,
  locale: string,
): string {
  const text = typed.trim().toUpperCase();
  if (/^\d(.*\d)?$/.test(text)) return text;
  const symbol = currencySymbol(currency, locale).toUpperCase();
  for (const mark of [currency, symbol]) {
    if (text.startsWith(mark)) return text.slice(mark.length);
    if (text.endsWith(mark)) return text.slice(0, -mark.length);
  }
  return text.replace(CURRENCY_SIGN, '');
}

/**
 * Minor units from an amount as people type it, or null when it is unreadable,
 * negative, or finer than the currency. Digits never pass through a float.
 */
export function parseAmount(
  text: string,
  currency: string,
  locale: string,
): number | null {
  const digits = readDigits(withoutCurrency(text, currency, locale), locale);
  if (!digits) return null;
  const exponent = exponentOf(currency);
  if (/[1-9]/.test(digits.fraction.slice(exponent))) return null;
  const amountMinor = Number(
    digits.whole + digits.fraction.padEnd(exponent, '0').slice(0, exponent),
  );
  return Number.isSafeInteger(amountMinor) ? amountMinor : null;
}

/** A typed number that is not money, such as "2,5" years. */
export function parseDecimal(text: string, locale: string): number | null {
  const digits = readDigits(text, locale);
  return digits && Number(`0${digits.whole}.${digits.fraction}`);
}
