import type { ComponentType } from 'react';

import { assistantRoutes } from '../features/assistant/routes';
import { dashboardRoutes } from '../features/dashboard/routes';
import { intakeRoutes } from '../features/intake/routes';
import { itemsRoutes } from '../features/items/routes';
import { listsRoutes } from '../features/lists/routes';
import { moreRoutes } from '../features/more/routes';
import { outfitsRoutes } from '../features/outfits/routes';
import { picturesRoutes } from '../features/pictures/routes';
import { remindersRoutes } from '../features/reminders/routes';
import { settingsRoutes } from '../features/settings/routes';
import { stickersRoutes } from '../features/stickers/routes';
import { syncRoutes } from '../features/sync/routes';
import { touchUpRoutes } from '../features/touch-up/routes';
import { transferRoutes } from '../features/transfer/routes';
import { tryOnRoutes } from '../features/try-on/routes';
import { wardrobeRoutes } from '../features/wardrobe/routes';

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
  picturesRoutes,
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
