import type { ComponentType } from 'react';

import { assistantRoutes } from '../features/assistant';
import { dashboardRoutes } from '../features/dashboard';
import { intakeRoutes } from '../features/intake';
import { itemsRoutes } from '../features/items';
import { listsRoutes } from '../features/lists';
import { moreRoutes } from '../features/more';
import { outfitsRoutes } from '../features/outfits';
import { photoViewerRoutes } from '../features/photo-viewer';
import { remindersRoutes } from '../features/reminders';
import { settingsRoutes } from '../features/settings';
import { stickersRoutes } from '../features/stickers';
import { syncRoutes } from '../features/sync';
import { touchUpRoutes } from '../features/touch-up';
import { transferRoutes } from '../features/transfer';
import { tryOnRoutes } from '../features/try-on';
import { wardrobeRoutes } from '../features/wardrobe';

/** The first five are in the order of their tabs. */
const FEATURES = [
  dashboardRoutes,
  itemsRoutes,
  wardrobeRoutes,
  assistantRoutes,
  moreRoutes,
  intakeRoutes,
  listsRoutes,
  outfitsRoutes,
  photoViewerRoutes,
  remindersRoutes,
  settingsRoutes,
  stickersRoutes,
  syncRoutes,
  touchUpRoutes,
  transferRoutes,
  tryOnRoutes,
] as const;

type Kind = 'tabs' | 'pushed' | 'modals' | 'fullScreen';
type FeatureRoutes = { [K in Kind]?: Record<string, unknown> };

export function screensOf(kind: Kind): [name: string, screen: ComponentType][] {
  return FEATURES.flatMap(
    (feature: FeatureRoutes) =>
      Object.entries(feature[kind] ?? {}) as [string, ComponentType][],
  );
}

type ValuesOf<T> = T extends unknown ? T[keyof T] : never;
type EntriesOf<T> = T extends unknown
  ? { [K in keyof T]: [K, T[K]] }[keyof T]
  : never;
type ParamsOf<Screen> = Screen extends (props: infer Props) => unknown
  ? Props extends { route: { params: infer Params } }
    ? Params
    : undefined
  : never;

/** Every route's name, with the params that its screen declares. */
type RouteParams = {
  [
    Entry in EntriesOf<ValuesOf<(typeof FEATURES)[number]>> as Entry[0]
  ]: ParamsOf<Entry[1]>;
};

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads its types from here
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merged into the library's interface
    interface RootParamList extends RouteParams {}
  }
}
