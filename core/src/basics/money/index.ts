export * from './arithmetic';
export * from './currencies';
export {
  amountText,
  currencySymbol,
  decimalText,
  formatMoney,
  type MoneyStyle,
} from './format';
export * from './parse';
