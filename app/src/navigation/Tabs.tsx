import { type ReactElement, useEffect } from 'react';
import {
  type BottomTabBarProps,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { type IconName, TabBar } from '../components';
import { RequestScope, ScreenStore, whenIdle } from '../hooks';

import { screensOf } from './routes';

/** In the order of the tabs. */
const ICONS: Record<string, [focused: IconName, unfocused: IconName]> = {
  Dashboard: ['view-dashboard', 'view-dashboard-outline'],
  Items: ['package-variant-closed', 'package-variant-closed'],
  Wardrobe: ['hanger', 'hanger'],
  Assistant: ['message-text', 'message-text-outline'],
  More: ['dots-horizontal-circle', 'dots-horizontal-circle-outline'],
};

const Tab = createBottomTabNavigator();
const Stack = createNativeStackNavigator();

/** The route of the stack that holds a tab's first screen. */
export function stackOf(tab: string): string {
  return `${tab}Tab`;
}

export function screenLayout({
  children,
}: {
  children: ReactElement;
}): ReactElement {
  return (
    <ScreenStore>
      <RequestScope>{children}</RequestScope>
    </ScreenStore>
  );
}

export function Tabs(): ReactElement {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false, freezeOnBlur: true }}
      tabBar={props => <RoutedTabBar {...props} />}
    >
      {Object.keys(ICONS).map(name => (
        <Tab.Screen key={name} name={stackOf(name)} options={{ title: name }}>
          {() => <TabStack tab={name} />}
        </Tab.Screen>
      ))}
    </Tab.Navigator>
  );
}

/** Every tab can push every detail screen, so that the tab bar stays put. */
function TabStack({ tab }: { tab: string }): ReactElement {
  const first = screensOf('tabs').find(([name]) => name === tab)!;
  return (
    <Stack.Navigator
      screenLayout={screenLayout}
      screenOptions={{ headerShown: false }}
    >
      {[first, ...screensOf('pushed')].map(([name, load]) => (
        <Stack.Screen key={name} name={name} getComponent={load} />
      ))}
    </Stack.Navigator>
  );
}

function RoutedTabBar({
  state,
  descriptors,
  navigation,
}: BottomTabBarProps): ReactElement {
  // Items is where most launches go next, so it is built behind Dashboard.
  useEffect(
    () => whenIdle([() => navigation.preload(stackOf('Items'))]),
    [navigation],
  );

  const tabs = state.routes.map(({ key, name }) => {
    const title = descriptors[key]!.options.title!;
    const [focusedIcon, unfocusedIcon] = ICONS[title]!;
    return { key, name, title, focusedIcon, unfocusedIcon };
  });
  return (
    <TabBar
      tabs={tabs}
      index={state.index}
      onPress={tab => {
        // The current tab's stack hears this event and returns to its first screen.
        navigation.emit({
          type: 'tabPress',
          target: tab.key,
          canPreventDefault: true,
        });
        if (tab !== tabs[state.index]) navigation.navigate(tab.name);
      }}
    />
  );
}
