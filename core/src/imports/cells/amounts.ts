import {
  exponentOf,
  isCurrency,
  parseAmount,
  parseDecimal,
} from '../../basics/money';

/** What each sign can mean. The owner's own currency wins, else the first. */
const SIGNS = new Map(
  Object.entries({
    $: 'USD CAD AUD NZD SGD HKD MXN ARS CLP COP TWD',
    US$: 'USD',
    C$: 'CAD',
    CA$: 'CAD',
    A$: 'AUD',
    AU$: 'AUD',
    NZ$: 'NZD',
    HK$: 'HKD',
    S$: 'SGD',
    R$: 'BRL',
    '€': 'EUR',
    EURO: 'EUR',
    EUROS: 'EUR',
    '£': 'GBP',
    '¥': 'JPY CNY',
    円: 'JPY',
    元: 'CNY TWD',
    '₹': 'INR',
    RS: 'INR PKR LKR NPR',
    '₩': 'KRW',
    '₽': 'RUB',
    '₴': 'UAH',
    '₺': 'TRY',
    '₪': 'ILS',
    '₱': 'PHP',
    '₦': 'NGN',
    '₫': 'VND',
    '฿': 'THB',
    ZŁ: 'PLN',
    KČ: 'CZK',
    KR: 'SEK NOK DKK ISK',
    R: 'ZAR',
  }).map(([sign, codes]) => [sign, codes.split(' ')]),
);

/** The currency that a code or a sign stands for. */
export function currencyOf(mark: string, home: string): string | undefined {
  const text = mark.trim().toUpperCase().replace(/\.$/, '');
  // In "$30 CAD" the code says which dollar it is.
  const code = text.replace(/[$\s]/g, '');
  if (isCurrency(code)) return code;
  const codes = SIGNS.get(text);
  return codes?.includes(home) ? home : codes?.[0];
}

const CODE_IN_HEADING = /\b[A-Z]{3}(?=[)\]]|$)/g;
const SIGN_IN_HEADING = /(\b[A-Z]{1,2})?\$|[^\w\s]/g;

/** The currency in a heading such as "Price (EUR)" or "Cost £". */
export function currencyInHeading(
  heading: string,
  home: string,
): string | undefined {
  const marks = [
    ...(heading.match(CODE_IN_HEADING) ?? []),
    ...(heading.match(SIGN_IN_HEADING) ?? []),
  ];
  return marks.map(mark => currencyOf(mark, home)).find(Boolean);
}

const MAX_AMOUNT_LENGTH = 40;
const ROUGHLY = /^(~|≈|about|around|approx\.?|ca\.)|\?$/gi;
const BARE_FIGURE = /^\d{1,15}([.,]\d{1,15})?$/;
const SCIENTIFIC = /^\d+(?:([.,])\d+)?E[+-]?\d\d?$/i;

/** "1.2E+03" as "1200". A third decimal would pass for thousands. */
function writtenOut(figure: string, sign = '.'): string {
  const amount = Number(Number(figure.replace(',', '.')).toFixed(2));
  return String(amount).replace('.', sign);
}

/** "€ 1.234,50" as its figure and its mark. A minus stays with the mark. */
export function splitAmount(cell: string): { figure: string; mark: string } {
  if (BARE_FIGURE.test(cell)) return { figure: cell, mark: '' };
  if (/^(free|gift(ed)?)$/i.test(cell)) return { figure: '0', mark: '' };
  const text = cell
    .slice(0, MAX_AMOUNT_LENGTH)
    .replace(SCIENTIFIC, writtenOut)
    .replace(/(\d)[.,][-–]+/, '$1');
  const figure = /(\B[.,])?\d(.*\d)?/.exec(text)?.[0] ?? '';
  return { figure, mark: text.replace(figure, '').replace(ROUGHLY, '').trim() };
}

export type DecimalSign = '.' | ',';

/** The decimal sign that figures such as 24,90 prove, if they all agree. */
export function provenDecimalSign(cells: string[]): DecimalSign | undefined {
  const signs = new Set(
    cells.flatMap(
      cell => /([.,])\d\d?$/.exec(splitAmount(cell).figure)?.[1] ?? [],
    ),
  );
  return signs.size === 1 ? ([...signs][0] as DecimalSign) : undefined;
}

/**
 * Without proof from the rest of the sheet, "1,500" and "1.500" are both
 * thousands: only a currency with three decimals is written with three.
 */
export function readFigure(
  figure: string,
  currency: string,
  proven?: DecimalSign,
): number | null {
  const pointGroups = figure.includes('.') && exponentOf(currency) < 3;
  const sign = proven ?? (pointGroups ? ',' : '.');
  const locale = sign === ',' ? 'de' : 'en';
  const exact = parseAmount(figure, currency, locale);
  if (exact !== null) return exact;
  // A formula's result may be finer than the currency.
  const fine = parseDecimal(figure, locale);
  return fine && Math.round(fine * 10 ** exponentOf(currency));
}

/** Whether a cell is a figure, with or without a currency. */
export function isAmount(cell: string): boolean {
  const { figure, mark } = splitAmount(cell);
  return (
    parseDecimal(figure, 'en') !== null &&
    (!mark || currencyOf(mark, '') !== undefined)
  );
}

/** Whether a cell can only be money. "R1" and "TOP12" may be references. */
export function isMoney(cell: string): boolean {
  return (
    isAmount(cell) &&
    /[^\w\s.,'~?-]|[a-z]{2}\.? \d|\d [a-z]{2}/i.test(cell.replace(ROUGHLY, ''))
  );
}

export function isZero(cell: string): boolean {
  return cell.includes('0') && !/[1-9]/.test(cell) && isAmount(cell);
}

const UNITS = /^(x|×|%|ea|each|(pc|piece|unit|item|pair|set|year|yr)s?\.?)?$/i;

/** A count or a measure, such as "4 pcs" or "2,5 years". */
export function readNumber(cell = ''): number | null {
  const { figure, mark } = splitAmount(cell);
  return /\d/.test(cell) && UNITS.test(mark)
    ? parseDecimal(figure, 'en')
    : null;
}
