import type { ComponentType } from 'react';

import * as FEATURES from './features';

type Kind = 'tabs' | 'pushed' | 'modals' | 'fullScreen';
type FeatureRoutes = { [K in Kind]?: Record<string, unknown> };

/** A screen is behind a function so that its modules run only when it is needed. */
type Route = [name: string, load: () => ComponentType];

export function screensOf(kind: Kind): Route[] {
  return Object.values(FEATURES).flatMap(
    (feature: FeatureRoutes) => Object.entries(feature[kind] ?? {}) as Route[],
  );
}

export function loadersOf(kind: Kind): Route[1][] {
  return screensOf(kind).map(([, load]) => load);
}

type ValuesOf<T> = T extends unknown ? T[keyof T] : never;
type EntriesOf<T> = T extends unknown
  ? { [K in keyof T]: [K, T[K]] }[keyof T]
  : never;
type ParamsOf<Load> = Load extends () => (props: infer Props) => unknown
  ? Props extends { route: { params: infer Params } }
    ? Params
    : undefined
  : never;

/** Every route's name, with the params that its screen declares. */
type RouteParams = {
  [
    Entry in EntriesOf<ValuesOf<ValuesOf<typeof FEATURES>>> as Entry[0]
  ]: ParamsOf<Entry[1]>;
};

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads its types from here
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merged into the library's interface
    interface RootParamList extends RouteParams {}
  }
}
