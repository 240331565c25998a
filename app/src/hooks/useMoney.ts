import { formatMoney, type MoneyStyle } from '@almirah/core/basics/money';

import { useServices } from '../services';

export type Money = (amountMinor: number, style?: MoneyStyle) => string;

/** Formats amounts in one currency for the phone's locale. */
export function useMoney(currency: string): Money {
  const { locale } = useServices().device;
  return (amountMinor, style = 'trim') =>
    formatMoney(amountMinor, currency, locale, style);
}
