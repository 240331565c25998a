import { StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';
import { BottomNavigation } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { makeStyles, MATERIAL } from '../../theme';
import { Icon, type IconName } from '../Icon/Icon';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';

interface Tab {
  key: string;
  title: string;
  focusedIcon: IconName;
  unfocusedIcon: IconName;
}

interface Props<T extends Tab> {
  tabs: T[];
  index: number;
  onPress: (tab: T) => void;
}

export function TabBar<T extends Tab>({
  tabs,
  index,
  onPress,
}: Props<T>): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  if (MATERIAL) {
    return (
      <BottomNavigation.Bar
        navigationState={{ index, routes: tabs }}
        safeAreaInsets={insets}
        keyboardHidesNavigationBar={false}
        onTabPress={({ route }) => onPress(route)}
      />
    );
  }

  return (
    <View
      role="tablist"
      aria-label="Main"
      style={[styles.bar, { paddingBottom: insets.bottom }]}
    >
      {tabs.map(tab => {
        const selected = tab === tabs[index];
        const tone = selected ? 'accent' : 'secondary';
        return (
          <Touchable
            key={tab.key}
            repeats
            role="tab"
            label={tab.title}
            selected={selected}
            onPress={() => onPress(tab)}
            style={styles.tab}
          >
            <Icon
              name={selected ? tab.focusedIcon : tab.unfocusedIcon}
              size={26}
              tone={tone}
            />
            <Text
              variant="caption"
              tone={tone}
              numberOfLines={1}
              allowFontScaling={false}
            >
              {tab.title}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colours.separator,
    backgroundColor: colours.card,
  },
  tab: {
    flex: 1,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
  },
}));
