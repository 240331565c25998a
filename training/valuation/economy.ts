import { readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { groupBy } from 'es-toolkit/array';
import { mean, median, range } from 'es-toolkit/math';

import { CURRENCIES } from '../../core/src/basics/money';
import { plainWords } from '../../core/src/basics/text';
import type { Economy, Series } from '../../core/src/records/estimate/economy';

import { readTable } from './table';

const OUTPUT = 'core/src/records/estimate/economy.weights.json';
const FIRST_YEAR = 1985;
/** An index that stops earlier says too little about today. */
const RECENT_YEAR = 2023;
const USUAL_OVER_YEARS = 10;

/** Where a currency's code does not lead to the World Bank's name for its country. */
const COUNTRIES: Record<string, string> = {
  EUR: 'DEU FRA ITA ESP NLD',
  XOF: 'CIV SEN',
  XAF: 'CMR GAB',
  XCD: 'LCA GRD',
  CZK: 'CZE',
  HKD: 'HKG',
  KGS: 'KGZ',
  KRW: 'KOR',
  LAK: 'LAO',
  VND: 'VNM',
};

const [folder] = process.argv.slice(2);
if (!folder) throw new Error('Usage: npm run train:prices -- FOLDER');

const indexRows = readTable<'country' | 'code' | 'year' | 'index'>(
  join(folder, 'consumer-prices.csv'),
);
const regions = new Intl.DisplayNames('en', { type: 'region' });
const short = (level: number): number => Number(level.toPrecision(4));

function indexOf(currency: string): Series | undefined {
  const codes = COUNTRIES[currency]?.split(' ');
  const name = plainWords(
    regions.of(currency.slice(0, 2))!.replace('&', 'and'),
  );
  const rows = indexRows.filter(({ code, country }) =>
    codes ? codes.includes(code) : plainWords(country.split(',')[0]!) === name,
  );
  const byYear = groupBy(rows, row => row.year);
  const years = range(FIRST_YEAR, 2100)
    .filter(year => byYear[year]?.length === (codes?.length ?? 1))
    // The run that reaches the last year with no gap.
    .filter((year, at, all) => all.at(-1)! - year === all.length - 1 - at);
  if (years.length < 2 || years.at(-1)! < RECENT_YEAR) return undefined;

  const levels = years.map(year =>
    short(mean(byYear[year]!.map(row => Number(row.index)))),
  );
  const rises = levels.slice(1).map((level, at) => level / levels[at]!);
  const usualRise = short(median(rises.slice(-USUAL_OVER_YEARS)));
  return { firstYear: years[0]!, levels, usualRise };
}

const ratesFile = readdirSync(folder)
  .filter(name => name.startsWith('per-usd-'))
  .sort()
  .at(-1)!;
const ratesOn = ratesFile.slice('per-usd-'.length, -'.csv'.length);
const rates = new Map(
  readTable<'currency' | 'per_usd'>(join(folder, ratesFile)).map(row => [
    row.currency,
    Number(row.per_usd),
  ]),
);
const gold = readTable<'year' | 'usd_per_ounce'>(
  join(folder, 'gold-usd.csv'),
).filter(({ year }) => year < ratesOn.slice(0, 4));

function byCurrency<T>(
  find: (code: string) => T | undefined,
): Record<string, T> {
  return Object.fromEntries(
    CURRENCIES.map(({ code }) => [code, find(code)]).filter(
      ([, found]) => found,
    ),
  );
}

const economy: Economy = {
  ratesOn,
  perDollar: byCurrency(code => rates.get(code)),
  prices: byCurrency(indexOf),
  gold: {
    firstYear: Number(gold[0]!.year),
    // The day's price stands for its year.
    levels: [
      ...gold.map(row => Number(row.usd_per_ounce)),
      short(1 / rates.get('XAU')!),
    ],
    usualRise: 1,
  },
};
writeFileSync(OUTPUT, `${JSON.stringify(economy)}\n`);

for (const part of ['perDollar', 'prices'] as const) {
  const lacking = CURRENCIES.filter(({ code }) => !(code in economy[part]));
  const found = CURRENCIES.length - lacking.length;
  console.log(`${part}: ${found}, without`, ...lacking.map(({ code }) => code));
}
