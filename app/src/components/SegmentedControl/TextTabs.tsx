import { type ReactElement, useEffect, useRef, useState } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';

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
  const strip = useRef<ScrollView>(null);
  const { width } = useWindowDimensions();
  const [centres, setCentres] = useState<Partial<Record<T, number>>>({});
  const x = Math.max(0, (centres[value] ?? 0) - width / 2);
  useEffect(() => strip.current?.scrollTo({ x }), [x]);

  return (
    <ScrollView
      ref={strip}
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
            onLayout={({ nativeEvent: { layout } }) =>
              setCentres(known => ({
                ...known,
                [option.value]: layout.x + layout.width / 2,
              }))
            }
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
