import { type ReactElement, useEffect, useMemo, useState } from 'react';
import {
  DefaultTheme,
  getFocusedRouteNameFromRoute,
  type NavigationAction,
  NavigationContainer,
  type NavigationState,
  StackActions,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { useServices } from '../services';
import { useTheme } from '../theme';

import { screensOf } from './routes';
import { screenLayout, stackOf, Tabs } from './Tabs';

const Root = createNativeStackNavigator();

const PRESENTATIONS = [
  ['modals', 'modal'],
  ['fullScreen', 'fullScreenModal'],
] as const;

/**
 * A navigator knows only its own screens and its parents'. This takes the rest:
 * it closes any modals, then switches to the named tab or pushes in the current.
 */
function throughTabs(
  action: NavigationAction,
  root: NavigationState,
): NavigationAction {
  const { name, params } = action.payload as { name: string; params?: object };
  const isTab = screensOf('tabs').some(([tab]) => tab === name);
  const current =
    getFocusedRouteNameFromRoute(root.routes[0]!) ?? stackOf('Dashboard');
  return {
    ...StackActions.popTo('Tabs', {
      screen: isTab ? stackOf(name) : current,
      params: { screen: name, params, pop: isTab },
    }),
    source: action.source,
  };
}

export function Navigation(): ReactElement {
  const container = useNavigationContainerRef();
  const { notifications } = useServices();
  const { dark, colours } = useTheme();
  const [ready, setReady] = useState(false);

  useEffect(() => {
    if (!ready) return;
    return notifications.onOpen(({ itemId }) => {
      if (itemId) container.navigate('ItemDetail', { id: itemId });
      else container.navigate('Reminders');
    });
  }, [ready, notifications, container]);

  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark,
      colors: {
        ...DefaultTheme.colors,
        primary: colours.accent,
        background: colours.page,
      },
    }),
    [dark, colours],
  );

  return (
    <NavigationContainer
      ref={container}
      theme={theme}
      documentTitle={{ enabled: false }}
      onReady={() => setReady(true)}
      onUnhandledAction={action => {
        const root = container.getRootState();
        if (root && action.type === 'NAVIGATE')
          container.dispatch(throughTabs(action, root));
      }}
    >
      <Root.Navigator
        screenLayout={screenLayout}
        screenOptions={{ headerShown: false }}
      >
        <Root.Screen name="Tabs" component={Tabs} />
        {PRESENTATIONS.flatMap(([kind, presentation]) =>
          screensOf(kind).map(([name, load]) => (
            <Root.Screen
              key={name}
              name={name}
              getComponent={load}
              options={{ presentation }}
            />
          )),
        )}
      </Root.Navigator>
    </NavigationContainer>
  );
}
