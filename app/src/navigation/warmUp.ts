import { useEffect } from 'react';
import { chunk } from 'es-toolkit/array';

import { decimalSignOf } from '@almirah/core/basics/money';
import { createSearch } from '@almirah/core/belongings/search';
import { kindOf, readKind } from '@almirah/core/catalogue';

import { useAccount, whenIdle } from '../hooks';

import { loadersOf } from './routes';

/** Few enough that a tap meanwhile is not kept waiting. */
const ITEMS_AT_ONCE = 100;

/** While the cache is being read, loads the locale and indexes the catalogue. */
export function useEarlyWarmUp(locale: string): void {
  useEffect(
    () => whenIdle([() => decimalSignOf(locale), () => readKind('')]),
    [locale],
  );
}

/**
 * Once the first screen shows, loads the others and reads every item's kind,
 * labels and words. Each record keeps its reading for search, drawings and looks.
 */
export function useWarmUp(): void {
  const account = useAccount();
  useEffect(() => {
    const { items, categories } = account.records().tables;
    return whenIdle([
      ...loadersOf('tabs'),
      ...chunk(Object.values(items), ITEMS_AT_ONCE).map(some => () => {
        createSearch(some);
        some.forEach(item => kindOf(item, categories[item.categoryId]));
      }),
      ...loadersOf('pushed'),
      ...loadersOf('modals'),
      ...loadersOf('fullScreen'),
    ]);
  }, [account]);
}
