import { useEffect } from 'react';
import { chunk } from 'es-toolkit/array';

import { createSearch } from '@almirah/core/belongings/search';
import { kindOf, readKind } from '@almirah/core/catalogue';

import { useAccount, whenIdle } from '../hooks';

import { loadersOf } from './routes';

/** Few enough that a tap meanwhile is not kept waiting. */
const ITEMS_AT_ONCE = 100;

/** While the cache is being read, builds the catalogue's index of names. */
export function useEarlyWarmUp(): void {
  useEffect(() => whenIdle([() => readKind('')]), []);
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
