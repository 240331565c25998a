import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  type Grouping,
  groupItems,
  type ItemGroup,
} from '@almirah/core/belongings/browse';
import type { Item } from '@almirah/core/schemas';

import {
  Heading,
  LongList,
  type Selection,
  Text,
} from '../../../../components';
import { useHome, useMoney } from '../../../../hooks';
import {
  boxName,
  ITEM_LIST_PROPS,
  type ItemListState,
  NoMatches,
  useBoxes,
} from '../../../../shared/items';
import { space } from '../../../../theme';
import { BatchReminder } from '../../../intake';

import { ItemLine } from './ItemLine';
import { sortDetail, subtotalText } from './wording';

type Line = Item | ItemGroup;

interface Props {
  list: ItemListState;
  grouping: Grouping | null;
  selection: Selection;
  footnote: string;
}

function isItem(line: Line | undefined): line is Item {
  return line !== undefined && 'id' in line;
}

function keyOf(line: Line): string {
  return isItem(line) ? line.id : line.key;
}

function typeOf(line: Line): string {
  return isItem(line) ? 'item' : 'group';
}

export function ItemLines({
  list,
  grouping,
  selection,
  footnote,
}: Props): ReactElement {
  const { items, query, filter, sort, measure } = list;
  const home = useHome();
  const boxes = useBoxes();
  const money = useMoney(home.currency);

  const lines = useMemo((): readonly Line[] => {
    if (!grouping) return items;
    const groups = groupItems(items, grouping, home, measure);
    return groups.flatMap(group => [group, ...group.items]);
  }, [items, grouping, home, measure]);

  const question = useMemo(
    () => [query, filter, sort, grouping],
    [query, filter, sort, grouping],
  );

  function draw(line: Line, index: number): ReactElement {
    if (!isItem(line)) {
      return (
        <View style={[styles.heading, index > 0 && styles.laterHeading]}>
          <Heading
            title={line.title}
            detail={subtotalText(line.subtotal, money)}
          />
        </View>
      );
    }
    const box = list.searching && boxes.get(line.id);
    return (
      <ItemLine
        item={line}
        measure={measure}
        first={!isItem(lines[index - 1])}
        last={!isItem(lines[index + 1])}
        detail={
          sortDetail(line, sort, home.today) ?? (box ? boxName(box) : null)
        }
        selected={selection.active ? selection.ids.has(line.id) : undefined}
        onSelect={selection.toggle}
      />
    );
  }

  return (
    <LongList
      question={question}
      role="group"
      aria-label="Item list"
      data={lines}
      keyExtractor={keyOf}
      getItemType={typeOf}
      renderItem={({ item, index }) => draw(item, index)}
      {...ITEM_LIST_PROPS}
      ListHeaderComponent={<BatchReminder kind="belongings" />}
      ListEmptyComponent={<NoMatches list={list} />}
      ListFooterComponent={
        <Text variant="footnote" tone="secondary" style={styles.footnote}>
          {footnote}
        </Text>
      }
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingBottom: space.sm },
  laterHeading: { paddingTop: space.xl },
  footnote: { paddingHorizontal: space.lg, paddingTop: space.sm },
});
