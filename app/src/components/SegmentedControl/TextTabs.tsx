import { ScrollView } from 'react-native';
import type { ReactElement } from 'react';

import { makeStyles, space, TOUCH } from '../../theme';
import { Icon } from '../Icon/Icon';
import { Text } from '../Text/Text';
import { Choice } from '../Touchable/Choice';

import type { TabsProps } from './SegmentedControl';

/** Underlined tabs that scroll, for more choices than segments can hold. */
export function TextTabs<T extends string>({
  label,
  options,
  value,
  onChange,
}: TabsProps<T>): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="tablist"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.tabs}
    >
      {options.map(option => {
        const selected = option.value === value;
        const tone = selected ? 'accent' : 'secondary';
        return (
          <Choice
            key={option.value}
            role="tab"
            selected={selected}
            onPress={() => onChange(option.value)}
            style={[styles.tab, selected && styles.selected]}
          >
            <Text
              variant="callout"
              weight={selected ? 'semibold' : 'medium'}
              tone={tone}
            >
              {option.label}
            </Text>
            {option.done && <Icon name="check" size={15} tone={tone} />}
          </Choice>
        );
      })}
    </ScrollView>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg },
  tabs: { paddingHorizontal: space.lg + space.xs, gap: 14 },
  tab: {
    minHeight: TOUCH,
    minWidth: TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
  selected: { borderColor: colours.accent },
}));
