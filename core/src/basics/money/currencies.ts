import { data as iso4217 } from 'currency-codes';

interface Currency {
  code: string;
  name: string;
}

/** Funds, metals and test codes: ISO 4217 lists them, but no shop takes them. */
const NOT_CASH = /^(X(?!AF|CD|OF|PF)..|BOV|CH[EW]|CLF|COU|MXV|USN|UY[IW])$/;

const EXPONENTS = new Map(iso4217.map(({ code, digits }) => [code, digits]));

export const CURRENCIES: readonly Currency[] = iso4217
  .filter(({ code }) => !NOT_CASH.test(code))
  .map(({ code, currency }) => ({ code, name: currency.trim() }));

export function isCurrency(code: string): boolean {
  return EXPONENTS.has(code);
}

/**
 * Digits after the decimal sign. `Intl` disagrees with ISO 4217 on some
 * currencies and between phones, which would change what a stored amount means.
 */
export function exponentOf(currency: string): number {
  return EXPONENTS.get(currency) ?? 2;
}

const SHARED_CURRENCIES = {
  EUR: 'AD AT BE BG CY DE EE ES FI FR GR HR IE IT LT LU LV MC ME MT NL PT SI SK SM VA XK',
  USD: 'EC GU PA PR SV TL',
  XOF: 'BF BJ CI GW ML NE SN TG',
  XAF: 'CF CG CM GA GQ TD',
  XCD: 'AG DM GD KN LC VC',
  CHF: 'LI',
  CUP: 'CU',
  VES: 'VE',
};

/** A first guess for a new account. A national code starts with its country's. */
export function currencyForLocale(locale: string): string {
  const region = /-([A-Z]{2})(-|$)/.exec(locale)?.[1] ?? 'US';
  const shared = Object.entries(SHARED_CURRENCIES).find(([, regions]) =>
    regions.includes(region),
  );
  const national = CURRENCIES.find(({ code }) => code.startsWith(region));
  return shared?.[0] ?? national?.code ?? 'USD';
}
